import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { radius, TOUCH_SIZE, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress?: () => void;
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, color, disabled, ...rest }: Props) {
  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.3 },
});
