import { use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { FontScaleLimit } from './FontScaleLimit';
import { colors, fonts, MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE, type ColorName } from './theme';

type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Headings scale less than body text, because doubling them would break words across lines. */
function getMaxFontScale(variant: TextVariant): number {
  const { fontFamily, fontSize } = variants[variant];
  if (fontFamily === fonts.display) return MAX_FIXED_FONT_SCALE;
  return (MAX_FONT_SCALE * variants.body.fontSize) / fontSize;
}

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(getMaxFontScale(variant), use(FontScaleLimit))}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}

const variants = {
  display: { fontFamily: fonts.display, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  figureSmall: { fontFamily: fonts.display, fontSize: 14, lineHeight: 20 },
  lead: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
};

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  ...variants,
});
