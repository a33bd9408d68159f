import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listDisqualifiedRows } from '../../../../domain/results/ranking';
import { EntryRow } from '../../../components/EntryRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import { EmptyResult } from '../EmptyResult';
import type { ResultProps } from '../types';
import { RankingRow } from './RankingRow';

export function RankingSection({ result }: ResultProps) {
  const { t } = useTranslation('results');
  const format = useFormat();
  const disqualifiedRows = listDisqualifiedRows(result.entries, result.ballots);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {result.ranking.length === 0 ? (
        <EmptyResult />
      ) : (
        <View role="list">
          {result.ranking.map(row => (
            <RankingRow key={row.entry.id} row={row} />
          ))}
        </View>
      )}
      {disqualifiedRows.length > 0 && (
        <Section inset title={t('ranking.notRanked')}>
          {disqualifiedRows.map(({ entry, mean }) => (
            <EntryRow
              key={entry.id}
              testID="disqualified-row"
              entry={entry}
              position={null}
              trailing={
                mean !== null && (
                  <Text variant="figure" color="quiet">
                    {format.mean(mean)}
                  </Text>
                )
              }
            />
          ))}
        </Section>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.s, paddingBottom: space.l },
});
