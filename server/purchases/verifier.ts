import type { PurchaseRecord } from '../../domain/purchases/records';
import { SECOND_MS } from '../../domain/time';

export const STORE_TIMEOUT_MS = 8 * SECOND_MS;

/** Carries every call to a store's servers. */
export type Transport = typeof fetch;

/** A purchase of the unlock, as its store vouches for it. */
export interface VerifiedPurchase extends PurchaseRecord {
  /** Names the purchase for good within its store. */
  key: string;
  isTest: boolean;
  accountHint: string | null;
  needsAcknowledging: boolean;
}

export interface Notification {
  type: string;
  /** Absent when the notification changes nothing. */
  purchase?: VerifiedPurchase;
}

/** A store's list of what it has told us, or tried to. */
export interface History {
  name: string;
  /** How far back the store lets it be read. */
  reachMs: number;
  read(from: Date, until: Date): AsyncIterable<VerifiedPurchase>;
}

/** Calls throw `NotGenuine` for what the store disowns, and `StoreFault` when it cannot say. */
export interface Verifier {
  verify(token: string): Promise<VerifiedPurchase | 'pending'>;
  readNotification(body: unknown, authorization?: string): Promise<Notification>;
  histories: History[];
}

export class NotGenuine extends Error {}

/** The store is down or refuses our credentials. The message is safe to log: it holds no token. */
export class StoreFault extends Error {}

/** For `catch`, where something that the store disowns is simply passed over. */
export function ignoreNotGenuine(error: unknown): undefined {
  if (!(error instanceof NotGenuine)) throw error;
}
