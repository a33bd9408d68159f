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
import { getLocaleTag, pickLanguage, type Language } from '../../domain/languages';

// Intl objects are slow to construct on Hermes, and every row of a board formats a number.
const getIntlFormatters = memoize((language: Language) => {
  const localeTag = getLocaleTag(language);
  return {
    integer: new Intl.NumberFormat(localeTag),
    oneDecimal: new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    }),
    collator: new Intl.Collator(localeTag),
  };
});

/** Spanish replaces the conjunction "y" with "e" before this sound: "España e Italia". */
const INITIAL_I_SOUND = /^(?:[ií]|h[ií](?![ae]))/i;

/** Numbers, dates and lists as the app's language writes them. */
export function useFormat() {
  const { t, i18n } = useTranslation('format');
  const language = pickLanguage([i18n.language]);

  return useMemo(() => {
    const intl = getIntlFormatters(language);
    // Moment's plain English is American; the contest's audience puts the day first.
    const dateLocale = language === 'en' ? 'en-gb' : language;
    return {
      language,
      number: (value: number) => intl.integer.format(value),
      /** For a value that is already rounded to one decimal. */
      mean: (value: number) => intl.oneDecimal.format(value),
      ordinal: (place: number) => t('ordinal', { count: place, ordinal: true }),
      /** Takes `YYYY-MM-DD`, an ISO time or milliseconds. */
      date: (when: string | number, length: 'long' | 'short' = 'long') =>
        moment(when)
          .locale(dateLocale)
          .format(length === 'long' ? 'LL' : 'll'),
      list: (items: readonly string[]) => {
        const last = items[items.length - 1] ?? '';
        if (items.length < 2) return last;
        const others = items.slice(0, -1).join(', ');
        return t(INITIAL_I_SOUND.test(last) ? 'listBeforeI' : 'list', { others, last });
      },
      compare: (a: string, b: string) => intl.collator.compare(a, b),
    };
  }, [language, t]);
}
