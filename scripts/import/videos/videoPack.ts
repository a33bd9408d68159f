import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ShowKind, VideoKind } from '../../../domain/catalogue/schemas';
import { csvFile } from '../read/csv';
import type { Song } from '../songs';

export interface FoundVideo {
  song: Song;
  kind: VideoKind;
  show?: ShowKind;
  youTubeId: string;
  note?: string;
}

const HEADER = ['year', 'nation', 'song_number', 'kind', 'show', 'youtube_id', 'note'];

export const videosFileIn = (folder: string) => join(folder, 'videos.csv');

/** Writes addresses, not bare ids, so that the operator can open each from the spreadsheet. */
export async function writeVideoPack(folder: string, videos: FoundVideo[]): Promise<void> {
  const rows = videos.map(({ song, kind, show, youTubeId, note }) => {
    const address = `https://youtu.be/${youTubeId}`;
    return [song.year, song.nationCode, song.songNumber, kind, show, address, note];
  });
  await mkdir(folder, { recursive: true });
  await writeFile(videosFileIn(folder), csvFile(HEADER, rows));
}
