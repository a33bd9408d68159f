import { HIDDEN_SCORE } from '../../domain/board';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { OwnScore, RoomSnapshot } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../db/batchLoader';
import { SCORES_BY_ENTRY, toBallots, type EntryScores } from './ballots';
import { hidesScores, publicMembers, requireMember, STATE_COLUMNS, type GroupState } from './state';

interface SnapshotKey {
  groupId: string;
  userId: string;
}

interface SnapshotRow extends GroupState {
  keyIndex: number;
  scores: EntryScores[];
  mine: OwnScore[];
  blocked: number[];
  reactions: [entryId: string, emoji: string, count: number][];
}

// One statement, so that everything in it is of the same revision.
// The subqueries around $1 and $2 hide the batch size from the planner, so that it reuses one plan.
const SELECT_SNAPSHOTS = `
  SELECT k.position - 1 AS "keyIndex", ${STATE_COLUMNS}, ${SCORES_BY_ENTRY} AS scores,
    to_json(ARRAY(
      SELECT json_build_object('entryId', entry_id, 'value', value, 'updatedAt', updated_at)
      FROM group_scores
      WHERE group_id = g.id
        AND seat = (SELECT seat FROM group_members WHERE group_id = g.id AND user_id = k.reader_id)
    )) AS mine,
    to_json(ARRAY(
      SELECT seat FROM group_members
      WHERE group_id = g.id AND user_id = ANY(ARRAY(SELECT blocked_id FROM blocks WHERE user_id = k.reader_id))
      ORDER BY seat
    )) AS blocked,
    to_json(ARRAY(
      SELECT json_build_array(entry_id, emoji, count) FROM group_reaction_counts
      WHERE group_id = g.id AND g.closed_at IS NOT NULL ORDER BY entry_id, emoji
    )) AS reactions
  FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[])) WITH ORDINALITY AS k (id, reader_id, position),
    LATERAL (SELECT * FROM groups WHERE id = k.id LIMIT 1) g`;

function toSnapshot(
  row: SnapshotRow,
  catalogue: Catalogue,
  userId: string,
): Omit<RoomSnapshot, 'present'> {
  const { seat } = requireMember(row, userId);
  const isHidden = hidesScores(row.group);
  return {
    revision: row.revision,
    group: row.group,
    seat,
    members: publicMembers(row),
    blocked: row.blocked,
    ballots: toBallots(catalogue, row.scores, (value, scorer) =>
      isHidden && scorer !== seat ? HIDDEN_SCORE : value,
    ),
    mine: row.mine,
    reactionCounts: row.reactions.flatMap(([entryId, emoji, count]) => {
      const entryKey = catalogue.entry(entryId)?.key;
      return entryKey ? [{ entryKey, emoji, count }] : [];
    }),
  };
}

/** Returns the function that reads everything about a group that one member may see. */
export function createSnapshotReader({ pool, catalogue }: ServerContext) {
  const loadRow = createBatchLoader(async (keys: readonly SnapshotKey[]) => {
    const { rows } = await pool.query<SnapshotRow>({
      name: 'read-snapshots',
      text: SELECT_SNAPSHOTS,
      values: [keys.map(key => key.groupId), keys.map(key => key.userId)],
    });
    const rowsByKeyIndex = new Map(rows.map(row => [row.keyIndex, row]));
    return keys.map((_key, index) => rowsByKeyIndex.get(index));
  });

  return async function readSnapshot(groupId: string, userId: string) {
    const row = await loadRow({ groupId, userId });
    if (!row) throw new Refusal('group_unknown');
    return toSnapshot(row, catalogue.current(), userId);
  };
}
