import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from './FontScaleLimit';
import { colors, MAX_FONT_SCALE, space } from './theme';

interface Props {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal container of dialogs and sheets. It does not animate, because iOS cannot present a modal
 * while another is being dismissed.
 */
export function Overlay({ label, position, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();

  // A deep link can push a screen while the modal is open. iOS would keep the modal above that
  // screen, and Android would dismiss it without calling `onRequestClose`.
  if (!isScreenFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* Not a Pressable, which would take the first keyboard focus. */}
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {/* The keyboard covers the bottom inset, so the offset subtracts it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.stage}
      >
        <View
          // Takes the first focus, so that a stray Enter cannot press a destructive button.
          tabIndex={-1}
          // View flattening would remove this view together with its VoiceOver escape handler.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.stage, { justifyContent: position, paddingTop: top + space.l }]}
        >
          {/* A modal that opens from a header or a row must not inherit its limit. */}
          <FontScaleLimit value={MAX_FONT_SCALE}>{children}</FontScaleLimit>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
});
