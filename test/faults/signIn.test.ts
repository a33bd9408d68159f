import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE_MS } from '../../domain/time';
import { startTestServer, uniqueEmail, type TestServer } from '../support/server';
import { startRedis } from '../support/serverProcess';

let redis;
let first: TestServer;
let second: TestServer;

const bothConnected = () =>
  expect
    .poll(() => [first, second].map(({ context }) => context.redis.status))
    .toEqual(['ready', 'ready']);

beforeAll(async () => {
  redis = await startRedis();
  const environment = { REDIS_URL: redis.url };
  first = await startTestServer({ contents: 'tables', environment });
  second = await startTestServer({ database: first.database, environment });
});
afterAll(async () => {
  await second.close();
  await first.close();
  await redis.stop();
});

test('limits are shared through Redis, and hold in each process while it is away', async () => {
  const limit = { name: 'test', max: 1, windowMs: MINUTE_MS };
  async function useInTurn(key) {
    const allowed = [];
    for (const { context } of [first, second, second])
      allowed.push(await context.limiter.allows(limit, key));
    return allowed;
  }

  await bothConnected();
  expect(await useInTurn('before')).toEqual([true, false, false]);

  await redis.stop();
  expect(await useInTurn('during')).toEqual([true, true, false]);
  const anna = await first.signIn();
  expect((await anna.get('/account')).status).toBe(200);

  await redis.start();
  await bothConnected();
  expect(await useInTurn('after')).toEqual([true, false, false]);
});

test('a code from one process signs in at another', async () => {
  const request = { email: uniqueEmail(), language: 'en' };
  await first.anonymous.post('/auth/code', request);
  expect((await second.anonymous.post('/auth/code', request)).status).toBe(429);

  const code = first.mailbox.latestCode(request.email);
  expect((await second.anonymous.post('/auth/verify', { ...request, code })).status).toBe(200);
});

test('a stalled mail server is reported, and holds up nobody who is signed in', async () => {
  const anna = await first.signIn();
  const guests = Array.from({ length: 20 }, uniqueEmail);
  first.mailbox.behave('stall');

  const refusals = [];
  const asking = guests.map(async email => {
    refusals.push((await first.anonymous.post('/auth/code', { email, language: 'en' })).body.code);
  });
  await expect
    .poll(
      async () => (await first.pool.query('SELECT FROM sign_in_codes WHERE NOT mailed')).rowCount,
    )
    .toBe(guests.length);
  expect((await anna.get('/account')).status).toBe(200);
  expect(refusals).toEqual([]);

  await Promise.all(asking);
  expect(refusals).toEqual(guests.map(() => 'mail_failed'));
  first.mailbox.behave('accept');
  expect((await first.signIn(guests[0])).email).toBe(guests[0]);
});
