import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contest, Show } from '../../../domain/catalogue/schemas';
import { showToScore } from '../../../domain/scorecards/showToScore';
import { Flag } from '../../components/Flag';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { RadioRow } from '../../components/forms/RadioRow';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { colors, MAX_DENSE_FONT_SCALE, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../components/useFormat';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import { useServices } from '../../context/hooks';
import { ContestSheet } from './ContestSheet';

interface Props {
  /** A show's id. */
  value: string;
  onChange: (showId: string) => void;
}

/** Picks a contest and one of its shows. It gives away no result. */
export function ShowPicker({ value, onChange }: Props) {
  const { t } = useTranslation('scorecards');
  const { clock } = useServices();
  const catalogue = useCatalogue();
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const chosen = catalogue.show(value);
  const contest = chosen ? catalogue.contest(chosen.year) : catalogue.contests[0];
  if (!contest) return null;

  function chooseYear(year: number) {
    setIsChoosingYear(false);
    const show = showToScore(catalogue, clock.now(), year);
    if (show && year !== chosen?.year) onChange(show.id);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.field}>
        <Text variant="smallStrong">{t('picker.contest')}</Text>
        <ContestButton contest={contest} onPress={() => setIsChoosingYear(true)} />
      </View>
      <View style={styles.field}>
        <Text variant="smallStrong">{t('picker.show')}</Text>
        <Panel rows role="radiogroup" aria-label={t('picker.show')}>
          {catalogue.showsOf(contest.year).map(show => (
            <ShowOption
              key={show.id}
              show={show}
              isChosen={show.id === value}
              onChange={onChange}
            />
          ))}
        </Panel>
      </View>
      {isChoosingYear && (
        <ContestSheet
          year={contest.year}
          onChoose={chooseYear}
          onClose={() => setIsChoosingYear(false)}
        />
      )}
    </View>
  );
}

function ContestButton({ contest, onPress }: { contest: Contest; onPress: () => void }) {
  const { t } = useTranslation('scorecards');
  return (
    <Touchable
      aria-label={t('picker.change', { city: contest.hostCity, year: contest.year })}
      onPress={onPress}
      style={styles.contest}
    >
      <FontScaleLimit value={MAX_DENSE_FONT_SCALE}>
        <Text variant="headline" color="mine">
          {contest.year}
        </Text>
        <Flag code={contest.hostCountryCode} width={27} />
        <Text variant="strong" numberOfLines={2} style={styles.city}>
          {contest.hostCity}
        </Text>
      </FontScaleLimit>
      <Icon name="chevron-down" color="quiet" />
    </Touchable>
  );
}

interface OptionProps extends Pick<Props, 'onChange'> {
  show: Show;
  isChosen: boolean;
}

function ShowOption({ show, isChosen, onChange }: OptionProps) {
  const { t } = useTranslation('scorecards');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const format = useFormat();
  const count = catalogue.lineUp(show.id).length;
  const songs = count > 0 ? t('picker.songs', { count }) : t('picker.noLineUp');
  const wasCancelled = catalogue.contest(show.year)?.cancelled;

  return (
    <RadioRow
      checked={isChosen}
      title={labels.show(show)}
      subtitle={wasCancelled ? songs : `${format.date(show.date, 'short')} · ${songs}`}
      onPress={() => onChange(show.id)}
    />
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.l },
  field: { gap: space.s },
  contest: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    backgroundColor: colors.key,
    borderColor: colors.outline,
    borderRadius: radius.l,
    borderWidth: 1,
  },
  city: { flex: 1 },
});
