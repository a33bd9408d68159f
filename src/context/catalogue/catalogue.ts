import { createStore } from 'zustand/vanilla';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import type { Failure } from '../../types/failure';
import type { Base } from '../base';

export interface CatalogueState {
  /** Null only before the first download. */
  catalogue: Catalogue | null;
  isRefreshing: boolean;
  failure: Failure | null;
}

export async function createCatalogue(_base: Base) {
  const store = createStore<CatalogueState>(() => ({
    catalogue: null,
    isRefreshing: false,
    failure: null,
  }));
  return { store, refresh: async () => {} };
}
