import { runCommand, SetupError } from '../server/environment';
import { readArguments, withDatabase } from './import/command';

const USAGE = `Usage: npm run import -- <folder or CSV file> [--dry-run]
Loads a pack into the catalogue. docs/catalogue.md describes the format.`;

await runCommand(async () => {
  const { paths, out, dryRun } = readArguments(USAGE);
  const [path] = paths;
  if (!path || paths.length > 1 || out) throw new SetupError(USAGE);
  await withDatabase(database => database.importAndReport(path, dryRun));
});
