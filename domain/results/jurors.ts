import type { Ballots } from '../board';
import type { EntryKey } from '../catalogue/schemas';
import { isRanked, type Rankable } from '../scoring';

export const MIN_SONG_COUNT = 3;

interface Vote {
  seat: number;
  value: number;
}

/** A seat with at least one score for a competing entry. */
export interface Juror {
  seat: number;
  scores: ReadonlyMap<EntryKey, number>;
}

function listSeats(ballots: Ballots): number[] {
  return Object.keys(ballots)
    .map(Number)
    .sort((a, b) => a - b);
}

/** Returns the scores for `entryKey`, sorted by seat. */
export function listVotes(entryKey: EntryKey, ballots: Ballots): Vote[] {
  return listSeats(ballots)
    .map(seat => ({ seat, value: ballots[seat]?.[entryKey] ?? 0 }))
    .filter(vote => vote.value > 0);
}

/** Returns the jurors sorted by seat, without their scores for entries that are not competing. */
export function listJurors(entries: readonly Rankable[], ballots: Ballots): Juror[] {
  const entryKeys = entries.filter(isRanked).map(entry => entry.key);
  return listSeats(ballots)
    .map(seat => {
      const scores = entryKeys.map(key => [key, ballots[seat]?.[key] ?? 0] as const);
      return { seat, scores: new Map(scores.filter(([, value]) => value > 0)) };
    })
    .filter(juror => juror.scores.size > 0);
}

/** How many of `songCount` songs a juror must score to be eligible: a small sample wins by chance. */
export function getRequiredSongCount(songCount: number): number {
  return Math.max(MIN_SONG_COUNT, Math.ceil(songCount / 2));
}
