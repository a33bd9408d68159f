import { API_PREFIX } from '../../domain/api';
import type { StoreName } from '../../domain/purchases/schemas';
import type { Clock } from '../../server/clock';
import type { Orders } from './orders';

export const NO_FAULTS = {
  /** The stores' servers answer 503. Phones can still pay. */
  outage: false,
  /** Notifications are recorded but never delivered. */
  lostNotifications: false,
  /** The server's keys are refused. */
  badCredentials: false,
  failedAcknowledgements: false,
};

/** What each local store is built from. */
export interface StoreParts {
  serverUrl: string;
  clock: Clock;
  orders: Orders;
  faults: typeof NO_FAULTS;
}

/** Small, so that a few orders already need several pages. */
const PAGE_SIZE = 2;

export function pageOf<Item>(items: Item[], pageToken = '0') {
  const end = Number(pageToken) + PAGE_SIZE;
  return {
    items: items.slice(Number(pageToken), end),
    nextToken: end < items.length ? String(end) : undefined,
  };
}

/** Posts a notification, and resolves to the server's status, or to 0 if it never arrived. */
export async function deliver(parts: StoreParts, store: StoreName, body: object, headers = {}) {
  if (parts.faults.lostNotifications) return 0;
  const response = await fetch(`${parts.serverUrl}${API_PREFIX}/purchases/notifications/${store}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  }).catch(() => undefined);
  await response?.text();
  return response?.status ?? 0;
}
