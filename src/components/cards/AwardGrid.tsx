import chunk from 'lodash/chunk';
import { StyleSheet } from 'react-native';
import type { FormattedAward } from '../../types/results';
import { AwardTile } from './AwardTile';
import { CanvasView } from './canvas';

const GAP = 16;
const MAX_TILE_HEIGHT = 600;

interface Props {
  awards: FormattedAward[];
  width: number;
  height: number;
  maxRowCount: number;
}

export function AwardGrid({ awards, width, height, maxRowCount }: Props) {
  const rows = chunk(awards, Math.ceil(awards.length / maxRowCount));
  const tileHeight = Math.min(Math.floor((height + GAP) / rows.length) - GAP, MAX_TILE_HEIGHT);
  return (
    <CanvasView style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <CanvasView key={rowIndex} style={styles.row}>
          {row.map(award => (
            <AwardTile
              key={award.kind}
              award={award}
              width={(width + GAP) / row.length - GAP}
              height={tileHeight}
            />
          ))}
        </CanvasView>
      ))}
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
});
