import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOP_SCORE } from '../../../../domain/scoring';
import { CanvasFlag, CanvasScale, CanvasView } from '../../../components/cards/canvas';
import { CanvasText } from '../../../components/cards/CanvasText';
import { EntryLabel } from '../../../components/cards/EntryLabel';
import { Icon } from '../../../components/Icon';
import { LampRing } from '../../../components/LampRing';
import { NationPattern } from '../../../components/results/NationPattern';
import { ScaleIn } from '../../../components/results/ScaleIn';
import { ScoreTile } from '../../../components/ScoreTile';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import type { ResultRow } from '../../../types/results';
import { useRevealLabels, type RevealProps } from '../reveal/useRevealLabels';
import { useResultFormat } from '../useResultFormat';
import { CONTENT_HEIGHT, REVEAL_COLUMN_WIDTH } from './dimensions';

const PADDING = 44;
const TEXT_WIDTH = REVEAL_COLUMN_WIDTH - 2 * PADDING;
const MAX_TWELVE_NAME_COUNT = 7;

function Introduction({ stepCount }: { stepCount: number }) {
  const { t } = useTranslation('results');
  const { formatRevealIntro } = useResultFormat();
  const scale = use(CanvasScale);
  return (
    <CanvasView style={[styles.panel, styles.introduction]}>
      <LampRing size={380 * scale}>
        <Icon name="email-seal" size={160 * scale} />
      </LampRing>
      <CanvasText font="display" size={64} minSize={32} maxWidth={TEXT_WIDTH}>
        {t('reveal.title')}
      </CanvasText>
      <CanvasText size={36} minSize={20} maxWidth={TEXT_WIDTH} color="quiet">
        {formatRevealIntro(stepCount)}
      </CanvasText>
    </CanvasView>
  );
}

function PlaceDetails({ row, ...props }: RevealProps & { row: ResultRow }) {
  const format = useFormat();
  const { formatPlace, formatTwelves } = useRevealLabels(props);
  const scale = use(CanvasScale);
  const isWinner = row.place === 1;
  const textColor = isWinner ? 'ground' : 'text';
  const accentColor = isWinner ? 'ground' : 'room';

  return (
    <CanvasView style={styles.panel}>
      <CanvasView style={styles.artwork}>
        <NationPattern nationCode={row.entry.nationCode} />
        <CanvasView style={styles.flagFrame}>
          <CanvasFlag code={row.entry.nationCode} width={255} />
        </CanvasView>
      </CanvasView>
      <CanvasView style={[styles.details, isWinner && styles.winner]}>
        <CanvasView style={[styles.row, styles.heading]}>
          <CanvasText font="display" size={48} minSize={28} maxWidth={520} color={accentColor}>
            {formatPlace(row)}
          </CanvasText>
          <CanvasText font="display" size={84} color={accentColor}>
            {format.mean(row.mean)}
          </CanvasText>
        </CanvasView>
        <EntryLabel entry={row.entry} maxWidth={TEXT_WIDTH} size={78} color={textColor} />
        <ScaleIn delayMs={450}>
          <CanvasView style={[styles.row, styles.twelves]}>
            {row.twelves > 0 && (
              <View aria-hidden>
                <ScoreTile value={TOP_SCORE} size={72 * scale} />
              </View>
            )}
            <Text
              variant="strong"
              color={textColor}
              numberOfLines={2}
              allowFontScaling={false}
              style={[styles.fill, { fontSize: 34 * scale, lineHeight: 42 * scale }]}
            >
              {formatTwelves(row, MAX_TWELVE_NAME_COUNT)}
            </Text>
          </CanvasView>
        </ScaleIn>
      </CanvasView>
    </CanvasView>
  );
}

/** The most recently revealed place, or the introduction before the first step. */
export function RevealPanel({ room, reveal }: RevealProps) {
  const { currentRow, slots } = reveal;
  return (
    <View aria-live="polite">
      {currentRow ? (
        <ScaleIn key={currentRow.place} testID="reveal-current">
          <PlaceDetails room={room} reveal={reveal} row={currentRow} />
        </ScaleIn>
      ) : (
        <Introduction stepCount={slots.length} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: REVEAL_COLUMN_WIDTH,
    height: CONTENT_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderRadius: 36,
  },
  introduction: { alignItems: 'center', justifyContent: 'center', gap: 28 },
  artwork: { height: 390, alignItems: 'flex-start', padding: 28 },
  flagFrame: { padding: 16, backgroundColor: colors.panel, borderRadius: 44 },
  details: { flex: 1, justifyContent: 'center', paddingHorizontal: PADDING },
  winner: { backgroundColor: colors.room },
  row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  heading: { justifyContent: 'space-between' },
  twelves: { height: 84, marginTop: 14 },
  fill: { flex: 1 },
});
