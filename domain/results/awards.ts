import { combinedRanking, type Ballots } from '../board';
import { byRunningOrder, isRanked, type Rankable } from '../scoring';
import { computeJurorAwards, type JurorAward } from './jurorAwards';
import { listJurors } from './jurors';
import {
  findMostDivisive,
  findMostReactedTo,
  type ReactionCounts,
  type SongAward,
} from './songAwards';

export type Award<E> = JurorAward | SongAward<E>;

/** Returns the awards that have enough data. docs/scoring.md gives each formula and minimum. */
export function computeAwards<E extends Rankable>(
  entries: readonly E[],
  ballots: Ballots,
  reactionCounts: ReactionCounts,
): Award<E>[] {
  const competingEntries = entries.filter(isRanked).sort(byRunningOrder);
  const jurors = listJurors(competingEntries, ballots);
  return [
    ...computeJurorAwards(combinedRanking(competingEntries, ballots), jurors),
    findMostDivisive(competingEntries, jurors),
    findMostReactedTo(competingEntries, reactionCounts),
  ].filter(award => award !== null);
}
