import { showId } from '../../domain/catalogue/ids';
import type { Queryable } from '../../server/db/pool';
import { entryIdOf } from './plan/record';
import type { Problems } from './problems';
import type { Pack, PackRow } from './read/format';

const USERS_DATA = {
  entries: {
    query: `SELECT entry_id AS id FROM scores WHERE entry_id = ANY($1)
            UNION SELECT entry_id FROM group_scores WHERE entry_id = ANY($1)`,
    reason: 'this entry has scores. To hide it, set its status to withdrawn',
  },
  shows: {
    query: `SELECT show_id AS id FROM scorecards WHERE show_id = ANY($1)
            UNION SELECT show_id FROM groups WHERE show_id = ANY($1)`,
    reason: 'this show has scorecards or groups, so it must stay',
  },
};

/** Refuses the removal of anything that users have scored. */
export async function protectScoredRows(db: Queryable, pack: Pack, problems: Problems) {
  async function protect<Row extends PackRow>(
    table: keyof typeof USERS_DATA,
    rows: Row[],
    idOf: (row: Row) => string,
  ) {
    const removals = rows.filter(row => row.remove);
    if (removals.length === 0) return;
    const ids = removals.map(idOf);
    // The lock holds back a first score that would arrive between this check and the removal.
    await db.query(`SELECT FROM ${table} WHERE id = ANY($1) FOR UPDATE`, [ids]);
    const used = await db.query<{ id: string }>(USERS_DATA[table].query, [ids]);
    const usedIds = new Set(used.rows.map(({ id }) => id));
    for (const row of removals) {
      if (usedIds.has(idOf(row))) problems.add(row, 'remove', USERS_DATA[table].reason);
    }
  }

  await protect('shows', pack.shows, ({ key }) => showId(key.year, key.show));
  await protect('entries', pack.entries, entryIdOf);
}
