import type { Pool } from 'pg';
import * as z from 'zod';
import { isRepurchase, supersedes, type PurchaseRecord } from '../../domain/purchases/records';
import type { Verdict } from '../../domain/purchases/schemas';
import { transaction, type Queryable } from '../db/pool';
import type { VerifiedPurchase } from './verifier';

/** A signed-in user who shows the proof. */
export interface Claimant {
  userId: string;
  move: boolean;
}

interface PurchaseRow extends PurchaseRecord {
  userId: string | null;
}

export async function readAccountHint(db: Queryable, userId: string): Promise<string | null> {
  const { rows } = await db.query<{ hint: string }>(
    'SELECT purchase_hint AS hint FROM profiles WHERE user_id = $1',
    [userId],
  );
  return rows[0]?.hint ?? null;
}

async function findHintedAccount(db: Queryable, hint: string | null): Promise<string | null> {
  if (!z.uuid().safeParse(hint).success) return null;
  const { rows } = await db.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM profiles WHERE purchase_hint = $1',
    [hint],
  );
  return rows[0]?.userId ?? null;
}

/** An advisory lock, because the row may not exist yet and profiles are locked before any row. */
async function lockPurchase(db: Queryable, { store, key }: VerifiedPurchase) {
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`${store}/${key}`]);
  const { rows } = await db.query<PurchaseRow>(
    `SELECT store, user_id AS "userId", transaction_id AS "transactionId",
            purchased_at AS "purchasedAt", revoked_at AS "revokedAt", stated_at AS "statedAt"
     FROM purchases WHERE store = $1 AND store_key = $2`,
    [store, key],
  );
  return rows[0];
}

/** Returns those of the accounts that still exist, in the order given. */
async function lockAccounts(db: Queryable, userIds: (string | null | undefined)[]) {
  const wanted = userIds.filter(id => typeof id === 'string');
  const { rows } = await db.query<{ userId: string }>(
    `SELECT user_id AS "userId" FROM profiles WHERE user_id = ANY($1)
     ORDER BY user_id FOR NO KEY UPDATE`,
    [wanted],
  );
  return wanted.filter(id => rows.some(row => row.userId === id));
}

async function saveState(db: Queryable, purchase: VerifiedPurchase) {
  const { store, key, transactionId, isTest, purchasedAt, revokedAt, statedAt } = purchase;
  const acknowledgeAt = purchase.needsAcknowledging ? statedAt : null;
  await db.query(
    `INSERT INTO purchases AS known
       (store, store_key, transaction_id, is_test, purchased_at, revoked_at, stated_at, acknowledge_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (store, store_key) DO UPDATE SET
       transaction_id = coalesce($3, known.transaction_id),
       is_test = $4 OR known.is_test,
       purchased_at = coalesce($5, known.purchased_at),
       revoked_at = $6,
       stated_at = $7,
       acknowledge_at = CASE WHEN $8 IS NOT NULL THEN known.acknowledge_at END`,
    [store, key, transactionId, isTest, purchasedAt, revokedAt, statedAt, acknowledgeAt],
  );
}

/**
 * The one way that a purchase is stored, whether the app, a notification or a sweep brought it.
 * It keeps `profiles.unlocked` true to the table, and is safe to repeat in any order.
 */
export function recordPurchase(
  pool: Pool,
  purchase: VerifiedPurchase,
  claimant?: Claimant,
): Promise<Verdict> {
  return transaction(pool, async db => {
    const known = await lockPurchase(db, purchase);
    const linkedUserId =
      known && !isRepurchase(purchase, known)
        ? known.userId
        : await findHintedAccount(db, purchase.accountHint);
    const userIdsByPriority = claimant?.move
      ? [claimant.userId, linkedUserId]
      : [linkedUserId, claimant?.userId];
    const accounts = await lockAccounts(db, userIdsByPriority);
    const [ownerId = null] = accounts;

    const current = !known || supersedes(purchase, known) ? purchase : known;
    if (current === purchase) await saveState(db, purchase);
    await db.query('UPDATE purchases SET user_id = $3 WHERE store = $1 AND store_key = $2', [
      purchase.store,
      purchase.key,
      ownerId,
    ]);
    await db.query(
      `UPDATE profiles SET unlocked = EXISTS (
         SELECT FROM purchases WHERE user_id = profiles.user_id AND revoked_at IS NULL
       ) WHERE user_id = ANY($1)`,
      [accounts],
    );

    const state = current.revokedAt ? 'revoked' : 'active';
    if (!ownerId) return { state, owner: 'nobody' };
    return { state, owner: ownerId === claimant?.userId ? 'you' : 'another' };
  });
}
