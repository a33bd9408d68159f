import { entryId, showId } from '../../domain/catalogue/ids';

export const FINAL_2025 = showId(2025, 'final');
export const finalist = nationCode => entryId(2025, 'final', nationCode);

/** Scores of the 2025 final as a scorecard holds them, from `{ SE: 12 }`. */
export function scoresOf(values) {
  return Object.fromEntries(
    Object.entries(values).map(([code, value]) => [finalist(code), { value, note: '' }]),
  );
}

/** The body of `PUT /scorecards/:id` for the 2025 final. */
export function cardBody(values = {}, fields = {}) {
  const now = Date.now();
  const times = { createdAt: Math.min(fields.updatedAt ?? now, now), updatedAt: now };
  return { showId: FINAL_2025, title: null, ...times, scores: scoresOf(values), ...fields };
}

/** Fills a new account with blank scorecards, faster than its routes allow. */
export async function addScorecards(pool, userId, count) {
  await pool.query(
    `WITH counted AS (UPDATE profiles SET scorecard_revision = $3 WHERE user_id = $1)
     INSERT INTO scorecards (owner_id, id, show_id, created_at, updated_at, claimed_at, revision)
     SELECT $1, gen_random_uuid(), $2, $4, $4, $4, n FROM generate_series(1, $3::bigint) n`,
    [userId, FINAL_2025, count, Date.now()],
  );
}
