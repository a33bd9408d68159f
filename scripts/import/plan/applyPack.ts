import type { StoredTables } from '../../../server/catalogue/tables';
import type { Problems } from '../problems';
import type { Pack } from '../read/format';
import { settleArtists } from './artists';
import { assignArtists } from './assignArtists';
import { draftOf } from './draft';
import { applyPhotos, type PhotoUrls } from './photos';
import {
  applyContests,
  applyEntries,
  applyFanClubs,
  applyNations,
  applyShows,
  applyVideos,
} from './record';
import { checkReferences, checkRemovals, checkRunningOrders, findEntry } from './references';

/** Works out, in memory, what the catalogue becomes. The draft holds only if there is no problem. */
export function applyPack(
  tables: Partial<StoredTables>,
  pack: Pack,
  photoUrls: PhotoUrls,
  problems: Problems,
) {
  const stored = draftOf(tables);
  const draft = draftOf(tables);

  applyNations(draft, pack, problems);
  applyContests(draft, pack, problems);
  applyShows(draft, pack, problems);
  applyEntries(draft, pack, problems);
  assignArtists(draft, stored, pack, problems);
  settleArtists(draft, stored, pack, problems);
  applyVideos(draft, pack, problems);
  applyFanClubs(draft, pack, problems);
  applyPhotos(draft, pack, photoUrls, problems);

  // A video goes with the entry that it shows.
  for (const [id, video] of draft.videos) {
    if (!findEntry(draft, video, video.show)) draft.videos.delete(id);
  }

  checkReferences(draft, pack, problems);
  checkRemovals(draft, pack, problems);
  checkRunningOrders(draft, pack, problems);
  return { stored, draft };
}
