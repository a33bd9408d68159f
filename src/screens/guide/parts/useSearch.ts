import debounce from 'lodash/debounce';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { createSearch } from '../../../../domain/guide/search';
import { useCatalogue } from '../../../context/catalogue/hooks';

const DEBOUNCE_MS = 150;

export function useSearch() {
  // Deferred, so that building the index does not delay the screen's first frame.
  const catalogue = useDeferredValue(useCatalogue(), null);
  const search = useMemo(() => catalogue && createSearch(catalogue), [catalogue]);
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');

  const setQuerySoon = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);
  useEffect(() => () => setQuerySoon.cancel(), [setQuerySoon]);

  function type(text: string) {
    setTyped(text);
    setQuerySoon(text.trim());
  }

  const groups = useMemo(() => search?.(query) ?? [], [search, query]);
  return { typed, type, query, groups };
}
