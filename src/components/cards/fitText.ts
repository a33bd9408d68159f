import sumBy from 'lodash/sumBy';
import { shorten, visibleCharacters } from '../../../domain/text';
import type { fonts } from '../theme';

export type FontName = keyof typeof fonts;

/** Advance widths of Fira Sans in ems, rounded up. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/^[ ijlI.,:;'’!|·]/, 0.29],
  [/^[frtJ()"-]/, 0.4],
  [/^[mwMW@%&…æœÆŒ]/, 0.92],
  [/^[A-ZÀ-Þ]/, 0.66],
  [/^[ -ſ–]/, 0.57],
  [/^[ƀ-ӿ]/, 0.72],
];
const EMOJI_WIDTH = 1.3;
const FONT_WIDTH_FACTORS: Record<FontName, number> = { regular: 1, strong: 1.02, display: 1.42 };

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH;
}

export function estimateTextWidth(text: string, font: FontName, size: number): number {
  return sumBy(visibleCharacters(text), getCharacterWidth) * FONT_WIDTH_FACTORS[font] * size;
}

interface TextConstraints {
  font: FontName;
  size: number;
  minSize: number;
  maxWidth: number;
}

/**
 * Fits `text` into `maxWidth` by reducing `size` down to `minSize`, then truncating. It runs before
 * layout so that a card can be captured after its first layout pass, identically on every platform.
 */
export function fitText(text: string, { font, size, minSize, maxWidth }: TextConstraints) {
  const fittedSize = maxWidth / estimateTextWidth(text, font, 1);
  if (fittedSize >= minSize) return { text, size: Math.min(size, fittedSize) };

  let length = visibleCharacters(text).length;
  while (length > 1 && estimateTextWidth(shorten(text, length), font, minSize) > maxWidth) {
    length -= 1;
  }
  return { text: shorten(text, length), size: minSize };
}
