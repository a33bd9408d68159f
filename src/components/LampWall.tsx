import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SCORE_VALUES, TOP_SCORE } from '../../domain/scoring';
import { colors } from './theme';

/** Enough for the widest picture; a narrower one shows the left part. */
const COLUMN_COUNT = 64;
const PITCH = 10;

const lampAt = (column: number, row: number) =>
  `M${column * PITCH + 6} ${(TOP_SCORE + 1 - row) * PITCH}a4 4 0 0 0 8 0a4 4 0 0 0-8 0`;

/** Low on the left, where a label can stand, and swelling to the right like a key change. */
function litLamps(column: number, phase: number): number {
  const swell = Math.min(Math.max((column - 9) / 8, 0), 1);
  const wave = Math.sin(column * 0.9 + phase) + Math.sin(column * 2.3 + phase * 2);
  return Math.round(4 + swell * 5.5 + wave * (1 + swell * 0.5));
}

/** Columns of twelve lamps, lit like a sound meter. The same seed always gives the same picture. */
export function LampWall({ palette, seed }: { palette: string[]; seed: string }) {
  const phase = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 997, 0);
  const paths = new Map<string, string>();

  for (let column = 0; column < COLUMN_COUNT; column++) {
    const lit = Math.min(litLamps(column, phase), TOP_SCORE);
    for (const row of SCORE_VALUES.slice(0, lit)) {
      const colour = palette[Math.floor(((lit - row) / lit) * palette.length)] ?? colors.key;
      paths.set(colour, (paths.get(colour) ?? '') + lampAt(column, row));
    }
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COLUMN_COUNT * PITCH} ${(TOP_SCORE + 1) * PITCH}`}
        preserveAspectRatio="xMinYMax slice"
      >
        {[...paths].map(([colour, path]) => (
          <Path key={colour} fill={colour} d={path} />
        ))}
      </Svg>
    </View>
  );
}
