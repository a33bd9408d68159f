import type { ResourceLanguage } from 'i18next';
import type { Language } from '../../domain/languages';
import { messages as english } from './en';

/** Loaded on demand, so that a browser fetches only the language it shows. */
const translations: Partial<Record<Language, () => Promise<{ messages: ResourceLanguage }>>> = {
  de: () => import('./de'),
  pl: () => import('./pl'),
};

export async function loadLocale(language: Language): Promise<ResourceLanguage> {
  return (await translations[language]?.())?.messages ?? english;
}
