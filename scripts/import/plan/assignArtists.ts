import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import type { EntryRow } from '../../../domain/catalogue/schemas';
import type { Problems } from '../problems';
import type { Pack, PackRow } from '../read/format';
import { songKey } from '../songs';
import { idFrom, type Draft } from './draft';
import { entryIdOf } from './record';

const billing = (entry: EntryRow) => entry.artistName.toLowerCase();

/** An artist with no key goes by their name, so the key "ABBA" means the band already stored. */
function ensureArtist(draft: Draft, name: string, typedKey: string | null): string {
  // A Wikipedia address spells its title with underscores.
  const key = typedKey?.replaceAll('_', ' ');
  const id = idFrom('artist', key ?? name);
  const artist = draft.artists.get(id) ?? { id, name, key: null, musicbrainzId: null, photo: null };
  draft.artists.set(id, key ? { ...artist, key } : artist);
  return id;
}

/** Whether a row with no key leaves a stored entry with the artist that it has. */
function keepsArtist(row: PackRow<'entries'>, entry: EntryRow, stored: Draft, keyed: Set<string>) {
  const before = stored.entries.get(entry.id);
  if (!before) return false;
  const isBilledAsBefore = billing(before) === billing(entry);
  if (stored.artists.get(before.artistId)?.key) {
    return isBilledAsBefore || row.values.artist_key === undefined;
  }
  return isBilledAsBefore && !keyed.has(billing(entry));
}

/** Gives each entry of the pack its artist: by key, or else the only one billed under that name. */
export function assignArtists(draft: Draft, stored: Draft, pack: Pack, problems: Problems): void {
  const assign = (entry: EntryRow, artistId: string) =>
    draft.entries.set(entry.id, { ...entry, artistId });
  const rows = pack.entries.flatMap(row => {
    const entry = draft.entries.get(entryIdOf(row));
    return entry ? [{ row, entry, key: row.values.artist_key }] : [];
  });

  const keyedBillings = new Set<string>();
  for (const { entry, key } of rows) {
    if (!key) continue;
    assign(entry, ensureArtist(draft, entry.artistName, key));
    keyedBillings.add(billing(entry));
  }

  const open = rows.filter(
    ({ row, entry, key }) => !key && !keepsArtist(row, entry, stored, keyedBillings),
  );
  const openIds = new Set(open.map(({ entry }) => entry.id));
  const settled = [...draft.entries.values()].filter(entry => !openIds.has(entry.id));
  const settledByBilling = new Map(Object.entries(groupBy(settled, billing)));

  for (const { row, entry } of open) {
    const billedAlike = settledByBilling.get(billing(entry)) ?? [];
    const sameSong = billedAlike.find(other => songKey(other) === songKey(entry));
    const artistIds = uniq((sameSong ? [sameSong] : billedAlike).map(other => other.artistId));
    if (artistIds.length > 1) {
      const keys = artistIds
        .map(id => `"${draft.artists.get(id)?.key ?? entry.artistName}"`)
        .sort();
      const cause = `is needed, because several artists are billed as "${entry.artistName}"`;
      problems.add(row, 'artist_key', `${cause}. Give ${keys.join(' or ')}, or a new artist's key`);
    }
    assign(entry, artistIds[0] ?? ensureArtist(draft, entry.artistName, null));
  }
}
