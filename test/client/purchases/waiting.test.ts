import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { STORES, useStores } from '../../server/purchases/support';
import { breakStore, openPhone } from './phone';

const world = useStores();

describe.each(STORES)('%s', store => {
  async function leavePending() {
    const phone = await openPhone(world.server, store, { signedIn: true });
    phone.sheet.mockResolvedValueOnce('pending');
    expect(await phone.buy()).toBeNull();
    return phone;
  }

  /** The Wi-Fi goes down while the store's sheet is open, and no notification helps. */
  async function payAndLoseServer() {
    const phone = await openPhone(world.server, store, { signedIn: true });
    world.market.faults.lostNotifications = true;
    phone.sheet.mockImplementationOnce(async () => {
      phone.wifi.set('down');
      return 'paid';
    });
    expect(await phone.buy()).toBeNull();
    expect([phone.standing(), phone.order().finished]).toEqual(['confirming', false]);
    return phone;
  }

  test('pending or Ask to Buy: free and waiting, also after a relaunch, with nothing finished', async () => {
    const phone = await leavePending();
    await phone.relaunch();
    await phone.idle();

    expect([phone.standing(), phone.profile().unlocked]).toEqual(['pending', false]);
    expect(phone.order()).toMatchObject({ finished: false, acknowledged: false });
  });

  test('an approval that arrives unasked unlocks the app and says so', async () => {
    const phone = await leavePending();
    const show = vi.spyOn(phone.services.toasts, 'show');
    await world.market.approve(phone.order());

    await expect.poll(phone.standing).toBe('account');
    expect(show.mock.calls).toEqual([['Unlocked: no ads, unlimited groups.']]);
  });

  test('pending clears while the app is shut: the notification records it, the launch picks it up', async () => {
    const phone = await leavePending();
    phone.services.stop();

    await world.market.approve(phone.order());
    expect(await world.rowsOf(phone.order())).toMatchObject([{ user_id: phone.profile().userId }]);
    expect(phone.order().acknowledged).toBe(store === 'google');

    await phone.relaunch();
    await expect.poll(() => [phone.standing(), phone.order().finished]).toEqual(['account', true]);
  });

  test('pending abandoned: the waiting state clears', async () => {
    const phone = await leavePending();
    await world.market.abandon(phone.order());

    await phone.comeBackAfter(store === 'apple' ? DAY_MS + MINUTE_MS : 0);
    expect(phone.standing()).toBe('free');
  });

  test('pending abandoned: Buy works even before the waiting state clears', async () => {
    const phone = await leavePending();
    await world.market.abandon(phone.order());
    await phone.buy();
    expect(phone.standing()).toBe('account');
  });

  test('paid, then our server unreachable: it is confirmed without a tap', async () => {
    const phone = await payAndLoseServer();
    phone.wifi.set('good');
    await expect
      .poll(() => [phone.profile().unlocked, phone.order().finished])
      .toEqual([true, true]);
  });

  test.each(['online', 'foreground'])(
    'paid, then our server unreachable: retried on %s',
    async signal => {
      const phone = await payAndLoseServer();
      phone.wifi.set('good');
      phone.device[signal].set(false);
      phone.device[signal].set(true);
      await phone.idle();
      expect(phone.standing()).toBe('account');
    },
  );

  test('paid, then app killed: the launch confirms it, even if the store is silent', async () => {
    const phone = await payAndLoseServer();
    breakStore(phone, 'list');
    await phone.relaunch();
    expect(phone.standing()).toBe('confirming');

    phone.wifi.set('good');
    await phone.relaunch();
    await expect.poll(() => [phone.standing(), phone.order().finished]).toEqual(['account', true]);
  });

  test('paid, and killed before the store could tell the app: the launch finds it', async () => {
    const phone = await openPhone(world.server, store, { signedIn: true });
    phone.services.stop();
    world.market.orders.add({ store, shopper: phone.shopper });

    await phone.relaunch();
    await expect.poll(() => phone.profile().unlocked).toBe(true);
  });

  test('finish fails after the grant: the unlock is kept, and finishing is tried again', async () => {
    const phone = await openPhone(world.server, store);
    const finish = breakStore(phone, 'finish');
    await phone.buy();
    expect([phone.standing(), phone.order().finished]).toEqual(['phone', false]);

    finish.mockRestore();
    await phone.comeBackAfter(0);
    await expect.poll(() => phone.order().finished).toBe(true);
  });
});
