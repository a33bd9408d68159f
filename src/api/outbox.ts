import type { ZodType } from 'zod';
import { SECOND_MS } from '../../domain/time';
import type { AccountMap, AccountStorage } from './accountStorage';

const MAX_IN_FLIGHT = 6;
const FIRST_RETRY_MS = SECOND_MS / 2;
const LONGEST_RETRY_MS = 5 * SECOND_MS;

interface LaneOptions<V> {
  name: string;
  schema: ZodType<V>;
  /** Sends one write and stores the answer. Resolves false if it must be tried again. */
  deliver: (value: V, key: string) => Promise<boolean>;
}

/**
 * Writes that the server has not confirmed: the latest wanted value for each key, stored first and
 * then sent for as long as it takes. Each kind of write has a lane, so that none holds up another.
 */
export function createOutbox(accountStorage: AccountStorage, canSend: () => boolean) {
  const lanes: { retry(): void; count(): number }[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  function retryAll() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    lanes.forEach(lane => lane.retry());
  }

  function retryLater() {
    if (retryTimer !== undefined || stopped) return;
    // Jitter keeps a whole audience from retrying in step after an outage.
    retryTimer = setTimeout(retryAll, retryMs * (0.5 + Math.random() / 2));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  async function openLane<V extends object>(options: LaneOptions<V>): Promise<AccountMap<V>> {
    const items = await accountStorage.openMap('outbox', options.name, options.schema);
    // Tracked by value, so that a newer edit never waits behind the stalled one that it replaces.
    const inFlight = new Set<V>();
    const failed = new Set<V>();

    async function send(key: string, value: V) {
      inFlight.add(value);
      const settled = await options.deliver(value, key).catch(() => false);
      inFlight.delete(value);
      if (stopped) return;
      if (settled) {
        retryMs = FIRST_RETRY_MS;
        if (items.store.getState()[key] === value) void items.remove([key]);
      } else {
        failed.add(value);
        retryLater();
      }
      if (settled || items.store.getState()[key] !== value) sendWaiting();
    }

    function sendWaiting() {
      if (stopped || !canSend()) return;
      for (const [key, value] of Object.entries(items.store.getState())) {
        if (inFlight.size >= MAX_IN_FLIGHT) return;
        if (!inFlight.has(value) && !failed.has(value)) void send(key, value);
      }
    }

    lanes.push({
      retry() {
        // Writes not yet tried go first, so that a few that keep failing cannot starve them.
        sendWaiting();
        if (inFlight.size < MAX_IN_FLIGHT) failed.clear();
        else retryLater();
        sendWaiting();
      },
      count: () => Object.keys(items.store.getState()).length,
    });

    return {
      ...items,
      async put(values) {
        const stored = await items.put(values);
        sendWaiting();
        return stored;
      },
    };
  }

  return {
    openLane,
    drain: () => {
      retryMs = FIRST_RETRY_MS;
      retryAll();
    },
    /** How many of the current account's writes are waiting. */
    count: () => lanes.reduce((total, lane) => total + lane.count(), 0),
    stop: () => {
      stopped = true;
      clearTimeout(retryTimer);
    },
  };
}
