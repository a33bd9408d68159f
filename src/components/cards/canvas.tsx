import mapValues from 'lodash/mapValues';
import { createContext, use } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Flag } from '../Flag';

/**
 * Cards and the big screen are laid out on a canvas of fixed size, such as 1080x1350. The value is
 * the number of layout points per canvas pixel.
 */
export const CanvasScale = createContext(1);

const UNITLESS_PROPERTIES = ['flex', 'flexGrow', 'flexShrink', 'opacity', 'zIndex'];

/** A `View` whose `style` lengths are in canvas pixels. */
export function CanvasView({ style, ...rest }: ViewProps) {
  const scale = use(CanvasScale);
  const scaledStyle = mapValues(StyleSheet.flatten(style), (value: unknown, property) =>
    typeof value === 'number' && !UNITLESS_PROPERTIES.includes(property) ? value * scale : value,
  );
  return <View style={scaledStyle as ViewStyle} {...rest} />;
}

export function CanvasFlag({ code, width }: { code: string; width: number }) {
  return <Flag code={code} width={width * use(CanvasScale)} />;
}
