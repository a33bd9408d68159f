import { use } from 'react';
import { StyleSheet } from 'react-native';
import type { FormattedAward } from '../../types/results';
import { AWARD_STYLES, AwardIcon } from '../results/AwardIcon';
import { colors } from '../theme';
import { CanvasFlag, CanvasScale, CanvasView } from './canvas';
import { CanvasText } from './CanvasText';

/** The tile size for which the lengths below are given. A larger tile scales them up. */
const BASE_WIDTH = 440;
const BASE_HEIGHT = 290;
const PADDING = 24;
const ICON_SIZE = 60;
const FLAG_WIDTH = 72;
const GAP = 14;

interface Props {
  award: FormattedAward;
  width: number;
  height: number;
}

export function AwardTile({ award, width, height }: Props) {
  const zoom = Math.min(width / BASE_WIDTH, height / BASE_HEIGHT);
  const scale = use(CanvasScale) * zoom;
  const contentWidth = width / zoom - 2 * PADDING;
  const backgroundColor = colors[AWARD_STYLES[award.kind].color];
  const textProps = { color: 'ground', minSize: 18, maxWidth: contentWidth } as const;

  return (
    <CanvasScale value={scale}>
      <CanvasView
        style={[styles.tile, { width: width / zoom, height: height / zoom, backgroundColor }]}
      >
        <CanvasView style={styles.row}>
          <AwardIcon kind={award.kind} size={ICON_SIZE * scale} />
          <CanvasText
            {...textProps}
            font="strong"
            size={32}
            maxWidth={contentWidth - ICON_SIZE - GAP}
          >
            {award.title}
          </CanvasText>
        </CanvasView>
        {award.winners ? (
          <CanvasView style={styles.row}>
            {award.entry && <CanvasFlag code={award.entry.nationCode} width={FLAG_WIDTH} />}
            <CanvasText
              {...textProps}
              font="strong"
              size={54}
              maxWidth={award.entry ? contentWidth - FLAG_WIDTH - GAP : contentWidth}
            >
              {award.winners}
            </CanvasText>
          </CanvasView>
        ) : null}
        <CanvasView>
          <CanvasText {...textProps} font="display" size={award.winners ? 44 : 92}>
            {award.value}
          </CanvasText>
          <CanvasText {...textProps} size={26}>
            {award.unit}
          </CanvasText>
        </CanvasView>
      </CanvasView>
    </CanvasScale>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', padding: PADDING, borderRadius: 28 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
