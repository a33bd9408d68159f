import * as z from 'zod';
import { loadLocale } from '../../assets/locales';
import { getLocaleTag, languageSchema, pickLanguage, type Language } from '../../domain/languages';
import { isPassing } from '../api/backend';
import type { Base } from './base';

/** The app's language: the device's, until the user chooses one for the device and the profile. */
export async function createLanguage(base: Base) {
  const { device, i18n, preferences, session, outbox, toasts } = base;

  const getPreferredLanguage = () =>
    preferences.store.getState().language ?? pickLanguage(device.languages());
  const isActive = (language: Language) => i18n.language === getLocaleTag(language);

  /** Resolves to false, and keeps the active language, if a browser cannot fetch the messages. */
  async function applyPreferredLanguage(): Promise<boolean> {
    const language = getPreferredLanguage();
    if (isActive(language)) return true;

    const messages = await loadLocale(language).catch(() => null);
    if (!messages) return false;
    const localeTag = getLocaleTag(language);
    for (const [namespace, bundle] of Object.entries(messages)) {
      i18n.addResourceBundle(localeTag, namespace, bundle);
    }
    // The user may have chosen another language while this one was loading.
    if (language === getPreferredLanguage()) await i18n.changeLanguage(localeTag);
    return true;
  }

  const pendingProfileChanges = await outbox.openLane({
    name: 'profile',
    schema: z.object({ language: languageSchema }),
    async deliver(change) {
      const result = await session.changeProfile(change);
      return result.ok || !isPassing(result.failure);
    },
  });

  // A device with no stored choice adopts the profile's language at sign-in.
  session.store.subscribe(({ profile }, previousState) => {
    if (!profile || previousState.profile || preferences.store.getState().language) return;
    if (isActive(profile.language)) return;
    preferences.set({ language: profile.language });
    void applyPreferredLanguage();
  });

  // Retries a failed load, and follows a system language that changed while the app was running.
  base.onWake(() => void applyPreferredLanguage());

  await applyPreferredLanguage();

  return {
    async choose(language: Language) {
      preferences.set({ language });
      const [isApplied] = await Promise.all([
        applyPreferredLanguage(),
        pendingProfileChanges.put({ language: { language } }),
      ]);
      if (!isApplied) toasts.showFailure({ code: 'offline' });
    },
  };
}
