import type { ReportReason } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import { publish } from '../cluster/events';
import type { Queryable } from '../db/pool';
import { invalidField } from '../http/input';
import { readState, requireMember } from './state';

declare module '../cluster/events' {
  interface ServerEvents {
    /** Which seats these accounts have blocked has changed. */
    blocksChanged: { userIds: string[] };
  }
}

/** One member pointing at another. */
interface Complaint {
  groupId: string;
  userId: string;
  seat: number;
}

async function findAccused(db: Queryable, { groupId, userId, seat }: Complaint) {
  const state = await readState(db, groupId);
  if (requireMember(state, userId).seat === seat) throw invalidField('/seat', 'Your own seat');
  const accused = state.members.find(member => member.seat === seat);
  if (!accused) throw new Refusal('not_found');
  return { accused, group: state.group };
}

/** Whether both accounts, $1 and $2, are still there. If so, they stay until the commit. */
const BOTH_EXIST = `(
  SELECT count(*) = 2 FROM (SELECT FROM profiles WHERE user_id IN ($1, $2) FOR KEY SHARE) accounts
)`;

/** A block is between accounts, so it holds in every group that they share. */
export async function setBlocked(db: Queryable, complaint: Complaint, isBlocked: boolean) {
  const { accused } = await findAccused(db, complaint);
  await db.query(
    isBlocked
      ? `INSERT INTO blocks (user_id, blocked_id)
         SELECT $1::uuid, $2::uuid WHERE ${BOTH_EXIST} ON CONFLICT DO NOTHING`
      : 'DELETE FROM blocks WHERE user_id = $1 AND blocked_id = $2',
    [complaint.userId, accused.userId],
  );
  await publish(db, 'blocksChanged', { userIds: [complaint.userId] });
}

/** Members who blocked a newcomer elsewhere need to learn the newcomer's seat. */
export async function warnBlockers(db: Queryable, groupId: string, newcomerId: string) {
  const { rows } = await db.query<{ userId: string }>(
    `SELECT user_id AS "userId" FROM blocks JOIN group_members USING (user_id)
     WHERE group_id = $1 AND blocked_id = $2`,
    [groupId, newcomerId],
  );
  if (rows.length > 0) await publish(db, 'blocksChanged', { userIds: rows.map(row => row.userId) });
}

export async function reportMember(
  db: Queryable,
  complaint: Complaint,
  reason: ReportReason,
  now: Date,
) {
  const { accused, group } = await findAccused(db, complaint);
  await db.query(
    `INSERT INTO reports
       (reporter_id, reported_id, group_id, reason, display_name, group_title, created_at)
     SELECT $1::uuid, $2::uuid, $3, $4, $5, $6, $7 WHERE ${BOTH_EXIST}
     ON CONFLICT (reported_id, reporter_id, group_id, reason)
     DO UPDATE SET display_name = excluded.display_name, created_at = excluded.created_at`,
    [complaint.userId, accused.userId, group.id, reason, accused.displayName, group.title, now],
  );
}
