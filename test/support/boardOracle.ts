import orderBy from 'lodash/orderBy';
import sum from 'lodash/sum';
import { expect } from 'vitest';

/** Records the scores set through it and computes the expected board without `domain/`. */
export function createBoardOracle(clients) {
  const nationCodes = clients[0].getEntries().map(entry => entry.nationCode);
  const scoresByNation = new Map(nationCodes.map(nationCode => [nationCode, new Map()]));

  function computeExpectedBoard() {
    const rows = nationCodes.map((nationCode, runningOrderIndex) => {
      const values = [...scoresByNation.get(nationCode).values()].filter(value => value !== null);
      return {
        nationCode,
        runningOrderIndex,
        voterCount: values.length,
        twelveCount: values.filter(value => value === 12).length,
        mean: Math.round((sum(values) * 10) / values.length) / 10,
      };
    });
    const scoredRows = rows.filter(row => row.voterCount > 0);
    return orderBy(
      scoredRows,
      ['mean', 'twelveCount', 'runningOrderIndex'],
      ['desc', 'desc', 'asc'],
    ).map(row => `${row.nationCode} ${row.mean} by ${row.voterCount}`);
  }

  function getClientSummary(client) {
    return {
      board: client.getBoard(),
      pendingCount: client.getPendingCount(),
      isSignedIn: client.services.session.store.getState().token !== null,
    };
  }

  return {
    /** In running order. */
    nationCodes,

    setScore(client, nationCode, value) {
      scoresByNation.get(nationCode).set(client, value);
      return client.setScore(nationCode, value);
    },

    /** Waits until every client is signed in, has an empty outbox and has the expected board. */
    async expectBoardsToConverge(timeout = 40_000) {
      const expected = { board: computeExpectedBoard(), pendingCount: 0, isSignedIn: true };
      await expect
        .poll(() => clients.map(getClientSummary), { timeout, interval: 200 })
        .toEqual(clients.map(() => expected));
    },
  };
}
