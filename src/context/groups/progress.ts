import type { Ballots } from '../../../domain/board';
import { isRanked, type Rankable } from '../../../domain/scoring';

/** How far a member has got. Nobody need score a disqualified song to have finished. */
export function progressOf(ballots: Ballots, seat: number, entries: readonly Rankable[]) {
  const ballot = ballots[seat] ?? {};
  const toScore = entries.filter(isRanked);
  return { scored: toScore.filter(entry => entry.key in ballot).length, total: toScore.length };
}
