import { MINUTE_MS } from '../../domain/time';
import type { ServerContext } from '../context';

const WRITE_INTERVAL_MS = MINUTE_MS;

// SKIP LOCKED, because reading a room must not wait for its lock.
const UPDATE_ACTIVE_AT = `
  UPDATE groups SET active_at = $2 WHERE id = (
    SELECT id FROM groups
    WHERE id = $1 AND closed_at IS NULL AND active_at < $2::timestamptz - interval '1 minute'
    FOR NO KEY UPDATE SKIP LOCKED
  )`;

/** Keeps `groups.active_at`, which decides when a group closes as idle, to within a minute or two. */
export function createActivityLog({ pool, clock, log }: ServerContext) {
  const nextWriteTimes = new Map<string, number>();
  let nextCleanupAt = 0;

  /** Suppresses writes for `groupId` for `WRITE_INTERVAL_MS`, as `active_at` has just been set. */
  function markRecorded(groupId: string) {
    const now = clock.now().getTime();
    nextWriteTimes.set(groupId, now + WRITE_INTERVAL_MS);
    if (now < nextCleanupAt) return;
    nextCleanupAt = now + WRITE_INTERVAL_MS;
    for (const [id, time] of nextWriteTimes) if (time <= now) nextWriteTimes.delete(id);
  }

  /** Never rejects. After a failure, the next call for `groupId` writes again. */
  async function recordActivity(groupId: string): Promise<void> {
    const now = clock.now();
    if (now.getTime() < (nextWriteTimes.get(groupId) ?? 0)) return;
    markRecorded(groupId);
    try {
      await pool.query({
        name: 'update-active-at',
        text: UPDATE_ACTIVE_AT,
        values: [groupId, now],
      });
    } catch (error) {
      nextWriteTimes.delete(groupId);
      log.warn({ err: error }, "could not record a group's activity");
    }
  }

  return { markRecorded, recordActivity };
}
