import type { Catalogue } from '../catalogue/catalogue';
import { isRanked, roundedMean } from '../scoring';
import { isInFinal } from './songs';

export interface PlaceInYear {
  year: number;
  /** Null for a year with no known place in a final. */
  place: number | null;
}

export interface NationStatistics {
  participations: number;
  firstYear: number | null;
  wins: number;
  bestPlace: number | null;
  averagePlace: number | null;
  reachedFinal: boolean;
  /** Every year from the first participation to the last. */
  placesByYear: PlaceInYear[];
}

/** Participations count years; the rest count finals with a known place. */
export function nationStatistics(catalogue: Catalogue, code: string): NationStatistics {
  const entries = catalogue
    .entriesOfNation(code)
    .filter(entry => entry.status !== 'withdrawn' && !catalogue.contest(entry.year)?.cancelled);
  const finals = entries.filter(entry => isInFinal(catalogue, entry));

  const placeIn = new Map<number, number>();
  for (const { year, place } of finals.filter(isRanked)) {
    if (place !== null) placeIn.set(year, Math.min(place, placeIn.get(year) ?? place));
  }
  const places = [...placeIn.values()];
  const sum = places.reduce((total, place) => total + place, 0);

  const years = [...new Set(entries.map(entry => entry.year))];
  const lastYear = Math.max(...years);
  const placesByYear: PlaceInYear[] = [];
  for (let year = Math.min(...years); year <= lastYear; year++) {
    placesByYear.push({ year, place: placeIn.get(year) ?? null });
  }

  return {
    participations: years.length,
    firstYear: years[0] ?? null,
    wins: places.filter(place => place === 1).length,
    bestPlace: places.length > 0 ? Math.min(...places) : null,
    averagePlace: places.length > 0 ? roundedMean(sum, places.length) : null,
    reachedFinal: finals.length > 0,
    placesByYear,
  };
}
