import type { StoreName } from './schemas';

/** What a store said about a purchase at one moment. */
export interface PurchaseRecord {
  store: StoreName;
  /** Apple's transaction id or Play's order id. A promo code has none. */
  transactionId: string | null;
  purchasedAt: Date | null;
  revokedAt: Date | null;
  statedAt: Date;
}

/** Whether `later` was bought after `earlier` was refunded. Only Apple may reuse a purchase's key. */
export function isRepurchase(later: PurchaseRecord, earlier: PurchaseRecord): boolean {
  if (later.store !== 'apple' || later.transactionId === earlier.transactionId) return false;
  return !!earlier.revokedAt && !!later.purchasedAt && earlier.revokedAt <= later.purchasedAt;
}

/** Whether `incoming` replaces what is known of the same purchase. Records arrive in any order. */
export function supersedes(incoming: PurchaseRecord, known: PurchaseRecord): boolean {
  // Play can go on reporting a voided purchase as bought, and never revives one.
  if (known.store === 'google') return known.revokedAt === null;

  if (isRepurchase(known, incoming)) return false;
  if (isRepurchase(incoming, known)) return true;
  const lead = incoming.statedAt.getTime() - known.statedAt.getTime();
  return lead > 0 || (lead === 0 && incoming.revokedAt !== null);
}
