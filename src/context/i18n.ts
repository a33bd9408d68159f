import { createInstance } from 'i18next';
import { loadLocale } from '../../assets/locales';
import { messages as englishMessages } from '../../assets/locales/en';
import { getLocaleTag, type Language } from '../../domain/languages';

/** Creates an i18next instance in `language`. Rejects if a browser cannot fetch its messages. */
export async function createI18n(language: Language) {
  const localeTag = getLocaleTag(language);
  const messages = await loadLocale(language);
  const i18n = createInstance();
  await i18n.init({
    lng: localeTag,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: { ...englishMessages }, [localeTag]: { ...messages } },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
