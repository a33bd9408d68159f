import type { GroupSummary } from '../../domain/groups/schemas';
import type { Queryable } from '../db/pool';

const MAX_LISTED = 1000;

interface SummaryRow extends Omit<GroupSummary, 'state' | 'createdAt' | 'closedAt'> {
  createdAt: Date;
  closedAt: Date | null;
}

/** An account's groups: the open ones, then the past ones, each newest first. */
export async function listGroups(db: Queryable, userId: string): Promise<GroupSummary[]> {
  const { rows } = await db.query<SummaryRow>(
    `SELECT g.id, g.show_id AS "showId", g.title, g.created_at AS "createdAt",
            g.closed_at AS "closedAt", g.host_id IS NOT DISTINCT FROM m.user_id AS "isHost",
            (SELECT count(*) FROM group_members WHERE group_id = g.id) AS "memberCount"
     FROM group_members m JOIN groups g ON g.id = m.group_id
     WHERE m.user_id = $1
     ORDER BY g.closed_at DESC NULLS FIRST, g.created_at DESC LIMIT $2`,
    [userId, MAX_LISTED],
  );
  return rows.map(row => ({
    ...row,
    state: row.closedAt ? 'closed' : 'open',
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  }));
}
