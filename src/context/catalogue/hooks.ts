import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import type { Entry, Show } from '../../../domain/catalogue/schemas';
import { pickLanguage } from '../../../domain/languages';
import type { LabelledEntry } from '../../types/entry';
import { useServices } from '../hooks';
import type { CatalogueState } from './catalogue';

export function useCatalogueState<T>(select: (state: CatalogueState) => T): T {
  return useStore(useServices().catalogue.store, select);
}

/** For screens behind `CatalogueGate`, which waits for the first download. */
export function useCatalogue(): Catalogue {
  const catalogue = useCatalogueState(state => state.catalogue);
  if (!catalogue) throw new Error('useCatalogue needs a CatalogueGate above it');
  return catalogue;
}

/** Names of the catalogue's things in the app's language. */
export function useLabels() {
  const catalogue = useCatalogue();
  const { t, i18n } = useTranslation('format');
  const language = pickLanguage([i18n.language]);

  return useMemo(() => {
    const nation = (code: string) => catalogue.nationName(code, language);
    return {
      nation,
      entry: (entry: Entry): LabelledEntry => ({ ...entry, nationName: nation(entry.nationCode) }),
      /** "Final" */
      show: (show: Show) => t(`show.${catalogue.showLabel(show)}`),
      /** "Final 2025", or nothing for a show that this device has not heard of. */
      showOfYear(showId: string) {
        const show = catalogue.show(showId);
        return show ? t(`showOfYear.${catalogue.showLabel(show)}`, { year: show.year }) : '';
      },
    };
  }, [catalogue, language, t]);
}

/** What can be scored in a show, in running order. */
export function useLineUp(showId: string): LabelledEntry[] {
  const catalogue = useCatalogue();
  const labels = useLabels();
  return useMemo(() => catalogue.lineUp(showId).map(labels.entry), [catalogue, labels, showId]);
}
