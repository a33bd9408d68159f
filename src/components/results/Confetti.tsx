import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { colors, radius } from '../theme';
import { getNationPalette } from './NationPattern';

const PARTICLE_COUNT = 48;

const fallKeyframes = css.keyframes({
  from: { opacity: 1, transform: [{ translateY: '-5%' }] },
  '80%': { opacity: 1 },
  to: { opacity: 0, transform: [{ translateY: '100%' }] },
});

/** Returns a deterministic value in [0, 1). An irrational `step` distributes the values evenly. */
function getFraction(index: number, step: number): number {
  return (index * step) % 1;
}

interface Props {
  nationCode: string;
  particleSize: number;
}

/** Plays once over its parent in the flag colors of `nationCode`. Absent with reduced motion. */
export function Confetti({ nationCode, particleSize }: Props) {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return null;
  const palette = [...getNationPalette(nationCode), colors.twelve];

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {range(PARTICLE_COUNT).map(index => {
        const size = particleSize * (0.6 + getFraction(index, Math.PI));
        const backgroundColor = palette[index % palette.length];
        return (
          <Animated.View
            key={index}
            style={[
              styles.column,
              {
                left: `${(index / PARTICLE_COUNT) * 100}%`,
                animationName: fallKeyframes,
                animationDuration: 1800 + getFraction(index, Math.E) * 1400,
                animationDelay: getFraction(index, Math.SQRT2) * 1500,
                animationTimingFunction: 'ease-in',
                animationFillMode: 'both',
              },
            ]}
          >
            <View style={[styles.particle, { width: size, height: size, backgroundColor }]} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  column: { position: 'absolute', top: 0, bottom: 0 },
  particle: { borderRadius: radius.round },
});
