import times from 'lodash/times';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { SCORES } from '../../../server/groups/limits';
import { enter, FINAL, openGroup, refusal, useServer } from './support';

let server;
useServer(started => (server = started));

const nations = () =>
  server.context.catalogue
    .current()
    .lineUp(FINAL)
    .map(entry => entry.key);

/** Scores entry after entry, and resolves to those that were acknowledged. */
async function scoreAll(client, expectedRefusal) {
  const acknowledged = {};
  for (const nation of nations()) {
    const answer = await client.score(nation, 7);
    if (answer.code) expect(answer.code).toBe(expectedRefusal);
    else acknowledged[nation] = answer.value;
  }
  return acknowledged;
}

async function lock(group) {
  const client = new Client(server.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM groups WHERE id = $1 FOR UPDATE', [group.id]);
  return () => client.query('COMMIT');
}

test('scores that race the close are acknowledged and counted, or refused and not', async () => {
  const group = await openGroup(server);
  const guests = await Promise.all(times(12, index => group.guest(`Guest ${index}`)));
  const clients = await Promise.all(guests.map(guest => enter(server, guest, group)));
  const scoring = Promise.all(clients.map(client => scoreAll(client, 'group_closed')));
  await new Promise(resolve => clients[0].socket.once('board', resolve));
  const closed = await group.host.post(`${group.path}/close`);

  const acknowledged = await scoring;
  const { ballots } = await group.seenBy(group.host);
  expect(guests.map(({ seat }) => ballots[seat] ?? {})).toEqual(acknowledged);
  expect(closed.body.ballots).toEqual(ballots);
});

test('no score that races its removal outlives the member', async () => {
  const group = await openGroup(server);
  const guests = await Promise.all(times(12, index => group.guest(`Guest ${index}`)));
  const clients = await Promise.all(guests.map(guest => enter(server, guest, group)));
  const scoring = Promise.all(clients.map(client => scoreAll(client, 'removed')));
  for (const { seat } of guests) await group.host.delete(`${group.path}/members/${seat}`);
  await scoring;
  expect((await group.seenBy(group.host)).ballots).toEqual({});
});

test('a locked group holds up no other, and its own scores follow the lock', async () => {
  const [stuck, other] = [await openGroup(server), await openGroup(server)];
  const unlock = await lock(stuck);
  const waiting = [
    stuck.score(stuck.host, 'SE', 5),
    // More than the server has database connections.
    ...times(8, index => stuck.host.patch(`${stuck.path}/me`, { displayName: `Name ${index}` })),
  ];
  expect((await stuck.seenBy(stuck.host)).ballots).toEqual({});
  for (const nation of ['SE', 'FI', 'NO']) {
    expect((await other.score(other.host, nation, 8)).status).toBe(200);
  }
  await unlock();
  for (const answer of await Promise.all(waiting)) expect(answer.status).toBe(200);
  expect((await stuck.seenBy(stuck.host)).ballots).toEqual({ 1: { SE: 5 } });
});

test('a score gives up on a group that stays locked', async () => {
  const group = await openGroup(server);
  await lock(group);
  expect(await group.score(group.host, 'SE', 5)).toMatchObject(refusal(503, 'unavailable'));
});

test('a score that the database rejects fails alone', async () => {
  const group = await openGroup(server);
  const host = await enter(server, group.host, group);
  await server.pool.query('ALTER TABLE group_scores ADD CONSTRAINT no_two CHECK (value <> 2)');
  server.app.log.level = 'silent';
  onTestFinished(async () => {
    server.app.log.level = 'error';
    await server.pool.query('ALTER TABLE group_scores DROP CONSTRAINT no_two');
  });

  const answers = await Promise.all(nations().map(key => host.score(key, key === 'SE' ? 2 : 7)));
  expect(answers.filter(answer => answer.value !== 7)).toEqual([{ code: 'server_error' }]);
  expect(Object.keys((await group.seenBy(group.host)).ballots[1])).toHaveLength(25);
});

test('while the database is down nothing is acknowledged, and scoring then resumes', async () => {
  const group = await openGroup(server);
  const host = await enter(server, group.host, group);
  await server.database.goDown();
  const answer = await host.score('SE', 5);
  await server.database.comeBack();
  expect(answer).toEqual({ code: 'unavailable' });
  await expect.poll(() => host.score('FI', 9)).toMatchObject({ value: 9 });
  await expect.poll(host.cells).toEqual({ '1/FI': 9 });
});

test("one account's flood of scores leaves its neighbours alone", async () => {
  const group = await openGroup(server);
  const anna = await group.guest('Anna');
  await Promise.all(times(SCORES.max, () => server.context.limiter.take(SCORES, anna.userId)));
  expect(await group.score(anna, 'SE', 5)).toMatchObject(refusal(429, 'rate_limited'));
  const socket = await enter(server, anna, group);
  expect(await socket.score('SE', 5)).toMatchObject({ code: 'rate_limited' });
  expect((await group.score(group.host, 'SE', 5)).status).toBe(200);
});
