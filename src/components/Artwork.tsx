import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { nationColours } from '../../assets/flags/colours';
import { LampWall } from './LampWall';
import { Text } from './Text';
import { colors, radius, space } from './theme';

const SMALLEST_WALL = 80;

interface Props {
  nationCode: string;
  /** A year or initials. */
  label: string;
  height: number;
  /** Fills its parent's width when left out. */
  width?: number;
  style?: StyleProp<ViewStyle>;
}

/** Stands in for a photo: a wall of lamps in the nation's colours or, if small, a ribbon of them. */
export const Artwork = memo(function Artwork({ nationCode, label, height, width, style }: Props) {
  const palette = nationColours[nationCode] ?? [colors.mine, colors.room];
  const isWall = height >= SMALLEST_WALL;
  const fontSize = Math.min(
    height * (isWall ? 0.25 : 0.34),
    (width ?? Infinity) / (label.length + 1),
  );

  return (
    <View
      aria-hidden
      style={[styles.artwork, isWall ? styles.wall : styles.tile, { width, height }, style]}
    >
      {isWall ? (
        <LampWall palette={palette} seed={nationCode + label} />
      ) : (
        <View style={styles.ribbon}>
          {palette.map(colour => (
            <View key={colour} style={[styles.stripe, { backgroundColor: colour }]} />
          ))}
        </View>
      )}
      <Text
        variant="figure"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  artwork: { overflow: 'hidden' },
  wall: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    backgroundColor: colors.panel,
    borderRadius: radius.l,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.xs,
    backgroundColor: colors.key,
    borderRadius: radius.m,
  },
  ribbon: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 6, flexDirection: 'row' },
  stripe: { flex: 1 },
});
