import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const animation = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 0.86 }] },
    '65%': { opacity: 1, transform: [{ scale: 1.02 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  }),
  animationDuration: 480,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'both',
} as const;

interface Props extends Pick<ViewProps, 'style' | 'children' | 'testID'> {
  delayMs?: number;
}

/** Fades and scales its children in on mount, unless reduced motion is enabled. */
export function ScaleIn({ style, delayMs = 0, ...rest }: Props) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[style, !isMotionReduced && { ...animation, animationDelay: delayMs }]}
      {...rest}
    />
  );
}
