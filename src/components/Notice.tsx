import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { useFontScale } from './FontScaleLimit';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, space, TOUCH_SIZE } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** An action that would leave the message less width than this wraps under it. */
const MIN_MESSAGE_WIDTH = 160;

const tones = {
  info: { icon: 'information-outline', color: 'quiet' },
  success: { icon: 'check-circle-outline', color: 'room' },
  offline: { icon: 'cloud-off-outline', color: 'mine' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: Action;
  /** Square, to run from edge to edge under a header. */
  banner?: boolean;
}

export function Notice({ message, tone = 'info', icon, action, banner }: Props) {
  const fontScale = useFontScale();
  useAnnouncement(tone === 'info' ? null : message);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, banner && styles.banner]}
    >
      <View style={[styles.words, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon ?? tones[tone].icon} size={20} color={tones[tone].color} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="quiet" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.key,
    borderRadius: radius.m,
  },
  banner: { paddingHorizontal: space.xs, borderRadius: 0 },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    gap: space.s,
    padding: space.m,
  },
  message: { flex: 1 },
});
