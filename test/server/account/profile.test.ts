import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ contents: 'tables' });
});
afterAll(() => server.close());

test('a new account has no name and is not unlocked', async () => {
  const anna = await server.signIn('anna@example.com');
  expect((await anna.get('/account')).body).toEqual({
    userId: anna.userId,
    email: 'anna@example.com',
    displayName: null,
    language: 'en',
    unlocked: false,
    createdAt: anna.profile.createdAt,
  });
});

test('name and language change separately, and only for the caller', async () => {
  const [anna, ben] = await Promise.all([server.signIn(), server.signIn()]);
  await anna.patch('/account', { displayName: '  Anna 🎤 ' });
  const { body } = await anna.patch('/account', { language: 'pl' });

  expect(body).toMatchObject({ displayName: 'Anna 🎤', language: 'pl' });
  expect((await ben.get('/account')).body).toEqual(ben.profile);
});

test('nothing else on the profile can be set', async () => {
  const [anna, ben] = await Promise.all([server.signIn(), server.signIn()]);
  const { body } = await anna.patch('/account', {
    unlocked: true,
    email: 'x@example.com',
    userId: ben.userId,
  });
  expect(body).toEqual(anna.profile);
});

test.each([
  { displayName: ' ' },
  { displayName: 'x'.repeat(25) },
  { displayName: null },
  { language: 'sv' },
])('refuses %j and names the field', async change => {
  const anna = await server.signIn();
  const { status, body } = await anna.patch('/account', change);

  expect([status, body.code]).toEqual([400, 'invalid_request']);
  expect(body.message).toContain(Object.keys(change)[0]);
  expect((await anna.get('/account')).body).toEqual(anna.profile);
});

test('a second device gets the same account, in the language chosen on the first', async () => {
  const phone = await server.signIn();
  await phone.patch('/account', { language: 'de' });
  const tablet = await server.signIn(phone.email);
  expect(tablet.profile).toEqual({ ...phone.profile, language: 'de' });
});
