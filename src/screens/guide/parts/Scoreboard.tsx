import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../../../domain/catalogue/schemas';
import { outcomeOf, scoreboard } from '../../../../domain/guide/songs';
import { EmptyState } from '../../../components/EmptyState';
import { WinnerBlock } from '../../../components/guide/WinnerBlock';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import { EntryList } from './EntryList';
import { Points } from './ShowResult';
import { useLinks } from './useLinks';

interface Props {
  entries: readonly Entry[];
  cancelled: boolean;
}

export function Scoreboard({ entries, cancelled }: Props) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const links = useLinks();

  if (cancelled) return <EmptyState icon="calendar-remove" title={t('outcome.cancelled')} />;
  if (entries.every(entry => entry.place === null && entry.points === null)) {
    return (
      <EmptyState
        icon="podium"
        title={t('contest.noResults')}
        message={t('contest.noResultsHint')}
      />
    );
  }

  const winners = entries.filter(entry => outcomeOf(catalogue, entry) === 'winner');
  const others = scoreboard(entries).filter(entry => !winners.includes(entry));
  const onlyWinnerKnown = others.every(entry => entry.place === null && entry.points === null);

  return (
    <>
      {winners.map(entry => (
        <WinnerBlock
          key={entry.id}
          entry={labels.entry(entry)}
          onPress={() => links.entry(entry)}
        />
      ))}
      <View style={styles.caption}>
        {onlyWinnerKnown ? (
          <Notice message={t('contest.winnerOnly')} />
        ) : (
          <View style={styles.columns}>
            <Text variant="small" color="quiet">
              {t('entry.place')}
            </Text>
            <Text variant="small" color="quiet">
              {t('entry.points')}
            </Text>
          </View>
        )}
      </View>
      <EntryList entries={others} numberedBy="place" trailing={entry => <Points entry={entry} />} />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.l, paddingTop: space.s },
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
});
