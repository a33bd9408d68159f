import chunk from 'lodash/chunk';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SCORE_VALUES, TOP_SCORE } from '../../../domain/scoring';
import { Flag } from '../../components/Flag';
import { colors } from '../../components/theme';

const FLAGS_PER_STRING = 13;

// Measures in a drawing 100 wide.
const FLAG_WIDTH = 6.4;
const FLAG_HEIGHT = (FLAG_WIDTH * 2) / 3;
const FIRST_STRING = 2;
const STRING_GAP = 6.6;
const SAG = 5;
const LAMP_RADIUS = 1.7;

/** Where the `index`th of `count` things hangs on a string, and its tilt in radians. */
function hang(string: number, index: number, count: number) {
  const along = (index + 0.5) / count;
  return {
    x: along * 100,
    y: FIRST_STRING + string * STRING_GAP + 4 * SAG * along * (1 - along),
    tilt: Math.atan((4 * SAG * (1 - 2 * along)) / 100),
  };
}

interface Props {
  nationCodes: string[];
  width: number;
}

/** A watch party's ceiling: a flag for every nation, over a string of the twelve lamps. */
export const Bunting = memo(function Bunting({ nationCodes, width }: Props) {
  const unit = width / 100;
  const lampString = Math.ceil(nationCodes.length / FLAGS_PER_STRING);
  const flagStrings = chunk(nationCodes, Math.ceil(nationCodes.length / lampString));
  const height = FIRST_STRING + (lampString + 1) * STRING_GAP + SAG;
  const cords = Array.from(
    { length: lampString + 1 },
    (_, string) => `M0 ${FIRST_STRING + string * STRING_GAP}q50 ${2 * SAG} 100 0`,
  );

  return (
    <View aria-hidden>
      <Svg width={width} height={height * unit} viewBox={`0 0 100 ${height}`}>
        <Path d={cords.join('')} fill="none" stroke={colors.outline} strokeWidth={0.3} />
        {SCORE_VALUES.map(lamp => {
          const { x, y } = hang(lampString, lamp - 1, TOP_SCORE);
          return (
            <G key={lamp} fill={lamp === TOP_SCORE ? colors.twelve : colors.mine}>
              <Circle cx={x} cy={y + LAMP_RADIUS} r={LAMP_RADIUS * 1.9} opacity={0.16} />
              <Circle cx={x} cy={y + LAMP_RADIUS} r={LAMP_RADIUS} />
            </G>
          );
        })}
      </Svg>
      {flagStrings.flatMap((codes, string) =>
        codes.map((code, index) => {
          const { x, y, tilt } = hang(string, index, codes.length);
          const place = {
            left: (x - FLAG_WIDTH / 2) * unit,
            top: (y - FLAG_HEIGHT / 2) * unit,
            transform: [{ rotate: `${tilt}rad` }, { translateY: (FLAG_HEIGHT / 2) * unit }],
          };
          return (
            <View key={code} style={[styles.flag, place]}>
              <Flag code={code} width={FLAG_WIDTH * unit} />
            </View>
          );
        }),
      )}
    </View>
  );
});

const styles = StyleSheet.create({ flag: { position: 'absolute' } });
