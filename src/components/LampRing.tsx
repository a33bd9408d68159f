import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from './theme';

const LAMPS = Array.from({ length: 12 }, (_, hour) => ({
  cx: 50 + 45 * Math.sin((hour * Math.PI) / 6),
  cy: 50 - 45 * Math.cos((hour * Math.PI) / 6),
  fill: hour === 0 ? colors.twelve : colors.mine,
}));

/** The twelve lamps set round a dressing-room mirror, with the pink one at twelve o'clock. */
export function LampRing({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.lamps}>
        {LAMPS.map((lamp, hour) => (
          <Circle key={hour} r={4} {...lamp} />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  lamps: { position: 'absolute' },
});
