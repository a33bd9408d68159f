import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { SCORE_VALUES, TOP_SCORE } from '../../domain/scoring';
import { colors, type ColorName } from './theme';

const UNLIT_OPACITY = 0.18;

interface Props {
  /** How many lamps are lit. Without it they form the app's mark. */
  value?: number;
  color?: ColorName;
  size?: number;
  motion?: keyof typeof motions;
}

export const Lamps = memo(function Lamps({ value, color = 'mine', size = 8, motion }: Props) {
  const reducedMotion = useReducedMotion();
  const isMark = value === undefined;
  const lit = isMark ? TOP_SCORE : Math.round(value);
  if (motion === 'flash' && reducedMotion) return null;

  return (
    <View aria-hidden style={[styles.row, { gap: size * 0.375 }]}>
      {SCORE_VALUES.map(lamp => {
        const look = {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[isMark && lamp === TOP_SCORE ? 'twelve' : color],
          opacity: lamp <= lit ? 1 : UNLIT_OPACITY,
        };
        return motion && !reducedMotion ? (
          <Animated.View key={lamp} style={[look, motions[motion](lamp)]} />
        ) : (
          <View key={lamp} style={look} />
        );
      })}
    </View>
  );
});

const pulse = css.keyframes({
  from: { opacity: UNLIT_OPACITY },
  '25%': { opacity: 1 },
  '70%': { opacity: UNLIT_OPACITY },
  to: { opacity: UNLIT_OPACITY },
});

const flash = css.keyframes({
  from: { opacity: 0 },
  '15%': { opacity: 1 },
  '70%': { opacity: 1 },
  to: { opacity: 0 },
});

const motions = {
  loop: (lamp: number) =>
    ({
      animationName: pulse,
      animationDuration: 1400,
      animationDelay: lamp * 70,
      animationFillMode: 'both',
      animationIterationCount: 'infinite',
    }) as const,
  flash: (lamp: number) =>
    ({
      animationName: flash,
      animationDuration: 900,
      animationDelay: lamp * 30,
      animationFillMode: 'both',
    }) as const,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
