import type { Group, Member } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import { createBatchLoader } from '../db/batchLoader';
import type { Queryable } from '../db/pool';

export interface SeatedUser extends Member {
  userId: string;
}

/** A group without its scores, as of one revision. */
export interface GroupState {
  revision: number;
  group: Group;
  members: SeatedUser[];
  lastSeat: number;
  removedUserIds: string[];
}

const isoTime = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The columns of a `GroupState`, for a query on `groups g`. */
export const STATE_COLUMNS = `
  g.revision,
  json_build_object(
    'id', g.id, 'code', g.code, 'showId', g.show_id, 'title', g.title,
    'hiddenBoard', g.hidden_board, 'locked', g.locked, 'onStageEntryId', g.on_stage_entry_id,
    'state', CASE WHEN g.closed_at IS NULL THEN 'open' ELSE 'closed' END,
    'createdAt', ${isoTime('g.created_at')}, 'closedAt', ${isoTime('g.closed_at')},
    'closedReason', g.closed_reason, 'revealStep', g.reveal_step, 'resultToken', g.result_token
  ) AS "group",
  to_json(ARRAY(
    SELECT json_build_object('seat', seat, 'userId', user_id, 'displayName', display_name,
                             'isHost', user_id IS NOT DISTINCT FROM g.host_id)
    FROM group_members WHERE group_id = g.id ORDER BY seat
  )) AS members,
  g.last_seat AS "lastSeat",
  to_json(ARRAY(SELECT user_id FROM group_removals WHERE group_id = g.id)) AS "removedUserIds"`;

export async function readState(db: Queryable, groupId: string): Promise<GroupState> {
  const { rows } = await db.query<GroupState>({
    name: 'read-group-state',
    text: `SELECT ${STATE_COLUMNS} FROM groups g WHERE g.id = $1`,
    values: [groupId],
  });
  if (!rows[0]) throw new Refusal('group_unknown');
  return rows[0];
}

/** Returns a batched `readState`, for reads outside a transaction. */
export function createStateLoader(pool: Queryable) {
  const loadRow = createBatchLoader(async (groupIds: readonly string[]) => {
    const { rows } = await pool.query<GroupState>(
      `SELECT ${STATE_COLUMNS} FROM groups g WHERE g.id = ANY($1)`,
      [groupIds],
    );
    const statesById = new Map(rows.map(state => [state.group.id, state]));
    return groupIds.map(groupId => statesById.get(groupId));
  });

  return async function loadState(groupId: string): Promise<GroupState> {
    const state = await loadRow(groupId);
    if (!state) throw new Refusal('group_unknown');
    return state;
  };
}

/** Members as other members may see them. */
export function publicMembers({ members }: GroupState): Member[] {
  return members.map(({ seat, displayName, isHost }) => ({ seat, displayName, isHost }));
}

export function hidesScores({ hiddenBoard, state }: Group): boolean {
  return hiddenBoard && state === 'open';
}

export function findMember(state: GroupState, userId: string): SeatedUser | undefined {
  return state.members.find(member => member.userId === userId);
}

export function whyNoSeat(state: GroupState, userId: string): Refusal {
  return new Refusal(state.removedUserIds.includes(userId) ? 'removed' : 'not_member');
}

export function requireMember(state: GroupState, userId: string): SeatedUser {
  const member = findMember(state, userId);
  if (!member) throw whyNoSeat(state, userId);
  return member;
}

export function requireHost(state: GroupState, userId: string): void {
  if (!requireMember(state, userId).isHost) throw new Refusal('not_host');
}

export function requireOpen({ group }: GroupState): void {
  if (group.state === 'closed') throw new Refusal('group_closed');
}

export function requireClosed({ group }: GroupState): void {
  if (group.state === 'open') throw new Refusal('group_still_open');
}
