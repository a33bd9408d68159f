import type { EntryRow } from '../../domain/catalogue/schemas';

export type Song = Pick<EntryRow, 'year' | 'nationCode' | 'songNumber'>;

/** Names a song, both to tell it from others and to show it to the operator: `1956 CH song 2`. */
export function songKey({ year, nationCode, songNumber }: Song): string {
  return `${year} ${nationCode}${songNumber === 1 ? '' : ` song ${songNumber}`}`;
}
