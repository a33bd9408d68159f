import type { Base } from '../base';
import { createAdConsent } from './adConsent';
import { createOwnership } from './ownership';
import { createShop } from './shop';

/** The unlock and the ads that it removes. */
export async function createPurchases(base: Base) {
  const { device, session, toasts, i18n } = base;
  const ownership = await createOwnership(base);
  const shop = createShop(base, ownership);

  // Neither store announces what happened while the app was shut.
  base.onWake(() => void ownership.sync());
  if (device.billing) {
    base.onStop(device.billing.subscribe(purchase => void ownership.receive(purchase)));
  }

  session.store.subscribe(({ profile }, before) => {
    // The purchase was refunded, or moved to another account.
    if (before.profile?.unlocked && profile?.unlocked === false) void ownership.sync();
  });

  ownership.store.subscribe(({ confirmed }, before) => {
    const wasConfirmedInBackground = confirmed && before.unconfirmed && !shop.store.getState().busy;
    if (wasConfirmedInBackground && ownership.standing() !== 'elsewhere') {
      toasts.show(i18n.t('unlockedToast', { ns: 'store' }));
    }
  });

  return { ownership, shop, adConsent: createAdConsent(base, ownership) };
}
