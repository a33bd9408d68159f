import type { ResourceLanguage } from 'i18next';
import type { Language } from '../../domain/languages';
import * as english from './en';

/**
 * A browser fetches a translation when it is first imported. Metro's release bundle holds them all
 * and evaluates one on demand. English is the fallback, so it is always loaded.
 */
const importers: Record<Language, () => Promise<{ messages: ResourceLanguage }>> = {
  en: () => Promise.resolve(english),
  fr: () => import('./fr'),
  de: () => import('./de'),
  es: () => import('./es'),
  it: () => import('./it'),
  pt: () => import('./pt'),
  pl: () => import('./pl'),
  nl: () => import('./nl'),
};

export async function loadLocale(language: Language): Promise<ResourceLanguage> {
  return (await importers[language]()).messages;
}
