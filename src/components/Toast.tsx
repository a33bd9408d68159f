import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rise } from './Rise';
import { Text } from './Text';
import { colors, MAX_FIXED_FONT_SCALE, radius, space } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** Sits at the top, where it covers neither the score pad nor the keyboard. */
export function Toast({ message }: { message: string | null }) {
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View aria-live="polite" style={[styles.layer, { top: top + space.s }]}>
      {message ? (
        <Rise key={message} style={styles.toast}>
          <Text
            variant="strong"
            color="ground"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {message}
          </Text>
        </Rise>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colors.text,
    borderRadius: radius.m,
  },
});
