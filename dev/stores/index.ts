import type { Clock } from '../../server/clock';
import type { App } from '../../server/http/app';
import type { Stores } from '../../server/purchases/stores';

interface LocalStoresOptions {
  /** Where the server will listen, for sending it notifications. */
  serverUrl: string;
  clock: Clock;
  /** A folder for whatever should survive a restart of `npm run dev`. Tests give none. */
  stateDir?: string;
}

export interface LocalStores {
  /** Handed to the server. */
  stores: Stores;
  /** Adds the routes that the browser reaches under /dev-stores. */
  routes(app: App): void | Promise<void>;
  close(): Promise<void>;
}

export async function startLocalStores(_options: LocalStoresOptions): Promise<LocalStores> {
  return { stores: {}, routes() {}, async close() {} };
}
