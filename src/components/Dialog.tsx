import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from './FontScaleLimit';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { Text } from './Text';
import { colors, MAX_FIXED_FONT_SCALE, radius, space } from './theme';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons, the main one first. They stay in view while the content scrolls. */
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
          tabIndex={0}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="lead">
            {title}
          </Text>
          {message ? <Text color="quiet">{message}</Text> : null}
          {children}
        </ScrollView>
        <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </FontScaleLimit>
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
  content: { gap: space.m, padding: space.xl, paddingBottom: space.m },
  actions: { gap: space.s, padding: space.xl, paddingTop: space.s },
});
