import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { RoomSnapshot } from '../../domain/groups/schemas';

export type EntryScores = [entryId: string, seats: number[], values: number[]];

/** A column of `EntryScores[]`, for a query on `groups g`. It spells each entry's id once. */
export const SCORES_BY_ENTRY = `to_json(ARRAY(
  SELECT json_build_array(entry_id, array_agg(seat), array_agg(value))
  FROM group_scores WHERE group_id = g.id AND value IS NOT NULL GROUP BY entry_id
))`;

/** `shown` decides what the reader gets to see of a seat's score. */
export function toBallots(
  catalogue: Catalogue,
  scores: EntryScores[],
  shown: (value: number, seat: number) => number = value => value,
): RoomSnapshot['ballots'] {
  const ballots: RoomSnapshot['ballots'] = {};
  for (const [entryId, seats, values] of scores) {
    const key = catalogue.entry(entryId)?.key;
    seats.forEach((seat, index) => {
      const value = values[index];
      if (key && value) (ballots[seat] ??= {})[key] = shown(value, seat);
    });
  }
  return ballots;
}
