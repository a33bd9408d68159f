import { createEmitter } from '../../../src/api/emitter';
import type { Billing, Product, StorePurchase } from '../../../src/types/billing';
import type { PhoneSettings } from '../phoneSettings';

const APPROVAL_POLL_MS = 500;

type SheetAnswer = 'paid' | 'pending' | 'declined' | 'cancelled';

interface Options {
  storesUrl: string;
  phone: () => Pick<PhoneSettings, 'store' | 'shopper'>;
  showSheet: (product: Product) => Promise<SheetAnswer>;
}

/** A phone's store, backed by the local ones. It runs in a browser and in Node. */
export function createLocalBilling({ storesUrl, phone, showSheet }: Options): Billing {
  const unasked = createEmitter<StorePurchase>();
  let approvalTimer: ReturnType<typeof setInterval> | undefined;

  async function till<Answer>(action: string, details = {}) {
    const response = await fetch(`${storesUrl}/till/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...phone(), ...details }),
    });
    if (!response.ok) throw new Error(`The local store answered ${response.status}`);
    return (await response.json()) as Answer;
  }

  const getProduct = () => till<Product>('product');
  const list = () => till<StorePurchase[]>('list');
  const findPaid = async () => (await list()).find(purchase => !purchase.pending);

  async function announceIfApproved() {
    const paid = await findPaid().catch(() => undefined);
    if (!paid) return;
    clearInterval(approvalTimer);
    unasked.emit(paid);
  }

  const purchase: Billing['purchase'] = async accountHint => {
    if (await findPaid()) return { outcome: 'alreadyOwned' };
    const state = await showSheet(await getProduct());
    if (state === 'cancelled' || state === 'declined') return { outcome: state };

    const bought = await till<StorePurchase>('buy', { state, accountHint });
    if (!bought.pending) return { outcome: 'purchased', purchase: bought };
    clearInterval(approvalTimer);
    approvalTimer = setInterval(() => void announceIfApproved(), APPROVAL_POLL_MS);
    return { outcome: 'pending' };
  };

  return {
    get store() {
      return phone().store;
    },
    getProduct,
    list,
    restore: list,
    purchase: accountHint => purchase(accountHint).catch(() => ({ outcome: 'interrupted' })),
    finish: ({ id }) => till('finish', { id }),
    subscribe(listener) {
      const stop = unasked.subscribe(listener);
      return () => {
        clearInterval(approvalTimer);
        stop();
      };
    },
  };
}
