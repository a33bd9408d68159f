import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons, the main one first. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Dialog({ visible, title, message, onClose, actions, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <Rise style={[styles.dialog, { marginBottom: bottom + space.xl }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="lead">
            {title}
          </Text>
          {message ? <Text color="quiet">{message}</Text> : null}
          {children}
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </ScrollView>
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 400,
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.rule,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  content: { gap: space.m, padding: space.xl },
  actions: { gap: space.s, paddingTop: space.s },
});
