import * as z from 'zod';

export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pt', 'pl', 'nl'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The first supported language among tags such as `de-CH`, or English. */
export function pickLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const primary = tag.trim().toLowerCase().split(/[-_;]/)[0];
    const language = LANGUAGES.find(supported => supported === primary);
    if (language) return language;
  }
  return 'en';
}

/**
 * The BCP 47 tag whose plural rules and number format `language` follows. The translation is
 * European Portuguese, and CLDR's plain `pt` is Brazilian, where 0 takes the singular.
 */
export function getLocaleTag(language: Language): string {
  return language === 'pt' ? 'pt-PT' : language;
}
