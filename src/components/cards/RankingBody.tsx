import chunk from 'lodash/chunk';
import { StyleSheet } from 'react-native';
import { CanvasView } from './canvas';
import { CanvasRow } from './CanvasRow';
import { BODY_WIDTH, type CardBodyProps } from './dimensions';

const MIN_SINGLE_COLUMN_ROW_HEIGHT = 56;
const MIN_TWO_LINE_ROW_HEIGHT = 68;
const COLUMN_GAP = 20;

function computeLayout(rowCount: number, bodyHeight: number) {
  const singleColumnHeight = Math.floor(bodyHeight / rowCount);
  if (singleColumnHeight >= MIN_SINGLE_COLUMN_ROW_HEIGHT) {
    return {
      rowsPerColumn: rowCount,
      width: BODY_WIDTH,
      height: singleColumnHeight,
      fontSize: Math.min(singleColumnHeight * 0.54, 42),
      songPosition: 'inline',
    } as const;
  }

  const rowsPerColumn = Math.ceil(rowCount / 2);
  const height = Math.floor(bodyHeight / rowsPerColumn);
  const hasTwoLines = height >= MIN_TWO_LINE_ROW_HEIGHT;
  return {
    rowsPerColumn,
    width: (BODY_WIDTH - COLUMN_GAP) / 2,
    height,
    fontSize: Math.min(height * (hasTwoLines ? 0.38 : 0.62), 29),
    songPosition: hasTwoLines ? 'below' : 'none',
  } as const;
}

export function RankingBody({ card, height }: CardBodyProps) {
  const { rowsPerColumn, ...rowLayout } = computeLayout(card.rows.length, height);
  return (
    <CanvasView style={styles.columns}>
      {chunk(card.rows, rowsPerColumn).map((rows, columnIndex) => (
        <CanvasView key={columnIndex}>
          {rows.map(row => (
            <CanvasRow
              key={row.entry.id}
              {...row}
              {...rowLayout}
              accent={card.accent}
              isHighlighted={row.place === 1}
            />
          ))}
        </CanvasView>
      ))}
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
});
