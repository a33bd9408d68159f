import groupBy from 'lodash/groupBy.js';
import type { Language } from '../languages';
import { byRunningOrder } from '../scoring';
import { entryKey } from './ids';
import { SHOW_KINDS, type CatalogueTables, type Entry, type ShowKind } from './schemas';

type Song = Pick<Entry, 'year' | 'nationCode' | 'songNumber'>;

/** How a show is named: 2004-2007 had a single semi-final, and 2020's songs were never staged. */
export type ShowLabel = ShowKind | 'semi' | 'songs';

const songKey = (song: Song) => `${song.year}${song.nationCode}${song.songNumber}`;

function findBy<Row, Key>(rows: Row[], keyOf: (row: Row) => Key) {
  const byKey = new Map(rows.map(row => [keyOf(row), row]));
  return (key: Key) => byKey.get(key);
}

function listBy<Row>(rows: Row[], keyOf: (row: Row) => string | number) {
  const lists = new Map(Object.entries(groupBy(rows, keyOf)));
  const none: Row[] = [];
  return (key: string | number): readonly Row[] => lists.get(String(key)) ?? none;
}

/** Look-ups over the catalogue. Lists run oldest first, then by show, then in running order. */
export function indexCatalogue(tables: CatalogueTables) {
  const contests = [...tables.contests].sort((a, b) => b.year - a.year);
  const shows = [...tables.shows].sort(
    (a, b) => a.year - b.year || SHOW_KINDS.indexOf(a.kind) - SHOW_KINDS.indexOf(b.kind),
  );
  const rowsOfShow = listBy(tables.entries, row => row.showId);
  const entries = shows.flatMap(show =>
    rowsOfShow(show.id)
      .map((row): Entry => ({ ...row, key: entryKey(row.nationCode, row.songNumber) }))
      .sort(byRunningOrder),
  );

  const contest = findBy(contests, row => row.year);
  const nation = findBy(tables.nations, row => row.code);
  const showsOf = listBy(shows, show => show.year);
  const entriesOfSong = listBy(entries, songKey);
  const videosOfSong = listBy(tables.videos, songKey);

  return {
    /** Newest first: the first is the current edition. */
    contests,
    nations: tables.nations,
    artists: tables.artists,
    entries,
    contest,
    nation,
    show: findBy(shows, row => row.id),
    entry: findBy(entries, row => row.id),
    artist: findBy(tables.artists, row => row.id),
    showsOf,
    entriesOfShow: listBy(entries, entry => entry.showId),
    /** What can be scored in a show: every entry but the withdrawn. */
    lineUp: listBy(
      entries.filter(entry => entry.status !== 'withdrawn'),
      entry => entry.showId,
    ),
    entriesOfNation: listBy(entries, entry => entry.nationCode),
    entriesOfArtist: listBy(entries, entry => entry.artistId),
    entriesOfSong: (song: Song) => entriesOfSong(songKey(song)),
    videosOfSong: (song: Song) => videosOfSong(songKey(song)),
    fanClubsOf: listBy(tables.fanClubs, club => club.nationCode),

    nationName(code: string, language: Language): string {
      const names = nation(code)?.names;
      return names?.[language] ?? names?.en ?? code;
    },

    showLabel({ year, kind }: { year: number; kind: ShowKind }): ShowLabel {
      if (contest(year)?.cancelled) return 'songs';
      const isOnlySemi = kind === 'semi1' && !showsOf(year).some(show => show.kind === 'semi2');
      return isOnlySemi ? 'semi' : kind;
    },
  };
}

export type Catalogue = ReturnType<typeof indexCatalogue>;
