import { existsSync } from 'node:fs';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import { SetupError } from '../../../server/environment';
import { songKey } from '../songs';
import { titleMatcher } from './matchTitles';
import { videosFileIn, writeVideoPack, type FoundVideo } from './videoPack';
import { connectToYouTube, type YouTubeOptions } from './youTube';

const slotOf = ({ song, kind }: FoundVideo) => `${songKey(song)} ${kind}`;

/** Writes a pack of the official channel's music videos and national-final performances. */
export async function writeChannelPack(
  catalogue: Catalogue,
  folder: string,
  options: YouTubeOptions,
) {
  const file = videosFileIn(folder);
  if (existsSync(file)) {
    throw new SetupError(`${file} is there already. Move it, or name another folder with --out.`);
  }

  const youTube = connectToYouTube(options);
  const uploads = await youTube.officialUploads();
  const matchTitle = titleMatcher(catalogue);
  const matches = uploads.flatMap(({ id, title }): FoundVideo[] => {
    const match = matchTitle(title);
    if (!match) return [];
    const stored = catalogue.videosOfSong(match.song).find(video => video.kind === match.kind);
    const replaces = stored && stored.providerVideoId !== id ? stored.providerVideoId : undefined;
    // The title goes in a note, which is not imported: YouTube lets its data be kept for 30 days.
    return [
      { ...match, youTubeId: id, note: replaces ? `${title} (replaces ${replaces})` : title },
    ];
  });

  const playable = await youTube.playable(matches.map(video => video.youTubeId));
  const newest = uniqBy(
    matches.filter(video => playable.has(video.youTubeId)),
    slotOf,
  );
  await writeVideoPack(folder, sortBy(newest, slotOf));
  return { file, uploadCount: uploads.length, matchCount: newest.length };
}
