import * as z from 'zod';
import { loadLocale } from '../../assets/locales';
import { languageSchema, pickLanguage, type Language } from '../../domain/languages';
import { isPassing } from '../api/backend';
import type { Base } from './base';

/** The app's language: the device's, until the user chooses one for the device and the profile. */
export async function createLanguage({ device, i18n, preferences, session, outbox, toasts }: Base) {
  const wanted = () => preferences.store.getState().language ?? pickLanguage(device.languages());

  /** A browser fetches a language's text on first use. If it cannot, the present language stays. */
  async function show(language: Language): Promise<boolean> {
    const messages = await loadLocale(language).catch(() => null);
    if (!messages) return false;
    for (const [namespace, bundle] of Object.entries(messages)) {
      i18n.addResourceBundle(language, namespace, bundle);
    }
    await i18n.changeLanguage(language);
    return true;
  }

  const unsent = await outbox.openLane({
    name: 'profile',
    schema: z.object({ language: languageSchema }),
    async deliver(change) {
      const result = await session.changeProfile(change);
      return result.ok || !isPassing(result.failure);
    },
  });

  // Signing in on a device where nothing was chosen brings the account's language along.
  session.store.subscribe(({ profile }, before) => {
    if (!profile || before.profile || preferences.store.getState().language) return;
    if (profile.language === wanted()) return;
    preferences.set({ language: profile.language });
    void show(profile.language);
  });

  await show(wanted());

  return {
    async choose(language: Language) {
      if (!(await show(language))) return toasts.showFailure({ code: 'offline' });
      preferences.set({ language });
      await unsent.put({ language: { language } });
    },
  };
}
