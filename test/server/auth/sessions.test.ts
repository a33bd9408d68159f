import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY_MS } from '../../../domain/time';
import { startTestServer, type TestServer } from '../../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ contents: 'tables' });
});
afterAll(() => server.close());

test.each(['', 'Bearer', 'Bearer nonsense', 'Basic YTpi'])(
  'refuses the header %j',
  async authorization => {
    expect(await server.anonymous.get('/account', { authorization })).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  },
);

test('signing out ends that session alone, and says so to every process', async () => {
  const { events, sessions } = server.context;
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const [ended, kept] = await Promise.all(
    [phone, tablet].map(({ token }) => sessions.forToken(token)),
  );
  const heard = [];
  events.on('sessionsEnded', event => heard.push(event));

  expect((await phone.delete('/auth/session')).status).toBe(204);

  expect((await phone.get('/account')).status).toBe(401);
  expect((await tablet.get('/account')).status).toBe(200);
  expect([...(await sessions.stillActive([ended.sessionId, kept.sessionId]))]).toEqual([
    kept.sessionId,
  ]);
  await expect.poll(() => heard).toEqual([ended]);
});

test('a banned account can neither use its session nor start another', async () => {
  const troll = await server.signIn();
  await server.pool.query('UPDATE profiles SET banned_at = now() WHERE user_id = $1', [
    troll.userId,
  ]);

  expect(await troll.get('/account')).toMatchObject({ status: 403, body: { code: 'banned' } });
  await expect(server.signIn(troll.email)).rejects.toThrow(/verify answered 403/);
});

test('a session used once a year lasts, and an abandoned one is cleared away', async () => {
  const [yearly, abandoned] = await Promise.all([server.signIn(), server.signIn()]);
  for (let year = 0; year < 2; year++) {
    server.clock.advance(372 * DAY_MS);
    expect((await yearly.get('/account')).status).toBe(200);
  }
  expect((await abandoned.get('/account')).status).toBe(401);

  await server.context.jobs.runDue();
  const { rows } = await server.pool.query('SELECT user_id FROM sessions');
  expect(rows).toEqual([{ user_id: yearly.userId }]);
});

test('a database outage is "unavailable" and signs nobody out', async () => {
  const anna = await server.signIn();
  const statusOf = async path => (await fetch(server.url + path)).status;

  await server.database.goDown();
  expect(await anna.get('/account')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect([await statusOf('/health'), await statusOf('/health/ready')]).toEqual([200, 503]);

  await server.database.comeBack();
  expect((await anna.get('/account')).status).toBe(200);
  expect(await statusOf('/health/ready')).toBe(200);
});
