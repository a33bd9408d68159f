import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Entry } from '../../../../domain/catalogue/schemas';
import { outcomeOf } from '../../../../domain/guide/songs';
import { Flag } from '../../../components/Flag';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../components/useFormat';
import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

interface Props {
  /** The song's entry in the last show that it reached. */
  entry: Entry;
  /** On a nation's own page the year takes the flag's place. */
  lead?: 'flag' | 'year';
}

export const SongRow = memo(function SongRow({ entry, lead = 'flag' }: Props) {
  const labels = useLabels();
  const links = useLinks();
  return (
    <ListRow
      ruled
      singleLine
      testID="song-row"
      leading={
        lead === 'flag' ? (
          <Flag code={entry.nationCode} width={42} label={labels.nation(entry.nationCode)} />
        ) : (
          <Text variant="figureSmall" color="quiet">
            {entry.year}
          </Text>
        )
      }
      title={entry.song}
      subtitle={lead === 'flag' ? `${entry.year} · ${entry.artistName}` : entry.artistName}
      trailing={<FinalResult entry={entry} />}
      onPress={() => links.entry(entry)}
    />
  );
});

function FinalResult({ entry }: { entry: Entry }) {
  const { t } = useTranslation('guide');
  const format = useFormat();
  const outcome = outcomeOf(useCatalogue(), entry);

  return entry.place !== null && (outcome === 'winner' || outcome === 'finalist') ? (
    <Text variant="figure" color={outcome === 'winner' ? 'mine' : 'text'}>
      {format.ordinal(entry.place)}
    </Text>
  ) : (
    <Text
      variant="small"
      color={outcome === 'disqualified' ? 'danger' : 'quiet'}
      align="right"
      style={styles.outcome}
    >
      {t(`outcome.${outcome}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  outcome: { maxWidth: '36%' },
});
