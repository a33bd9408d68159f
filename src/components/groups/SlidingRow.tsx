import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../theme';

const SLIDE_MS = 450;

/** Sits `top` points down its parent, and slides when that changes, unless motion is reduced. */
export function SlidingRow({ top, children }: { top: number; children: ReactNode }) {
  // Not a CSS transition: a browser cancels those when the rows change order.
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(top, { duration: SLIDE_MS }) }],
  }));
  return <Animated.View style={[styles.row, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.ground },
});
