import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './theme';

/** The default `maxFontSizeMultiplier` of each `Text` below it. Parts that cannot scroll lower it. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);

/** Returns the system's font scale, capped by the nearest `FontScaleLimit`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(FontScaleLimit));
}
