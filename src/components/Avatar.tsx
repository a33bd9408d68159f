import { StyleSheet, View } from 'react-native';
import { initials } from './initials';
import { Text } from './Text';
import { colors, radius, type ColorName } from './theme';

interface Props {
  name: string;
  size?: number;
  /** Fills it with an accent, such as `mine` for the user's own. */
  color?: ColorName;
  /** Adds the lamp that says a member is here now. */
  present?: boolean;
}

export function Avatar({ name, size = 40, color, present }: Props) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[color ?? 'key'] },
      ]}
    >
      <Text
        variant="figure"
        color={color ? 'ground' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
      {present && <View style={styles.lamp} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  lamp: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    backgroundColor: colors.room,
    borderColor: colors.ground,
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
