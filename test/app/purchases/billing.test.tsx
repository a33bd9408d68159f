import { Platform } from 'react-native';
import { resetListenerState } from 'react-native-iap';
import { UNLOCK_PRODUCT_ID } from '../../../domain/purchases/schemas';
import { createPhoneBilling } from '../../../src/api/phone/billing';
import { createNativeStore, SIGNED_TRANSACTION } from './nativeStore';

// The library keeps the first native object that it is given, so each test refills this one.
const mockNative = {};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));

const HINT = '7f3c1c1e-54a5-4a7d-9d3a-0b1f2a3c4d5e';

function startOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  resetListenerState();
  const native = createNativeStore(os);
  Object.assign(mockNative, native);
  const billing = createPhoneBilling();
  const unasked = jest.fn();
  billing.subscribe(unasked);
  return { native, billing, unasked };
}

// The library logs every failure that these tests provoke.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe.each([
  ['ios', { store: 'apple', id: '2000001', token: SIGNED_TRANSACTION, pending: false }],
  ['android', { store: 'google', id: 'play.token', token: 'play.token', pending: false }],
])('%s', (os, purchase) => {
  test("the price is the store's own text, and there is none without a product", async () => {
    const { native, billing } = startOn(os);
    expect(await billing.getProduct()).toEqual({ price: '17,99 zł' });
    native.fetchProducts.mockResolvedValue([]);
    expect(await billing.getProduct()).toBeNull();
  });

  test('a purchase gives its proof, and is left unfinished', async () => {
    const { native, billing, unasked } = startOn(os);
    native.onNextSheet(() => {
      native.announce({ id: 'other', productId: 'another.product' });
      native.announce();
    });

    expect(await billing.purchase(null)).toEqual({ outcome: 'purchased', purchase });
    expect(native.finishTransaction).not.toHaveBeenCalled();
    expect(unasked).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['billing-unavailable', 'declined'],
    ['iap-not-available', 'unavailable'],
    ['sku-not-found', 'unavailable'],
    ['network-error', 'interrupted'],
    ['service-timeout', 'interrupted'],
    ['not-invented-yet', 'interrupted'],
  ])('the error %s is the outcome %s', async (code, outcome) => {
    const { native, billing } = startOn(os);
    native.onNextSheet(() => native.emitError(code));
    expect(await billing.purchase(null)).toEqual({ outcome });
  });

  test('a purchase ends even if the sheet never opens or there is no store', async () => {
    const { native, billing } = startOn(os);
    native.requestPurchase.mockRejectedValueOnce(
      new Error('{"code":"not-prepared","message":"No"}'),
    );
    expect(await billing.purchase(null)).toEqual({ outcome: 'unavailable' });

    native.initConnection.mockResolvedValue(false);
    expect(await billing.purchase(null)).toEqual({ outcome: 'unavailable' });
    expect(native.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('a purchase that follows a failure arrives unasked', async () => {
    const { native, billing } = startOn(os);
    native.onNextSheet(() => native.emitError('network-error'));
    await billing.purchase(null);

    const arrival = new Promise(billing.subscribe);
    native.announce();
    expect(await arrival).toEqual(purchase);
  });

  test('listing gives only the unlock, and only Restore syncs with Apple', async () => {
    const { native, billing } = startOn(os);
    native.held.push(native.purchase({ productId: 'another.product' }), native.purchase());

    expect(await billing.list()).toEqual([purchase]);
    expect(native.syncIOS).not.toHaveBeenCalled();
    expect(await billing.restore()).toEqual([purchase]);
    expect(native.syncIOS).toHaveBeenCalledTimes(os === 'ios' ? 1 : 0);
  });

  test('a store that fails or stays silent is not taken for one that holds nothing', async () => {
    const { native, billing } = startOn(os);
    native.getAvailablePurchases.mockRejectedValueOnce(new Error('Disconnected'));
    await expect(billing.list()).rejects.toThrow('Disconnected');

    jest.useFakeTimers();
    native.getAvailablePurchases.mockReturnValueOnce(new Promise(() => {}));
    const silence = expect(billing.list()).rejects.toThrow('no answer');
    await jest.advanceTimersByTimeAsync(15_000);
    await silence;
  });
});

test.each([
  ['ios', HINT, { apple: { sku: UNLOCK_PRODUCT_ID, appAccountToken: HINT } }],
  ['ios', null, { apple: { sku: UNLOCK_PRODUCT_ID } }],
  ['android', HINT, { google: { skus: [UNLOCK_PRODUCT_ID], obfuscatedAccountId: HINT } }],
  ['android', null, { google: { skus: [UNLOCK_PRODUCT_ID] } }],
])('%s is asked for the unlock with the account hint %s', async (os, hint, request) => {
  const { native, billing } = startOn(os);
  native.onNextSheet(native.announce);
  await billing.purchase(hint);
  expect(native.requestPurchase.mock.calls).toStrictEqual([[{ type: 'in-app', ...request }]]);
});

test('ios: a second Buy that yields the same transaction is answered too', async () => {
  const { native, billing } = startOn('ios');
  native.announce();
  native.onNextSheet(native.announce);
  expect((await billing.purchase(null)).outcome).toBe('purchased');
});

test('ios: a bare transaction id is exchanged for the signed transaction', async () => {
  const { native, billing } = startOn('ios');
  native.onNextSheet(() => native.announce({ purchaseToken: '2000001' }));
  expect((await billing.purchase(null)).purchase.token).toBe(SIGNED_TRANSACTION);

  native.getTransactionJwsIOS.mockResolvedValue(null);
  native.onNextSheet(() => native.announce({ purchaseToken: null }));
  expect(await billing.purchase(null)).toEqual({ outcome: 'interrupted' });
});

test.each([
  ['payment-declined-due-to-insufficient-funds', 'declined'],
  ['user-ineligible', 'declined'],
  ['no-applicable-sub-response-code', 'interrupted'],
])('android: service-error with sub-response %s is %s', async (subResponseCodeAndroid, outcome) => {
  const { native, billing } = startOn('android');
  native.onNextSheet(() => native.emitError('service-error', { subResponseCodeAndroid }));
  expect(await billing.purchase(null)).toEqual({ outcome });
});

test('android: a pending purchase comes as an update, and is listed as pending', async () => {
  const { native, billing } = startOn('android');
  native.onNextSheet(() => native.announce({ purchaseState: 'pending' }));
  expect(await billing.purchase(null)).toEqual({ outcome: 'pending' });

  native.held.push(native.purchase({ purchaseState: 'pending' }));
  expect(await billing.list()).toMatchObject([{ pending: true }]);
});

test.each([
  ['ios', {}, [[{ ios: { transactionId: '2000001' } }]]],
  ['android', {}, [[{ android: { purchaseToken: 'play.token', isConsumable: false } }]]],
  ['android', { isAcknowledgedAndroid: true }, []],
])('%s finishes a purchase %j without consuming it', async (os, details, calls) => {
  const { native, billing } = startOn(os);
  native.held.push(native.purchase(details));
  await billing.finish((await billing.list())[0]);
  expect(native.finishTransaction.mock.calls).toEqual(calls);
});
