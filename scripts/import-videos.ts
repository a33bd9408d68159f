import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { readEnvironment, runCommand, SetupError } from '../server/environment';
import { readArguments, withDatabase } from './import/command';
import { countOf } from './import/problems';
import { writeChannelPack } from './import/videos/channel';
import { readPerformances } from './import/videos/dataset';
import { writeVideoPack } from './import/videos/videoPack';

const USAGE = `Usage:
  npm run import:videos -- <checkout of EurovisionAPI/dataset> [--dry-run]
    Loads a performance for every staged song that lacks one.
  YOUTUBE_API_KEY=<key> npm run import:videos -- [--out <folder>]
    Writes a pack of the official channel's music videos and national finals, for you to check.`;

const youTubeSchema = z.object({
  YOUTUBE_API_KEY: z.string().optional(),
  YOUTUBE_API_URL: z.url().default('https://www.googleapis.com/youtube/v3'),
});

function loadDataset(checkout: string, dryRun: boolean) {
  return withDatabase(async database => {
    const { catalogue } = await database.readCatalogue();
    const { videos, skipped } = await readPerformances(checkout, catalogue);
    for (const reason of skipped) console.log(`Skipped ${reason}`);

    const folder = await mkdtemp(join(tmpdir(), 'sofajury-'));
    try {
      await writeVideoPack(folder, videos);
      await database.importAndReport(folder, dryRun);
    } finally {
      await rm(folder, { recursive: true });
    }
  });
}

function readChannel(folder: string) {
  const settings = readEnvironment(youTubeSchema, process.env);
  const { YOUTUBE_API_KEY: apiKey, YOUTUBE_API_URL: apiUrl } = settings;
  if (!apiKey) throw new SetupError(USAGE);

  return withDatabase(async database => {
    const { catalogue } = await database.readCatalogue();
    const options = { apiUrl, apiKey, progress: console.log };
    const { file, uploadCount, matchCount } = await writeChannelPack(catalogue, folder, options);
    console.log(
      `Matched ${matchCount} of ${countOf(uploadCount, 'upload')}. Check ${file}, then run:`,
    );
    console.log(`  npm run import -- "${folder}"`);
  });
}

await runCommand(async () => {
  const { paths, out, dryRun } = readArguments(USAGE);
  const [checkout] = paths;
  if (paths.length > 1 || (checkout ? out : dryRun)) throw new SetupError(USAGE);
  await (checkout ? loadDataset(checkout, dryRun) : readChannel(out ?? resolve('packs/youtube')));
});
