import { createStore } from 'zustand/vanilla';
import { indexCatalogue, type Catalogue } from '../../../domain/catalogue/catalogue';
import { coalesce } from '../../../domain/coalesce';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { fetchCatalogue } from '../../api/catalogue';
import { cacheCatalogue, readCachedCatalogue } from '../../api/catalogueCache';
import type { Failure } from '../../types/failure';
import type { Base } from '../base';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 30 * SECOND_MS;
/** For a screen that stays on all evening, and so never comes to the foreground again. */
const RECHECK_MS = 5 * MINUTE_MS;

export interface CatalogueState {
  /** Null only before the first download. The same object until the catalogue changes. */
  catalogue: Catalogue | null;
  /** Not set by the tries that the app makes by itself, so an error on screen does not flicker. */
  isRefreshing: boolean;
  failure: Failure | null;
}

/** Opens from the device's cache, and keeps up with the server behind it. */
export async function createCatalogue({ device, request, onWake, onStop }: Base) {
  let snapshot = await readCachedCatalogue(device.storage);
  let cached = snapshot;
  let failuresInARow = 0;
  let refreshesWaiting = 0;
  let nextCheck: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const store = createStore<CatalogueState>(() => ({
    catalogue: snapshot && indexCatalogue(snapshot.tables),
    isRefreshing: false,
    failure: null,
  }));

  function checkAgainIn(delayMs: number) {
    nextCheck = setTimeout(() => {
      if (device.foreground.get()) void check();
    }, delayMs);
  }

  const check = coalesce(async () => {
    clearTimeout(nextCheck);
    if (isStopped) return;
    const result = await fetchCatalogue(request, snapshot);
    if (isStopped) return;

    if (!result.ok) {
      checkAgainIn(Math.min(FIRST_RETRY_MS * 2 ** failuresInARow++, LONGEST_RETRY_MS));
      store.setState({ failure: result.failure });
      return;
    }
    failuresInARow = 0;
    checkAgainIn(RECHECK_MS);

    // Stored before it is shown, so that what has been seen is there at the next launch.
    const latest = result.value;
    if (latest !== cached && (await cacheCatalogue(device.storage, latest))) cached = latest;
    if (latest !== snapshot) store.setState({ catalogue: indexCatalogue(latest.tables) });
    snapshot = latest;
    store.setState({ failure: null });
  });

  /** Resolves after a check that began after this call. */
  async function refresh() {
    refreshesWaiting++;
    store.setState({ isRefreshing: true });
    await check();
    store.setState({ isRefreshing: --refreshesWaiting > 0 });
  }

  onWake(() => void refresh());
  onStop(() => {
    isStopped = true;
    clearTimeout(nextCheck);
  });

  return { store, refresh };
}
