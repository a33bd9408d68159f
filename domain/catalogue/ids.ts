import { SHOW_KINDS, type EntryKey, type ShowKind } from './schemas';

// Ids spell out what they name, as version 8 (custom) UUIDs. So they are the same in every
// database, correcting a title or a running order never detaches a score, and they compress well.

const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');

function catalogueId(year: number, showNumber: number, tail: string): string {
  return `${hex(year, 8)}-${hex(showNumber, 4)}-8000-8000-${tail.padStart(12, '0')}`;
}

export function contestId(year: number): string {
  return catalogueId(year, 0, '');
}

export function showId(year: number, kind: ShowKind): string {
  return catalogueId(year, SHOW_KINDS.indexOf(kind) + 1, '');
}

export function entryId(year: number, kind: ShowKind, nationCode: string, songNumber = 1): string {
  const nation = hex(nationCode.charCodeAt(0), 2) + hex(nationCode.charCodeAt(1), 2);
  return catalogueId(year, SHOW_KINDS.indexOf(kind) + 1, nation + hex(songNumber, 2));
}

export function entryKey(nationCode: string, songNumber = 1): EntryKey {
  return songNumber === 1 ? nationCode : `${nationCode}${songNumber}`;
}
