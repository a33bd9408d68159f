import { randomUUID } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import random from 'lodash/random.js';
import * as z from 'zod';
import { API_PREFIX } from '../domain/api';
import { indexCatalogue } from '../domain/catalogue/catalogue';
import { catalogueTablesSchema } from '../domain/catalogue/schemas';
import { groupCodeSchema } from '../domain/groups/code';
import { MAX_MEMBERS, roomSnapshotSchema, type Group } from '../domain/groups/schemas';
import { refusalSchema, type RefusalCode } from '../domain/refusals';
import { readEnvironment, runCommand, SetupError } from '../server/environment';
import { portSchema } from '../server/settings';
import { ownNetwork, signIn } from './login';
import { playGuest } from './partyGuest';

const USAGE = `Usage: npm run dev:party -- <code> [guests, 1 to ${MAX_MEMBERS - 1}]`;

const NAMES = `Astrid Björn Chloé Dimitris Eleni Femke Giulia Hugo Inês Jānis Kasia Luca Maja Niamh
  Oskar Pilar Quentin Rūta Sanna Tomáš Ulla Valentina Wout Ximena Yara Zoë`.split(/\s+/);

const WHY_NOT: Partial<Record<RefusalCode, string>> = {
  group_unknown: 'No group has that code.',
  group_closed: 'That group is closed.',
  group_locked: 'The host has locked joining.',
  group_full: 'The group is full.',
};

const argumentsSchema = z.tuple([
  groupCodeSchema,
  z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_MEMBERS - 1)
    .default(11),
]);

async function fetchCatalogue(serverUrl: string) {
  const response = await fetch(`${serverUrl}${API_PREFIX}/catalogue`).catch(() => {
    throw new SetupError(`Nothing answers at ${serverUrl}. Start "npm run dev" first.`);
  });
  const { tables } = z.object({ tables: catalogueTablesSchema }).parse(await response.json());
  return indexCatalogue(tables);
}

/** Resolves to the group, or to the reason why the guest cannot join. */
async function join(
  serverUrl: string,
  token: string,
  request: { code: string; displayName: string },
): Promise<Group | RefusalCode> {
  const response = await fetch(`${serverUrl}${API_PREFIX}/groups/join`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      ...ownNetwork(),
    },
    body: JSON.stringify(request),
  });
  if (response.ok) {
    console.log(`${request.displayName} joined.`);
    return roomSnapshotSchema.parse(await response.json()).group;
  }
  const { code, suggestion } = refusalSchema.parse(await response.json());
  return suggestion ? join(serverUrl, token, { ...request, displayName: suggestion }) : code;
}

await runCommand(async () => {
  const { data: typed } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!typed) throw new SetupError(USAGE);
  const [code, count] = typed;
  const { PORT } = readEnvironment(z.object({ PORT: portSchema.default(3000) }), process.env);
  const serverUrl = `http://127.0.0.1:${PORT}`;
  const catalogue = await fetchCatalogue(serverUrl);
  const appealOf = memoize(() => random(3, 10, true));

  const guests: Promise<void>[] = [];
  for (const displayName of [...NAMES, ...NAMES].slice(0, count)) {
    const { token } = await signIn(serverUrl, `guest-${randomUUID()}@example.com`);
    const group = await join(serverUrl, token, { code, displayName });
    if (typeof group === 'string') {
      const reason = WHY_NOT[group] ?? `Joining was refused: ${group}.`;
      if (guests.length === 0) throw new SetupError(reason);
      console.log(reason);
      break;
    }
    guests.push(
      playGuest(serverUrl, token, group, { lineUp: catalogue.lineUp(group.showId), appealOf }),
    );
  }

  console.log('The guests are scoring. Close the group, or press Ctrl-C, to send them home.');
  await Promise.all(guests);
  console.log('The party is over.');
});
