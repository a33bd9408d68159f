import { createInstance } from 'i18next';
import { loadLocale } from '../assets/locales';
import { getLocaleTag, LANGUAGES, type Language } from '../domain/languages';

/** Takes `namespace:key`. The result is plain text, which the `html` tag escapes. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

export type Translator = (language: Language) => Translate;

export async function createTranslator(): Promise<Translator> {
  const locales = await Promise.all(
    LANGUAGES.map(async language => [getLocaleTag(language), await loadLocale(language)] as const),
  );
  const i18n = createInstance();
  await i18n.init({
    resources: Object.fromEntries(locales),
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
  return language => (key, values) => i18n.t(key, { ...values, lng: getLocaleTag(language) });
}
