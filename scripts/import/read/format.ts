import { ENTRY_STATUSES, SHOW_KINDS, VIDEO_KINDS } from '../../../domain/catalogue/schemas';
import { LANGUAGES, type Language } from '../../../domain/languages';
import type { Place } from '../problems';
import {
  musicBrainzId,
  nationCode,
  oneOf,
  plainText,
  readName,
  webAddress,
  wholeNumber,
  yesOrNo,
  youTubeId,
  type CellReader,
} from './cells';

export interface Column<Value = unknown> {
  read: CellReader<Value>;
  /** What an empty cell means. Without this, an empty cell is a problem. */
  blank?: Value;
}

const required = <Value>(read: CellReader<Value>): Column<Value> => ({ read });
const optional = <Value>(read: CellReader<Value>): Column<Value | null> => ({ read, blank: null });
const defaulting = <Value>(read: CellReader<Value>, blank: NoInfer<Value>): Column<Value> => ({
  read,
  blank,
});

const showKind = oneOf(SHOW_KINDS, {
  semifinal1: 'semi1',
  semifinal2: 'semi2',
  grandfinal: 'final',
});
const year = required(wholeNumber(1000, 9999));
const nation = required(nationCode);
const song = { year, nation, song_number: defaulting(wholeNumber(1, 9), 1) };
const names = Object.fromEntries(
  LANGUAGES.map(language => [language, optional(readName)]),
) as Record<Language, Column<string | null>>;

/** The tables of a pack. The `key` columns say which row is meant; the others may be left out. */
export const PACK_FORMAT = {
  nations: { key: { code: nation }, values: { ...names, en: required(readName) } },
  contests: {
    key: { year },
    values: {
      host_city: required(readName),
      host_country: nation,
      venue: required(readName),
      cancelled: defaulting(yesOrNo, false),
    },
  },
  shows: { key: { year, show: required(showKind) }, values: { date: required(plainText) } },
  entries: {
    key: { ...song, show: required(showKind) },
    values: {
      artist: required(readName),
      artist_key: optional(readName),
      musicbrainz_id: optional(musicBrainzId),
      song: required(readName),
      running_order: optional(wholeNumber(1, 999)),
      place: optional(wholeNumber(1, 999)),
      points: optional(wholeNumber(0, 9999)),
      status: defaulting(oneOf(ENTRY_STATUSES), 'competing'),
    },
  },
  videos: {
    key: {
      ...song,
      kind: required(oneOf(VIDEO_KINDS, { musicvideo: 'music' })),
      show: optional(showKind),
    },
    values: { youtube_id: required(youTubeId), title: optional(readName) },
  },
  'fan-clubs': {
    key: { nation, name: required(readName) },
    values: { url: optional(webAddress) },
  },
  photos: {
    key: { ...song, nation: optional(nationCode) },
    values: {
      file: required(plainText),
      author: required(plainText),
      licence: required(plainText),
      source: required(webAddress),
    },
  },
};

/** Any table may have these. `note` is for the operator alone, and is not read. */
export const REMOVE_COLUMN = { remove: defaulting(yesOrNo, false) };
export const NOTE_COLUMN = 'note';

export type PackTable = keyof typeof PACK_FORMAT;
export const PACK_TABLES = Object.keys(PACK_FORMAT) as PackTable[];

export const requiredColumns = (columns: Record<string, Column>) =>
  Object.keys(columns).filter(name => columns[name]?.blank === undefined);

type Cells<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends Column<infer Value> ? Value : never;
};

export interface PackRow<Table extends PackTable = PackTable> extends Place {
  table: Table;
  key: Cells<(typeof PACK_FORMAT)[Table]['key']>;
  /** Lacks the columns that the file lacks, and the cells that could not be read. */
  values: Partial<Cells<(typeof PACK_FORMAT)[Table]['values']>>;
  /** The file's columns. */
  columns: string[];
  remove: boolean;
}

export type Pack = { [Table in PackTable]: PackRow<Table>[] };
