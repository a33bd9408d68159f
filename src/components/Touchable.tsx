import type { ComponentProps, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from './theme';

type PressableProps = ComponentProps<typeof Pressable>;

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** Buttons fade when pressed; rows light up. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ feedback = 'fade', role = 'button', style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.key },
});
