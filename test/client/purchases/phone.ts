import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { createLocalBilling } from '../../../dev/stores/app/billing';
import { HOUR_MS } from '../../../domain/time';
import { createServices } from '../../../src/context/services';
import { createTestDevice } from '../../support/device';
import { uniqueEmail } from '../../support/server';
import { startWifi } from '../../support/wifi';

/**
 * A whole client with a local store and an ad network that counts its calls. `wifi` stands between
 * it and our server only, and `sheet` is what the user does when asked to pay.
 */
export async function openPhone(server, store, { shopper = randomUUID(), signedIn = false } = {}) {
  const wifi = await startWifi(server.url);
  const sheet = vi.fn(async () => 'paid');
  const { url: storesUrl, orders } = server.localStores;
  const billing = createLocalBilling({
    storesUrl,
    phone: () => ({ store, shopper }),
    showSheet: sheet,
  });
  const ads = {
    gatherConsent: vi.fn(async () => ({ canRequestAds: true, hasPrivacyOptions: true })),
    showPrivacyOptions: vi.fn(async () => ({ canRequestAds: false, hasPrivacyOptions: true })),
  };
  let aheadMs = 0;
  const device = createTestDevice(wifi.url, { billing, ads, now: () => Date.now() + aheadMs });

  const phone = {
    wifi,
    sheet,
    billing,
    ads,
    device,
    shopper,
    services: await createServices(device),
    order: () => orders.all.findLast(order => order.shopper === shopper),
    standing: () => phone.services.purchases.ownership.standing(),
    profile: () => phone.services.session.store.getState().profile,
    buy: () => phone.services.purchases.shop.buy(),
    restore: () => phone.services.purchases.shop.restore(),
    idle: () => phone.services.purchases.ownership.idle(),

    async offer() {
      const { shop } = phone.services.purchases;
      await shop.loadOffer();
      return shop.store.getState().offer;
    },
    async comeBackAfter(ms) {
      aheadMs += ms;
      device.foreground.set(false);
      device.foreground.set(true);
      await phone.idle();
    },
    async relaunch() {
      phone.services.stop();
      phone.services = await createServices(device);
    },
    async signIn(email = uniqueEmail()) {
      // Every phone here shares one address, and would use up its sign-in codes.
      server.clock.advance(HOUR_MS);
      const { session } = phone.services;
      await session.requestCode(email, 'en');
      const result = await session.verifyCode(email, await server.mailbox.latestCode(email), 'en');
      if (!result.ok) throw new Error(`Signing in failed: ${result.failure.code}`);
      await phone.idle();
    },
  };

  onTestFinished(async () => {
    phone.services.stop();
    await wifi.stop();
  });
  if (signedIn) await phone.signIn();
  return phone;
}

/** Makes one of the store's calls fail until the spy is restored. */
export const breakStore = (phone, call) =>
  vi.spyOn(phone.billing, call).mockRejectedValue(new Error('The store gave no answer'));
