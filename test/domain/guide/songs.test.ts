import { describe, expect, it } from 'vitest';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { entryId, showId } from '../../../domain/catalogue/ids';
import {
  furthestEntries,
  latestShow,
  outcomeOf,
  scoreboard,
  winnersOf,
} from '../../../domain/guide/songs';
import { videoOf, videoSearchUrl } from '../../../domain/guide/videos';
import { readShippedTables } from '../../support/catalogue';

const tables = await readShippedTables();
const catalogue = indexCatalogue(tables);
const entry = (year, show, code) => catalogue.entry(entryId(year, show, code));
const finalBoard = year => scoreboard(catalogue.entriesOfShow(showId(year, 'final')));

describe('songs', () => {
  it('are counted once, in however many shows', () => {
    expect(furthestEntries(catalogue.entries)).toHaveLength(1795);
  });

  it.each([
    [1956, ['CH2']],
    [1969, ['ES', 'GB', 'NL', 'FR']],
    [1991, ['SE']],
    [2020, []],
  ])('that won in %i', (year, keys) => {
    expect(winnersOf(catalogue, year).map(winner => winner.key)).toEqual(keys);
  });

  it.each([
    [2008, 'semi2', 'SE', 'qualified'],
    [2008, 'semi2', 'MK', 'eliminated'],
    [2012, 'semi2', 'SE', 'qualified'],
    [2020, 'final', 'IS', 'cancelled'],
    [2021, 'final', 'GB', 'finalist'],
    [2024, 'semi2', 'NL', 'qualified'],
    [2024, 'final', 'NL', 'disqualified'],
  ])('%i %s %s is %s', (year, show, code, outcome) => {
    expect(outcomeOf(catalogue, entry(year, show, code))).toBe(outcome);
  });

  it('are not eliminated while the final holds only those that skip the semi-finals', () => {
    const entries = tables.entries.filter(
      row => row.showId !== showId(2025, 'final') || row.nationCode === 'CH',
    );
    const early = indexCatalogue({ ...tables, entries });
    expect(outcomeOf(early, entry(2025, 'semi1', 'SE'))).toBe('undecided');
  });

  it('open on the last show that has a line-up', () => {
    const entries = tables.entries.filter(row => row.showId !== showId(2025, 'final'));
    expect(latestShow(catalogue, 2025).kind).toBe('final');
    expect(latestShow(indexCatalogue({ ...tables, entries }), 2025).kind).toBe('semi2');
  });
});

describe('the scoreboard', () => {
  it('follows stored places where points are level', () => {
    expect(finalBoard(1991).slice(0, 2)).toMatchObject([
      { key: 'SE', points: 146 },
      { key: 'FR', points: 146 },
    ]);
  });

  it('ends with the entry that has no place', () => {
    expect(finalBoard(2024).at(-1)).toMatchObject({ key: 'NL', place: null });
  });
});

describe('videos', () => {
  const semi = entry(2025, 'semi1', 'SE');
  const final = entry(2025, 'final', 'SE');
  const fromFinal = videoOf(catalogue, final, 'performance');

  it('are offered by every entry of the song', () => {
    expect(videoOf(catalogue, semi, 'performance')).toMatchObject({ show: 'final' });
  });

  it("start with the entry's own show", () => {
    const fromSemi = { ...fromFinal, id: 'semi', show: 'semi1' };
    const both = indexCatalogue({ ...tables, videos: [fromSemi, fromFinal] });
    expect(videoOf(both, semi, 'performance')).toBe(fromSemi);
    expect(videoOf(both, final, 'performance')).toBe(fromFinal);
  });

  it('are searched for by artist and song, whatever characters those hold', () => {
    const url = new URL(videoSearchUrl({ ...final, artistName: 'Ell & Nikki #1' }, 'music'));
    expect(url.searchParams.get('search_query')).toBe(
      'Ell & Nikki #1 Bara bada bastu official music video',
    );
  });
});
