import type { Pool } from 'pg';
import { transaction, type Queryable } from '../db/pool';
import type { Announce } from './live/news';
import { readState, type GroupState } from './state';

/** Changes a group that is locked. Returns `false` if there was nothing to change. */
export type Change = (db: Queryable, state: GroupState) => Promise<false | void>;

/** Makes a change within a transaction. The caller announces the new state after the commit. */
export async function applyChange(db: Queryable, groupId: string, change: Change) {
  await db.query('SELECT FROM groups WHERE id = $1 FOR NO KEY UPDATE', [groupId]);
  // A separate statement, so that it sees what the lock's last holder committed.
  const state = await readState(db, groupId);
  if ((await change(db, state)) === false) return state;
  await db.query('UPDATE groups SET revision = revision + 1 WHERE id = $1', [groupId]);
  return readState(db, groupId);
}

/**
 * Deleting an account locks its profile and then its groups. Foreign keys would lock the same two
 * the other way round, which can deadlock, unless the profiles are already held.
 */
async function holdProfiles(db: Queryable, groupId: string) {
  await db.query(
    `SELECT FROM profiles
     WHERE user_id = ANY(ARRAY(SELECT user_id FROM group_members WHERE group_id = $1)) FOR KEY SHARE`,
    [groupId],
  );
}

export function createChanges(pool: Pool, announce: Announce) {
  const lastInLine = new Map<string, Promise<unknown>>();

  const announceState = (state: GroupState) =>
    announce({ kind: 'state', groupId: state.group.id, state });

  /** A group's changes take turns here, so that waiting for its lock ties up one connection. */
  function commit(groupId: string, work: (db: Queryable) => Promise<GroupState>) {
    const ahead = lastInLine.get(groupId) ?? Promise.resolve();
    const done = ahead.then(async () => {
      const state = await transaction(pool, async db => {
        await holdProfiles(db, groupId);
        return work(db);
      });
      announceState(state);
    });
    const turn = Promise.allSettled([done]).then(() => {
      if (lastInLine.get(groupId) === turn) lastInLine.delete(groupId);
    });
    lastInLine.set(groupId, turn);
    return done;
  }

  return {
    announceState,
    commit,
    /** Makes a change in a transaction of its own, and tells the room. */
    make: (groupId: string, change: Change) =>
      commit(groupId, db => applyChange(db, groupId, change)),
  };
}

export type Changes = ReturnType<typeof createChanges>;
