import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import type { EntryRow } from '../../../domain/catalogue/schemas';
import { describePlace, type Problems } from '../problems';
import type { Pack, PackRow } from '../read/format';
import { plainWords, withoutBrackets } from '../songs';
import { cellOr, type Draft } from './draft';
import { entryIdOf } from './record';

/** The billing that matches the key, as "Sandra Reemer" also sang as "Xandra"; else the latest. */
function nameOf(key: string | null, entries: EntryRow[]): string {
  const title = key && withoutBrackets(key);
  const billings = sortBy(entries, 'id').map(entry => entry.artistName);
  return billings.find(name => name === title) ?? billings.at(-1) ?? '';
}

/** The stored artist who only gained a key, or an accent in their name, and so has a new id. */
function formerSelf(entries: EntryRow[], stored: Draft, isInUse: (artistId: string) => boolean) {
  const spelling = (entry: EntryRow) => plainWords(entry.artistName);
  for (const entry of entries) {
    const before = stored.entries.get(entry.id);
    if (before && !isInUse(before.artistId) && spelling(before) === spelling(entry)) {
      return stored.artists.get(before.artistId);
    }
  }
  return undefined;
}

/** One of an artist's rows is enough to set the id. It takes a blank in all of them to clear it. */
function musicBrainzIdIn(rows: (PackRow<'entries'> | undefined)[], problems: Problems) {
  const [first, ...others] = rows.flatMap(row => (row?.values.musicbrainz_id ? [row] : []));
  if (!first) return rows.every(row => row?.values.musicbrainz_id === null) ? null : undefined;
  for (const row of others) {
    if (row.values.musicbrainz_id === first.values.musicbrainz_id) continue;
    const cause = `disagrees with ${describePlace(first)}, which has the same artist`;
    problems.add(row, 'musicbrainz_id', `${cause}. If they are namesakes, give each an artist_key`);
  }
  return first.values.musicbrainz_id;
}

/** Artists have no table in a pack: they follow from the entries, and go when their last one does. */
export function settleArtists(draft: Draft, stored: Draft, pack: Pack, problems: Problems): void {
  const entriesByArtist = groupBy([...draft.entries.values()], 'artistId');
  const rowsByEntry = new Map(pack.entries.map(row => [entryIdOf(row), row]));

  for (const [id, artist] of draft.artists) {
    const entries = entriesByArtist[id];
    if (!entries) {
      draft.artists.delete(id);
      continue;
    }
    const former = formerSelf(entries, stored, artistId => artistId in entriesByArtist);
    const rows = entries.map(entry => rowsByEntry.get(entry.id));
    draft.artists.set(id, {
      ...artist,
      name: nameOf(artist.key, entries),
      photo: artist.photo ?? former?.photo ?? null,
      musicbrainzId: cellOr(
        musicBrainzIdIn(rows, problems),
        artist.musicbrainzId ?? former?.musicbrainzId,
      ),
    });
  }
}
