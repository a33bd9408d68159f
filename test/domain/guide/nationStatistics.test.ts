import { describe, expect, it } from 'vitest';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { nationStatistics } from '../../../domain/guide/nationStatistics';
import { readShippedTables } from '../../support/catalogue';

const catalogue = indexCatalogue(await readShippedTables());
const placeOf = (code, year) =>
  nationStatistics(catalogue, code).placesByYear.find(point => point.year === year).place;

describe('nation statistics', () => {
  it.each([
    ['SE', 64, 7, 1, 8.2],
    ['DE', 68, 2, 1, 11.8],
    ['NL', 65, 5, 1, 10.5],
    ['MA', 1, 0, 18, 18],
    ['AD', 6, 0, null, null],
  ])('of %s', (code, participations, wins, bestPlace, averagePlace) => {
    const expected = { participations, wins, bestPlace, averagePlace };
    expect(nationStatistics(catalogue, code)).toMatchObject(expected);
  });

  it('finds only Andorra never in a final', () => {
    const codes = catalogue.nations.map(nation => nation.code);
    expect(codes.filter(code => !nationStatistics(catalogue, code).reachedFinal)).toEqual(['AD']);
  });

  it.each([
    ['a win', 'SE', 1974, 1],
    ['a win with the second of two songs', 'CH', 1956, 1],
    ['a missed year', 'SE', 1976, null],
    ['a lost semi-final', 'SE', 2010, null],
    ['the cancelled contest', 'SE', 2020, null],
    ['a disqualification', 'NL', 2024, null],
    ['an unpublished place', 'NL', 1956, null],
  ])('charts %s', (_case, code, year, place) => {
    expect(placeOf(code, year)).toBe(place);
  });

  it('is empty for a nation that has yet to take part', () => {
    const expected = { participations: 0, firstYear: null, bestPlace: null, placesByYear: [] };
    expect(nationStatistics(catalogue, 'CA')).toMatchObject(expected);
  });
});
