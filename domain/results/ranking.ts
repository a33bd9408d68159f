import sumBy from 'lodash/sumBy.js';
import { combinedRanking, type Ballots, type BoardRow } from '../board';
import type { Entry } from '../catalogue/schemas';
import { byRunningOrder, personalRanking, roundedMean, TOP_SCORE, type Rankable } from '../scoring';
import { listVotes, type Juror } from './jurors';

export const TOP_TEN_LENGTH = 10;

type TieBreakReason = 'twelves' | 'runningOrder' | 'nationCode';

export interface FinalRow<E extends Rankable = Entry> extends BoardRow<E> {
  /** The seats that scored the entry 12. */
  twelveSeats: number[];
  /** Set when the next row has the same mean. */
  tieBreak: { nextEntry: E; reason: TieBreakReason } | null;
}

function getTieBreakReason(row: BoardRow<Rankable>, nextRow: BoardRow<Rankable>): TieBreakReason {
  if (row.twelves !== nextRow.twelves) return 'twelves';
  return row.entry.runningOrder === nextRow.entry.runningOrder ? 'nationCode' : 'runningOrder';
}

export function computeFinalRanking<E extends Rankable>(
  entries: readonly E[],
  ballots: Ballots,
): FinalRow<E>[] {
  return combinedRanking(entries, ballots).map((row, index, rows) => {
    const nextRow = rows[index + 1];
    return {
      ...row,
      twelveSeats: listVotes(row.entry.key, ballots)
        .filter(vote => vote.value === TOP_SCORE)
        .map(vote => vote.seat),
      tieBreak:
        nextRow?.mean === row.mean
          ? { nextEntry: nextRow.entry, reason: getTieBreakReason(row, nextRow) }
          : null,
    };
  });
}

/** Returns the disqualified entries in running order. `mean` is null if nobody scored the entry. */
export function listDisqualifiedRows<E extends Rankable>(entries: readonly E[], ballots: Ballots) {
  return entries
    .filter(entry => entry.status === 'disqualified')
    .sort(byRunningOrder)
    .map(entry => {
      const votes = listVotes(entry.key, ballots);
      const mean = votes.length > 0 ? roundedMean(sumBy(votes, 'value'), votes.length) : null;
      return { entry, mean };
    });
}

export function computeJurorTopTen<E extends Rankable>(entries: readonly E[], juror: Juror) {
  return personalRanking(entries, entry => juror.scores.get(entry.key)).slice(0, TOP_TEN_LENGTH);
}
