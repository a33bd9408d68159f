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
