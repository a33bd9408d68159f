import fc from 'fast-check';
import range from 'lodash/range';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HIDDEN_SCORE } from '../../../domain/board';
import { CLEARED_SCORE } from '../../../domain/groups/events';
import { trackRevisions } from '../../../server/groups/live/revisions';
import { startTestServer } from '../../support/server';
import { enter, entry, openGroup } from './support';

// The servers share a database but no Redis, so `server` receives no broadcast from `otherServer`.
// That is the same as a process that exits between its commit and its broadcast.
let server;
let otherServer;
beforeAll(async () => {
  server = await startTestServer();
  otherServer = await startTestServer({ database: server.database });
});
afterAll(async () => {
  await otherServer.close();
  await server.close();
});

test('missed scores are delivered, even after a score with a higher revision', async () => {
  const group = await openGroup(otherServer);
  const anna = await group.guest('Anna');
  await group.score(anna, 'NO', 2);
  const host = await enter(server, group.host, group);
  await group.score(anna, 'SE', 7);
  await group.score(anna, 'NO', null);
  await host.score('FI', 10);

  await expect.poll(host.cells).toEqual({ '2/SE': 7, '2/NO': CLEARED_SCORE, '1/FI': 10 });
});

test("a missed score is delivered to its member's other device", async () => {
  const group = await openGroup(otherServer);
  const host = await enter(server, group.host, group);
  await group.score(group.host, 'IT', 4, 1000);

  await expect
    .poll(() => host.heard('mine'))
    .toEqual([{ entryId: entry('IT'), value: 4, updatedAt: 1000 }]);
});

test('missed scores stay hidden on a hidden board', async () => {
  const group = await openGroup(otherServer, { hiddenBoard: true });
  const host = await enter(server, group.host, group);
  await group.score(await group.guest('Anna'), 'SE', 7);

  await expect.poll(host.cells).toEqual({ '2/SE': HIDDEN_SCORE });
});

test('a missed removal is delivered without the scores that followed it', async () => {
  const group = await openGroup(otherServer);
  const anna = await enter(server, await group.guest('Anna'), group);
  await group.host.delete(`${group.path}/members/2`);
  await group.score(group.host, 'SE', 12);

  await expect.poll(() => anna.heard('removed')).toEqual([{ code: 'removed' }]);
  await anna.ask('pulse');
  expect(anna.cells()).toEqual({});
});

test('a missed close is delivered', async () => {
  const group = await openGroup(otherServer);
  const host = await enter(server, group.host, group);
  await group.host.post(`${group.path}/close`);

  await expect.poll(() => host.heard('closed')).toMatchObject([{ group: { state: 'closed' } }]);
});

test('a missed join and leave of the same member makes clients refetch', async () => {
  const group = await openGroup(otherServer);
  const host = await enter(server, group.host, group);
  await server.pool.query(
    'UPDATE groups SET last_seat = last_seat + 1, revision = revision + 2 WHERE id = $1',
    [group.id],
  );

  await expect.poll(() => host.heard('stale')).toHaveLength(1);
});

test('reaction counts saved by another process after the close reach the clients', async () => {
  const group = await openGroup(otherServer);
  const phone = await enter(server, group.host, group);
  const tablet = await enter(otherServer, group.host, group);
  await phone.react('🔥', 'SE');
  const closeResponse = await group.host.post(`${group.path}/close`);

  // Like the app, the tablet refetches only after `stale`.
  const getTabletSnapshot = () =>
    tablet.heard('stale').length > 0 ? group.seenBy(group.host) : closeResponse.body;
  await expect
    .poll(getTabletSnapshot)
    .toMatchObject({ reactionCounts: [{ entryKey: 'SE', count: 1 }] });
});

test('completeUpTo is the revision before the first one not received', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(range(1, 12)), received => {
      const revisions = trackRevisions(3);
      received.forEach(revisions.heard);
      const firstMissing = range(4, 13).find(revision => !received.includes(revision));
      expect(revisions.completeUpTo()).toBe(firstMissing - 1);
    }),
    { seed: 1956 },
  );
});
