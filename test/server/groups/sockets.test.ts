import { once } from 'node:events';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { CONNECTIONS, CONNECTIONS_PER_NETWORK } from '../../../server/groups/limits';
import { connect, enter, FINAL, openGroup, person, useServer } from './support';

let server;
useServer(started => (server = started));

const matchConnectError = code => ({ data: { code } });

const exhaustLimit = (limit, key) =>
  Promise.all(times(limit.max, () => server.context.limiter.take(limit, key)));

/** Authenticates over a plain WebSocket, which can send what socket.io-client would not. */
async function openRawSocket({ token }, headers = {}) {
  const socket = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers });
  onTestFinished(() => socket.terminate());
  const [[response]] = await Promise.all([once(socket, 'upgrade'), once(socket, 'message')]);
  socket.send(`40${JSON.stringify({ token })}`);
  const connectPacket = String(await once(socket, 'message'));
  socket.on('error', () => {});
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  return { socket, connectPacket, closeCode, stopReading: () => response.socket.pause() };
}

describe('sessions', () => {
  test.each([undefined, 'wrong', { token: 1 }])('the token %j is refused', async token => {
    await expect(connect(server, { token })).rejects.toMatchObject(
      matchConnectError('unauthorized'),
    );
  });

  test('a database outage is refused as unavailable, not as unauthorized', async () => {
    const user = await person(server);
    await server.database.goDown();
    const error = await connect(server, user).catch(refusal => refusal);
    await server.database.comeBack();
    expect(error).toMatchObject(matchConnectError('unavailable'));
  });

  test("signing out disconnects only that session's socket", async () => {
    const phone = await person(server);
    const phoneClient = await connect(server, phone);
    const tabletClient = await connect(server, await person(server, phone.email));
    await phone.delete('/auth/session');
    await expect.poll(() => phoneClient.socket.connected).toBe(false);
    expect(await tabletClient.ask('pulse')).toBeNull();
  });

  test("deleting an account disconnects its other sessions' sockets", async () => {
    const phone = await person(server);
    const tabletClient = await connect(server, await person(server, phone.email));
    await phone.delete('/account');
    await expect.poll(() => tabletClient.socket.connected).toBe(false);
  });

  test('a sign-out missed during a database outage disconnects the socket afterwards', async () => {
    const [signedOutUser, otherUser] = [await person(server), await person(server)];
    const clients = [await connect(server, signedOutUser), await connect(server, otherUser)];
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [signedOutUser.userId]);
    await server.database.goDown();
    await server.database.comeBack();
    await expect.poll(() => clients.map(({ socket }) => socket.connected)).toEqual([false, true]);
  });
});

describe('malformed events', () => {
  test('an event without a payload or an acknowledgement leaves the socket connected', async () => {
    const { ask, socket } = await connect(server, await person(server));
    for (const name of ['join', 'score', 'reaction', 'pulse', 'error']) socket.emit(name);
    expect(await ask('pulse')).toBeNull();
  });

  test('a server-to-server event is refused from a client', async () => {
    const { ask } = await connect(server, await person(server));
    expect(await ask('presence', [])).toEqual({ code: 'not_found' });
  });

  test.each([null, 'x', { groupId: '\0' }, Buffer.from('x')])(
    'join with %j is refused',
    async payload => {
      const { ask } = await connect(server, await person(server));
      expect(await ask('join', payload)).toMatchObject({ code: 'invalid_request' });
    },
  );
});

describe('limits', () => {
  test("an account's eleventh socket disconnects its oldest", async () => {
    const user = await person(server);
    const oldest = await connect(server, user);
    const others = await Promise.all(times(10, () => connect(server, user)));
    await expect.poll(() => oldest.socket.connected).toBe(false);
    expect(others.filter(({ socket }) => socket.connected)).toHaveLength(10);
  });

  test('connections are rate-limited by account', async () => {
    const user = await person(server);
    await exhaustLimit(CONNECTIONS, user.userId);
    await expect(connect(server, user)).rejects.toMatchObject(matchConnectError('rate_limited'));
  });

  test('connections are rate-limited by the forwarded network address', async () => {
    await exhaustLimit(CONNECTIONS_PER_NETWORK, '192.0.2.1');
    const { connectPacket } = await openRawSocket(await person(server), {
      'x-forwarded-for': '192.0.2.1',
    });
    expect(connectPacket).toContain('rate_limited');
  });

  test('events past 500 in a window are refused as rate_limited', async () => {
    const { ask } = await connect(server, await person(server));
    const responses = await Promise.all(times(1000, () => ask('pulse')));
    expect(countBy(responses.slice(500), 'code')).toEqual({ rate_limited: 500 });
  });

  test('events past 5,000 in a window disconnect the socket', async () => {
    const { socket, closeCode } = await openRawSocket(await person(server));
    times(6000, () => socket.send('42["pulse"]'));
    expect(await closeCode).toBe(1006);
  });

  test('an oversized frame closes the socket with code 1009', async () => {
    const { socket, closeCode } = await openRawSocket(await person(server));
    socket.send(`42["score","${'x'.repeat(10_000)}"]`);
    expect(await closeCode).toBe(1009);
  });

  test('a client that stops reading is disconnected', async () => {
    const group = await openGroup(server);
    // The longest names make a snapshot of 25 KB, so 450 of them exceed the kernel's socket buffers.
    const guests = await Promise.all(times(49, index => group.guest('👩‍👩‍👧‍👦'.repeat(22) + index)));
    const host = await enter(server, group.host, group);
    const { socket, stopReading } = await openRawSocket(guests[0]);
    const sendJoin = ackId => socket.send(`42${ackId}["join",{"groupId":"${group.id}"}]`);
    stopReading();
    sendJoin(0);
    await expect.poll(host.present).toEqual([1, guests[0].seat]);
    times(450, sendJoin);
    await expect.poll(host.present, { timeout: 20_000 }).toEqual([1]);
  });
});

describe('shutdown', () => {
  test('commits and acknowledges the scores already received', async () => {
    const group = await openGroup(server);
    const host = await enter(server, group.host, group);
    const entries = server.context.catalogue.current().lineUp(FINAL);
    const responses = Promise.all(entries.map(({ key }) => host.score(key, 7)));
    await host.ask('pulse');

    await server.restartServer();
    expect(countBy(await responses, 'value')).toEqual({ 7: 26 });
    expect(Object.keys((await group.seenBy(group.host)).ballots[1])).toHaveLength(26);
  });

  test('closes sockets with a reason after which clients reconnect', async () => {
    const { socket } = await connect(server, await person(server));
    const reason = new Promise(resolve => socket.on('disconnect', resolve));
    await server.restartServer();
    expect(await reason).toBe('transport close');
  });

  // The timeout is below the 30 s for which ws would wait for the closing handshake.
  test('does not wait for a client that has stopped reading', { timeout: 20_000 }, async () => {
    (await openRawSocket(await person(server))).stopReading();
    await server.restartServer();
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  });
});
