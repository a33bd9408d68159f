import { Platform } from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getTransactionJwsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type PurchaseError,
} from 'react-native-iap';
import { UNLOCK_PRODUCT_ID } from '../../../domain/purchases/schemas';
import { SECOND_MS } from '../../../domain/time';
import type { Billing, PurchaseResult, StorePurchase } from '../../types/billing';
import { createEmitter } from '../emitter';

const STORE_TIMEOUT_MS = 15 * SECOND_MS;

/** Any other error leaves it open whether the user was charged. */
const OUTCOMES: Partial<Record<ErrorCode, Exclude<PurchaseResult['outcome'], 'purchased'>>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [ErrorCode.UserError]: 'declined',
  // Once Play has shown a price, this is how it reports a payment that it could not take.
  [ErrorCode.BillingUnavailable]: 'declined',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.SkuNotFound]: 'unavailable',
  [ErrorCode.NotPrepared]: 'unavailable',
  [ErrorCode.InitConnection]: 'unavailable',
};

/** Play's `subResponseCodeAndroid` identifies a declined payment even when `code` is generic. */
function getErrorOutcome({ code, subResponseCodeAndroid }: PurchaseError) {
  const isDeclined =
    subResponseCodeAndroid === 'payment-declined-due-to-insufficient-funds' ||
    subResponseCodeAndroid === 'user-ineligible';
  return isDeclined ? 'declined' : (OUTCOMES[code] ?? 'interrupted');
}

/** For calls that wait on no person, so that a silent store holds up nothing. */
function inTime<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store gave no answer')), STORE_TIMEOUT_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** StoreKit or Play Billing. Build it once: it listens for as long as the app runs. */
export function createPhoneBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  const unasked = createEmitter<StorePurchase>();
  let answerPurchase: ((result: PurchaseResult) => void) | undefined;

  function takeAnswer() {
    const answer = answerPurchase;
    answerPurchase = undefined;
    return answer;
  }

  async function toStorePurchase({
    id,
    purchaseToken,
    purchaseState,
  }: Purchase): Promise<StorePurchase> {
    // With no signed transaction at hand, iOS gives the bare transaction id.
    const needsSigning = store === 'apple' && !purchaseToken?.includes('.');
    const token = needsSigning
      ? await inTime(getTransactionJwsIOS(UNLOCK_PRODUCT_ID))
      : purchaseToken;
    if (!token) throw new Error('The store gave no proof of purchase');
    // Play's id changes from the token to the order's id when a pending purchase is paid.
    return {
      store,
      token,
      id: store === 'apple' ? id : token,
      pending: purchaseState === 'pending',
    };
  }

  async function onUpdate(update: Purchase) {
    if (update.productId !== UNLOCK_PRODUCT_ID) return;
    const answer = takeAnswer();
    const purchase = await toStorePurchase(update).catch(() => null);
    if (!purchase) answer?.({ outcome: 'interrupted' });
    else if (!answer) unasked.emit(purchase);
    else answer(purchase.pending ? { outcome: 'pending' } : { outcome: 'purchased', purchase });
  }

  function handlePurchaseError(error: PurchaseError) {
    takeAnswer()?.({ outcome: getErrorOutcome(error) });
  }

  // By default iOS reports a transaction only once, and a second Buy would wait for ever.
  purchaseUpdatedListener(update => void onUpdate(update), { dedupeTransactionIOS: false });
  purchaseErrorListener(handlePurchaseError);

  /** Made before every call, because Play can drop the connection without telling the app. */
  async function connect() {
    if (!(await inTime(initConnection()))) throw new Error('This phone has no store');
  }

  async function held() {
    await connect();
    const purchases = await inTime(getAvailablePurchases());
    return purchases.filter(purchase => purchase.productId === UNLOCK_PRODUCT_ID);
  }

  const list = async () => Promise.all((await held()).map(toStorePurchase));

  return {
    store,
    list,
    subscribe: unasked.subscribe,

    async getProduct() {
      await connect();
      const products = await inTime(fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' }));
      const price = products?.find(product => product.id === UNLOCK_PRODUCT_ID)?.displayPrice;
      return price ? { price } : null;
    },

    async purchase(accountHint) {
      try {
        await connect();
      } catch {
        return { outcome: 'unavailable' };
      }
      const request = {
        apple: { sku: UNLOCK_PRODUCT_ID, appAccountToken: accountHint },
        google: { skus: [UNLOCK_PRODUCT_ID], obfuscatedAccountId: accountHint },
      };
      // The outcome comes to the listeners. The call itself fails only if the sheet never opened.
      return new Promise(resolve => {
        answerPurchase = resolve;
        requestPurchase({ type: 'in-app', request }).catch(handlePurchaseError);
      });
    },

    async restore() {
      await connect();
      await restorePurchases();
      return list();
    },

    async finish({ id }) {
      const purchase = (await held()).find(each => each.id === id || each.purchaseToken === id);
      if (!purchase || ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid))
        return;
      // Consuming it would take the unlock off the Play account.
      await finishTransaction({ purchase, isConsumable: false });
    },
  };
}
