import { readdir, readFile } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import * as z from 'zod';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import { SetupError } from '../../../server/environment';
import { findYouTubeId } from '../read/cells';
import { plainWords } from '../songs';
import { readJson } from '../webClient';
import type { FoundVideo } from './videoPack';

const contestantSchema = z.object({
  country: z.string(),
  song: z.string(),
  videoUrls: z.array(z.string()).nullish(),
});

type Contestant = z.infer<typeof contestantSchema>;

/** Each is `<year>/contestants/<name>/contestant.json`. The junior contest has another folder. */
async function listContestants(checkout: string) {
  const folder = join(checkout, 'data', 'senior');
  const names = await readdir(folder, { recursive: true }).catch(() => []);
  const files = names.filter(name => basename(name) === 'contestant.json').sort();
  if (files.length === 0) {
    throw new SetupError(
      `There is no contestant.json under ${folder}. Give the root of a checkout of EurovisionAPI/dataset.`,
    );
  }
  return files.map(file => ({ file, path: join(folder, file), year: Number(file.split(sep)[0]) }));
}

/** Until a contest has a winner, the data set's first videos are not of its stage. */
const wasStaged = (catalogue: Catalogue, year: number) =>
  catalogue
    .showsOf(year)
    .filter(show => show.kind === 'final')
    .some(final => catalogue.entriesOfShow(final.id).some(entry => entry.place === 1));

function lastPerformance(catalogue: Catalogue, year: number, { country, song }: Contestant) {
  const entries = catalogue.entriesOfNation(country).filter(entry => entry.year === year);
  const hasTwoSongs = entries.some(entry => entry.songNumber > 1);
  return entries
    .filter(entry => !hasTwoSongs || plainWords(entry.song) === plainWords(song))
    .findLast(entry => entry.status === 'competing');
}

/**
 * The performances that the catalogue lacks. In the data set, a song's first video is of the last
 * show that it was sung in; the others have no fixed meaning.
 */
export async function readPerformances(checkout: string, catalogue: Catalogue) {
  const videos: FoundVideo[] = [];
  const skipped = new Set<string>();

  for (const { file, path, year } of await listContestants(checkout)) {
    if (!wasStaged(catalogue, year)) {
      skipped.add(`${year}: the catalogue has no result for this year`);
      continue;
    }
    const contestant = readJson({ body: await readFile(path) }, contestantSchema);
    const entry = contestant && lastPerformance(catalogue, year, contestant);
    const youTubeId = findYouTubeId(contestant?.videoUrls?.[0] ?? '');
    if (!contestant) skipped.add(`${file}: not a contestant's record`);
    else if (!entry) skipped.add(`${file}: the catalogue has no such song`);
    else if (!youTubeId) skipped.add(`${file}: no YouTube video`);
    else {
      const show = catalogue.show(entry.showId)?.kind;
      // What is stored may be the operator's correction.
      const isStored = catalogue.videosOfSong(entry).some(video => video.show === show);
      if (!isStored) videos.push({ song: entry, kind: 'performance', show, youTubeId });
    }
  }
  return { videos, skipped: [...skipped] };
}
