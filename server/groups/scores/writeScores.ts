import type { OwnScore } from '../../../domain/groups/schemas';
import { MINUTE_MS } from '../../../domain/time';
import type { Queryable } from '../../db/pool';

export interface ScoreEdit extends OwnScore {
  groupId: string;
  userId: string;
  /** The entry's show, or null if the entry cannot be scored. */
  showId: string | null;
  /** The device's time if `updatedAt` had to be capped, and otherwise null. */
  claimedAt: number | null;
  socketId?: string;
}

/** Far longer than a request can be in flight. */
const MAX_REORDERING_MS = 10 * MINUTE_MS;

export type Outcome =
  | [verdict: 'stored', seat: number, revision: number]
  /** The same edit, or a newer one, is already stored. */
  | [verdict: 'kept', value: number | null, updatedAt: number]
  /** Someone else is changing the group, so the edit must be tried again. */
  | [verdict: 'busy']
  | [verdict: 'group_unknown' | 'removed' | 'not_member' | 'group_closed' | 'entry_unknown'];

// `judged` reads the database as it was when the statement began. That still holds for a group
// that `free` locks at the same revision, so a score can never slip past a close or a removal.
// "kept" comes before "closed", because a counted score whose answer was lost is sent again.
// Capped times follow the order of arrival, so two capped edits are ordered by `claimed_at`.
// LIMIT 1 makes each look-up use its index, however small the tables were when this was planned.
const WRITE_SCORES = `
  WITH judged AS (
    SELECT e.*, g.revision, m.seat, CASE
        WHEN g.revision IS NULL THEN '["group_unknown"]'
        WHEN m.seat IS NULL THEN json_build_array(coalesce(
          (SELECT 'removed' FROM group_removals WHERE group_id = e.group_id AND user_id = e.user_id),
          'not_member'))
        WHEN s.updated_at > e.updated_at
          OR s.updated_at = e.updated_at AND s.value IS NOT DISTINCT FROM e.value
          OR s.claimed_at - e.claimed_at BETWEEN 1 AND ${MAX_REORDERING_MS}
          THEN json_build_array('kept', s.value, s.updated_at)
        WHEN g.closed_at IS NOT NULL THEN '["group_closed"]'
        WHEN g.show_id IS DISTINCT FROM e.show_id THEN '["entry_unknown"]'
      END AS outcome
    FROM ROWS FROM (json_to_recordset($1) AS (
      "groupId" uuid, "userId" uuid, "showId" uuid, "entryId" uuid, value smallint,
      "updatedAt" bigint, "claimedAt" bigint
    )) WITH ORDINALITY
      AS e (group_id, user_id, show_id, entry_id, value, updated_at, claimed_at, position)
    LEFT JOIN LATERAL (
      SELECT revision, show_id, closed_at FROM groups WHERE id = e.group_id LIMIT 1
    ) g ON true
    LEFT JOIN LATERAL (
      SELECT seat FROM group_members WHERE user_id = e.user_id AND group_id = e.group_id LIMIT 1
    ) m ON true
    LEFT JOIN LATERAL (
      SELECT value, updated_at, claimed_at FROM group_scores
      WHERE group_id = e.group_id AND seat = m.seat AND entry_id = e.entry_id LIMIT 1
    ) s ON true
  ), free AS (
    SELECT g.id
    FROM (SELECT DISTINCT group_id, revision FROM judged WHERE outcome IS NULL) candidate, LATERAL (
      SELECT id FROM groups WHERE id = candidate.group_id AND revision = candidate.revision
      FOR NO KEY UPDATE SKIP LOCKED
    ) g
  ), advanced AS (
    UPDATE groups SET revision = revision + 1, active_at = $2
    WHERE id = ANY(ARRAY(SELECT id FROM free)) RETURNING id, revision
  ), stored AS (
    INSERT INTO group_scores (group_id, seat, entry_id, value, updated_at, claimed_at, revision)
    SELECT group_id, seat, entry_id, value, updated_at, claimed_at, a.revision
    FROM judged JOIN advanced a ON a.id = group_id WHERE outcome IS NULL
    ON CONFLICT (group_id, seat, entry_id) DO UPDATE
    SET value = excluded.value, updated_at = excluded.updated_at,
        claimed_at = excluded.claimed_at, revision = excluded.revision
  )
  SELECT CASE
      WHEN outcome IS NOT NULL THEN outcome
      WHEN a.id IS NULL THEN '["busy"]'
      ELSE json_build_array('stored', seat, a.revision)
    END AS outcome
  FROM judged LEFT JOIN advanced a ON a.id = group_id ORDER BY position`;

/**
 * Checks and stores edits of many groups in one statement that waits for no lock. No two of them
 * may be of the same score. Resolves after the commit, with an outcome for each edit in order.
 */
export async function writeScores(db: Queryable, edits: ScoreEdit[], now: Date) {
  const { rows } = await db.query<{ outcome: Outcome }>({
    name: 'write-group-scores',
    text: WRITE_SCORES,
    values: [JSON.stringify(edits), now],
  });
  return rows.map(row => row.outcome);
}
