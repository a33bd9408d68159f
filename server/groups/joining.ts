import { MAX_MEMBERS, type Invitation, type NewGroup } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import type { Queryable } from '../db/pool';
import { applyChange } from './changes';
import { unusedCode } from './codes';
import { requireUsableName } from './names';
import { warnBlockers } from './safety';
import { findMember, requireOpen, type GroupState } from './state';
import { isObscene } from './wordFilter';

interface Newcomer {
  userId: string;
  displayName: string;
}

/**
 * Also locks the profile, which must come before any group's lock. That makes an account's
 * creates take turns, and keeps it from joining while it is being deleted or banned.
 */
async function acceptTerms(db: Queryable, { userId, displayName }: Newcomer, now: Date) {
  const { rows } = await db.query<{ unlocked: boolean; isBanned: boolean }>(
    `UPDATE profiles SET terms_accepted_at = $2, display_name = coalesce(display_name, $3)
     WHERE user_id = $1 RETURNING unlocked, banned_at IS NOT NULL AS "isBanned"`,
    [userId, now, displayName],
  );
  const [profile] = rows;
  if (!profile) throw new Refusal('unauthorized');
  if (profile.isBanned) throw new Refusal('banned');
  return profile;
}

async function giveSeat(db: Queryable, groupId: string, newcomer: Newcomer, now: Date) {
  await db.query(
    `WITH next AS (
       UPDATE groups SET last_seat = last_seat + 1, active_at = $4 WHERE id = $1 RETURNING last_seat
     )
     INSERT INTO group_members (group_id, seat, user_id, display_name, joined_at)
     SELECT $1, last_seat, $2, $3, $4 FROM next`,
    [groupId, newcomer.userId, newcomer.displayName, now],
  );
}

/** Safe to repeat: the app chooses the id, and a host's second try finds the group of the first. */
export async function createGroup(db: Queryable, userId: string, group: NewGroup, now: Date) {
  const host = { userId, displayName: group.displayName };
  requireUsableName(host.displayName, []);
  if (group.title !== null && isObscene(group.title)) throw new Refusal('title_not_allowed');

  const { unlocked } = await acceptTerms(db, host, now);
  const { rows: hosted } = await db.query<{ id: string }>(
    `SELECT id FROM groups WHERE host_id = $1 AND (closed_at IS NULL OR id = $2)
     ORDER BY created_at DESC`,
    [userId, group.id],
  );
  if (hosted.some(({ id }) => id === group.id)) return;
  if (hosted[0] && !unlocked) throw new Refusal('free_limit', { openGroupId: hosted[0].id });

  const { rowCount } = await db.query(
    `INSERT INTO groups (id, code, show_id, host_id, title, hidden_board, created_at, active_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7) ON CONFLICT (id) DO NOTHING`,
    [group.id, await unusedCode(db), group.showId, userId, group.title, group.hiddenBoard, now],
  );
  if (rowCount === 0) throw new Refusal('invalid_request', { message: '/id: Already in use' });
  await giveSeat(db, group.id, host, now);
}

function requireAdmission(state: GroupState, userId: string) {
  if (state.removedUserIds.includes(userId)) throw new Refusal('removed');
  requireOpen(state);
  if (state.group.locked) throw new Refusal('group_locked');
  if (state.members.length >= MAX_MEMBERS) throw new Refusal('group_full');
}

/** What a guest sees before joining. It refuses whom joining would, before they think of a name. */
export function invitationTo(state: GroupState, userId: string): Invitation {
  const { group, members } = state;
  const isSeated = findMember(state, userId) !== undefined;
  if (!isSeated) requireAdmission(state, userId);
  return {
    title: group.title,
    showId: group.showId,
    hostName: members.find(member => member.isHost)?.displayName ?? null,
    memberCount: members.length,
    hiddenBoard: group.hiddenBoard,
    groupId: isSeated ? group.id : null,
  };
}

/** Someone who already has a seat keeps it, and their name. */
export async function joinGroup(
  db: Queryable,
  { groupId, code, ...guest }: Newcomer & { groupId: string; code: string },
  now: Date,
): Promise<GroupState> {
  await acceptTerms(db, guest, now);
  return applyChange(db, groupId, async (_db, state) => {
    if (findMember(state, guest.userId)) return false;
    if (state.group.code !== code) throw new Refusal('group_unknown');
    requireAdmission(state, guest.userId);
    requireUsableName(guest.displayName, state.members);
    await giveSeat(db, groupId, guest, now);
    await warnBlockers(db, groupId, guest.userId);
  });
}
