import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REVEAL_PLACES } from '../../../../domain/groups/schemas';
import { CanvasScale, CanvasView } from '../../../components/cards/canvas';
import { CanvasRow } from '../../../components/cards/CanvasRow';
import { CanvasText } from '../../../components/cards/CanvasText';
import { Lamps } from '../../../components/Lamps';
import { ScaleIn } from '../../../components/results/ScaleIn';
import { colors } from '../../../components/theme';
import type { Reveal } from '../../../context/results/useReveal';
import { useResultFormat } from '../useResultFormat';
import { CONTENT_HEIGHT, REVEAL_COLUMN_WIDTH } from './dimensions';

const ROW_HEIGHT = CONTENT_HEIGHT / REVEAL_PLACES;
const FONT_SIZE = 40;

function Placeholder({ place, isNext }: { place: number; isNext: boolean }) {
  const { t } = useTranslation('results');
  const lampSize = 18 * use(CanvasScale);
  return (
    <CanvasView style={styles.placeholder}>
      <CanvasView style={styles.place}>
        <CanvasText font="display" size={FONT_SIZE * 0.8} color="quiet">
          {String(place)}
        </CanvasText>
      </CanvasView>
      {isNext ? (
        <Lamps motion="loop" size={lampSize} />
      ) : (
        <Lamps value={0} color="quiet" size={lampSize} />
      )}
      {isNext && place === 1 && (
        <CanvasText font="strong" size={FONT_SIZE} minSize={24} maxWidth={480} color="mine">
          {t('reveal.drumRoll')}
        </CanvasText>
      )}
    </CanvasView>
  );
}

export function RevealList({ reveal }: { reveal: Reveal }) {
  const { formatRow, formatSlotLabel } = useResultFormat();
  return (
    <CanvasView role="list" style={styles.list}>
      {reveal.slots.map(slot => (
        <View key={slot.place} accessible role="listitem" aria-label={formatSlotLabel(slot)}>
          {slot.row ? (
            <ScaleIn>
              <CanvasRow
                {...formatRow(slot.row)}
                width={REVEAL_COLUMN_WIDTH}
                height={ROW_HEIGHT}
                fontSize={FONT_SIZE}
                accent="room"
                songPosition="inline"
                isHighlighted={slot.row === reveal.currentRow}
              />
            </ScaleIn>
          ) : (
            <Placeholder place={slot.place} isNext={slot.place === reveal.nextPlace} />
          )}
        </View>
      ))}
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  list: { width: REVEAL_COLUMN_WIDTH },
  placeholder: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    borderBottomColor: colors.rule,
    borderBottomWidth: 2,
  },
  place: { width: 64, alignItems: 'flex-end' },
});
