import { createStore } from 'zustand/vanilla';
import type { AdConsent } from '../../types/ads';
import type { Base } from '../base';
import { hasPaid } from './holdings';
import type { Ownership } from './ownership';

const NO_CONSENT: AdConsent = { canRequestAds: false, hasPrivacyOptions: false };

/** Gathers consent once a launch: never from an owner, and only while a screen has a use for it. */
export function createAdConsent(
  { device, session, toasts, i18n, onWake }: Base,
  ownership: Ownership,
) {
  const { ads } = device;
  const store = createStore<AdConsent>(() => NO_CONSENT);
  let screensWanting = 0;
  let progress: 'due' | 'asking' | 'answered' | 'failed' = 'due';

  const isWanted = () => screensWanting > 0 && !hasPaid(ownership.standing());

  async function askIfDue() {
    if (!ads || progress !== 'due' || !isWanted()) return;
    progress = 'asking';
    // After a reinstall or a purchase on another phone, an owner looks free until these answer.
    if (session.store.getState().token) await session.refreshProfile();
    await ownership.idle();
    if (!isWanted()) {
      progress = 'due';
      return;
    }
    const consent = await ads.gatherConsent().catch(() => NO_CONSENT);
    progress = consent.canRequestAds || consent.hasPrivacyOptions ? 'answered' : 'failed';
    store.setState(consent);
  }

  ownership.subscribe(() => void askIfDue());
  onWake(() => {
    // A first launch with no connection cannot load the form.
    if (progress === 'failed') progress = 'due';
    void askIfDue();
  });

  return {
    store,
    /** Says that a screen with ads is in view, until the returned function is called. */
    want() {
      screensWanting += 1;
      void askIfDue();
      return () => void (screensWanting -= 1);
    },
    async showPrivacyOptions() {
      const consent = await ads?.showPrivacyOptions().catch(() => null);
      if (consent) store.setState(consent);
      else toasts.show(i18n.t('ads.optionsFailed', { ns: 'store' }));
    },
  };
}
