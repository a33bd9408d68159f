import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_MEMBERS } from '../../../domain/groups/schemas';
import { createBoardOracle } from '../../support/boardOracle';
import { startGroupClients } from '../../support/groupClients';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const FAULT_INJECTORS = {
  resetConnections: client => client.wifi.cutConnections(),
  disableNetwork: client => client.setOnline(false),
  dropAllTraffic: client => client.wifi.set('silent'),
  dropSocketTraffic: client => client.wifi.set('deadSocket'),
  dropResponses: client => client.wifi.set('lostReplies'),
  moveToBackground: client => client.device.foreground.set(false),
  async restartApp(client) {
    await client.relaunchApp();
    client.openRoom(client.room.id);
    await expect.poll(() => client.getState().group, { interval: 1 }).not.toBeNull();
  },
};

function clearFaults(client) {
  client.setOnline(true);
  client.device.foreground.set(true);
}

/** One member's actions during one song. A null value clears the score. */
const stepArbitrary = fc.record({
  setFaultState: fc.oneof(
    { weight: 6, arbitrary: fc.constant(clearFaults) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.values(FAULT_INJECTORS)) },
  ),
  values: fc.array(fc.option(fc.integer({ min: 1, max: 12 })), { maxLength: 3 }),
});

test('50 clients with random connection faults converge on the expected board of a whole final', async () => {
  const clients = await startGroupClients([server], MAX_MEMBERS);
  const [host, ...guests] = clients;
  const oracle = createBoardOracle(clients);
  const stepCount = guests.length * oracle.nationCodes.length;
  const steps = fc.sample(stepArbitrary, { seed: 2025, numRuns: stepCount });

  for (const [index, nationCode] of oracle.nationCodes.entries()) {
    for (const guest of guests) {
      const { setFaultState, values } = steps.pop();
      await setFaultState(guest);
      for (const value of values) await oracle.setScore(guest, nationCode, value);
    }
    // The host has no faults. Waiting for its acknowledgement lets the other clients' I/O run.
    await oracle.setScore(host, nationCode, (index % 12) + 1);
    await expect.poll(host.getPendingCount).toBe(0);
  }

  guests.forEach(clearFaults);
  await oracle.expectBoardsToConverge();
  expect(host.getBoard()).toHaveLength(26);

  await host.room.close();
  await expect
    .poll(() => clients.every(client => client.getState().isFinal), { timeout: 30_000 })
    .toBe(true);
  await oracle.expectBoardsToConverge();
}, 240_000);
