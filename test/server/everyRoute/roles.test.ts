import { subscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { connect } from '../groups/support';
import { EVENT_CASES, formatCaseName, ROUTE_CASES } from './cases';
import { createFixture, dumpStoredData, ROLES } from './fixture';
import { buildRequest, sendRequest } from './requests';

/** HEAD shares the GET handler, /pages/ holds static files, and /dev-* routes do not ship. */
const EXEMPT_ROUTES = /^(HEAD |GET \/pages\/|\w+ \/dev-)/;

let server: TestServer;
/** By Fastify instance, because the local stores run instances of their own. */
const routesByApp = new Map();

beforeAll(async () => {
  subscribe('fastify.initialization', ({ fastify }) => {
    const routes = [];
    routesByApp.set(fastify, routes);
    fastify.addHook('onRoute', options => {
      for (const method of [options.method].flat()) routes.push(`${method} ${options.url}`);
    });
  });
  server = await startTestServer();
});
afterAll(() => server.close());

function readClientEventNames() {
  const path = 'domain/groups/events.ts';
  const sourceFile = ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest);
  const declaration = sourceFile.statements
    .filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text === 'ClientEvents');
  return declaration.members.map(({ name }) => name.text);
}

/** Checks the outcome of `sendAsRole` for each role, and that no refusal changes stored data. */
async function expectOutcomeByRole(expected, sendAsRole) {
  for (const role of ROLES) {
    const dataBefore = await dumpStoredData(server);
    expect(await sendAsRole(role), role).toBe(expected[role]);
    if (expected[role] !== 'ok') {
      expect(await dumpStoredData(server), `stored data after ${role}`).toBe(dataBefore);
    }
  }
}

test('ROUTE_CASES covers every route of the server', () => {
  const servedRoutes = routesByApp.get(server.app).filter(route => !EXEMPT_ROUTES.test(route));
  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(servedRoutes));
});

test('EVENT_CASES covers every event in ClientEvents', () => {
  expect(new Set(EVENT_CASES.map(({ event }) => event))).toEqual(new Set(readClientEventNames()));
});

for (const routeCase of ROUTE_CASES) {
  test(`${formatCaseName(routeCase)} authorizes by role`, async () => {
    const fixture = await createFixture(server, routeCase);
    await expectOutcomeByRole(routeCase.expected, role =>
      sendRequest(server, buildRequest(routeCase, fixture, role)),
    );
  });
}

test.each(EVENT_CASES)(
  'event $event authorizes by role',
  async ({ event, createPayload, expected }) => {
    const fixture = await createFixture(server);

    async function emitAsRole(role) {
      let client;
      try {
        client = await connect(server, fixture.users[role]);
      } catch (connectError) {
        return connectError.data.code;
      }
      const acknowledgement = await client.ask(event, createPayload?.(fixture));
      return acknowledgement?.code ?? 'ok';
    }

    await expectOutcomeByRole(expected, emitAsRole);
  },
);

test("no table keeps a deleted account's user ID or e-mail address", async () => {
  const fixture = await createFixture(server);
  const writeCases = ROUTE_CASES.filter(
    ({ route }) => route.startsWith('PUT ') || route.endsWith('/report'),
  );
  for (const routeCase of writeCases) {
    await sendRequest(server, buildRequest(routeCase, fixture, 'host'));
    await sendRequest(server, buildRequest(routeCase, fixture, 'member'));
  }

  const { member, removed, host } = fixture.users;
  for (const user of [member, removed, host]) {
    expect((await user.delete('/account')).status).toBe(204);
    const storedData = await dumpStoredData(server);
    expect(storedData).not.toContain(user.userId);
    expect(storedData).not.toContain(user.email);
  }
});
