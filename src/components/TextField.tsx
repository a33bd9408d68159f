import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, fonts, MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE, radius, space } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props extends ComponentProps<typeof TextInput> {
  label: string;
  /** For a field whose purpose is plain from its icon; screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  counter?: { length: number; max: number };
  /** Large spaced capitals, for sign-in and join codes. */
  code?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField(props: Props) {
  const { label, hideLabel, hint, error, counter, code, icon, trailing, style, ...input } = props;
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text aria-hidden variant="smallStrong" style={styles.label}>
            {label}
          </Text>
          {counter && (
            <Text variant="small" color={counter.length > counter.max ? 'danger' : 'quiet'}>
              {counter.length}/{counter.max}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={code ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE}
          placeholderTextColor={colors.quiet}
          selectionColor={colors.mine}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, code && styles.code, style]}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  labelRow: { flexDirection: 'row', gap: space.s },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.key,
    borderColor: colors.outline,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  focused: { borderColor: colors.mine },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: space.m },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: space.m,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  code: {
    minHeight: 62,
    fontFamily: fonts.display,
    fontSize: 24,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
