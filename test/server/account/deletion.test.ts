import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { dumpDatabase } from '../../support/databaseDump';
import { startTestServer, type TestServer } from '../../support/server';

let server: TestServer;
let extraStep;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  server.context.accountDeletion.addStep((db, userId) => extraStep(db, userId));
});
afterAll(() => server.close());
beforeEach(() => {
  extraStep = async () => {};
});

test('signs out every device, and the address can start afresh', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  expect((await phone.delete('/account')).status).toBe(204);

  expect((await tablet.get('/account')).status).toBe(401);
  expect(await dumpDatabase(server.pool)).not.toContain(phone.email);
  expect((await server.signIn(phone.email)).userId).not.toBe(phone.userId);
});

test('a failure part of the way leaves the account whole', async () => {
  const anna = await server.signIn();
  extraStep = async (db, userId) => {
    await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
    throw new Error('Broken step');
  };

  expect((await anna.delete('/account')).body).toEqual({ code: 'server_error' });
  expect((await anna.get('/account')).body).toEqual(anna.profile);
});

test('follow-ups run after the commit, and their failure is not reported as a failed deletion', async () => {
  const anna = await server.signIn();
  let statusAtFollowUp;
  extraStep = async () => async () => {
    statusAtFollowUp = (await anna.get('/account')).status;
    throw new Error('Broken follow-up');
  };

  expect((await anna.delete('/account')).status).toBe(204);
  expect(statusAtFollowUp).toBe(401);
});
