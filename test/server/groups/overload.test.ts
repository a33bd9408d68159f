import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { HIDDEN_SCORE } from '../../../domain/board';
import {
  createLoadShedder,
  GUARANTEED_READS_PER_SECOND,
  MAX_QUEUED_READS,
} from '../../../server/groups/loadShedding';
import { createSnapshotReader } from '../../../server/groups/snapshot';
import { createStateLoader } from '../../../server/groups/state';
import { enter, openGroup, useServer } from './support';

let server;
useServer(started => (server = started));

describe('load shedding', () => {
  afterEach(() => void vi.restoreAllMocks());

  function mockEventLoop({ active, idle }) {
    const utilization = active / (active + idle);
    vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ active, idle, utilization });
  }

  async function createExhaustedShedder(eventLoopTimes) {
    mockEventLoop(eventLoopTimes);
    const admitRead = createLoadShedder();
    await Promise.all(times(GUARANTEED_READS_PER_SECOND, admitRead));
    return admitRead;
  }

  test('a saturated process refuses reads past the guaranteed rate, with a retry delay', async () => {
    const admitRead = await createExhaustedShedder({ active: 500, idle: 0 });
    await expect(admitRead()).rejects.toMatchObject({
      code: 'unavailable',
      details: { retryAfterSeconds: expect.any(Number) },
    });
  });

  test('a process with idle time admits reads past the guaranteed rate', async () => {
    const admitRead = await createExhaustedShedder({ active: 400, idle: 100 });
    await expect(admitRead()).resolves.toBeUndefined();
  });

  test('a saturated process admits reads again in the next second', async () => {
    const admitRead = await createExhaustedShedder({ active: 500, idle: 0 });
    mockEventLoop({ active: 1000, idle: 0 });
    await expect(admitRead()).resolves.toBeUndefined();
  });

  test('a read is refused when the queue is full', async () => {
    mockEventLoop({ active: 100, idle: 400 });
    const admitRead = createLoadShedder();
    const queuedReads = Promise.all(times(MAX_QUEUED_READS, admitRead));
    await expect(admitRead()).rejects.toMatchObject({ code: 'unavailable' });
    await queuedReads;
  });

  test('concurrent reads are admitted in separate event loop iterations', async () => {
    const admitRead = createLoadShedder();
    const order = [];
    const firstRead = admitRead().then(() => setImmediate(() => order.push('next iteration')));
    await Promise.all([firstRead, admitRead(), admitRead().then(() => order.push('third read'))]);
    expect(order).toEqual(['next iteration', 'third read']);
  });
});

describe('batched reads', () => {
  test('each member of a hidden board sees only their own scores', async () => {
    const group = await openGroup(server, { hiddenBoard: true });
    const anna = await group.guest('Anna');
    await group.score(group.host, 'SE', 10);
    await group.score(anna, 'SE', 7);

    const readSnapshot = createSnapshotReader(server.context);
    const snapshots = await Promise.all(
      [group.host, anna].map(({ userId }) => readSnapshot(group.id, userId)),
    );
    expect(snapshots).toMatchObject([
      { ballots: { 1: { SE: 10 }, 2: { SE: HIDDEN_SCORE } }, mine: [{ value: 10 }] },
      { ballots: { 1: { SE: HIDDEN_SCORE }, 2: { SE: 7 } }, mine: [{ value: 7 }] },
    ]);
  });

  test('a refused snapshot does not affect the rest of its batch', async () => {
    const [first, second] = [await openGroup(server), await openGroup(server)];
    const readSnapshot = createSnapshotReader(server.context);
    const results = await Promise.allSettled(
      [randomUUID(), first.id, second.id].map(id => readSnapshot(id, second.host.userId)),
    );
    expect(results).toMatchObject([
      { reason: { code: 'group_unknown' } },
      { reason: { code: 'not_member' } },
      { value: { group: { id: second.id } } },
    ]);
  });

  test('an unknown group does not affect the other states of its batch', async () => {
    const group = await openGroup(server);
    const results = await Promise.allSettled(
      [randomUUID(), group.id].map(createStateLoader(server.pool)),
    );
    expect(results).toMatchObject([
      { reason: { code: 'group_unknown' } },
      { value: { group: { id: group.id } } },
    ]);
  });
});

test('join returns the catalogue version, so that a reconnect needs no catalogue request', async () => {
  const group = await openGroup(server);
  const { snapshot } = await enter(server, group.host, group);
  expect(snapshot.catalogueVersion).toBe((await group.host.get('/catalogue')).body.changedAt);
});
