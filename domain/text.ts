import { splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

export const MAX_NAME_LENGTH = 24;

/** Room for the longest emoji sequences, but not for a letter under a tower of accents. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Soft hyphens, zero-width spaces, direction overrides and blank "letters". Joiners stay: emoji need them. */
const INVISIBLE =
  /[\u00ad\u061c\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\uffa0]/g;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}\p{Extended_Pictographic}]/u;
const CONTROL_OR_HALF_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** Lower case without accents, for comparing and searching. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNSPLIT_LETTER, letter => PLAIN_LETTERS[letter] ?? letter);
}

/** The characters that a reader sees: a flag or a family emoji is one. */
export function visibleCharacters(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function shorten(text: string, maxLength: number): string {
  const characters = visibleCharacters(text);
  if (characters.length <= maxLength) return text;
  const kept = characters.slice(0, maxLength - 1).join('');
  return `${kept.trimEnd()}…`;
}

export function tidyLine(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** One line of a user's text: tidied, then 1 to `maxLength` visible characters. */
export function lineSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength * MAX_UNITS_PER_CHARACTER, { abort: true })
    .overwrite(tidyLine)
    .refine(
      text =>
        VISIBLE.test(text) &&
        !CONTROL_OR_HALF_CHARACTER.test(text) &&
        visibleCharacters(text).length <= maxLength,
      `must be 1 to ${maxLength} visible characters`,
    );
}

export const displayNameSchema = lineSchema(MAX_NAME_LENGTH);
