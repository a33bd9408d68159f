import * as z from 'zod';
import type { Entry } from './catalogue/schemas';

export const TOP_SCORE = 12;
export const SCORE_VALUES = Array.from({ length: TOP_SCORE }, (_, index) => index + 1);
export const scoreValueSchema = z.int().min(1).max(TOP_SCORE);

export type Rankable = Pick<Entry, 'key' | 'runningOrder' | 'status'>;

/** Entries with no slot yet follow by nation code, so that every language and device agrees. */
export function byRunningOrder(a: Rankable, b: Rankable): number {
  if (a.runningOrder !== b.runningOrder) {
    return (a.runningOrder ?? Infinity) - (b.runningOrder ?? Infinity);
  }
  return Number(a.key > b.key) - Number(a.key < b.key);
}

/** Scores of disqualified and withdrawn entries are kept, but count nowhere. */
export function isRanked(entry: Rankable): boolean {
  return entry.status === 'competing';
}

export interface PersonalRow<E extends Rankable = Entry> {
  entry: E;
  place: number;
  value: number;
}

/** One person's ranking: by score, then by running order. Unscored entries are left out. */
export function personalRanking<E extends Rankable>(
  entries: readonly E[],
  valueOf: (entry: E) => number | null | undefined,
): PersonalRow<E>[] {
  return entries
    .filter(isRanked)
    .flatMap(entry => {
      const value = valueOf(entry);
      return value ? [{ entry, value }] : [];
    })
    .sort((a, b) => b.value - a.value || byRunningOrder(a.entry, b.entry))
    .map((row, index) => ({ ...row, place: index + 1 }));
}

/** To one decimal, half up, in integers: 167/20 is 8.4, where `toFixed` says 8.3. */
export function roundedMean(sum: number, count: number): number {
  return Math.floor((sum * 20 + count) / (count * 2)) / 10;
}
