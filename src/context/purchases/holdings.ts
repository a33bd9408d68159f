import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Profile } from '../../../domain/account/schemas';
import { ownerSchema, proofSchema } from '../../../domain/purchases/schemas';
import type { Storage } from '../../api/storage';

const KEY = 'purchases';

const purchaseSchema = proofSchema.extend({ id: z.string(), pending: z.boolean() });

const holdingsSchema = z.object({
  /** The purchase that the server vouched for, and who was signed in when it did. */
  confirmed: z
    .object({
      purchase: purchaseSchema,
      owner: ownerSchema,
      userId: z.string().nullable(),
      checkedAt: z.number(),
    })
    .nullable(),
  /** Paid for, with no verdict from the server yet. */
  unconfirmed: purchaseSchema.nullable(),
  /** When a purchase began to wait for approval. */
  pendingSince: z.number().nullable(),
  /** The last purchase that the server turned down. */
  rejected: z.object({ id: z.string(), reason: z.enum(['invalid', 'revoked']) }).nullable(),
});

/** What this phone's store account holds. It belongs to the phone, whoever is signed in. */
export type Holdings = z.infer<typeof holdingsSchema>;

export const NO_HOLDINGS: Holdings = {
  confirmed: null,
  unconfirmed: null,
  pendingSince: null,
  rejected: null,
};

export async function openHoldings(storage: Storage) {
  const initial = (await storage.read(KEY, holdingsSchema)) ?? NO_HOLDINGS;
  const store = createStore<Holdings>(() => initial);
  return {
    store,
    keep(change: Partial<Holdings>) {
      store.setState(change);
      return storage.write(KEY, store.getState());
    },
  };
}

/**
 * Where the user stands. `phone`: bought here, and not on the signed-in account, if there is one.
 * `elsewhere`: bought here, but another account has it.
 */
export type Standing = 'free' | 'pending' | 'confirming' | 'phone' | 'elsewhere' | 'account';

export function standingOf(holdings: Holdings, profile: Profile | null): Standing {
  const { confirmed, unconfirmed, pendingSince } = holdings;
  if (profile?.unlocked) return 'account';
  if (confirmed && confirmed.userId === profile?.userId) {
    return confirmed.owner === 'you' ? 'account' : 'elsewhere';
  }
  if (confirmed) return 'phone';
  if (unconfirmed) return 'confirming';
  return pendingSince === null ? 'free' : 'pending';
}

export function isAdFree(standing: Standing) {
  return standing === 'phone' || standing === 'elsewhere' || standing === 'account';
}

export function hasPaid(standing: Standing): boolean {
  return standing === 'confirming' || isAdFree(standing);
}
