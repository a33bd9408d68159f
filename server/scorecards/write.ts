import type { Pool } from 'pg';
import { Refusal } from '../../domain/refusals';
import { MAX_SCORECARDS, type Scorecard } from '../../domain/scorecards/schemas';
import { withoutBlanks } from '../../domain/scorecards/scorecard';
import { nextVersion, type Version } from '../../domain/scorecards/versions';
import { onlyRow, transaction, type Queryable } from '../db/pool';
import { readScorecard } from './read';

/** This locks the profile, so an account's changes commit in the order of their revisions. */
async function takeRevision(db: Queryable, ownerId: string): Promise<number> {
  const { rows } = await db.query<{ revision: number }>(
    `UPDATE profiles SET scorecard_revision = scorecard_revision + 1 WHERE user_id = $1
     RETURNING scorecard_revision AS revision`,
    [ownerId],
  );
  // Another device can delete the account after this request's session was checked.
  if (!rows[0]) throw new Refusal('unauthorized');
  return rows[0].revision;
}

interface Facts {
  stored: Version | null;
  isDeleted: boolean;
  isShowKnown: boolean;
  hasStrayEntry: boolean;
}

/**
 * Refuses a card that cannot be stored, and otherwise gives its stored version. An entry that has
 * left the catalogue is let through, or a card scored before it left could never be saved again.
 */
async function checkCard(db: Queryable, ownerId: string, card: Scorecard) {
  const facts = onlyRow(
    await db.query<Facts>(
      `SELECT
         (SELECT json_build_object('updatedAt', updated_at, 'claimedAt', claimed_at)
          FROM scorecards WHERE owner_id = $1 AND id = $2) AS stored,
         EXISTS (SELECT FROM deleted_scorecards WHERE owner_id = $1 AND id = $2) AS "isDeleted",
         EXISTS (SELECT FROM shows WHERE id = $3) AS "isShowKnown",
         EXISTS (
           SELECT unnest($4::text[])
           EXCEPT SELECT id::text FROM entries WHERE show_id = $3
           EXCEPT SELECT id FROM catalogue_removals WHERE table_name = 'entries'
         ) AS "hasStrayEntry"`,
      [ownerId, card.id, card.showId, Object.keys(card.scores)],
    ),
  );
  if (facts.isDeleted) throw new Refusal('scorecard_deleted');
  if (!facts.isShowKnown) throw new Refusal('show_unknown');
  if (facts.hasStrayEntry) throw new Refusal('entry_unknown');
  if (facts.stored) return facts.stored;

  const held = await db.query<{ count: number }>(
    'SELECT count(*) FROM scorecards WHERE owner_id = $1',
    [ownerId],
  );
  if (onlyRow(held).count >= MAX_SCORECARDS) throw new Refusal('scorecard_limit');
  return undefined;
}

/** Writes only the rows that differ, which after a tap on the pad is one. */
async function replaceScores(db: Queryable, ownerId: string, card: Scorecard) {
  await db.query(
    `WITH cleared AS (
       DELETE FROM scores
       WHERE owner_id = $1 AND scorecard_id = $2 AND NOT $3::jsonb ? entry_id::text
     )
     INSERT INTO scores (owner_id, scorecard_id, entry_id, value, note)
     SELECT $1, $2, entries.id, (score ->> 'value')::smallint, score ->> 'note'
     FROM jsonb_each($3) AS given (entry_id, score)
     JOIN entries ON entries.id = given.entry_id::uuid AND entries.show_id = $4
     ON CONFLICT (owner_id, scorecard_id, entry_id)
     DO UPDATE SET value = excluded.value, note = excluded.note
     WHERE (scores.value, scores.note) IS DISTINCT FROM (excluded.value, excluded.note)`,
    [ownerId, card.id, withoutBlanks(card.scores), card.showId],
  );
}

/** Stores a card unless the stored one is newer, and gives whichever stands. */
export function saveScorecard(pool: Pool, ownerId: string, card: Scorecard, now: Date) {
  return transaction(pool, async db => {
    const revision = await takeRevision(db, ownerId);
    const version = nextVersion(await checkCard(db, ownerId, card), card.updatedAt, now.getTime());
    if (version) {
      const { updatedAt, claimedAt } = version;
      const createdAt = Math.min(card.createdAt, updatedAt);
      await db.query(
        `INSERT INTO scorecards
           (owner_id, id, show_id, title, created_at, updated_at, claimed_at, revision)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (owner_id, id) DO UPDATE
         SET show_id = $3, title = $4, updated_at = $6, claimed_at = $7, revision = $8`,
        [ownerId, card.id, card.showId, card.title, createdAt, updatedAt, claimedAt, revision],
      );
      await replaceScores(db, ownerId, card);
    }
    return readScorecard(db, ownerId, card.id);
  });
}

/** Remembers even an id that it has never seen, since that card's first save may be on its way. */
export function deleteScorecard(pool: Pool, ownerId: string, id: string) {
  return transaction(pool, async db => {
    const revision = await takeRevision(db, ownerId);
    await db.query(
      `WITH deleted AS (DELETE FROM scorecards WHERE owner_id = $1 AND id = $2)
       INSERT INTO deleted_scorecards (owner_id, id, revision) VALUES ($1, $2, $3)
       ON CONFLICT (owner_id, id) DO NOTHING`,
      [ownerId, id, revision],
    );
  });
}
