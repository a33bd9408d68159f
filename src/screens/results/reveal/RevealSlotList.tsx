import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Flag } from '../../../components/Flag';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { Lamps } from '../../../components/Lamps';
import { ScaleIn } from '../../../components/results/ScaleIn';
import { Text } from '../../../components/Text';
import { colors, MAX_FIXED_FONT_SCALE, space } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import type { Reveal } from '../../../context/results/useReveal';
import type { ResultRow } from '../../../types/results';
import { useResultFormat } from '../useResultFormat';

function RevealedRow({ row: { entry, mean } }: { row: ResultRow }) {
  const format = useFormat();
  return (
    <ScaleIn style={styles.content}>
      <Flag code={entry.nationCode} width={30} />
      <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
        <Text variant="strong" numberOfLines={1} style={styles.label}>
          {entry.nationName}
          <Text variant="small" color="quiet">{`  ${entry.song}`}</Text>
        </Text>
      </FontScaleLimit>
      <Text variant="figure" color="room">
        {format.mean(mean)}
      </Text>
    </ScaleIn>
  );
}

function Placeholder({ place, isNext }: { place: number; isNext: boolean }) {
  const { t } = useTranslation('results');
  if (!isNext) return <Lamps value={0} color="quiet" />;
  if (place > 1) return <Lamps motion="loop" />;
  return (
    <Text variant="strong" color="mine">
      {t('reveal.drumRoll')}
    </Text>
  );
}

export function RevealSlotList({ reveal }: { reveal: Reveal }) {
  const { formatSlotLabel } = useResultFormat();
  return (
    <View role="list" tabIndex={0}>
      {reveal.slots.map(slot => (
        <View
          key={slot.place}
          accessible
          role="listitem"
          aria-label={formatSlotLabel(slot)}
          style={styles.slot}
        >
          <Text variant="figureSmall" color="quiet" align="right" style={styles.place}>
            {slot.place}
          </Text>
          {slot.row ? (
            <RevealedRow row={slot.row} />
          ) : (
            <Placeholder place={slot.place} isNext={slot.place === reveal.nextPlace} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    borderBottomColor: colors.panel,
    borderBottomWidth: 1,
  },
  place: { minWidth: 24 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  label: { flex: 1 },
});
