import * as z from 'zod';

/** The bundle id on iOS and the package name on Android. */
export const APP_ID = 'app.sofajury';
/** The one product, under the same id in both stores. */
export const UNLOCK_PRODUCT_ID = 'app.sofajury.unlock';

/** A signed transaction of Apple's is about 6,000 characters long. */
const LONGEST_PROOF = 32_000;

export const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** `token` is the App Store's signed transaction, or Play's purchase token. */
export const proofSchema = z.object({
  store: storeNameSchema,
  token: z.string().min(1).max(LONGEST_PROOF),
});
export type Proof = z.infer<typeof proofSchema>;

export const claimSchema = proofSchema.extend({
  /** Takes the purchase from the account that has it. Sent only once the user has agreed. */
  move: z.boolean().default(false),
});

/** Which account a purchase belongs to, as seen by whoever asks. */
export const ownerSchema = z.enum(['you', 'another', 'nobody']);

export const verdictSchema = z.object({
  state: z.enum(['active', 'pending', 'revoked']),
  owner: ownerSchema,
});
export type Verdict = z.infer<typeof verdictSchema>;

export const checkoutSchema = z.object({
  /** The stores whose purchases the server can verify. */
  stores: z.array(storeNameSchema),
  /** Given to the store, so that its notification finds the account even if the app never calls. */
  accountHint: z.uuid().nullable(),
});
