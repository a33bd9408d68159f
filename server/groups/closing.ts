import { IDLE_HOURS_BEFORE_CLOSING, type Group } from '../../domain/groups/schemas';
import { HOUR_MS } from '../../domain/time';
import { addMs } from '../clock';
import type { Queryable } from '../db/pool';
import type { Change, Changes } from './changes';
import { requireHost } from './state';

type ClosedReason = NonNullable<Group['closedReason']>;

export async function markClosed(db: Queryable, groupId: string, reason: ClosedReason, now: Date) {
  await db.query(
    'UPDATE groups SET closed_at = $2, closed_reason = $3, on_stage_entry_id = NULL WHERE id = $1',
    [groupId, now, reason],
  );
}

/** Safe to repeat, for a host who never got the first answer. */
export function closeByHost(userId: string, now: Date): Change {
  return async (db, state) => {
    requireHost(state, userId);
    if (state.group.state === 'closed') return false;
    await markClosed(db, state.group.id, 'host', now);
  };
}

export async function closeIdleGroups(pool: Queryable, changes: Changes, now: Date) {
  const idleGroups = 'SELECT id FROM groups WHERE closed_at IS NULL AND active_at <= $1';
  const idleSince = addMs(now, -IDLE_HOURS_BEFORE_CLOSING * HOUR_MS);
  const { rows } = await pool.query<{ id: string }>(idleGroups, [idleSince]);
  for (const { id } of rows) {
    await changes.make(id, async db => {
      const stillIdle = await db.query(`${idleGroups} AND id = $2`, [idleSince, id]);
      if (stillIdle.rowCount === 0) return false;
      await markClosed(db, id, 'idle', now);
    });
  }
}
