import times from 'lodash/times';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../../domain/account/schemas';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';

interface Props {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** One cell per digit under a single invisible input, so paste and autofill work as in any field. */
export function CodeField({ value, error, onChangeText, onSubmit }: Props) {
  const { t } = useTranslation('account');
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {times(SIGN_IN_CODE_LENGTH, index => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== null && styles.invalidCell,
                isFocused && index === value.length && styles.activeCell,
              ]}
            >
              <Text variant="headline">{value[index]}</Text>
            </View>
          ))}
        </View>
        {/* No maxLength: it would truncate a pasted "123 456" before the space is removed. */}
        <TextInput
          autoFocus
          aria-label={t('signIn.code')}
          aria-invalid={error !== null}
          accessibilityHint={error ?? t('signIn.codeHint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : (
        <Text variant="small" color="quiet">
          {t('signIn.codeHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  cells: { flexDirection: 'row', gap: space.s },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.key,
    borderColor: colors.outline,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  invalidCell: { borderColor: colors.danger },
  activeCell: { borderColor: colors.mine, borderWidth: 2 },
  input: {
    // iOS sends no touches to a view with opacity below 0.01.
    opacity: 0.02,
    color: colors.key,
    // At size 1, any tap puts the caret after the last digit. Safari zooms in on sizes below 16.
    fontSize: Platform.OS === 'web' ? 16 : 1,
  },
});
