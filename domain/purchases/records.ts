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

/** Apple may file a second purchase under the id of one that it refunded. */
function endedBefore(first: PurchaseRecord, second: PurchaseRecord): boolean {
  if (first.transactionId === second.transactionId) return false;
  return !!first.revokedAt && !!second.purchasedAt && first.revokedAt <= second.purchasedAt;
}

/** Whether `incoming` replaces what is known of the same purchase. Records arrive in any order. */
export function supersedes(incoming: PurchaseRecord, known: PurchaseRecord): boolean {
  // Play can go on reporting a voided purchase as bought, and never revives one.
  if (known.store === 'google') return known.revokedAt === null;

  if (endedBefore(incoming, known)) return false;
  if (endedBefore(known, incoming)) return true;
  const lead = incoming.statedAt.getTime() - known.statedAt.getTime();
  return lead > 0 || (lead === 0 && incoming.revokedAt !== null);
}
