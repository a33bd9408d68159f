import type { Proof, StoreName } from '../../domain/purchases/schemas';

export interface Product {
  /** The store's own text, in the buyer's currency. */
  price: string;
}

/** A purchase of the unlock as the phone's store reports it. Only the server can vouch for it. */
export interface StorePurchase extends Proof {
  /** Stays the same when Apple signs the token afresh. */
  id: string;
  /** Not paid yet. */
  pending: boolean;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  /** Somebody has yet to approve it or to pay. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' | 'declined' | 'alreadyOwned' | 'unavailable' }
  /** The store broke off, and may have taken the money. */
  | { outcome: 'interrupted' };

/** The phone's store. Every call but `purchase` rejects when the store gives no answer. */
export interface Billing {
  store: StoreName;
  /** Null if the store does not sell the unlock to this user. */
  getProduct(): Promise<Product | null>;
  purchase(accountHint: string | null): Promise<PurchaseResult>;
  /** What the store account holds. It never prompts. */
  list(): Promise<StorePurchase[]>;
  /** Like `list`, after a sync that may ask for a password. Call it only on a tap. */
  restore(): Promise<StorePurchase[]>;
  /** Tells the store that the unlock was delivered. Safe to repeat. */
  finish(purchase: StorePurchase): Promise<void>;
  /** For purchases that arrive unasked, such as one that a parent approved. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
}
