import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { publish } from '../../../server/cluster/events';
import { createLimiter } from '../../../server/cluster/limiter';
import { transaction } from '../../../server/db/pool';
import { startTestServer, type TestServer } from '../../support/server';
import { createTestClock } from '../../support/serverClock';

let first: TestServer;
let second: TestServer;

beforeAll(async () => {
  const environment = { LOG_LEVEL: 'silent' };
  first = await startTestServer({ contents: 'tables', environment });
  second = await startTestServer({ database: first.database, environment });
});
afterAll(async () => {
  await second.close();
  await first.close();
});

describe('events', () => {
  const someEvent = () => ({ userId: crypto.randomUUID() });

  test('reach another process only if their transaction commits, whatever other handlers do', async () => {
    const heard = [];
    second.context.events.on('sessionsEnded', () => Promise.reject(new Error('Broken handler')));
    second.context.events.on('sessionsEnded', event => heard.push(event));

    const rolledBack = transaction(first.pool, async db => {
      await publish(db, 'sessionsEnded', someEvent());
      throw new Error('Rolled back');
    });
    await expect(rolledBack).rejects.toThrow();
    const committed = someEvent();
    await publish(first.pool, 'sessionsEnded', committed);

    await expect.poll(() => heard).toEqual([committed]);
  });

  test('flow again after an outage, with word that some may be missing', async () => {
    const heard = [];
    second.context.events.on('eventsMissed', () => heard.push('missed'));
    second.context.events.on('catalogueChanged', () => heard.push('changed'));

    await first.database.goDown();
    await first.database.comeBack();
    await expect.poll(() => heard).toEqual(['missed']);
    await publish(first.pool, 'catalogueChanged', null);
    await expect.poll(() => heard).toEqual(['missed', 'changed']);
  });
});

describe('a job', () => {
  async function letPass(ms) {
    for (const { clock } of [first, second]) clock.advance(ms);
    await Promise.all([first, second].map(({ context }) => context.jobs.runDue()));
  }

  test('runs once an interval between two processes', async () => {
    let runs = 0;
    for (const { context } of [first, second])
      context.jobs.every('count', HOUR_MS, async () => runs++);

    await letPass(0);
    await letPass(50 * MINUTE_MS);
    expect(runs).toBe(1);
    await letPass(10 * MINUTE_MS);
    expect(runs).toBe(2);
  });

  test('that fails is tried again well before its next turn', async () => {
    let tries = 0;
    first.context.jobs.every('flaky', DAY_MS, async () => {
      if (++tries === 1) throw new Error('Broken job');
    });
    for (const ms of [0, 15 * MINUTE_MS, HOUR_MS]) await letPass(ms);
    expect(tries).toBe(2);
  });
});

test('a limit counts each key in its own window, and uses can be given back', async () => {
  const clock = createTestClock();
  clock.pause();
  const limiter = createLimiter(clock);
  const limit = { name: 'test', max: 1, windowMs: 5000 };

  await limiter.take(limit, 'anna');
  await limiter.giveBack(limit, 'anna');
  await limiter.take(limit, 'anna');
  clock.advance(3000);
  await expect(limiter.take(limit, 'anna')).rejects.toMatchObject({
    details: { retryAfterSeconds: 2 },
  });
  expect(await limiter.allows(limit, 'ben')).toBe(true);
  clock.advance(2000);
  expect([await limiter.allows(limit, 'anna'), await limiter.allows(limit, 'ben')]).toEqual([
    true,
    false,
  ]);
});
