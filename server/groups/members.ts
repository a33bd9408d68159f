import { Refusal } from '../../domain/refusals';
import type { Queryable } from '../db/pool';
import { applyChange, type Change } from './changes';
import { markClosed } from './closing';
import { requireUsableName } from './names';
import {
  findMember,
  requireHost,
  requireMember,
  requireOpen,
  type GroupState,
  type SeatedUser,
} from './state';

/** Scores leave an open group with their member. A closed group's result stands. */
async function vacateSeat(db: Queryable, groupId: string, { seat, isHost }: SeatedUser) {
  await db.query(
    `WITH member AS (DELETE FROM group_members WHERE group_id = $1 AND seat = $2)
     DELETE FROM group_scores
     WHERE group_id = $1 AND seat = $2 AND (SELECT closed_at IS NULL FROM groups WHERE id = $1)`,
    [groupId, seat],
  );
  // With no host, nobody could revoke the result link.
  if (isHost) {
    await db.query('UPDATE groups SET host_id = NULL, result_token = NULL WHERE id = $1', [
      groupId,
    ]);
  }
}

export function rename(userId: string, displayName: string): Change {
  return async (db, state) => {
    const member = requireMember(state, userId);
    requireOpen(state);
    const others = state.members.filter(other => other !== member);
    requireUsableName(displayName, others);
    await db.query('UPDATE group_members SET display_name = $3 WHERE group_id = $1 AND seat = $2', [
      state.group.id,
      member.seat,
      displayName,
    ]);
  };
}

export function leave(userId: string): Change {
  return async (db, state) => {
    const member = requireMember(state, userId);
    if (member.isHost && state.group.state === 'open') throw new Refusal('host_must_close');
    await vacateSeat(db, state.group.id, member);
  };
}

export function removeMember(hostId: string, seat: number): Change {
  return async (db, state) => {
    requireHost(state, hostId);
    requireOpen(state);
    const member = state.members.find(candidate => candidate.seat === seat);
    if (!member) return false;
    if (member.isHost) throw new Refusal('host_must_close');
    await vacateSeat(db, state.group.id, member);
    await db.query('INSERT INTO group_removals (group_id, user_id) VALUES ($1, $2)', [
      state.group.id,
      member.userId,
    ]);
  };
}

/** Takes an account out of every group, closing those that it hosts. Its profile must be locked. */
export async function withdrawAccount(db: Queryable, userId: string, now: Date) {
  // Always in the same order, or two accounts that share groups could wait for each other.
  const { rows } = await db.query<{ groupId: string }>(
    'SELECT group_id AS "groupId" FROM group_members WHERE user_id = $1 ORDER BY group_id',
    [userId],
  );
  const withdraw: Change = async (_db, state) => {
    const member = findMember(state, userId);
    if (!member) return false;
    if (member.isHost && state.group.state === 'open') {
      await markClosed(db, state.group.id, 'host_deleted', now);
    }
    await vacateSeat(db, state.group.id, member);
  };

  const states: GroupState[] = [];
  for (const { groupId } of rows) states.push(await applyChange(db, groupId, withdraw));
  return states;
}
