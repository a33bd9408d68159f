import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { HIDDEN_SCORE } from '../../domain/board';
import { WRONG_CODES_PER_ACCOUNT } from '../../server/groups/limits';
import { enter } from '../server/groups/support';
import { writePack } from '../support/catalogue';
import { createTestDatabase } from '../support/database';
import { startClient, startGroupClients } from '../support/groupClients';
import { createApiClient } from '../support/serverClient';
import { startDeployment } from './support/deployment';

const getToken = client => client.services.session.store.getState().token;

describe('with the host on the first process and the guest on the second', () => {
  let deployment;
  let firstServer;
  let secondServer;

  beforeAll(async () => {
    deployment = await startDeployment(2);
    [firstServer, secondServer] = deployment.servers;
  });
  afterAll(() => deployment.stop());

  const startHostAndGuest = (groupOptions = {}) =>
    startGroupClients(deployment.servers, 2, groupOptions);

  /** Opens a further socket on `server`, in the session and the room of `client`. */
  const openSocket = (server, client) => enter(server, { token: getToken(client) }, client.room);

  test('both boards combine the scores of both', async () => {
    const [host, guest] = await startHostAndGuest();

    await Promise.all([host.setScore('SE', 10), guest.setScore('SE', 7)]);

    await expect.poll(host.getBoard).toEqual(['SE 8.5 by 2']);
    await expect.poll(guest.getBoard).toEqual(['SE 8.5 by 2']);
  });

  test("a hidden board masks the host's score for the guest", async () => {
    const [host, guest] = await startHostAndGuest({ hiddenBoard: true });
    const guestSocket = await openSocket(secondServer, guest);

    await host.setScore('SE', 10);

    await expect.poll(guestSocket.cells).toEqual({ '1/SE': HIDDEN_SCORE });
  });

  test("the host receives the guest's reaction", async () => {
    const [host, guest] = await startHostAndGuest();

    guest.room.react('🔥');

    await expect.poll(() => host.reactions).toEqual([{ seat: 2, emoji: '🔥' }]);
  });

  test('the guest sees the host close the group', async () => {
    const [host, guest] = await startHostAndGuest();

    await host.room.close();

    await expect.poll(() => guest.getState().isFinal).toBe(true);
  });

  test("the guest's presence list follows the host", async () => {
    const [host, guest] = await startHostAndGuest();
    await expect.poll(() => guest.getState().present).toEqual([1, 2]);

    host.setOnline(false);

    await expect.poll(() => guest.getState().present).toEqual([2]);
  });

  test('the guest is notified of being removed', async () => {
    const [host, guest] = await startHostAndGuest();

    await host.room.removeMember(2);

    await expect.poll(() => guest.getState().failure).toEqual({ code: 'removed' });
  });

  test("signing out closes the session's socket on the other process", async () => {
    const [host] = await startHostAndGuest();
    const { socket } = await openSocket(secondServer, host);

    await host.services.session.signOut();

    await expect.poll(() => socket.connected).toBe(false);
  });

  test('the reaction rate limit is shared', async () => {
    const [host] = await startHostAndGuest();
    const sockets = [await openSocket(firstServer, host), await openSocket(secondServer, host)];

    const acknowledgements = await Promise.all(sockets.map(socket => socket.react('🔥')));

    expect(acknowledgements).toContain(null);
    expect(acknowledgements).toContainEqual(expect.objectContaining({ code: 'rate_limited' }));
  });

  test('the limit on wrong join codes is shared', async () => {
    const token = getToken(await startClient(firstServer));
    const tryWrongCode = server => createApiClient(server.url, token).get('/invitations/AAAAAA');
    for (let attempt = 0; attempt < WRONG_CODES_PER_ACCOUNT.max; attempt += 1) {
      expect((await tryWrongCode(firstServer)).status).toBe(404);
    }

    expect((await tryWrongCode(secondServer)).status).toBe(429);
  });

  test('an imported disqualification updates both boards', async () => {
    const [host, guest] = await startHostAndGuest();
    await Promise.all([host.setScore('IT', 10), host.setScore('NO', 4)]);
    await expect.poll(guest.getBoard).toHaveLength(2);
    const packDirectory = await writePack({
      'entries.csv': 'year,show,nation,status\n2025,final,IT,disqualified',
    });

    const importArgs = ['--import', 'tsx', 'scripts/import.ts', packDirectory];
    await promisify(execFile)(process.execPath, importArgs, { env: firstServer.environment });

    await expect.poll(host.getBoard).toEqual(['NO 4 by 1']);
    await expect.poll(guest.getBoard).toEqual(['NO 4 by 1']);
  });
});

test('presence drops the members of a killed process', async () => {
  const { servers, stop } = await startDeployment(2);
  onTestFinished(stop);
  const [host] = await startGroupClients(servers, 2);
  await expect.poll(() => host.getState().present).toEqual([1, 2]);

  await servers[1].stop('SIGKILL');

  await expect.poll(() => host.getState().present).toEqual([1]);
});

test('of two processes that start together on an empty database, one migrates', async () => {
  const database = await createTestDatabase('nothing');

  const { servers, stop } = await startDeployment(2, database.url);
  onTestFinished(stop);

  expect(servers.filter(server => server.getOutput().includes('"migrated"'))).toHaveLength(1);
});
