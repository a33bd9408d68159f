import type { Environment } from '../environment';

/** The app stores that this server can verify purchases with. */
export type Stores = Record<string, never>;

export function storesFromEnvironment(_environment: Environment): Stores {
  return {};
}
