import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../support/server';
import { STORES, useStores } from '../../server/purchases/support';
import { breakStore, openPhone } from './phone';

const world = useStores();

describe.each(STORES)('%s', store => {
  test('purchase succeeds: the unlock is stored on the phone before the transaction is finished', async () => {
    const phone = await openPhone(world.server, store, { signedIn: true });
    const { finish } = phone.billing;
    let storedAtFinish;
    phone.billing.finish = purchase => {
      storedAtFinish ??= JSON.parse(phone.device.storage.values.get('purchases'));
      return finish(purchase);
    };

    expect(await phone.offer()).toEqual({ status: 'ready', price: '€3.99' });
    expect(await phone.buy()).toBeNull();

    expect([phone.standing(), phone.profile().unlocked]).toEqual(['account', true]);
    expect(storedAtFinish.confirmed.purchase.id).toBe(phone.order().id);
    await expect.poll(() => phone.order().finished).toBe(true);
  });

  test.each(['cancelled', 'declined'])('cancelled or declined: stays free (%s)', async answer => {
    const phone = await openPhone(world.server, store);
    phone.sheet.mockResolvedValueOnce(answer);

    expect(await phone.buy()).toBe('notCompleted');
    expect([phone.standing(), phone.order()]).toEqual(['free', undefined]);
  });

  test('already owned: Buy restores it and shows success', async () => {
    const phone = await openPhone(world.server, store, { signedIn: true });
    await world.market.sell({ store, shopper: phone.shopper });
    vi.spyOn(phone.billing, 'list').mockResolvedValue([]);

    expect(await phone.buy()).toBe('restored');
    expect(phone.standing()).toBe('account');
    expect(phone.sheet).not.toHaveBeenCalled();
  });

  test('double tap: one purchase in flight', async () => {
    const phone = await openPhone(world.server, store);
    expect(await Promise.all([phone.buy(), phone.buy(), phone.restore()])).toEqual([
      null,
      null,
      null,
    ]);
    expect(phone.sheet).toHaveBeenCalledOnce();
    expect(phone.standing()).toBe('phone');
  });

  test('a proof that the server refuses: no grant, no finish, and the reason is kept', async () => {
    const phone = await openPhone(world.server, store);
    const order = await world.market.sell({ store, shopper: phone.shopper, productId: 'other' });

    expect(await phone.restore()).toBe('invalid');
    phone.wifi.set('down');
    await phone.comeBackAfter(0);
    expect([phone.standing(), order.finished]).toEqual(['free', false]);
  });
});

test('somebody who paid is not told otherwise, even if the store reports a failure', async () => {
  const phone = await openPhone(world.server, 'google');
  phone.sheet.mockImplementationOnce(async () => {
    await world.market.sell({ store: 'google', shopper: phone.shopper });
    return 'declined';
  });

  expect(await phone.buy()).toBeNull();
  expect(phone.standing()).toBe('phone');
});

test('a store that breaks off is not reported as a refusal', async () => {
  const phone = await openPhone(world.server, 'apple');
  phone.sheet.mockRejectedValueOnce(new Error('The connection was lost'));
  expect(await phone.buy()).toBe('interrupted');
});

test('an account that was unlocked on another phone a moment ago is not charged twice', async () => {
  const first = await openPhone(world.server, 'apple', { signedIn: true });
  const second = await openPhone(world.server, 'google');
  await second.signIn(first.profile().email);
  await first.buy();

  expect(await second.buy()).toBeNull();
  expect(second.standing()).toBe('account');
  expect(second.sheet).not.toHaveBeenCalled();
});

test('store or product unavailable: no price is shown until a retry finds one', async () => {
  const phone = await openPhone(world.server, 'apple');
  const getProduct = breakStore(phone, 'getProduct');
  expect(await phone.offer()).toEqual({ status: 'unavailable' });
  getProduct.mockResolvedValue(null);
  expect(await phone.offer()).toEqual({ status: 'unavailable' });

  getProduct.mockRestore();
  expect(await phone.offer()).toMatchObject({ status: 'ready' });
});

test('nobody is asked to pay while our server is out of reach', async () => {
  const phone = await openPhone(world.server, 'apple');
  await phone.offer();
  phone.wifi.set('down');

  await phone.buy();
  expect(phone.services.purchases.shop.store.getState().offer).toEqual({ status: 'offline' });
  expect(phone.sheet).not.toHaveBeenCalled();
});

test('store settings missing in production: unavailable before anyone pays', async () => {
  const server = await startTestServer({ stores: {} });
  onTestFinished(() => server.close());
  const phone = await openPhone(server, 'apple');

  expect(await phone.offer()).toEqual({ status: 'unavailable' });
  await phone.buy();
  expect(phone.sheet).not.toHaveBeenCalled();
});
