import { randomBytes, randomInt } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { UNLOCK_PRODUCT_ID, type StoreName } from '../../domain/purchases/schemas';
import type { Clock } from '../../server/clock';

export interface Order {
  id: string;
  /** Play's name for the purchase. */
  token: string;
  store: StoreName;
  /** The store account that placed it. */
  shopper: string;
  state: 'pending' | 'paid' | 'abandoned' | 'refunded';
  kind: 'ordinary' | 'test' | 'promo' | 'family';
  productId: string;
  accountHint: string | null;
  placedAt: number;
  changedAt: number;
  /** The server has acknowledged it to Play. */
  acknowledged: boolean;
  /** The app has told the store that it delivered. */
  finished: boolean;
}

export type NewOrder = Pick<Order, 'store' | 'shopper'> & Partial<Order>;

/** What both local stores have sold. */
export function openOrders(clock: Clock, stateDir?: string) {
  const file = stateDir && join(stateDir, 'store-orders.json');
  const all = file && existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Order[]) : [];

  function save() {
    if (file) writeFileSync(file, JSON.stringify(all, null, 2));
  }

  return {
    all,
    find: (idOrToken: string) => all.find(({ id, token }) => [id, token].includes(idOrToken)),

    add(details: NewOrder): Order {
      const now = clock.now().getTime();
      const order: Order = {
        id: `2000${randomInt(1e11, 1e12)}`,
        token: `local.${randomBytes(48).toString('base64url')}`,
        state: 'paid',
        kind: 'ordinary',
        productId: UNLOCK_PRODUCT_ID,
        accountHint: null,
        placedAt: now,
        changedAt: now,
        acknowledged: false,
        finished: false,
        ...details,
      };
      all.push(order);
      save();
      return order;
    },

    change(order: Order, change: Partial<Order>) {
      Object.assign(order, change, change.state && { changedAt: clock.now().getTime() });
      save();
    },
  };
}

export type Orders = ReturnType<typeof openOrders>;
