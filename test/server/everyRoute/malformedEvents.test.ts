import times from 'lodash/times';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { connect, enter } from '../groups/support';
import { EVENT_CASES } from './cases';
import { createFixture, dumpStoredData, type Fixture } from './fixture';
import {
  expectClientError,
  expectNoServerError,
  generateFuzzValues,
  getInvalidValues,
  listFields,
  MALFORMED_VALUES,
} from './fuzzing';

const BINARY_VALUE = Buffer.from('x');
const INVALID_PAYLOADS = [null, 7, 'text', [], {}, BINARY_VALUE, ...MALFORMED_VALUES];
const FLOOD_EVENT_COUNT = 700;

let server: TestServer;
let fixture: Fixture;

// One server per test, because a timer stores a test's group activity after that test ends.
beforeEach(async () => {
  server = await startTestServer();
  fixture = await createFixture(server);
});
afterEach(() => server.close());

/** Joins the room as a member. `emitEvent` resolves to 'ok' or a refusal code. */
async function joinRoom() {
  const { socket } = await enter(server, fixture.users.member, { id: fixture.groupId });
  const emitEvent = async (event, payload?) =>
    (await socket.emitWithAck(event, payload))?.code ?? 'ok';
  return { socket, emitEvent };
}

describe.each(EVENT_CASES.filter(eventCase => eventCase.createPayload))(
  '$event',
  ({ event, createPayload }) => {
    test('rejects an invalid payload with a code and stores nothing', async () => {
      const { emitEvent } = await joinRoom();
      const dataBefore = await dumpStoredData(server);

      for (const payload of INVALID_PAYLOADS) {
        expectClientError(await emitEvent(event, payload), 'payload', payload);
      }
      for (const field of listFields(createPayload(fixture))) {
        for (const value of [...getInvalidValues(field.validValue), BINARY_VALUE]) {
          expectClientError(await emitEvent(event, field.replaceValue(value)), field.name, value);
        }
      }

      expect(await dumpStoredData(server)).toBe(dataBefore);
    });

    test('returns no server error for fuzzed fields', async () => {
      const { emitEvent } = await joinRoom();

      for (const [seed, field] of listFields(createPayload(fixture)).entries()) {
        for (const value of generateFuzzValues(seed)) {
          expectNoServerError(await emitEvent(event, field.replaceValue(value)), field.name, value);
        }
      }
    });
  },
);

test.each(EVENT_CASES)(
  'a flood of $event is rate-limited for its sender only',
  async ({ event, createPayload }) => {
    const { emitEvent } = await joinRoom();

    const outcomes = await Promise.all(
      times(FLOOD_EVENT_COUNT, () => emitEvent(event, createPayload?.(fixture))),
    );

    expect(outcomes).toContain('rate_limited');
    expect(outcomes).not.toContain('server_error');
    expect((await fixture.users.host.get(`/groups/${fixture.groupId}`)).status).toBe(200);
  },
);

test('an unknown event name is rejected with not_found', async () => {
  const { emitEvent } = await joinRoom();

  for (const event of ['unknown', 'error', 'constructor', 'board', 7]) {
    expect(await emitEvent(event, {}), String(event)).toBe('not_found');
  }
});

test('a malformed token is rejected with unauthorized', async () => {
  for (const token of [...MALFORMED_VALUES, ...generateFuzzValues(1)]) {
    await expect(connect(server, { token })).rejects.toHaveProperty('data.code', 'unauthorized');
  }
});

test.each([
  ['an oversized payload', `2["score","${'x'.repeat(100_000)}"]`],
  ['invalid JSON', '2["score",{'],
  ['an unknown type', '9'],
  ['an object as its event name', '2[{"toString":1}]'],
])('a packet with %s closes only its own connection', async (_description, packet) => {
  const { socket } = await joinRoom();
  const host = await connect(server, fixture.users.host);

  socket.io.engine.write(packet);

  await expect.poll(() => socket.connected).toBe(false);
  expect(await host.ask('join', { groupId: fixture.groupId })).toHaveProperty('revision');
});
