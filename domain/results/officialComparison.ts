import sum from 'lodash/sum.js';
import { combinedRanking, type Ballots } from '../board';
import type { Entry } from '../catalogue/schemas';
import { isRanked, type Rankable } from '../scoring';
import { findMaxima, listPairs } from './collections';
import { getRequiredSongCount, listJurors, MIN_SONG_COUNT, type Juror } from './jurors';

const PAIR_POINTS = { concordant: 2, tied: 1, discordant: 0 };

export interface ComparisonRow<E> {
  entry: E;
  groupPlace: number;
  officialPlace: number;
}

export interface OfficialComparison<E> {
  /** Sorted by `groupPlace`. */
  rows: ComparisonRow<E>[];
  /** True if the group ranked every entry with an official place, so places can be subtracted. */
  isComplete: boolean;
  closestJurors: { seats: number[]; agreementPercent: number } | null;
}

interface ScoredSong {
  score: number;
  officialPlace: number;
}

function getPairPoints([first, second]: [ScoredSong, ScoredSong]): number {
  if (first.score === second.score) return PAIR_POINTS.tied;
  const jurorPrefersFirst = first.score > second.score;
  const firstPlacedHigher = first.officialPlace < second.officialPlace;
  return jurorPrefersFirst === firstPlacedHigher ? PAIR_POINTS.concordant : PAIR_POINTS.discordant;
}

/** Returns the percentage of pairs that `juror` scored in the official order, or null if ineligible. */
function computeAgreement(juror: Juror, rows: readonly ComparisonRow<Rankable>[]): number | null {
  const songs = rows.flatMap(({ entry, officialPlace }) => {
    const score = juror.scores.get(entry.key);
    return score ? [{ score, officialPlace }] : [];
  });
  const points = listPairs(songs)
    .filter(([first, second]) => first.officialPlace !== second.officialPlace)
    .map(getPairPoints);
  if (songs.length < getRequiredSongCount(rows.length) || points.length === 0) return null;
  return (sum(points) * 100) / (points.length * PAIR_POINTS.concordant);
}

function findClosestJurors(jurors: Juror[], rows: readonly ComparisonRow<Rankable>[]) {
  const candidates = jurors.flatMap(juror => {
    const percent = computeAgreement(juror, rows);
    return percent === null ? [] : [{ seat: juror.seat, percent }];
  });
  const closest = findMaxima(candidates, candidate => candidate.percent);
  if (!closest[0]) return null;
  return {
    seats: closest.map(candidate => candidate.seat),
    agreementPercent: Math.round(closest[0].percent),
  };
}

/** Returns null if fewer than `MIN_SONG_COUNT` ranked entries have an official place. */
export function compareWithOfficialResult<E extends Rankable & Pick<Entry, 'place'>>(
  entries: readonly E[],
  ballots: Ballots,
): OfficialComparison<E> | null {
  const rows = combinedRanking(entries, ballots).flatMap(({ entry, place }) =>
    entry.place === null ? [] : [{ entry, groupPlace: place, officialPlace: entry.place }],
  );
  if (rows.length < MIN_SONG_COUNT) return null;

  const placedEntries = entries.filter(entry => isRanked(entry) && entry.place !== null);
  return {
    rows,
    isComplete: rows.length === placedEntries.length,
    closestJurors: findClosestJurors(listJurors(entries, ballots), rows),
  };
}
