import { createStore } from 'zustand/vanilla';
import { purchasesApi } from '../../api/purchases';
import type { Billing } from '../../types/billing';
import type { Base } from '../base';
import { hasPaid } from './holdings';
import type { Ownership } from './ownership';

export type Offer =
  | { status: 'loading' | 'offline' | 'unavailable' | 'noStore' }
  | { status: 'ready'; price: string };

/** What there is to say after Buy or Restore. `store:remark.<name>` is its text. */
export type Remark =
  | 'notCompleted'
  | 'interrupted'
  | 'restored'
  | 'restoredElsewhere'
  | 'stillPending'
  | 'stillConfirming'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'invalid'
  | 'revoked';

export interface ShopState {
  offer: Offer;
  busy: 'buying' | 'restoring' | null;
}

const AFTER_RESTORE = {
  account: 'restored',
  phone: 'restored',
  elsewhere: 'restoredElsewhere',
  confirming: 'stillConfirming',
  pending: 'stillPending',
  free: 'nothingToRestore',
} as const;

/** What the user does at the till: see the price, buy and restore. */
export function createShop({ device, session, request }: Base, ownership: Ownership) {
  const api = purchasesApi(request);
  const store = createStore<ShopState>(() => ({
    offer: { status: device.billing ? 'loading' : 'noStore' },
    busy: null,
  }));
  let offerLoads = 0;

  /** Nobody is let to pay unless the server is there and can verify this store's purchases. */
  async function checkOut(billing: Billing) {
    const result = await api.checkout();
    if (result.ok && result.value.stores.includes(billing.store)) return result.value;
    return !result.ok && result.failure.code === 'offline' ? 'offline' : 'unavailable';
  }

  async function fetchOffer(billing: Billing): Promise<Offer> {
    const [checkout, product] = await Promise.all([
      checkOut(billing),
      billing.getProduct().catch(() => null),
    ]);
    if (typeof checkout === 'string') return { status: checkout };
    return product ? { status: 'ready', price: product.price } : { status: 'unavailable' };
  }

  /** Finds an unlock that was bought on another device, or one that has been refunded. */
  async function catchUp() {
    if (session.store.getState().token) await session.refreshProfile();
    await ownership.sync();
  }

  async function restore(billing: Billing): Promise<Remark> {
    const listed = await billing.restore().catch(() => null);
    if (!listed) return 'restoreFailed';
    await ownership.restore(listed);

    const { confirmed, unconfirmed, rejected } = ownership.store.getState();
    if (!confirmed && !unconfirmed) {
      if (listed.length === 0) return 'nothingToRestore';
      if (rejected && listed.every(({ id }) => id === rejected.id)) return rejected.reason;
    }
    return AFTER_RESTORE[ownership.standing()];
  }

  async function buy(billing: Billing): Promise<Remark | null> {
    const [checkout] = await Promise.all([checkOut(billing), catchUp()]);
    if (hasPaid(ownership.standing())) return null;
    if (typeof checkout === 'string') return withdrawOffer(checkout);

    const result = await billing.purchase(checkout.accountHint);
    switch (result.outcome) {
      case 'purchased':
        await ownership.receive(result.purchase);
        return null;
      case 'pending':
        await ownership.awaitApproval();
        return null;
      case 'alreadyOwned':
        return restore(billing);
      case 'unavailable':
        return withdrawOffer('unavailable');
      default:
        // A store can report a failure for a payment that went through.
        await ownership.sync();
        if (hasPaid(ownership.standing())) return null;
        return result.outcome === 'interrupted' ? 'interrupted' : 'notCompleted';
    }
  }

  function withdrawOffer(status: 'offline' | 'unavailable') {
    store.setState({ offer: { status } });
    return null;
  }

  /** A second tap does nothing while the first is under way. */
  async function alone(busy: ShopState['busy'], act: (billing: Billing) => Promise<Remark | null>) {
    if (!device.billing || store.getState().busy) return null;
    store.setState({ busy });
    return act(device.billing).finally(() => store.setState({ busy: null }));
  }

  return {
    store,
    catchUp,
    buy: () => alone('buying', buy),
    restore: () => alone('restoring', restore),

    async loadOffer() {
      // On iOS a failed look-up would be reported as the failure of the purchase under way.
      if (!device.billing || store.getState().busy === 'buying') return;
      const thisLoad = (offerLoads += 1);
      store.setState({ offer: { status: 'loading' } });
      const offer = await fetchOffer(device.billing);
      if (thisLoad === offerLoads) store.setState({ offer });
    },
  };
}
