import type { Catalogue } from '../catalogue/catalogue';
import type { Entry, Show } from '../catalogue/schemas';
import { byRunningOrder } from '../scoring';

/** How an entry fared in its own show. */
export type Outcome =
  | 'cancelled'
  | 'disqualified'
  | 'withdrawn'
  | 'winner'
  | 'finalist'
  | 'qualified'
  | 'eliminated'
  | 'undecided';

export function isInFinal(catalogue: Catalogue, entry: Entry): boolean {
  return catalogue.show(entry.showId)?.kind === 'final';
}

/** One entry for each song: that of the last show it reached. Takes a list in catalogue order. */
export function furthestEntries(entries: readonly Entry[]): Entry[] {
  const bySong = new Map<string, Entry>();
  for (const entry of entries) bySong.set(`${entry.year}${entry.key}`, entry);
  return [...bySong.values()];
}

/** A contest's songs from the winner down, ending with those that stayed in a semi-final. */
export function songsOf(catalogue: Catalogue, year: number): Entry[] {
  const worstFirst = catalogue
    .showsOf(year)
    .flatMap(show => scoreboard(catalogue.entriesOfShow(show.id)).reverse());
  const furthest = new Set(furthestEntries(worstFirst));
  return worstFirst.filter(entry => furthest.has(entry)).reverse();
}

/** The show that a contest's page opens on: the last one that has a line-up. */
export function latestShow(catalogue: Catalogue, year: number): Show | undefined {
  const shows = catalogue.showsOf(year);
  return shows.filter(show => catalogue.entriesOfShow(show.id).length > 0).at(-1) ?? shows[0];
}

function finalists(catalogue: Catalogue, year: number): readonly Entry[] {
  const final = catalogue.showsOf(year).find(show => show.kind === 'final');
  return final ? catalogue.entriesOfShow(final.id) : [];
}

/** 1969 had four. */
export function winnersOf(catalogue: Catalogue, year: number): Entry[] {
  return finalists(catalogue, year).filter(entry => outcomeOf(catalogue, entry) === 'winner');
}

export function outcomeOf(catalogue: Catalogue, entry: Entry): Outcome {
  if (entry.status !== 'competing') return entry.status;
  if (catalogue.contest(entry.year)?.cancelled) return 'cancelled';
  if (isInFinal(catalogue, entry)) return entry.place === 1 ? 'winner' : 'finalist';

  // Jury picks have qualified from below tenth, so only the final's line-up can tell.
  const reachedFinal = (song: Entry) =>
    catalogue.entriesOfSong(song).some(other => isInFinal(catalogue, other));
  if (reachedFinal(entry)) return 'qualified';
  return catalogue.entriesOfShow(entry.showId).some(reachedFinal) ? 'eliminated' : 'undecided';
}

/** By stored place, never by points: 1991 was won on a tie-break. Entries with no place come last. */
export function scoreboard(entries: readonly Entry[]): Entry[] {
  const rank = (entry: Entry) => entry.place ?? Number.MAX_SAFE_INTEGER;
  return [...entries].sort((a, b) => rank(a) - rank(b) || byRunningOrder(a, b));
}
