import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { NO_FAULTS } from '../../../dev/stores/parts';
import { startTestServer } from '../../support/server';

export const STORES = ['apple', 'google'];

/** A server with its local stores, for one test file. Faults and the log are cleared after each test. */
export function useStores() {
  const world = {
    server: undefined,
    market: undefined,
    logLines: [],

    /** A paid order of which the server has heard nothing, and its proof. */
    async pay(store, details = {}) {
      const order = world.market.orders.add({ store, shopper: randomUUID(), ...details });
      const { token } = await world.market.purchaseOf(order);
      return { order, proof: { store, token } };
    },

    /** An account that has bought the unlock. */
    async owner(store, details) {
      const user = await world.server.signIn();
      const { order, proof } = await world.pay(store, details);
      await verify(user, proof);
      return { user, order, proof };
    },

    async rowsOf(order) {
      const { rows } = await world.server.pool.query(
        `SELECT * FROM purchases WHERE store_key = $1 OR split_part(store_key, ':', 2) = $2`,
        [order.token, order.id],
      );
      return rows;
    },

    async runJobsAfter(ms) {
      world.server.clock.advance(ms);
      await world.server.context.jobs.runDue();
    },
  };

  beforeAll(async () => {
    const logStream = { write: line => world.logLines.push(line) };
    world.server = await startTestServer({ logStream });
    world.market = world.server.localStores;
  });
  afterEach(() => {
    Object.assign(world.market.faults, NO_FAULTS);
    world.logLines.length = 0;
  });
  afterAll(() => world.server.close());
  return world;
}

export const verify = (caller, proof) => caller.post('/purchases/verify', proof);
export const isUnlocked = async user => (await user.get('/account')).body.unlocked;
export const hintOf = async user => (await user.get('/purchases/checkout')).body.accountHint;
export const refusal = (status, code) => ({ status, body: { code } });
