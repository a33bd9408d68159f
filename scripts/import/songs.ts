import type { EntryRow } from '../../domain/catalogue/schemas';
import { fold } from '../../domain/text';

export type Song = Pick<EntryRow, 'year' | 'nationCode' | 'songNumber'>;

/** Names a song, both to tell it from others and to show it to the operator: `1956 CH song 2`. */
export function songKey({ year, nationCode, songNumber }: Song): string {
  return `${year} ${nationCode}${songNumber === 1 ? '' : ` song ${songNumber}`}`;
}

/** A name or title as plain words, so that accents, apostrophes and punctuation do not matter. */
export function plainWords(text: string): string {
  const words = fold(text)
    .replace(/['’`]/g, '')
    .replaceAll('&', ' and ')
    .match(/[\p{L}\p{N}]+/gu);
  return words?.join(' ') ?? '';
}

/** "Nina (Spanish singer)" is Nina. */
export const withoutBrackets = (title: string) => title.replace(/\s*\(.*?\)/g, '');
