import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useCatalogue } from '../../context/catalogue/hooks';

interface Props {
  year: number;
  onChoose: (year: number) => void;
  onClose: () => void;
}

/** Every contest that has a show, newest first, in a block for each decade. */
export function ContestSheet({ year: chosenYear, onChoose, onClose }: Props) {
  const { t } = useTranslation('scorecards');
  const catalogue = useCatalogue();
  const contests = catalogue.contests.filter(({ year }) => catalogue.showsOf(year).length > 0);
  const decades = Object.entries(groupBy(contests, ({ year }) => Math.floor(year / 10))).reverse();

  return (
    <Sheet visible title={t('picker.choose')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('picker.contest')} style={styles.decades}>
        {decades.map(([decade, ofDecade]) => (
          <View key={decade} style={styles.decade}>
            {ofDecade.map(({ year, hostCity }) => {
              const isChosen = year === chosenYear;
              return (
                <View key={year} style={styles.cell}>
                  <Touchable
                    role="radio"
                    aria-checked={isChosen}
                    aria-label={t('picker.edition', { city: hostCity, year })}
                    onPress={() => onChoose(year)}
                    style={[styles.year, isChosen && styles.chosen]}
                  >
                    <Text variant="figure" color={isChosen ? 'ground' : 'text'}>
                      {year}
                    </Text>
                    <Text variant="small" color={isChosen ? 'ground' : 'quiet'} numberOfLines={1}>
                      {hostCity}
                    </Text>
                  </Touchable>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  decades: { gap: space.l, marginHorizontal: -space.xs },
  decade: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', padding: space.xs },
  year: {
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.s,
    backgroundColor: colors.key,
    borderColor: colors.outline,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  chosen: { backgroundColor: colors.mine, borderColor: colors.mine },
});
