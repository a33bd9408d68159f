import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, space, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: colors.mine, border: colors.mine, ink: 'ground' },
  room: { fill: colors.room, border: colors.room, ink: 'ground' },
  danger: { fill: colors.danger, border: colors.danger, ink: 'ground' },
  secondary: { fill: 'transparent', border: colors.outline, ink: 'text' },
  dangerOutline: { fill: 'transparent', border: colors.danger, ink: 'danger' },
  quiet: { fill: 'transparent', border: 'transparent', ink: 'mine' },
} as const;

/** What a notice or an empty state offers to do next. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof variants;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: Props) {
  const { label, variant = 'primary', icon, compact, busy, disabled, style, ...rest } = props;
  const { fill, border, ink } = variants[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text
        variant={compact ? 'smallStrong' : 'strong'}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: space.m },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
