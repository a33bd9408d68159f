import type { ErrorCode, NitroPurchase } from 'react-native-iap';
import { UNLOCK_PRODUCT_ID } from '../../../domain/purchases/schemas';

export const SIGNED_TRANSACTION = 'header.payload.signature';

/** The native half of react-native-iap. Its JavaScript half runs for real on top of this. */
export function createNativeStore(os) {
  const updateListeners = [];
  const errorListeners = [];
  const announced = new Set();
  const product = { id: UNLOCK_PRODUCT_ID, title: 'Unlock', description: '', type: 'in-app' };

  const native = {
    held: [],
    initConnection: jest.fn(async () => updateListeners.length > 0 && errorListeners.length > 0),
    fetchProducts: jest.fn(async () => [{ ...product, platform: os, displayPrice: '17,99 zł' }]),
    requestPurchase: jest.fn(async () => null),
    finishTransaction: jest.fn(async () => true),
    syncIOS: jest.fn(async () => true),
    getTransactionJwsIOS: jest.fn(async () => SIGNED_TRANSACTION),
    getAvailablePurchases: jest.fn(async options =>
      options.android?.type === 'subs' ? [] : native.held,
    ),
    addPurchaseUpdatedListener: (listener, options) => updateListeners.push({ listener, options }),
    addPurchaseErrorListener: listener => errorListeners.push(listener),

    purchase: (details: Partial<NitroPurchase> = {}) => ({
      id: os === 'ios' ? '2000001' : 'GPA.1',
      transactionId: os === 'ios' ? '2000001' : 'GPA.1',
      purchaseToken: os === 'ios' ? SIGNED_TRANSACTION : 'play.token',
      store: os === 'ios' ? 'apple' : 'google',
      productId: UNLOCK_PRODUCT_ID,
      purchaseState: 'purchased',
      transactionDate: 1,
      quantity: 1,
      isAutoRenewing: false,
      ...details,
    }),

    /** iOS repeats a transaction only to listeners that asked for repeats. */
    announce(details: Partial<NitroPurchase> = {}) {
      const purchase = native.purchase(details);
      const isRepeat = os === 'ios' && announced.has(purchase.id);
      announced.add(purchase.id);
      for (const { listener, options } of updateListeners) {
        if (!isRepeat || options?.dedupeTransactionIOS === false) listener(purchase);
      }
    },

    emitError(code: `${ErrorCode}`, fields = {}) {
      const error = { code, message: code, responseCode: -1, ...fields };
      errorListeners.forEach(listener => listener(error));
    },

    /** The request resolves first, whatever the outcome. That follows as an event. */
    onNextSheet(event) {
      native.requestPurchase.mockImplementationOnce(async () => void setTimeout(event));
    },
  };
  return native;
}
