import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { STATE_COLUMNS, type GroupState } from '../state';
import type { ChangedScore } from './news';
import type { Room } from './room';
import type { Rooms } from './rooms';

const AUDIT_EVERY_MS = 2 * SECOND_MS;

const GROUPS_AHEAD = `
  SELECT ${STATE_COLUMNS}, to_json(ARRAY(
      SELECT json_build_object('seat', seat, 'entryId', entry_id, 'value', value,
                               'updatedAt', updated_at)
      FROM group_scores s WHERE group_id = g.id AND s.revision > heard.revision::int
    )) AS scores
  FROM json_each_text($1) AS heard (id, revision)
  JOIN groups g ON g.id = heard.id::uuid AND g.revision > heard.revision::int`;

/**
 * A room misses an update when a process exits between commit and broadcast, when Redis is down, and
 * when an operator's command makes the change. Clients on a connected socket do not refetch, so each
 * room's revision is compared with the database's, and missed updates are sent late. `onState` is
 * called with the current state of each group that was behind.
 */
export function startAudit(
  { pool, log }: ServerContext,
  rooms: Rooms,
  onState: (state: GroupState) => void,
) {
  let running: Promise<void> | undefined;

  async function audit(open: Room[]) {
    const byGroup = new Map(open.map(room => [room.groupId, room]));
    const heard = Object.fromEntries(open.map(room => [room.groupId, room.completeUpTo()]));
    const { rows } = await pool.query<GroupState & { scores: ChangedScore[] }>({
      name: 'audit-rooms',
      text: GROUPS_AHEAD,
      values: [heard],
    });
    for (const { scores, ...state } of rows) {
      byGroup.get(state.group.id)?.catchUp(state, scores);
      onState(state);
    }
  }

  const timer = setInterval(() => {
    const open = rooms.all();
    if (open.length === 0) return;
    running ??= audit(open)
      .catch((error: unknown) => log.warn({ err: error }, 'could not check the open rooms'))
      .finally(() => (running = undefined));
  }, AUDIT_EVERY_MS);

  return async function stop() {
    clearInterval(timer);
    await running;
  };
}
