import type { Pool } from 'pg';
import type { ReportReason } from '../../domain/groups/schemas';
import { publish } from '../cluster/events';
import { transaction, type Queryable } from '../db/pool';
import { withdrawAccount } from './members';

export interface Report {
  id: number;
  createdAt: Date;
  reason: ReportReason;
  email: string;
  displayName: string;
  groupTitle: string | null;
  /** Null once the reporter's account is deleted. */
  reporterEmail: string | null;
}

export async function listReports(db: Queryable): Promise<Report[]> {
  const { rows } = await db.query<Report>(
    `SELECT r.id, r.created_at AS "createdAt", r.reason, reported.email,
            r.display_name AS "displayName", r.group_title AS "groupTitle",
            reporter.email AS "reporterEmail"
     FROM reports r
     JOIN profiles reported ON reported.user_id = r.reported_id
     LEFT JOIN profiles reporter ON reporter.user_id = r.reporter_id
     ORDER BY r.id`,
  );
  return rows;
}

/** Resolves to whether there was such a report. */
export async function dismissReport(db: Queryable, id: number): Promise<boolean> {
  const { rowCount } = await db.query('DELETE FROM reports WHERE id = $1', [id]);
  return rowCount === 1;
}

/**
 * Shuts an account out, and takes its names and titles out of every group. Running servers find
 * the change by its revision. Resolves to whether there is such an account.
 */
export function banAccount(pool: Pool, email: string, now: Date): Promise<boolean> {
  return transaction(pool, async db => {
    const { rows } = await db.query<{ userId: string }>(
      'UPDATE profiles SET banned_at = $2 WHERE email = $1 RETURNING user_id AS "userId"',
      [email, now],
    );
    const userId = rows[0]?.userId;
    if (!userId) return false;

    const hosted = await db.query<{ id: string }>('SELECT id FROM groups WHERE host_id = $1', [
      userId,
    ]);
    await withdrawAccount(db, userId, now);
    await db.query('UPDATE groups SET title = NULL WHERE id = ANY($1)', [
      hosted.rows.map(({ id }) => id),
    ]);
    await db.query('DELETE FROM reports WHERE reported_id = $1', [userId]);
    await publish(db, 'sessionsEnded', { userId });
    return true;
  });
}

/** Resolves to whether there is such an account. Its seats do not come back. */
export async function unbanAccount(db: Queryable, email: string): Promise<boolean> {
  const { rowCount } = await db.query('UPDATE profiles SET banned_at = NULL WHERE email = $1', [
    email,
  ]);
  return rowCount === 1;
}
