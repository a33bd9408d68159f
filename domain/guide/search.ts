import type { Catalogue } from '../catalogue/catalogue';
import type { Artist, Contest, Entry, Nation } from '../catalogue/schemas';
import { findMatches, parseQuery, wordsOfEach, type Matches } from './matching';
import { songsOf } from './songs';

export const MAX_QUERY_LENGTH = 120;

export type ResultGroup =
  | ({ kind: 'contests' } & Matches<Contest>)
  | ({ kind: 'entries' } & Matches<Entry>)
  | ({ kind: 'artists' } & Matches<Artist>)
  | ({ kind: 'nations' } & Matches<Nation>);

function wordBook(texts: string[]) {
  const book = new Map<string | undefined, string>();
  const distinct = [...new Set(texts)];
  wordsOfEach(distinct).forEach((words, index) => book.set(distinct[index], words));
  return (text: string) => book.get(text) ?? '';
}

function searchableRows(catalogue: Catalogue) {
  const songs = catalogue.contests.flatMap(({ year }) => songsOf(catalogue, year));
  const namesOf = (nation: Nation) => [...new Set(Object.values(nation.names))];
  const wordsOf = wordBook([
    ...catalogue.nations.flatMap(namesOf),
    ...catalogue.contests.flatMap(contest => [contest.hostCity, contest.venue]),
    ...catalogue.artists.map(artist => artist.name),
    ...songs.map(entry => entry.song),
    ...songs.map(entry => entry.artistName),
  ]);

  const nations = catalogue.nations.map(item => {
    const name = namesOf(item).map(wordsOf).join('');
    return { item, name, words: name };
  });
  const nationWords = new Map(nations.map(row => [row.item.code, row.words]));

  const contests = catalogue.contests.map(item => {
    const name = `| ${item.year} |${wordsOf(item.hostCity)}`;
    const host = nationWords.get(item.hostCountryCode) ?? '';
    return { item, name, words: name + wordsOf(item.venue) + host };
  });

  const artists = new Map(
    catalogue.artists.map(item => {
      const name = wordsOf(item.name);
      return [item.id, { item, name, words: name }];
    }),
  );

  const entries = songs.map(item => {
    const name = wordsOf(item.song);
    const artist = artists.get(item.artistId);
    let billing = wordsOf(item.artistName);
    // An artist billed under another name is found by both, and so is the song.
    if (artist && artist.name !== billing) {
      artist.words += billing;
      billing += artist.name;
    }
    const nation = nationWords.get(item.nationCode) ?? '';
    return { item, name, words: `${name}${billing}${nation} ${item.year} ` };
  });

  return { contests, entries, artists: [...artists.values()], nations };
}

/** Folds the catalogue once. The search gives the groups that have matches, the best group first. */
export function createSearch(catalogue: Catalogue): (typed: string) => ResultGroup[] {
  const rows = searchableRows(catalogue);
  return typed => {
    const query = parseQuery(typed.slice(0, MAX_QUERY_LENGTH));
    const groups: ResultGroup[] = [
      { kind: 'nations', ...findMatches(rows.nations, query) },
      { kind: 'entries', ...findMatches(rows.entries, query) },
      { kind: 'contests', ...findMatches(rows.contests, query) },
      { kind: 'artists', ...findMatches(rows.artists, query) },
    ];
    return groups.filter(group => group.items.length > 0).sort((a, b) => b.score - a.score);
  };
}
