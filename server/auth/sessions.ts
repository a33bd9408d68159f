import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { Refusal } from '../../domain/refusals';
import { DAY_MS } from '../../domain/time';
import { addMs, type Clock } from '../clock';
import { publish } from '../cluster/events';
import { createBatchLoader } from '../db/batchLoader';
import { transaction, type Queryable } from '../db/pool';
import { randomToken, sha256 } from './secrets';

/** Many people open the app once a year, and should still be signed in on final night. */
const SESSION_IDLE_MS = 400 * DAY_MS;

export interface Session {
  sessionId: string;
  userId: string;
}

type Request = Pick<FastifyRequest, 'headers'>;

/** Lookups refuse with `unauthorized` or `banned`. A database fault is never mistaken for either. */
export interface Sessions {
  require(request: Request): Promise<Session>;
  /** For routes that also work signed out. A token that is sent must still be good. */
  optional(request: Request): Promise<Session | undefined>;
  forToken(token: unknown): Promise<Session>;
  /** Those of these sessions that have not been ended, nor their account banned. */
  stillActive(sessionIds: string[]): Promise<Set<string>>;
}

interface SessionRow extends Session {
  tokenHash: string;
  lastUsedAt: Date;
  isBanned: boolean;
}

export function createSessions(pool: Pool, clock: Clock): Sessions {
  const loadSession = createBatchLoader(async (tokenHashes: readonly Buffer[]) => {
    const { rows } = await pool.query<SessionRow>({
      name: 'find-sessions',
      text: `SELECT encode(token_hash, 'hex') AS "tokenHash", id AS "sessionId", user_id AS "userId",
                    last_used_at AS "lastUsedAt", banned_at IS NOT NULL AS "isBanned"
             FROM sessions JOIN profiles USING (user_id)
             WHERE token_hash = ANY($1) AND last_used_at > $2`,
      values: [tokenHashes, addMs(clock.now(), -SESSION_IDLE_MS)],
    });
    const rowsByTokenHash = new Map(rows.map(row => [row.tokenHash, row]));
    return tokenHashes.map(tokenHash => rowsByTokenHash.get(tokenHash.toString('hex')));
  });

  async function forToken(token: unknown): Promise<Session> {
    if (typeof token !== 'string') throw new Refusal('unauthorized');
    const now = clock.now();
    const row = await loadSession(sha256(token));
    if (!row) throw new Refusal('unauthorized');
    if (row.isBanned) throw new Refusal('banned');

    const { sessionId, userId } = row;
    if (row.lastUsedAt < addMs(now, -DAY_MS)) {
      await pool.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [sessionId, now]);
    }
    return { sessionId, userId };
  }

  function forRequest({ headers }: Request) {
    return forToken(headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]);
  }

  return {
    forToken,
    require: forRequest,
    optional: async request => (request.headers.authorization ? forRequest(request) : undefined),
    async stillActive(sessionIds) {
      const { rows } = await pool.query<{ id: string }>(
        `SELECT id FROM sessions JOIN profiles USING (user_id)
         WHERE id = ANY($1) AND banned_at IS NULL`,
        [sessionIds],
      );
      return new Set(rows.map(row => row.id));
    },
  };
}

/** Returns the new session's token, of which only a hash is kept. */
export async function startSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomToken();
  await db.query('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', [
    sha256(token),
    userId,
    now,
  ]);
  return token;
}

export async function endSession(pool: Pool, session: Session): Promise<void> {
  await transaction(pool, async db => {
    await db.query('DELETE FROM sessions WHERE id = $1', [session.sessionId]);
    await publish(db, 'sessionsEnded', session);
  });
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM sessions WHERE last_used_at <= $1', [addMs(now, -SESSION_IDLE_MS)]);
}
