import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from './theme';

interface Props {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/**
 * What dialogs and sheets stand on. The modal itself does not animate, because iOS refuses to
 * present one while another is still sliding away.
 */
export function Overlay({ label, position, onClose, children }: Props) {
  const { top } = useSafeAreaInsets();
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
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View
          // Takes the first focus, so that a stray Enter cannot press a destructive button.
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[styles.stage, { justifyContent: position, paddingTop: top + space.l }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
});
