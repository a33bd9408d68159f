import maxBy from 'lodash/maxBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { EMOJI, type Emoji } from '../groups/reactions';
import type { RoomSnapshot } from '../groups/schemas';
import type { Rankable } from '../scoring';
import { findWinners } from './collections';
import type { Juror } from './jurors';

const MIN_VOTER_COUNT = 2;
const MIN_REACTION_COUNT = 3;

export type ReactionCounts = Readonly<RoomSnapshot['reactionCounts']>;

export type SongAward<E> =
  | { kind: 'divisive'; entries: E[]; minScore: number; maxScore: number }
  | { kind: 'reactions'; entries: E[]; reactionCount: number; topEmoji: Emoji };

/** The population variance, as a single division of integers. */
function computeVariance(values: number[]): number {
  const count = values.length;
  return (count * sumBy(values, value => value ** 2) - sum(values) ** 2) / count ** 2;
}

export function findMostDivisive<E extends Rankable>(
  entries: readonly E[],
  jurors: readonly Juror[],
): SongAward<E> | null {
  const requiredVoterCount = Math.max(MIN_VOTER_COUNT, Math.ceil(jurors.length / 2));
  const songs = entries
    .map(entry => ({ entry, scores: jurors.flatMap(juror => juror.scores.get(entry.key) ?? []) }))
    .filter(song => song.scores.length >= requiredVoterCount);
  const winners = findWinners(songs, song => computeVariance(song.scores));
  if (winners.length === 0) return null;

  const scores = winners.flatMap(song => song.scores);
  return {
    kind: 'divisive',
    entries: winners.map(song => song.entry),
    minScore: Math.min(...scores),
    maxScore: Math.max(...scores),
  };
}

function countReactions(rows: ReactionCounts): number {
  return sumBy(rows, row => row.count);
}

export function findMostReactedTo<E extends Rankable>(
  entries: readonly E[],
  reactionCounts: ReactionCounts,
): SongAward<E> | null {
  const songs = entries.map(entry => ({
    entry,
    rows: reactionCounts.filter(row => row.entryKey === entry.key),
  }));
  const winners = findWinners(songs, song => countReactions(song.rows));
  const reactionCount = countReactions(winners[0]?.rows ?? []);
  const rows = winners.flatMap(song => song.rows);
  const topEmoji = maxBy(EMOJI, emoji => countReactions(rows.filter(row => row.emoji === emoji)));
  if (reactionCount < MIN_REACTION_COUNT || !topEmoji) return null;
  return { kind: 'reactions', entries: winners.map(song => song.entry), reactionCount, topEmoji };
}
