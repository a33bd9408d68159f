import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { colors, radius } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the track is only a picture and not a second control. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon name="check" size={16} color="mine" />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    backgroundColor: colors.key,
    borderColor: colors.outline,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.mine, borderColor: colors.mine },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.quiet,
    borderRadius: radius.round,
  },
  thumbOn: { backgroundColor: colors.ground },
});
