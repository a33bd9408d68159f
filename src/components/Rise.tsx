import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const entrance = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ translateY: 24 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  }),
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

/** A view that rises into place when it appears. */
export function Rise({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const reducedMotion = useReducedMotion();
  return <Animated.View style={[style, !reducedMotion && entrance]}>{children}</Animated.View>;
}
