import type { Pool } from 'pg';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import { coalesce } from '../../domain/coalesce';
import { SECOND_MS } from '../../domain/time';
import type { EventBus } from '../cluster/events';
import type { Log } from '../log';
import { readVersion } from './tables';
import { loadVersion } from './version';

const RETRY_DELAY_MS = SECOND_MS / 2;

type ChangeListener = (catalogue: Catalogue, before: Catalogue) => unknown;

/** Holds the catalogue in this process's memory, and follows every import. */
export async function openCatalogue(pool: Pool, events: EventBus, log: Log) {
  let version = await loadVersion(pool);
  const listeners: ChangeListener[] = [];
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function loadIfChanged() {
    if ((await readVersion(pool)) === version.changedAt) return;
    const before = version.catalogue;
    version = await loadVersion(pool);
    for (const listener of listeners) {
      Promise.resolve(version.catalogue)
        .then(catalogue => listener(catalogue, before))
        .catch((error: unknown) => log.error({ err: error }, 'catalogue listener failed'));
    }
  }

  const latestVersion = coalesce(async () => {
    clearTimeout(retry);
    try {
      await loadIfChanged();
      retry = undefined;
    } catch (error) {
      if (isClosed) return version;
      if (!retry) log.warn({ err: error }, 'could not check for a newer catalogue');
      retry = setTimeout(() => void latestVersion(), RETRY_DELAY_MS);
    }
    return version;
  });

  events.on('catalogueChanged', latestVersion);
  events.on('eventsMissed', latestVersion);
  // An import may have committed during the first load, when nothing was listening yet.
  await latestVersion();

  return {
    /** From memory, at most a moment behind an import. The same object until something changes. */
    current: () => version.catalogue,
    /** Asks the database first. While that is down, it gives what is in memory. */
    latest: async () => (await latestVersion()).catalogue,
    latestVersion,
    onChange: (listener: ChangeListener) => void listeners.push(listener),
    close() {
      isClosed = true;
      clearTimeout(retry);
    },
  };
}

export type CatalogueMemory = Awaited<ReturnType<typeof openCatalogue>>;
