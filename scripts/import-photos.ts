import { resolve } from 'node:path';
import * as z from 'zod';
import { readEnvironment, runCommand, SetupError } from '../server/environment';
import { readArguments, withDatabase } from './import/command';
import { fetchPhotos } from './import/photos/fetchPhotos';
import { openPhotoPack } from './import/photos/photoPack';
import { listSubjects } from './import/photos/subjects';
import { connectToWikipedia } from './import/photos/wikipedia';

const USAGE = `Usage: npm run import:photos -- [--out <folder>] [--dry-run]
Fetches free photos of the artists and venues that have none into a pack, and imports them.
Run it again to carry on after a stop. With --dry-run it fills the pack but imports nothing.`;

const wikipediaSchema = z.object({
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  WIKIPEDIA_API_URL: z.url().default('https://en.wikipedia.org/w/api.php'),
});

await runCommand(async () => {
  const { paths, out, dryRun } = readArguments(USAGE);
  if (paths.length > 0) throw new SetupError(USAGE);
  const settings = readEnvironment(wikipediaSchema, process.env);
  const wikipedia = connectToWikipedia({
    apiUrl: settings.WIKIPEDIA_API_URL,
    contactEmail: settings.OPERATOR_EMAIL,
    progress: console.log,
  });

  await withDatabase(async database => {
    const { catalogue, tables } = await database.readCatalogue();
    const subjects = listSubjects(catalogue, tables.artists);
    const pack = await openPhotoPack(out ?? resolve('packs/wikimedia'));
    await fetchPhotos(subjects, pack, wikipedia, console.log);
    await pack.withRowsOf(subjects, file => database.importAndReport(file, dryRun));
  });
});
