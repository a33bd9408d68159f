import { listEntryKeys, seedGroup } from '../e2e/scorecard/seed';

export const ACCOUNT = { name: 'Anna', email: 'anna.kowalska-lindqvist@example.com' };
export const LONG_NAME = 'Maximiliane Wiśniewska-B';
export const LONG_TITLE = 'The big Eurovision party at number 12';

/** The 2024 final has a disqualified entry, NL. */
const YEAR = 2024;
const SCORED_ENTRY_COUNT = 14;

/** Creates an open group of `host`, named `hostName`, and two guests, each with a different ballot. */
export function seedScoredGroup(server, host, { hostName = ACCOUNT.name, ...options } = {}) {
  const entryKeys = listEntryKeys(server, YEAR).slice(0, SCORED_ENTRY_COUNT);
  const createBallot = stride =>
    Object.fromEntries(entryKeys.map((key, index) => [key, 12 - ((index * stride) % 12)]));
  const ballots = {
    [hostName]: createBallot(1),
    [LONG_NAME]: createBallot(5),
    Cleo: createBallot(2),
  };
  return seedGroup(server, host, { year: YEAR, title: LONG_TITLE, ballots, ...options });
}
