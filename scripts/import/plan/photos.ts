import { contestId } from '../../../domain/catalogue/ids';
import type { Photo } from '../../../domain/catalogue/schemas';
import type { Problems } from '../problems';
import type { Pack, PackRow } from '../read/format';
import { songKey } from '../songs';
import { requireColumns, type Draft } from './draft';
import { findEntry } from './references';

/** Where the picture of each row will be served. */
export type PhotoUrls = Map<PackRow<'photos'>, string>;

export function applyPhotos(draft: Draft, pack: Pack, urls: PhotoUrls, problems: Problems): void {
  function photoAfter(row: PackRow<'photos'>, stored: Photo | null): Photo | null {
    if (row.remove) return null;
    const url = urls.get(row) ?? stored?.url ?? '';
    // Another picture must not inherit the credit of the one that it replaces.
    if (url !== stored?.url) requireColumns(row, problems);
    return {
      url,
      author: row.values.author ?? stored?.author ?? '',
      licence: row.values.licence ?? stored?.licence ?? '',
      source: row.values.source ?? stored?.source ?? '',
    };
  }

  // An artist has one photo, so of rows for several of their years the latest wins.
  for (const row of pack.photos.toSorted((a, b) => a.key.year - b.key.year)) {
    const { year, nation, song_number } = row.key;
    if (nation) {
      const song = { year, nationCode: nation, songNumber: song_number };
      const artist = draft.artists.get(findEntry(draft, song)?.artistId ?? '');
      if (artist) draft.artists.set(artist.id, { ...artist, photo: photoAfter(row, artist.photo) });
      else if (!row.remove) problems.add(row, 'nation', `${songKey(song)} has no entry`);
    } else {
      const id = contestId(year);
      const contest = draft.contests.get(id);
      if (contest) draft.contests.set(id, { ...contest, photo: photoAfter(row, contest.photo) });
      else if (!row.remove) problems.add(row, 'year', `there is no contest in ${year}`);
    }
  }
}
