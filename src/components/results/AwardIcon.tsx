import { StyleSheet, View } from 'react-native';
import type { FormattedAward } from '../../types/results';
import { Icon, type IconName } from '../Icon';
import { colors, radius, type ColorName } from '../theme';

type AwardKind = FormattedAward['kind'];

export const AWARD_STYLES: Record<AwardKind, { icon: IconName; color: ColorName }> = {
  kindest: { icon: 'flower-tulip', color: 'twelve' },
  toughest: { icon: 'gavel', color: 'mine' },
  closestPair: { icon: 'sofa', color: 'room' },
  furthest: { icon: 'rocket-launch', color: 'text' },
  divisive: { icon: 'lightning-bolt', color: 'twelve' },
  reactions: { icon: 'bullhorn', color: 'mine' },
};

export function AwardIcon({ kind, size }: { kind: AwardKind; size: number }) {
  const { icon, color } = AWARD_STYLES[kind];
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={icon} size={size * 0.58} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ground,
    borderRadius: radius.round,
  },
});
