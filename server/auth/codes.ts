import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import type { Pool } from 'pg';
import { SIGN_IN_CODE_LENGTH } from '../../domain/account/schemas';
import { Refusal } from '../../domain/refusals';
import { MINUTE_MS } from '../../domain/time';
import { addMs } from '../clock';
import { rateLimited } from '../cluster/limiter';
import { onlyRow, transaction, type Queryable } from '../db/pool';
import { HISTORY_MS, waitBeforeGuess, waitBeforeMail, type PastCode } from './mailboxLimits';
import { sha256 } from './secrets';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;

/** A code works only for what its mail said it was for. */
export type CodePurpose = 'signIn' | 'deleteAccount';

export interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

interface StoredCode extends PastCode {
  id: number;
  salt: Buffer;
  codeHash: Buffer;
  mailed: boolean;
}

function hashCode(salt: Buffer, purpose: CodePurpose, code: string): Buffer {
  return createHmac('sha256', salt).update(`${purpose}:${code}`).digest();
}

/** Gives the mailbox's codes, newest first. Requests for one mailbox take turns from here on. */
async function lockMailbox(db: Queryable, emailHash: Buffer): Promise<StoredCode[]> {
  await db.query('SELECT pg_advisory_xact_lock($1)', [emailHash.readBigInt64BE()]);
  const { rows } = await db.query<StoredCode>(
    `SELECT id, salt, code_hash AS "codeHash", mailed, wrong_tries AS "wrongTries",
            created_at AS "createdAt"
     FROM sign_in_codes WHERE email_hash = $1 ORDER BY id DESC`,
    [emailHash],
  );
  return rows;
}

/**
 * Makes a code and has `deliver` send it. It replaces the earlier code only once it is sent, so a
 * mail failure costs the user neither that code nor a wait.
 */
export async function issueCode(
  pool: Pool,
  { email, purpose }: Omit<CodeAttempt, 'code'>,
  now: Date,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const emailHash = sha256(email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16);

  const { id } = await transaction(pool, async db => {
    const waitMs = waitBeforeMail(await lockMailbox(db, emailHash), now);
    if (waitMs > 0) throw rateLimited(waitMs);
    return onlyRow(
      await db.query<{ id: number }>(
        `INSERT INTO sign_in_codes (email_hash, salt, code_hash, created_at)
         VALUES ($1, $2, $3, $4) RETURNING id`,
        [emailHash, salt, hashCode(salt, purpose, code), now],
      ),
    );
  });

  try {
    await deliver(code);
  } catch (error) {
    await pool.query('DELETE FROM sign_in_codes WHERE id = $1', [id]);
    throw error;
  }
  await pool.query('UPDATE sign_in_codes SET mailed = true WHERE id = $1', [id]);
}

function isUsable(code: StoredCode, now: Date): boolean {
  return code.wrongTries < TRIES_PER_CODE && now < addMs(code.createdAt, CODE_LIFETIME_MS);
}

/** Spends a right code and runs `onProven` in one transaction, so a fault leaves the code good. */
export async function redeemCode<Result>(
  pool: Pool,
  { email, purpose, code }: CodeAttempt,
  now: Date,
  onProven: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  const emailHash = sha256(email);
  const outcome = await transaction(pool, async db => {
    const history = await lockMailbox(db, emailHash);
    const waitMs = waitBeforeGuess(history, now);
    if (waitMs > 0) throw rateLimited(waitMs);

    const latest = history.find(stored => stored.mailed);
    if (!latest || !isUsable(latest, now)) throw new Refusal('code_expired');

    if (!timingSafeEqual(latest.codeHash, hashCode(latest.salt, purpose, code))) {
      await db.query('UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE id = $1', [
        latest.id,
      ]);
      // Returned, since throwing would roll the count back.
      return new Refusal('code_wrong');
    }
    await db.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
    return onProven(db);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export async function deleteOldCodes(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE created_at <= $1', [addMs(now, -HISTORY_MS)]);
}
