import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, MAX_FIXED_FONT_SCALE, radius, space, type ColorName } from './theme';

interface Props {
  label: string;
  color?: ColorName;
  icon?: IconName;
  filled?: boolean;
}

export function Badge({ label, color = 'quiet', icon, filled }: Props) {
  const ink = filled ? 'ground' : color;
  return (
    <View
      style={[
        styles.badge,
        { borderColor: colors[color] },
        filled && { backgroundColor: colors[color] },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text
        variant="smallStrong"
        color={ink}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.s,
    borderWidth: 1,
  },
  label: { fontSize: 12, lineHeight: 17 },
});
