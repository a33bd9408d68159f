import type { StoreName } from '../../domain/purchases/schemas';
import { createLocalAppStore } from './apple';
import { createLocalPlay } from './google';
import type { NewOrder, Order } from './orders';
import type { StoreParts } from './parts';

/** Both local stores, and all that can happen to an order. Each step notifies the server. */
export async function createMarket(parts: StoreParts) {
  const { orders, faults } = parts;
  const [appStore, play] = await Promise.all([createLocalAppStore(parts), createLocalPlay(parts)]);

  async function notify(order: Order, appleType?: string) {
    if (order.store === 'google') return play.notify(order);
    return appleType ? appStore.notify(appleType, order) : 0;
  }

  function moveTo(order: Order, state: Order['state'], appleType?: string) {
    orders.change(order, { state });
    return notify(order, appleType);
  }

  /** An order as the phone's store hands it to the app. */
  async function purchaseOf(order: Order) {
    const { id, store, state } = order;
    const token = store === 'apple' ? await appStore.signTransaction(order) : order.token;
    return { id, store, token, pending: state === 'pending' };
  }

  return {
    appStore,
    play,
    orders,
    faults,
    purchaseOf,

    /** As on a phone, only Play lists what is still pending. */
    heldBy(store: StoreName, shopper: string) {
      const held = orders.all
        .filter(order => order.store === store && order.shopper === shopper)
        .filter(({ state }) => state === 'paid' || (state === 'pending' && store === 'google'));
      return Promise.all(held.map(purchaseOf));
    },

    async sell(details: NewOrder) {
      const order = orders.add(details);
      if (order.state === 'paid') await notify(order, 'ONE_TIME_CHARGE');
      return order;
    },
    approve: (order: Order) => moveTo(order, 'paid', 'ONE_TIME_CHARGE'),
    abandon: (order: Order) => moveTo(order, 'abandoned'),
    refund: (order: Order) =>
      moveTo(order, 'refunded', order.kind === 'family' ? 'REVOKE' : 'REFUND'),
    reverseRefund: (order: Order) => moveTo(order, 'paid', 'REFUND_REVERSED'),
  };
}

export type Market = Awaited<ReturnType<typeof createMarket>>;
