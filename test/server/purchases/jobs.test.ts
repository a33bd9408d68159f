import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { startTestServer } from '../../support/server';
import { hintOf, isUnlocked, useStores, verify } from './support';

const world = useStores();

function spyOn(object, method) {
  const spy = vi.spyOn(object, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('a Play purchase is committed before it is acknowledged', async () => {
  const anna = await world.server.signIn();
  const { proof } = await world.pay('google');
  const seen = [];
  spyOn(world.market.stores.google, 'acknowledge').mockImplementation(async () => {
    seen.push(await isUnlocked(anna));
  });

  await verify(anna, proof);
  expect(seen).toEqual([true]);
});

describe('acknowledge fails after the grant', () => {
  async function unacknowledged() {
    world.market.faults.failedAcknowledgements = true;
    return world.owner('google');
  }

  test('the unlock is kept, and a stored job retries across a restart', async () => {
    const { user, order } = await unacknowledged();
    await world.runJobsAfter(2 * MINUTE_MS);
    expect([await isUnlocked(user), order.acknowledged]).toEqual([true, false]);
    expect(world.logLines.join()).toContain('409 (concurrentUpdate)');

    await world.server.restartServer();
    world.market.faults.failedAcknowledgements = false;
    await world.runJobsAfter(3 * MINUTE_MS);

    expect(order.acknowledged).toBe(true);
    expect(await world.rowsOf(order)).toMatchObject([{ acknowledge_at: null }]);
  });

  test.each([
    ['the phone has acknowledged it', order => (order.finished = true)],
    ['it has been refunded', order => world.market.refund(order)],
  ])('the job reads it again, and stops if %s', async (_name, meanwhile) => {
    const { order } = await unacknowledged();
    await meanwhile(order);
    const acknowledge = spyOn(world.market.stores.google, 'acknowledge');

    await world.runJobsAfter(2 * MINUTE_MS);

    expect(acknowledge).not.toHaveBeenCalled();
    expect(await world.rowsOf(order)).toMatchObject([{ acknowledge_at: null }]);
  });
});

describe('notifications missed: the daily sweep', () => {
  const sweepTomorrow = () => world.runJobsAfter(DAY_MS + MINUTE_MS);

  async function refundQuietly(store, details) {
    const { user, order } = await world.owner(store, details);
    world.market.faults.lostNotifications = true;
    await world.market.refund(order);
    return user;
  }

  test.each([
    ['apple', 'ordinary'],
    ['apple', 'test'],
    ['google', 'ordinary'],
  ])('finds refunds over several pages (%s, %s)', async (store, kind) => {
    const { user: keeper } = await world.owner(store, { kind });
    const users = await Promise.all(
      Array.from({ length: 5 }, () => refundQuietly(store, { kind })),
    );
    expect(await Promise.all(users.map(isUnlocked))).toEqual(Array(5).fill(true));

    await sweepTomorrow();

    expect(await Promise.all(users.map(isUnlocked))).toEqual(Array(5).fill(false));
    expect(await isUnlocked(keeper)).toBe(true);
  });

  test('finds an App Store purchase that nobody reported', async () => {
    const anna = await world.server.signIn();
    world.market.faults.lostNotifications = true;
    await world.market.sell({ store: 'apple', shopper: 'anna', accountHint: await hintOf(anna) });
    expect(await isUnlocked(anna)).toBe(false);

    await sweepTomorrow();
    expect(await isUnlocked(anna)).toBe(true);
  });

  test('covers the same days again after breaking off halfway', async () => {
    await sweepTomorrow();
    await sweepTomorrow();
    const users = [await refundQuietly('google'), await refundQuietly('google')];
    const [history] = world.market.stores.google.histories;
    const { read } = history;
    spyOn(history, 'read').mockImplementationOnce(async function* (from, until) {
      yield (await read(from, until).next()).value;
      throw new Error('The second page failed');
    });

    await world.runJobsAfter(5 * DAY_MS);
    expect(await Promise.all(users.map(isUnlocked))).toEqual([false, true]);
    await world.runJobsAfter(HOUR_MS);
    expect(await Promise.all(users.map(isUnlocked))).toEqual([false, false]);
  });

  test("stays inside Google's thirty days after a long stop", async () => {
    const { user, order } = await world.owner('google');
    await world.server.stopServer();
    world.server.clock.advance(40 * DAY_MS);
    await world.market.refund(order);
    world.server.clock.advance(20 * DAY_MS);
    await world.server.restartServer();

    await world.runJobsAfter(0);
    expect(await isUnlocked(user)).toBe(false);
    expect(world.logLines).toEqual([]);
  });
});

test('two server processes store one row and acknowledge once', async () => {
  const { database } = world.server;
  const second = await startTestServer({ database, stores: world.market.stores });
  onTestFinished(() => second.close());
  second.clock.advance(world.server.clock.now() - second.clock.now());
  const anna = await world.server.signIn();
  const { order, proof } = await world.pay('google');
  const acknowledge = spyOn(world.market.stores.google, 'acknowledge');

  const callers = [anna, second.anonymous, anna, second.anonymous];
  const answers = await Promise.all(callers.map(caller => verify(caller, proof)));

  expect(answers.map(({ body }) => body.state)).toEqual(Array(4).fill('active'));
  expect(await world.rowsOf(order)).toMatchObject([{ user_id: anna.userId, acknowledge_at: null }]);
  expect(acknowledge).toHaveBeenCalledOnce();
});
