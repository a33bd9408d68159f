import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, MAX_FIXED_FONT_SCALE, space } from './theme';
import { Touchable } from './Touchable';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE };

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  /** Cuts title and subtitle at one line each. */
  singleLine?: boolean;
  /** Draws a line under it, for a long list outside a panel. */
  ruled?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a row that can be pressed; `null` removes it. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  singleLine,
  ruled,
  icon,
  leading,
  value,
  danger,
  disabled,
  onPress,
  trailing = onPress && !danger ? <Icon name="chevron-right" size={20} color="quiet" /> : null,
  ...rest
}: Props) {
  const textProps = singleLine ? SINGLE_LINE_PROPS : undefined;
  const style = [styles.row, ruled && styles.ruled, disabled && styles.disabled];
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'quiet'} />}
      {leading}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? 'danger' : 'text'} {...textProps}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="quiet" {...textProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="quiet" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable feedback="highlight" disabled={disabled} onPress={onPress} style={style} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  ruled: { minHeight: 64, borderBottomColor: colors.panel, borderBottomWidth: 1 },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.4 },
});
