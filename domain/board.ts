import sum from 'lodash/sum.js';
import type { Entry, EntryKey } from './catalogue/schemas';
import { byRunningOrder, isRanked, roundedMean, TOP_SCORE, type Rankable } from './scoring';

/** Stands for another member's score while the board is hidden. */
export const HIDDEN_SCORE = -1;

/** One member's scores. An entry that they have not scored is absent. */
type Ballot = Readonly<Record<EntryKey, number>>;

/** A group's ballots, by seat. */
export type Ballots = Readonly<Record<number, Ballot>>;

export interface BoardRow<E extends Rankable = Entry> {
  entry: E;
  place: number;
  mean: number;
  voters: number;
  twelves: number;
}

/** The combined ranking: by rounded mean, then by the number of twelves, then by running order. */
export function combinedRanking<E extends Rankable>(
  entries: readonly E[],
  ballots: Ballots,
): BoardRow<E>[] {
  const all = Object.values(ballots);
  return entries
    .filter(isRanked)
    .flatMap(entry => {
      const values = all.map(ballot => ballot[entry.key] ?? 0).filter(value => value > 0);
      if (values.length === 0) return [];
      const mean = roundedMean(sum(values), values.length);
      const twelves = values.filter(value => value === TOP_SCORE).length;
      return [{ entry, mean, voters: values.length, twelves }];
    })
    .sort((a, b) => b.mean - a.mean || b.twelves - a.twelves || byRunningOrder(a.entry, b.entry))
    .map((row, index) => ({ ...row, place: index + 1 }));
}

/** How many have scored an entry, which a hidden board does not hide. */
export function voterCount(ballots: Ballots, key: EntryKey): number {
  return Object.values(ballots).filter(ballot => key in ballot).length;
}
