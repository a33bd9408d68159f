import { describe, expect, test } from 'vitest';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { entryId, showId } from '../../../domain/catalogue/ids';
import { LANGUAGES } from '../../../domain/languages';
import { fold } from '../../../domain/text';
import { songKey } from '../../../scripts/import/songs';
import { readShippedTables } from '../../support/catalogue';

const tables = await readShippedTables();
const catalogue = indexCatalogue(tables);

const entriesOf = (year, show = 'final') => catalogue.entriesOfShow(showId(year, show));
const entry = (year, nation, show = 'final') => catalogue.entry(entryId(year, show, nation));
const nationsOf = entries => entries.map(each => each.nationCode);
const placed = (year, place) => entriesOf(year).filter(each => each.place === place);
const stagedYears = catalogue.contests.filter(each => !each.cancelled).map(each => each.year);

describe('the shipped catalogue', () => {
  test('holds every contest from 1956 to the current edition, 2025', () => {
    expect([catalogue.contests[0].year, catalogue.contests.at(-1).year]).toEqual([2025, 1956]);
    expect(tables.contests).toHaveLength(70);
    expect(tables.shows).toHaveLength(108);
    expect(tables.nations).toHaveLength(52);
    expect(tables.entries).toHaveLength(2175);
    expect(new Set(tables.entries.map(songKey)).size).toBe(1795);
  });

  test('names every nation in every language', () => {
    for (const { names } of tables.nations) expect(Object.keys(names)).toEqual([...LANGUAGES]);
  });

  test('has fan clubs, with and without a website', () => {
    expect(catalogue.fanClubsOf('GB')).toMatchObject([
      { name: 'OGAE UK', url: 'https://ogae.uk/' },
    ]);
    expect(catalogue.fanClubsOf('AD')).toMatchObject([{ url: null }]);
  });

  test('has a performance for each winner and each song of 2025', () => {
    const winners = stagedYears.flatMap(year => placed(year, 1));
    expect(winners).toHaveLength(72);
    for (const song of [...winners, ...catalogue.entries.filter(each => each.year === 2025)]) {
      expect(catalogue.videosOfSong(song).map(video => video.kind)).toContain('performance');
    }
  });

  test('gives a song the same title and artist in both of its shows', () => {
    for (const each of catalogue.entries) {
      const [{ song, artistId }] = catalogue.entriesOfSong(each);
      expect(each).toMatchObject({ song, artistId });
    }
  });
});

describe('where history breaks a simple model', () => {
  test('1956 has two songs a nation, a winner, and no other place or any points', () => {
    const entries = entriesOf(1956);
    expect(entries.map(each => each.songNumber).join('')).toBe('11111112222222');
    expect(new Set(nationsOf(entries)).size).toBe(7);
    expect(entries.filter(each => each.place !== null)).toMatchObject([
      { song: 'Refrain', place: 1, key: 'CH2' },
    ]);
    expect(entries.filter(each => each.points !== null)).toEqual([]);
  });

  test('1969 has four winners, and the next is fifth', () => {
    expect(nationsOf(placed(1969, 1))).toEqual(['ES', 'GB', 'NL', 'FR']);
    expect([2, 3, 4, 5].map(place => placed(1969, place).length)).toEqual([0, 0, 0, 1]);
  });

  test('Sweden won 1991 with the same points as France', () => {
    expect(entry(1991, 'SE')).toMatchObject({ place: 1, points: 146 });
    expect(entry(1991, 'FR')).toMatchObject({ place: 2, points: 146 });
  });

  test.each([
    [2003, ['final']],
    ...[2004, 2005, 2006, 2007].map(year => [year, ['semi', 'final']]),
    [2008, ['semi1', 'semi2', 'final']],
    [2020, ['songs']],
  ])('the shows of %i are labelled %j', (year, labels) => {
    expect(catalogue.showsOf(year).map(catalogue.showLabel)).toEqual(labels);
  });

  test('Sweden reached the 2008 final from twelfth', () => {
    expect(entry(2008, 'SE', 'semi2').place).toBe(12);
    expect(nationsOf(entriesOf(2008))).toContain('SE');
  });

  test('2020 is cancelled, and its 41 songs can be scored in the order of their nation codes', () => {
    const songs = catalogue.lineUp(showId(2020, 'final'));
    expect(catalogue.contests.filter(each => each.cancelled)).toMatchObject([{ year: 2020 }]);
    expect(songs).toMatchObject(Array(41).fill({ runningOrder: null, place: null, points: null }));
    expect(nationsOf(songs)).toEqual(nationsOf(songs).sort());
  });

  test('the United Kingdom has 0 points in 2021, not a blank', () => {
    expect(entry(2021, 'GB').points).toBe(0);
  });

  test('the Netherlands came second in a 2024 semi-final and is disqualified in the final', () => {
    expect(entry(2024, 'NL', 'semi2')).toMatchObject({ status: 'competing', place: 2 });
    expect(entry(2024, 'NL')).toMatchObject({
      status: 'disqualified',
      runningOrder: 5,
      place: null,
      points: null,
    });
  });

  test('the 2025 final begins with Norway, Luxembourg, Estonia and Israel', () => {
    expect(nationsOf(entriesOf(2025)).slice(0, 4)).toEqual(['NO', 'LU', 'EE', 'IL']);
  });

  test('former states keep their own names', () => {
    const names = ['YU', 'CS', 'RS'].map(code => catalogue.nationName(code, 'en'));
    expect(names).toEqual(['Yugoslavia', 'Serbia and Montenegro', 'Serbia']);
  });

  test.each(['Michelle', 'Nina', 'Emma', 'Regina', 'Emmy', 'Géraldine'])(
    '%s is two artists',
    name => {
      const billed = catalogue.entries.filter(each => each.artistName === name);
      const artists = [...new Set(billed.map(each => catalogue.artist(each.artistId)))];
      expect(artists).toMatchObject([{ name }, { name }]);
    },
  );

  test('Carola Häggkvist and Carola are one artist', () => {
    const entries = catalogue.entriesOfArtist(entry(1983, 'SE').artistId);
    expect([...new Set(entries.map(each => `${each.year} ${each.artistName}`))]).toEqual([
      '1983 Carola Häggkvist',
      '1991 Carola',
      '2006 Carola',
    ]);
  });

  test('every letter in a title or a billing folds to a plain one', () => {
    const folded = fold(catalogue.entries.map(each => each.song + each.artistName).join());
    expect(folded.match(/(?![a-z])\p{L}/gu)).toBeNull();
  });
});
