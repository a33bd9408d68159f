import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '../theme';
import { CanvasScale } from './canvas';
import { fitText, type FontName } from './fitText';

const LINE_HEIGHT_RATIO = 1.28;

interface Props extends Pick<TextProps, 'role'> {
  children: string;
  size: number;
  font?: FontName;
  color?: ColorName;
  maxWidth?: number;
  /** The smallest font size used to fit `maxWidth`. Below it the text is truncated. */
  minSize?: number;
}

/** One line of text, sized in canvas pixels. It ignores the system font scale. */
export function CanvasText(props: Props) {
  const { children, size, minSize = size, maxWidth = Infinity } = props;
  const { font = 'regular', color = 'text', role } = props;
  const fitted = fitText(children, { font, size, minSize, maxWidth });
  const fontSize = fitted.size * use(CanvasScale);
  return (
    <Text
      role={role}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
        { fontFamily: fonts[font], color: colors[color] },
      ]}
    >
      {fitted.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0, includeFontPadding: false },
});
