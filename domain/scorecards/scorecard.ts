import findLastIndex from 'lodash/findLastIndex.js';
import pickBy from 'lodash/pickBy.js';
import { isRanked, personalRanking, type Rankable } from '../scoring';
import type { Score, Scorecard } from './schemas';

type Scores = Scorecard['scores'];

export function withoutBlanks(scores: Scores): Scores {
  return pickBy(scores, score => score.value !== null || score.note !== '');
}

/** Clearing a score keeps its note, and the other way round. */
export function changeScore(scores: Scores, entryId: string, change: Partial<Score>): Scores {
  const score = { value: null, note: '', ...scores[entryId], ...change };
  return withoutBlanks({ ...scores, [entryId]: score });
}

export function scorecardRanking<E extends Rankable & { id: string }>(
  entries: readonly E[],
  card: Scorecard | undefined,
) {
  return personalRanking(entries, entry => card?.scores[entry.id]?.value);
}

/** Counts only the entries that can be ranked, as a group's progress does. */
export function getScorecardProgress(
  entries: readonly (Rankable & { id: string })[],
  card: Scorecard | undefined,
) {
  const rankedEntries = entries.filter(isRanked);
  const scoredEntries = rankedEntries.filter(entry => card?.scores[entry.id]?.value);
  return { scored: scoredEntries.length, total: rankedEntries.length };
}

/** Where to carry on: after the last song that has a score, or at the top once the show is done. */
export function entryToScoreNext<E extends { id: string }>(
  entries: readonly E[],
  card: Scorecard | undefined,
): E | undefined {
  const lastScored = findLastIndex(entries, entry => Boolean(card?.scores[entry.id]?.value));
  return entries[lastScored + 1] ?? entries[0];
}
