import type { Scorecard, ScorecardChanges } from '../../domain/scorecards/schemas';
import { onlyRow, type Queryable } from '../db/pool';

const PAGE_SIZE = 200;

/** A row of `scorecards` named `card`, with its scores, in the shape that the app reads. */
const CARD_JSON = `json_build_object(
  'id', card.id, 'showId', card.show_id, 'title', card.title,
  'createdAt', card.created_at, 'updatedAt', card.updated_at,
  'scores', (
    SELECT coalesce(json_object_agg(entry_id, json_build_object('value', value, 'note', note)), '{}')
    FROM scores WHERE owner_id = card.owner_id AND scorecard_id = card.id
  )
)`;

export async function readScorecard(db: Queryable, ownerId: string, id: string) {
  const result = await db.query<{ card: Scorecard }>(
    `SELECT ${CARD_JSON} AS card FROM scorecards card WHERE owner_id = $1 AND id = $2`,
    [ownerId, id],
  );
  return onlyRow(result).card;
}

/** One statement, so that edits and deletions are read at the same moment and none is skipped. */
export async function readChanges(
  db: Queryable,
  ownerId: string,
  since: number,
): Promise<ScorecardChanges> {
  const { rows } = await db.query<{ id: string; revision: number; card: Scorecard | null }>(
    `SELECT id, revision,
            (SELECT ${CARD_JSON} FROM scorecards card WHERE owner_id = $1 AND id = page.id) AS card
     FROM (
       SELECT id, revision FROM scorecards WHERE owner_id = $1 AND revision > $2
       UNION ALL
       SELECT id, revision FROM deleted_scorecards WHERE owner_id = $1 AND revision > $2
       ORDER BY revision LIMIT $3
     ) page
     ORDER BY revision`,
    [ownerId, since, PAGE_SIZE],
  );
  return {
    scorecards: rows.flatMap(row => row.card ?? []),
    deletedIds: rows.filter(row => !row.card).map(row => row.id),
    revision: rows.at(-1)?.revision ?? since,
    hasMore: rows.length === PAGE_SIZE,
  };
}
