import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { indexCatalogue } from '../../domain/catalogue/catalogue';
import { readTables } from '../../server/catalogue/tables';
import { migrate } from '../../server/db/migrate';
import { createPool } from '../../server/db/pool';
import { readEnvironment, SetupError } from '../../server/environment';
import { storageSchema } from '../../server/settings';
import { importPack } from './importPack';
import { describeImport } from './report';

const OPTIONS = {
  'dry-run': { type: 'boolean' },
  out: { type: 'string' },
} satisfies ParseArgsConfig['options'];

/** npm runs a script in the project's root, but a path is typed from where the operator stands. */
const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

/** The arguments that the import commands share. Any other gets the usage text. */
export function readArguments(usage: string) {
  try {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    return {
      paths: positionals.map(typedPath),
      out: values.out && typedPath(values.out),
      // Typed before `--`, the flag goes to npm, which passes it on only as this setting.
      dryRun: values['dry-run'] ?? process.env.npm_config_dry_run === 'true',
    };
  } catch {
    throw new SetupError(usage);
  }
}

function openDatabase(databaseUrl: string, mediaDir: string) {
  const pool = createPool(databaseUrl);
  return {
    async importAndReport(path: string, dryRun: boolean) {
      console.log(describeImport(await importPack(pool, path, { mediaDir, dryRun }), dryRun));
    },
    async readCatalogue() {
      const tables = await readTables(pool);
      if (tables.entries.length === 0) {
        throw new SetupError('The catalogue is empty. First run: npm run import -- data/catalogue');
      }
      return { tables, catalogue: indexCatalogue(tables) };
    },
    close: () => pool.end(),
  };
}

export type Database = ReturnType<typeof openDatabase>;

/** Lends a command the database that the settings name, with its tables up to date. */
export async function withDatabase(work: (database: Database) => Promise<void>): Promise<void> {
  const { DATABASE_URL, MEDIA_DIR } = readEnvironment(storageSchema, process.env);
  await migrate(DATABASE_URL);
  const database = openDatabase(DATABASE_URL, MEDIA_DIR);
  try {
    await work(database);
  } finally {
    await database.close();
  }
}
