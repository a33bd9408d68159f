import { expect, test } from 'vitest';
import { useStores } from '../../server/purchases/support';
import { breakStore, openPhone } from './phone';

const world = useStores();

const consentOf = phone => phone.services.purchases.adConsent.store.getState();

/** Opens a screen with an ad slot, and waits for longer than asking for consent takes. */
async function browse(phone) {
  const { adConsent, shop } = phone.services.purchases;
  const leave = adConsent.want();
  await shop.catchUp();
  await shop.catchUp();
  return leave;
}

test('a free user is asked once, and only when a screen has an ad slot', async () => {
  const phone = await openPhone(world.server, 'apple');
  await phone.comeBackAfter(0);
  expect(consentOf(phone).canRequestAds).toBe(false);

  await browse(phone);
  await browse(phone);
  await phone.comeBackAfter(0);
  expect(consentOf(phone).canRequestAds).toBe(true);
  expect(phone.ads.gatherConsent).toHaveBeenCalledOnce();
});

test('the form does not follow a user who has already gone on to score', async () => {
  const phone = await openPhone(world.server, 'apple');
  phone.services.purchases.adConsent.want()();
  await phone.comeBackAfter(0);
  expect(phone.ads.gatherConsent).not.toHaveBeenCalled();
});

test('an owner is not asked on a cold start offline', async () => {
  const phone = await openPhone(world.server, 'apple');
  await phone.buy();
  phone.wifi.set('down');
  breakStore(phone, 'list');

  await phone.relaunch();
  await browse(phone);
  expect(phone.ads.gatherConsent).not.toHaveBeenCalled();
});

test.each(['good', 'down'])('an owner is not asked after a reinstall (Wi-Fi %s)', async mode => {
  const phone = await openPhone(world.server, 'google');
  await phone.buy();
  phone.device.storage.values.clear();
  phone.wifi.set(mode);

  await phone.relaunch();
  await browse(phone);
  expect(phone.ads.gatherConsent).not.toHaveBeenCalled();
});

test('an account unlocked on another phone is not asked until it signs out', async () => {
  const first = await openPhone(world.server, 'apple', { signedIn: true });
  const second = await openPhone(world.server, 'google');
  await second.signIn(first.profile().email);
  await first.buy();

  await second.relaunch();
  await browse(second);
  expect(second.ads.gatherConsent).not.toHaveBeenCalled();

  await second.services.session.signOut();
  await expect.poll(() => consentOf(second).canRequestAds).toBe(true);
});

test('a form that could not load allows no ads, and is tried again on return', async () => {
  const phone = await openPhone(world.server, 'apple');
  phone.ads.gatherConsent.mockRejectedValueOnce(new Error('No connection'));
  await browse(phone);
  expect(consentOf(phone).canRequestAds).toBe(false);

  await phone.comeBackAfter(0);
  await expect.poll(() => consentOf(phone).canRequestAds).toBe(true);
});

test('consent can be withdrawn, and a form that fails says so', async () => {
  const phone = await openPhone(world.server, 'apple');
  const { purchases, toasts } = phone.services;
  await browse(phone);

  phone.ads.showPrivacyOptions.mockRejectedValueOnce(new Error('No connection'));
  await purchases.adConsent.showPrivacyOptions();
  expect(toasts.store.getState().message).toContain("didn't open");

  await purchases.adConsent.showPrivacyOptions();
  expect(consentOf(phone)).toEqual({ canRequestAds: false, hasPrivacyOptions: true });
});
