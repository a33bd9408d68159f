import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { signIn } from '../../dev/login';
import { combinedRanking } from '../../domain/board';
import { entryId, showId } from '../../domain/catalogue/ids';
import { groupsApi } from '../../src/api/groups';
import { createServices } from '../../src/context/services';
import { createTestDevice } from './device';
import { uniqueEmail } from './server';
import { startWifi } from './wifi';

const CONNECT_TIMEOUT_MS = 30_000;

const getFinalEntryId = nationCode => entryId(2025, 'final', nationCode);

/** Starts the app's real client code, signed in, behind its own TCP proxy. Stops with the test. */
export async function startClient(server, email = uniqueEmail()) {
  const wifi = await startWifi(server.url);
  const device = createTestDevice(wifi.url);
  const session = await signIn(server.url, email, () => server.mailbox.latestCode(email));
  await device.secret.write(JSON.stringify(session));

  const client = {
    email,
    wifi,
    device,
    services: await createServices(device),
    room: undefined,
    /** Every reaction that the room has emitted, oldest first. */
    reactions: [],

    getState: () => client.room.store.getState(),
    getPendingCount: () => client.services.outbox.count(),

    getEntries() {
      const { catalogue } = client.services.catalogue.store.getState();
      return catalogue?.lineUp(client.getState().group.showId) ?? [];
    },

    /** Returns rows of entry key, mean and voter count in rank order, such as `['SE 8.5 by 2']`. */
    getBoard: () =>
      combinedRanking(client.getEntries(), client.getState().ballots).map(
        ({ entry, mean, voters }) => `${entry.key} ${mean} by ${voters}`,
      ),

    setScore: (nationCode, value) =>
      client.services.rooms.score(client.room.id, getFinalEntryId(nationCode), value),
    getOwnScore: nationCode =>
      client.services.rooms.ownScore(client.room.id, getFinalEntryId(nationCode)),

    openRoom(groupId) {
      client.room = client.services.rooms.get(groupId);
      client.room.onReaction(reaction => client.reactions.push(reaction));
      client.room.enter();
    },

    async waitUntilLive() {
      const options = { timeout: CONNECT_TIMEOUT_MS };
      await expect.poll(() => client.getState().connection, options).toBe('live');
      await expect.poll(client.getEntries, options).not.toEqual([]);
    },

    /** Restarts the app from its stored data, with no room open. */
    async relaunchApp() {
      client.services.stop();
      client.services = await createServices(device);
    },

    setOnline(isOnline) {
      wifi.set(isOnline ? 'good' : 'down');
      device.online.set(isOnline);
    },
  };

  onTestFinished(async () => {
    client.services.stop();
    await wifi.stop();
  });
  return client;
}

/**
 * Creates a group on the 2025 final and returns `memberCount` live clients, the host at index 0.
 * Clients are assigned to `servers` round-robin.
 */
export async function startGroupClients(servers, memberCount, groupOptions = {}) {
  const host = await startClient(servers[0]);
  const created = await groupsApi(host.services.request).create({
    id: randomUUID(),
    showId: showId(2025, 'final'),
    displayName: 'Host',
    title: null,
    hiddenBoard: false,
    ...groupOptions,
  });
  expect(created.failure).toBeUndefined();
  const { group } = created.value;

  const clients = [host];
  for (let index = 1; index < memberCount; index += 1) {
    const guest = await startClient(servers[index % servers.length]);
    const joined = await groupsApi(guest.services.request).join(group.code, `Guest ${index}`);
    expect(joined.failure).toBeUndefined();
    clients.push(guest);
  }

  for (const client of clients) client.openRoom(group.id);
  for (const client of clients) await client.waitUntilLive();
  return clients;
}
