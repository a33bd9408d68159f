import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { STORES, useStores } from '../../server/purchases/support';
import { breakStore, openPhone } from './phone';

const world = useStores();

describe.each(STORES)('%s', store => {
  async function buyer({ signedIn = true } = {}) {
    const phone = await openPhone(world.server, store, { signedIn });
    await phone.buy();
    return phone;
  }

  /** The buyer's account on a phone of the other platform. */
  async function secondPhone(first) {
    const phone = await openPhone(
      world.server,
      STORES.find(each => each !== store),
    );
    await phone.signIn(first.profile().email);
    return phone;
  }

  test('bought signed out: this phone is ad-free, and the purchase joins the account at sign-in', async () => {
    const phone = await buyer({ signedIn: false });
    expect([phone.standing(), phone.order().accountHint]).toEqual(['phone', null]);

    await phone.signIn();
    expect([phone.standing(), phone.profile().unlocked]).toEqual(['account', true]);
  });

  test("signed in on another phone or platform: the account's unlock applies", async () => {
    expect((await secondPhone(await buyer())).standing()).toBe('account');
  });

  test('proof already linked to another account: ad-free here, and moved only on request', async () => {
    const anna = await buyer();
    const ben = await openPhone(world.server, store, { shopper: anna.shopper, signedIn: true });
    expect(await ben.restore()).toBe('restoredElsewhere');
    expect([ben.standing(), ben.profile().unlocked]).toEqual(['elsewhere', false]);

    ben.wifi.set('down');
    expect(await ben.services.purchases.ownership.moveHere()).toEqual({ code: 'offline' });
    ben.wifi.set('good');
    await expect.poll(ben.services.purchases.ownership.moveHere).toBeNull();
    expect([ben.standing(), ben.profile().unlocked]).toEqual(['account', true]);

    await anna.comeBackAfter(0);
    await expect.poll(anna.standing).toBe('elsewhere');
  });

  test("sign out: the account's unlock goes, and the phone's own stays", async () => {
    const first = await buyer();
    const second = await secondPhone(first);
    await Promise.all([first, second].map(phone => phone.services.session.signOut()));
    expect([first.standing(), second.standing()]).toEqual(['phone', 'free']);
  });

  test('account deleted: the phone keeps the unlock, and gives it to the next account', async () => {
    const phone = await buyer();
    await phone.services.session.deleteAccount();
    expect(phone.standing()).toBe('phone');

    await phone.signIn();
    expect(phone.profile().unlocked).toBe(true);
  });

  test('restore works signed out', async () => {
    const phone = await openPhone(world.server, store);
    await phone.idle();
    await world.market.sell({ store, shopper: phone.shopper });
    expect([await phone.restore(), phone.standing()]).toEqual(['restored', 'phone']);
  });

  test("restore finds nothing or fails: it says which, and the account's unlock stays", async () => {
    const phone = await secondPhone(await buyer());
    expect(await phone.restore()).toBe('nothingToRestore');
    breakStore(phone, 'restore');
    expect(await phone.restore()).toBe('restoreFailed');
    expect(phone.standing()).toBe('account');
  });

  test.each([
    [false, 'free'],
    [true, 'account'],
  ])(
    'store answers but no longer lists the product (signed in: %s): %s',
    async (signedIn, standing) => {
      const phone = await buyer({ signedIn });
      vi.spyOn(phone.billing, 'list').mockResolvedValue([]);
      await phone.comeBackAfter(HOUR_MS);
      expect(phone.standing()).toBe(standing);
    },
  );

  test("a store's list that lags behind the purchase takes nothing away", async () => {
    const phone = await buyer({ signedIn: false });
    vi.spyOn(phone.billing, 'list').mockResolvedValue([]);
    await phone.comeBackAfter(0);
    expect(phone.standing()).toBe('phone');
  });

  test.each([
    [false, 'phone'],
    [true, 'account'],
  ])(
    'offline (signed in: %s): the last confirmed state holds for a year',
    async (signedIn, standing) => {
      const phone = await buyer({ signedIn });
      phone.wifi.set('down');
      breakStore(phone, 'list');

      await phone.relaunch();
      expect(phone.standing()).toBe(standing);
      await phone.comeBackAfter(365 * DAY_MS);
      expect(phone.standing()).toBe(standing);
    },
  );

  test('a refund reaches every phone of the account', async () => {
    const first = await buyer();
    const second = await secondPhone(first);
    await world.market.refund(first.order());

    await Promise.all([first.comeBackAfter(0), second.comeBackAfter(0)]);
    await expect.poll(() => [first.standing(), second.standing()]).toEqual(['free', 'free']);
  });

  test("a refund that the phone's store still lists is found within a day", async () => {
    const phone = await buyer({ signedIn: false });
    const listed = await phone.billing.list();
    vi.spyOn(phone.billing, 'list').mockResolvedValue(listed);
    await world.market.refund(phone.order());

    await phone.comeBackAfter(HOUR_MS);
    expect(phone.standing()).toBe('phone');
    await phone.comeBackAfter(DAY_MS);
    expect(phone.standing()).toBe('free');
  });
});

test('a session that ends during the purchase still leaves the phone unlocked', async () => {
  const phone = await openPhone(world.server, 'apple', { signedIn: true });
  phone.sheet.mockImplementationOnce(async () => {
    await world.server.pool.query('DELETE FROM sessions WHERE user_id = $1', [
      phone.profile().userId,
    ]);
    return 'paid';
  });

  expect(await phone.buy()).toBeNull();
  await expect.poll(phone.standing).toBe('phone');
  await phone.signIn(phone.profile().email);
  expect(phone.standing()).toBe('account');
});

test('a purchase linked to another account shows no "Unlocked" toast', async () => {
  const phone = await openPhone(world.server, 'apple', { signedIn: true });
  const showToast = vi.spyOn(phone.services.toasts, 'show');
  await world.owner('apple', { shopper: phone.shopper });
  await phone.comeBackAfter(0);

  expect(phone.standing()).toBe('elsewhere');
  expect(showToast).not.toHaveBeenCalled();
});
