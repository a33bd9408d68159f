import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { colors, type ColorName } from './theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
