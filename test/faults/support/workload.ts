import sumBy from 'lodash/sumBy';
import { expect } from 'vitest';
import { createBoardOracle } from '../../support/boardOracle';
import { startGroupClients } from '../../support/groupClients';

const MEMBER_COUNT = 12;

/**
 * Has a group of real clients score the first half of the 2025 final. Resolves while some scores
 * are acknowledged and others are in flight, which is when a test injects its fault.
 */
export async function startScoringWorkload(servers) {
  const clients = await startGroupClients(servers, MEMBER_COUNT);
  const [host, guest] = clients;
  const oracle = createBoardOracle(clients);
  let entryIndex = 0;

  /** Resolves once the scores are in the clients' outboxes, before they are acknowledged. */
  async function scoreNextEntries(entryCount: number) {
    for (const nationCode of oracle.nationCodes.slice(entryIndex, entryIndex + entryCount)) {
      entryIndex += 1;
      for (const [clientIndex, client] of clients.entries()) {
        await oracle.setScore(client, nationCode, ((entryIndex * (clientIndex + 1)) % 12) + 1);
        client.room.react('🔥');
      }
    }
  }

  /** A client never resends an acknowledged score, so a lost one would be missing on refetch. */
  async function expectNoScoreLost() {
    for (const client of clients) {
      await expect.poll(() => client.room.refresh()).toHaveProperty('ok', true);
    }
    await oracle.expectBoardsToConverge();
  }

  async function expectReactionDelivery() {
    await expect
      .poll(() => {
        host.room.react('💃');
        return guest.reactions;
      })
      .toContainEqual({ seat: 1, emoji: '💃' });
  }

  async function expectRecovery(runningServers) {
    await oracle.expectBoardsToConverge();
    await expectNoScoreLost();
    await expectReactionDelivery();
    for (const server of runningServers) expect(server.isRunning(), server.getOutput()).toBe(true);
  }

  await scoreNextEntries(3);
  await oracle.expectBoardsToConverge();
  await scoreNextEntries(10);
  const firstAcknowledgement = new Promise(resolve =>
    host.services.rooms.waiting.subscribe(resolve),
  );
  await firstAcknowledgement;
  expect(sumBy(clients, client => client.getPendingCount())).toBeGreaterThan(0);

  return {
    clients,
    scoreNextEntries,
    expectBoardsToConverge: oracle.expectBoardsToConverge,
    expectRecovery,
  };
}
