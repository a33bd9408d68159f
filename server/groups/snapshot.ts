import { HIDDEN_SCORE } from '../../domain/board';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { OwnScore, RoomSnapshot } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import type { Queryable } from '../db/pool';
import { SCORES_BY_ENTRY, toBallots, type EntryScores } from './ballots';
import { hidesScores, publicMembers, requireMember, STATE_COLUMNS, type GroupState } from './state';

interface SnapshotRow extends GroupState {
  scores: EntryScores[];
  mine: OwnScore[];
  blocked: number[];
  reactions: [entryId: string, emoji: string, count: number][];
}

// One statement, so that everything in it is of the same revision.
const SNAPSHOT = `
  SELECT ${STATE_COLUMNS}, ${SCORES_BY_ENTRY} AS scores,
    to_json(ARRAY(
      SELECT json_build_object('entryId', entry_id, 'value', value, 'updatedAt', updated_at)
      FROM group_scores
      WHERE group_id = g.id
        AND seat = (SELECT seat FROM group_members WHERE group_id = g.id AND user_id = $2)
    )) AS mine,
    to_json(ARRAY(
      SELECT seat FROM group_members
      WHERE group_id = g.id AND user_id = ANY(ARRAY(SELECT blocked_id FROM blocks WHERE user_id = $2))
      ORDER BY seat
    )) AS blocked,
    to_json(ARRAY(
      SELECT json_build_array(entry_id, emoji, count) FROM group_reaction_counts
      WHERE group_id = g.id AND g.closed_at IS NOT NULL ORDER BY entry_id, emoji
    )) AS reactions
  FROM groups g WHERE g.id = $1`;

/** All that the database holds of a group and this member may see. */
export async function readSnapshot(
  db: Queryable,
  catalogue: Catalogue,
  groupId: string,
  userId: string,
): Promise<Omit<RoomSnapshot, 'present'>> {
  const { rows } = await db.query<SnapshotRow>({
    name: 'read-room',
    text: SNAPSHOT,
    values: [groupId, userId],
  });
  const [row] = rows;
  if (!row) throw new Refusal('group_unknown');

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
