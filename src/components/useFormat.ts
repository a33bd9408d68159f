import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import 'moment/locale/nl';
import 'moment/locale/pl';
import 'moment/locale/pt';
import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { pickLanguage, type Language } from '../../domain/languages';

// Intl objects are slow to make on Hermes, and every row of a board formats a number.
const intlFor = memoize((language: Language) => ({
  whole: new Intl.NumberFormat(language),
  tenths: new Intl.NumberFormat(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
  collator: new Intl.Collator(language),
}));

/** Numbers, dates and lists as the app's language writes them. */
export function useFormat() {
  const { t, i18n } = useTranslation('format');
  const language = pickLanguage([i18n.language]);

  return useMemo(() => {
    const intl = intlFor(language);
    // Moment's plain English is American; the contest's audience puts the day first.
    const dateLocale = language === 'en' ? 'en-gb' : language;
    return {
      language,
      number: (value: number) => intl.whole.format(value),
      /** For a value that is already rounded to one decimal. */
      mean: (value: number) => intl.tenths.format(value),
      ordinal: (place: number) => t('ordinal', { count: place, ordinal: true }),
      /** Takes `YYYY-MM-DD`, an ISO time or milliseconds. */
      date: (when: string | number, length: 'long' | 'short' = 'long') =>
        moment(when)
          .locale(dateLocale)
          .format(length === 'long' ? 'LL' : 'll'),
      list: (items: readonly string[]) =>
        items.length > 1
          ? t('list', { others: items.slice(0, -1).join(', '), last: items[items.length - 1] })
          : items.join(''),
      compare: (a: string, b: string) => intl.collator.compare(a, b),
    };
  }, [language, t]);
}
