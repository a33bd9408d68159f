import sumBy from 'lodash/sumBy.js';
import type { BoardRow } from '../board';
import { roundedMean, type Rankable } from '../scoring';
import { findWinners, listPairs } from './collections';
import { getRequiredSongCount, type Juror } from './jurors';

/** Two jurors are always the closest pair, and equally far from their own mean. */
const MIN_JURORS_FOR_DISTANCE_AWARDS = 3;

export interface JurorAward {
  kind: 'kindest' | 'toughest' | 'closestPair' | 'furthest';
  /** Each winner's seats: two for `closestPair`, otherwise one. */
  winners: number[][];
  /** The winning mean in points, rounded to one decimal. */
  mean: number;
}

/** A juror or a pair. The sum is in integer tenths of a point, so that ties are exact. */
interface Candidate {
  seats: number[];
  sumInTenths: number;
  songCount: number;
}

function createCandidate(jurors: Juror[], points: number[]): Candidate {
  return {
    seats: jurors.map(juror => juror.seat),
    sumInTenths: sumBy(points, value => Math.round(value * 10)),
    songCount: points.length,
  };
}

/** Returns the absolute difference for each entry that is in both maps. */
function listDistances(scores: Juror['scores'], otherScores: Juror['scores']): number[] {
  const distances: number[] = [];
  scores.forEach((value, entryKey) => {
    const otherValue = otherScores.get(entryKey);
    if (otherValue !== undefined) distances.push(Math.abs(value - otherValue));
  });
  return distances;
}

export function computeJurorAwards(
  ranking: readonly BoardRow<Rankable>[],
  allJurors: readonly Juror[],
): JurorAward[] {
  const requiredSongCount = getRequiredSongCount(ranking.length);
  const jurors = allJurors.filter(juror => juror.scores.size >= requiredSongCount);
  const awards: JurorAward[] = [];

  function addAward(kind: JurorAward['kind'], candidates: Candidate[], extreme: 'max' | 'min') {
    const sign = extreme === 'max' ? 1 : -1;
    const winners = findWinners(
      candidates.filter(candidate => candidate.songCount >= requiredSongCount),
      candidate => (sign * candidate.sumInTenths) / candidate.songCount,
    );
    if (!winners[0]) return;
    const mean = roundedMean(winners[0].sumInTenths, winners[0].songCount * 10);
    awards.push({ kind, winners: winners.map(winner => winner.seats), mean });
  }

  const givenScores = jurors.map(juror => createCandidate([juror], [...juror.scores.values()]));
  addAward('kindest', givenScores, 'max');
  addAward('toughest', givenScores, 'min');
  if (jurors.length < MIN_JURORS_FOR_DISTANCE_AWARDS) return awards;

  const pairDistances = listPairs(jurors).map(([first, second]) =>
    createCandidate([first, second], listDistances(first.scores, second.scores)),
  );
  addAward('closestPair', pairDistances, 'min');

  const groupMeans = new Map(
    ranking.filter(row => row.voters > 1).map(row => [row.entry.key, row.mean]),
  );
  const groupDistances = jurors.map(juror =>
    createCandidate([juror], listDistances(juror.scores, groupMeans)),
  );
  addAward('furthest', groupDistances, 'max');
  return awards;
}
