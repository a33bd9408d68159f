import { addGuest, closeGroup, createGroup, giveScores } from '../group/party';

/**
 * Means: SE 11.3, EE 9.0 (one 12), AT 9.0, FI 6.3, NO 5.0 and IT 5.0 (NO performed first).
 * Means given: Anna 9.0, Ben 8.3, Cleo 5.5.
 */
export const SAMPLE_BALLOTS = {
  Anna: { SE: 12, EE: 12, AT: 9, FI: 10, NO: 6, IT: 5 },
  Ben: { SE: 12, EE: 10, AT: 10, FI: 8, NO: 6, IT: 4 },
  Cleo: { SE: 10, EE: 5, AT: 8, FI: 1, NO: 3, IT: 6 },
};

/** Returns the entry keys of the final of `year`, sorted by running order. */
export function listEntryKeys(server, year) {
  const catalogue = server.context.catalogue.current();
  const finalShow = catalogue.showsOf(year).at(-1);
  return catalogue.lineUp(finalShow.id).map(entry => entry.key);
}

/** Returns a ballot that scores `entryKeys` from 12 down to a minimum of 1. */
export function createDescendingBallot(entryKeys) {
  return Object.fromEntries(entryKeys.map((key, index) => [key, Math.max(12 - index, 1)]));
}

/** Creates an open group through the API. `ballots` maps names to scores; `host` is the first name. */
export async function seedGroup(server, host, { ballots = SAMPLE_BALLOTS, ...options } = {}) {
  const [hostName, ...guestNames] = Object.keys(ballots);
  const group = await createGroup(host, { name: hostName, ...options });
  const guests = [];
  for (const name of guestNames) guests.push(await addGuest(server, group, name));
  await Promise.all([
    giveScores(host, group, ballots[hostName]),
    ...guests.map((guest, index) => giveScores(guest, group, ballots[guestNames[index]])),
  ]);
  return { group, guests };
}

/** Seeds and closes a group, then opens `/groups/<id><subpath>` as its host. */
export async function openClosedGroup(server, openPhone, options = {}) {
  const { subpath = '', phoneOptions, ...groupOptions } = options;
  const phone = await openPhone({ signedIn: true, path: '/health', ...phoneOptions });
  const { group, guests } = await seedGroup(server, phone.user, groupOptions);
  await closeGroup(phone.user, group);
  await phone.page.goto(`/groups/${group.id}${subpath}`);
  return { ...phone, group, guests };
}
