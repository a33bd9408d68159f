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
