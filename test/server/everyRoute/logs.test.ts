import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { connect } from '../groups/support';
import { ROUTE_CASES } from './cases';
import { createFixture, type Fixture } from './fixture';
import { buildRequest, sendRequest } from './requests';

let server: TestServer;
let logOutput: string;

beforeEach(async () => {
  logOutput = '';
  server = await startTestServer({
    environment: { LOG_LEVEL: 'debug' },
    logStream: { write: line => (logOutput += line) },
  });
});
afterEach(() => server.close());

const listSecrets = ({ users, code, token }: Fixture) => [
  users.host.token,
  users.host.email,
  code,
  token,
];

function expectNotLogged(secrets: string[]) {
  expect(logOutput).toContain('"msg":"request"');
  expect(secrets.filter(secret => logOutput.includes(secret))).toEqual([]);
}

test('no route logs a session token, e-mail address, join code or result token', async () => {
  const secrets = [];
  for (const routeCase of ROUTE_CASES) {
    const fixture = await createFixture(server, routeCase);
    secrets.push(...listSecrets(fixture).filter(Boolean));
    await sendRequest(server, buildRequest(routeCase, fixture));
  }

  expectNotLogged([...secrets, '@example.com']);
}, 90_000);

test('no route or socket logs them during a database outage', async () => {
  const fixture = await createFixture(server, { isGroupClosed: true });
  await server.database.goDown();

  for (const routeCase of ROUTE_CASES) await sendRequest(server, buildRequest(routeCase, fixture));
  await expect(connect(server, fixture.users.host)).rejects.toHaveProperty(
    'data.code',
    'unavailable',
  );

  expectNotLogged([...listSecrets(fixture), '@example.com']);
});

test('no route logs them when the URL is malformed', async () => {
  const fixture = await createFixture(server, { isGroupClosed: true });

  for (const routeCase of ROUTE_CASES) {
    await sendRequest(server, { ...buildRequest(routeCase, fixture), pathSuffix: '%' });
  }

  expectNotLogged(listSecrets(fixture));
});

test.each(['apple', 'google'] as const)(
  'a receipt from %s is not logged, valid or not',
  async store => {
    const user = await server.signIn();
    const order = server.localStores.orders.add({ store, shopper: randomUUID() });
    const { token } = await server.localStores.purchaseOf(order);

    expect((await user.post('/purchases/verify', { store, token })).status).toBe(200);
    expect((await user.post('/purchases/verify', { store, token: `${token}AA` })).status).toBe(422);

    expectNotLogged([token]);
  },
);
