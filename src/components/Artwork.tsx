import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { nationColours } from '../../assets/flags/colours';
import { LampRing } from './LampRing';
import { Text } from './Text';
import { colors, radius } from './theme';

const BEAM_COUNT = 24;
const SMALLEST_WITH_LAMPS = 120;

const edge = (step: number) => {
  const angle = (step * 2 * Math.PI) / BEAM_COUNT;
  return `${Math.round(600 * Math.sin(angle))} ${Math.round(-600 * Math.cos(angle))}`;
};
const BEAMS = Array.from(
  { length: BEAM_COUNT },
  (_, beam) => `M0 0L${edge(beam - 0.36)}L${edge(beam + 0.36)}z`,
);

interface Props {
  nationCode: string;
  /** A year or initials. */
  label: string;
  height: number;
  /** Fills its parent's width when left out. */
  width?: number;
  style?: StyleProp<ViewStyle>;
}

/** Stands in for a photo: stage lights in the nation's colours. */
export const Artwork = memo(function Artwork({ nationCode, label, height, width, style }: Props) {
  const palette = nationColours[nationCode] ?? [colors.mine, colors.room];
  const hasLamps = height >= SMALLEST_WITH_LAMPS;
  const fontSize = height * (label.length > 2 ? 0.135 : 0.2) * (hasLamps ? 1 : 1.35);
  const text = (
    <Text
      variant="figure"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {label}
    </Text>
  );

  return (
    <View
      aria-hidden
      style={[
        styles.artwork,
        { width, height, borderRadius: hasLamps ? radius.l : radius.m },
        style,
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-400 -50 800 100"
          preserveAspectRatio="xMidYMid slice"
        >
          {palette.map((colour, turn) => (
            <Path
              key={colour}
              fill={colour}
              d={BEAMS.filter((_, beam) => beam % palette.length === turn).join('')}
            />
          ))}
          <Circle r={40} fill={colors.ground} />
        </Svg>
      </View>
      {hasLamps ? <LampRing size={height * 0.7}>{text}</LampRing> : text}
    </View>
  );
});

const styles = StyleSheet.create({
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
});
