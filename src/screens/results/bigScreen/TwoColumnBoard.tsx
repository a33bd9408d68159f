import { memo, use } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CanvasScale, CanvasView } from '../../../components/cards/canvas';
import { CanvasRow } from '../../../components/cards/CanvasRow';
import { colors } from '../../../components/theme';
import type { GroupProps } from '../types';
import { COLUMN_GAP, CONTENT_HEIGHT } from './dimensions';
import { useBoardRows, type BigScreenRow } from './useBoardRows';

const MAX_ROW_HEIGHT = 104;
const MAX_FONT_SIZE = 34;
const MOVE_DURATION_MS = 600;

interface RowProps extends BigScreenRow {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Animates to `x` and `y` when they change. `withTiming` is instant with reduced motion. */
const PositionedRow = memo(function PositionedRow({ x, y, ...row }: RowProps) {
  const scale = use(CanvasScale);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x * scale, { duration: MOVE_DURATION_MS }) },
      { translateY: withTiming(y * scale, { duration: MOVE_DURATION_MS }) },
    ],
  }));

  return (
    <Animated.View role="listitem" testID="big-screen-row" style={[styles.row, position]}>
      <CanvasRow
        {...row}
        fontSize={Math.min(row.height * 0.66, MAX_FONT_SIZE)}
        accent="room"
        songPosition="inline"
        isHighlighted={row.place === 1}
      />
    </Animated.View>
  );
});

export function TwoColumnBoard({ room, group, width }: GroupProps & { width: number }) {
  const rows = useBoardRows({ room, group });
  const rowsPerColumn = Math.ceil(rows.length / 2);
  const rowHeight = Math.min(CONTENT_HEIGHT / rowsPerColumn, MAX_ROW_HEIGHT);
  const columnWidth = (width - COLUMN_GAP) / 2;

  return (
    <CanvasView role="list" style={{ width }}>
      {rows.map((row, index) => (
        <PositionedRow
          key={row.entry.id}
          {...row}
          x={index < rowsPerColumn ? 0 : columnWidth + COLUMN_GAP}
          y={(index % rowsPerColumn) * rowHeight}
          width={columnWidth}
          height={rowHeight}
        />
      ))}
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.ground },
});
