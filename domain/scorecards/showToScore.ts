import type { Catalogue } from '../catalogue/catalogue';
import type { Show } from '../catalogue/schemas';
import { HOUR_MS } from '../time';

/** A show is still tonight's until the morning after its date, in UTC. */
const OVER_AFTER_MS = 30 * HOUR_MS;

/**
 * The show that somebody most likely wants to score: the next one that has a line-up, or else the
 * last. It is of the given year, or of the newest contest if that year has no shows.
 */
export function showToScore(catalogue: Catalogue, now: number, year?: number): Show | undefined {
  const contests = catalogue.contests.filter(each => catalogue.showsOf(each.year).length > 0);
  const contest = contests.find(each => each.year === year) ?? contests[0];
  if (!contest) return undefined;

  const shows = catalogue.showsOf(contest.year);
  const ready = shows.filter(show => catalogue.lineUp(show.id).length > 0);
  const choices = ready.length > 0 ? ready : shows;
  const next = choices.find(show => Date.parse(show.date) + OVER_AFTER_MS > now);
  return next ?? choices[choices.length - 1];
}
