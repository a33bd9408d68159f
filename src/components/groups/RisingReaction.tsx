import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Text } from '../Text';
import { colors, radius } from '../theme';

export const RISE_MS = 2200;
export const REACTION_WIDTH = 88;

interface Props {
  emoji: string;
  name: string;
  isOwn: boolean;
  /** How far across its parent it rises, from 0 to 1. */
  lane: number;
  delayMs: number;
  scale: number;
}

/** One emoji with its sender's name. With reduced motion it fades where it stands. */
export const RisingReaction = memo(function RisingReaction(props: Props) {
  const { emoji, name, isOwn, lane, delayMs, scale } = props;
  const reducedMotion = useReducedMotion();
  return (
    <Animated.View
      testID="reaction"
      style={[
        styles.track,
        { left: `${lane * 100}%`, width: REACTION_WIDTH * scale },
        { ...timing, animationDelay: delayMs, animationName: reducedMotion ? fade : rise },
      ]}
    >
      <Text allowFontScaling={false} style={{ fontSize: 36 * scale, lineHeight: 46 * scale }}>
        {emoji}
      </Text>
      <Text
        variant="smallStrong"
        color="ground"
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.name,
          isOwn && styles.own,
          { fontSize: 14 * scale, lineHeight: 20 * scale, paddingHorizontal: 8 * scale },
        ]}
      >
        {name}
      </Text>
    </Animated.View>
  );
});

const timing = {
  animationDuration: RISE_MS,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'both',
} as const;

const shown = { '8%': { opacity: 1 }, '75%': { opacity: 1 } };
const fade = css.keyframes({ from: { opacity: 0 }, ...shown, to: { opacity: 0 } });
const rise = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: '0%' }] },
  ...shown,
  to: { opacity: 0, transform: [{ translateY: '-62%' }] },
});

const styles = StyleSheet.create({
  // As high as its parent, so that a rise in per cent suits a small phone and a television alike.
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: {
    maxWidth: '100%',
    overflow: 'hidden',
    backgroundColor: colors.room,
    borderRadius: radius.round,
  },
  own: { backgroundColor: colors.mine },
});
