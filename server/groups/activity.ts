import { MINUTE_MS } from '../../domain/time';
import type { ServerContext } from '../context';

/**
 * Returns the function that keeps a group from closing as idle. It writes at most once a minute
 * for each group, and never fails its caller.
 */
export function createActivityLog({ pool, clock, log }: ServerContext) {
  const notedThisMinute = new Set<string>();
  let minuteEndsAt = 0;

  return async function noteActivity(groupId: string): Promise<void> {
    const now = clock.now();
    if (now.getTime() >= minuteEndsAt) {
      notedThisMinute.clear();
      minuteEndsAt = now.getTime() + MINUTE_MS;
    }
    if (notedThisMinute.has(groupId)) return;
    notedThisMinute.add(groupId);

    try {
      // Reading a room must not wait for its lock. Scores record their own activity.
      await pool.query({
        name: 'note-group-activity',
        text: `UPDATE groups SET active_at = $2 WHERE id = (
                 SELECT id FROM groups
                 WHERE id = $1 AND closed_at IS NULL
                   AND active_at < $2::timestamptz - interval '1 minute'
                 FOR NO KEY UPDATE SKIP LOCKED
               )`,
        values: [groupId, now],
      });
    } catch (error) {
      log.warn({ err: error }, "could not record a group's activity");
    }
  };
}
