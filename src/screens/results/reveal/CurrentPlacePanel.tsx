import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOP_SCORE } from '../../../../domain/scoring';
import { EmptyState } from '../../../components/EmptyState';
import { Flag } from '../../../components/Flag';
import { NationPattern } from '../../../components/results/NationPattern';
import { ScaleIn } from '../../../components/results/ScaleIn';
import { ScoreTile } from '../../../components/ScoreTile';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useFormat } from '../../../components/useFormat';
import type { ResultRow } from '../../../types/results';
import { useResultFormat } from '../useResultFormat';
import { useRevealLabels, type RevealProps } from './useRevealLabels';

function PlaceDetails({ row, ...props }: RevealProps & { row: ResultRow }) {
  const { entry, place, mean, twelves } = row;
  const format = useFormat();
  const { formatRowLabel } = useResultFormat();
  const { formatPlace, formatTwelves } = useRevealLabels(props);
  const isWinner = place === 1;
  const textColor = isWinner ? 'ground' : 'text';
  const accentColor = isWinner ? 'ground' : 'room';
  useAnnouncement(`${formatRowLabel(row)}. ${formatTwelves(row)}`);

  return (
    <ScaleIn testID="reveal-current" style={styles.panel}>
      <View style={styles.artwork}>
        <NationPattern nationCode={entry.nationCode} />
        <View style={styles.flagFrame}>
          <Flag code={entry.nationCode} width={90} />
        </View>
      </View>
      <View style={[styles.details, isWinner && styles.winner]}>
        <View style={styles.row}>
          <Text variant="figure" color={accentColor} style={styles.fill}>
            {formatPlace(row)}
          </Text>
          <Text variant="headline" color={accentColor}>
            {format.mean(mean)}
          </Text>
        </View>
        <Text variant="headline" color={textColor}>
          {entry.nationName}
        </Text>
        <Text color={textColor} numberOfLines={2}>
          {`${entry.song} · ${entry.artistName}`}
        </Text>
        <ScaleIn delayMs={450} style={[styles.row, styles.twelves]}>
          {twelves > 0 && (
            <View aria-hidden>
              <ScoreTile value={TOP_SCORE} size={32} />
            </View>
          )}
          <Text variant={twelves > 0 ? 'strong' : 'small'} color={textColor} style={styles.fill}>
            {formatTwelves(row)}
          </Text>
        </ScaleIn>
      </View>
    </ScaleIn>
  );
}

/** The most recently revealed place, or the introduction before the first step. */
export function CurrentPlacePanel({ room, reveal }: RevealProps) {
  const { t } = useTranslation('results');
  const { formatRevealIntro } = useResultFormat();
  const { currentRow, slots } = reveal;

  return (
    <View aria-live="polite">
      {currentRow ? (
        <PlaceDetails key={currentRow.place} room={room} reveal={reveal} row={currentRow} />
      ) : (
        <View style={styles.panel}>
          <EmptyState
            icon="email-seal"
            title={t('reveal.title')}
            message={formatRevealIntro(slots.length)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 292,
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderRadius: radius.l,
  },
  artwork: { height: 130, alignItems: 'flex-start', padding: 10 },
  flagFrame: { padding: 6, backgroundColor: colors.panel, borderRadius: radius.l },
  details: { flexGrow: 1, paddingHorizontal: space.l, paddingVertical: space.m },
  winner: { backgroundColor: colors.room },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  twelves: { minHeight: 44, marginTop: space.s },
  fill: { flex: 1 },
});
