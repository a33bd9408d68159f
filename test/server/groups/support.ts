import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { signInDirectly } from '../../../dev/directLogin';
import { ownNetwork } from '../../../dev/login';
import { entryId, showId } from '../../../domain/catalogue/ids';
import { startTestServer, uniqueEmail, type TestServer } from '../../support/server';
import { createApiClient } from '../../support/serverClient';

export const FINAL = showId(2025, 'final');
export const entry = (nationCode: string) => entryId(2025, 'final', nationCode);

export const refusal = (status: number, code: string) => ({ status, body: { code } });

/** Starts a server for the tests of one file. */
export function useServer(started: (server: TestServer) => void) {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
    started(server);
  });
  afterAll(() => server.close());
}

/** An account with a session, or another device of one. Mail would be slow for a room of fifty. */
export async function person(server: TestServer, email = uniqueEmail()) {
  const { userId, token } = await signInDirectly(server.pool, email, server.clock.now());
  return { ...createApiClient(server.url, token), token, email, userId };
}

export const newGroup = (options = {}) => ({
  id: randomUUID(),
  showId: FINAL,
  displayName: 'Hanna',
  title: null,
  hiddenBoard: false,
  ...options,
});

let lastEditTime = 0;
const editTime = () => (lastEditTime = Math.max(lastEditTime + 1, Date.now()));

/** A group on the 2025 final, hosted by Hanna in seat 1. */
export async function openGroup(server: TestServer, options = {}, knownHost?) {
  const host = knownHost ?? (await person(server));
  const created = await host.post('/groups', newGroup(options));
  expect(created.status).toBe(200);
  const { id, code } = created.body.group;
  const path = `/groups/${id}`;
  const join = (user, displayName) => user.post('/groups/join', { code, displayName });

  return {
    id,
    code,
    path,
    host,
    join,
    async guest(displayName) {
      const user = await person(server);
      const joined = await join(user, displayName);
      expect(joined.status).toBe(200);
      return { ...user, seat: joined.body.seat };
    },
    score: (user, nationCode, value, updatedAt = editTime()) =>
      user.put(`${path}/scores/${entry(nationCode)}`, { value, updatedAt }),
    seenBy: async user => (await user.get(path)).body,
  };
}

/** A real socket that records what it hears, and closes when the test ends. */
export async function connect({ url }, { token }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    extraHeaders: ownNetwork(),
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, ...args) => events.push({ name, args }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const heard = name => events.filter(event => event.name === name).map(event => event.args[0]);
  return {
    socket,
    events,
    heard,
    ask: (name, ...args) => socket.emitWithAck(name, ...args),
    /** The latest value of each score that it has been sent, by `seat/entry`. */
    cells() {
      const rows = heard('board')
        .flat()
        .sort((a, b) => a[3] - b[3]);
      return Object.fromEntries(rows.map(([seat, key, value]) => [`${seat}/${key}`, value]));
    },
    reactions: () =>
      events.flatMap(({ name, args }) => ({ reaction: args[0], board: args[1] })[name] ?? []),
    present: () => heard('presence').at(-1),
  };
}

/** A socket in the group's room. */
export async function enter(server, user, { id: groupId }) {
  const client = await connect(server, user);
  const snapshot = await client.ask('join', { groupId });
  expect(snapshot).toHaveProperty('revision');
  return {
    ...client,
    snapshot,
    score: (nationCode, value, updatedAt = editTime()) =>
      client.ask('score', { groupId, entryId: entry(nationCode), value, updatedAt }),
    react: (emoji, nationCode?) =>
      client.ask('reaction', { groupId, emoji, entryId: nationCode && entry(nationCode) }),
  };
}
