import { describe, expect, it } from 'vitest';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { createSearch } from '../../../domain/guide/search';
import { furthestEntries } from '../../../domain/guide/songs';
import { fold } from '../../../domain/text';
import { readShippedTables } from '../../support/catalogue';

const catalogue = indexCatalogue(await readShippedTables());
const search = createSearch(catalogue);
const found = (query, kind) => search(query).find(group => group.kind === kind)?.items ?? [];
const best = query => search(query)[0].items[0];

describe('search', () => {
  it.each([
    ['basel', { year: 2025, hostCity: 'Basel' }],
    ['  BASEL ', { year: 2025, hostCity: 'Basel' }],
    ['1974', { year: 1974, hostCity: 'Brighton' }],
    ['malmo', { year: 2024, hostCity: 'Malmö' }],
    ['maneskin', { name: 'Måneskin' }],
    ['vaeb', { name: 'Væb' }],
    ['allemagne', { code: 'DE' }],
    ['wlochy', { code: 'IT' }],
    ['sweden', { code: 'SE' }],
    ['sweden 1974', { song: 'Waterloo' }],
    ['1974 suède', { song: 'Waterloo' }],
    ['abba waterloo', { song: 'Waterloo' }],
    ['waterloo,abba', { song: 'Waterloo' }],
    ['waterloo', { song: 'Waterloo' }],
    ['abba', { name: 'ABBA' }],
    ['tatu', { name: 't.A.T.u.' }],
    ['t.A.T.u.', { name: 't.A.T.u.' }],
    ['dingadong', { year: 1975, nationCode: 'NL' }],
    ['ding a dong', { year: 1975, nationCode: 'NL' }],
  ])('puts the best match for "%s" first', (query, expected) => {
    expect(best(query)).toMatchObject(expected);
  });

  it('finds Michał by "michal"', () => {
    expect(found('michal', 'artists').map(artist => artist.name)).toContain('Michał Szpak');
  });

  it.each([
    "what's another year",
    'what’s another year',
    'whats another year',
    'year what another',
  ])('ignores apostrophes and word order in "%s"', query =>
    expect(best(query)).toMatchObject({ year: 1980, nationCode: 'IE' }),
  );

  it.each([
    ['Michelle', ['2001 DE', '2001 NL']],
    ['Nina', ['1989 ES', '2011 RS']],
    ['Emma', ['1990 GB', '2014 IT']],
    ['Regina', ['1996 SI', '2009 BA']],
    ['Emmy', ['2011 AM', '2025 IE']],
    ['Géraldine', ['1967 CH', '1975 LU']],
  ])('finds two different artists called %s', (name, appearances) => {
    const debuts = found(fold(name), 'artists')
      .map(artist => catalogue.entriesOfArtist(artist.id)[0])
      .filter(entry => fold(entry.artistName) === fold(name));
    expect(debuts.map(entry => `${entry.year} ${entry.nationCode}`).sort()).toEqual(appearances);
  });

  it('finds one artist, and all her songs, under either billing', () => {
    expect(found('haggkvist', 'artists')).toHaveLength(1);
    expect(found('carola sweden', 'entries').map(entry => entry.year)).toEqual([2006, 1991, 1983]);
  });

  it("lists a year's songs from the winner down", () => {
    const nations = found('2024', 'entries').map(entry => entry.nationCode);
    expect(nations.slice(0, 3)).toEqual(['CH', 'HR', 'UA']);
    expect(nations).toHaveLength(37);
  });

  it('lists a song once, with its result in the final', () => {
    expect(found('loreen euphoria', 'entries')).toMatchObject([{ place: 1, points: 372 }]);
  });

  it('finds every song by what an English keyboard can type of it', () => {
    const missed = furthestEntries(catalogue.entries).filter(entry => {
      const folded = fold(`${entry.song} ${entry.artistName}`);
      const typed = folded.replace(/[^a-z0-9 ]/g, '');
      return /(?![a-z])\p{L}/u.test(folded) || !found(typed, 'entries').includes(entry);
    });
    expect(missed.map(entry => `${entry.song} / ${entry.artistName}`)).toEqual([]);
  });

  it('puts every nation first by its name in every language', () => {
    for (const nation of catalogue.nations) {
      for (const name of Object.values(nation.names)) expect(best(name), name).toBe(nation);
    }
  });

  it.each(['', '   ', '...', '(.*', '|', '\0', '🎤', 'zzzzqq', 'abba 2025'])(
    'finds nothing for %j',
    query => expect(search(query)).toEqual([]),
  );
});
