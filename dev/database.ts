import { fileURLToPath } from 'node:url';
import { DatabaseError, escapeIdentifier } from 'pg';
import { importPack } from '../scripts/import/importPack';
import { withConnection } from '../server/db/connection';
import { migrate } from '../server/db/migrate';
import { createPool } from '../server/db/pool';
import { SetupError } from '../server/environment';

const CATALOGUE_DIR = fileURLToPath(new URL('../data/catalogue', import.meta.url));
const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export function siblingDatabase(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    return await withConnection(databaseUrl, () => Promise.resolve(true));
  } catch (error) {
    const cause = error instanceof SetupError ? error.cause : undefined;
    if (cause instanceof DatabaseError && cause.code === NO_SUCH_DATABASE) return false;
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) return;
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withConnection(siblingDatabase(databaseUrl, 'postgres'), client =>
    client.query(`CREATE DATABASE ${escapeIdentifier(name)}`).catch((error: Error) => {
      throw new SetupError(
        `The database "${name}" is missing and could not be created (${error.message}).\n` +
          `Create it as an administrator: createdb --owner ${client.user} ${name}`,
      );
    }),
  );
}

/** Migrates, then imports the catalogue and any further packs. */
export async function fillDatabase(databaseUrl: string, mediaDir: string, packs: string[] = []) {
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    for (const folder of [CATALOGUE_DIR, ...packs]) await importPack(pool, folder, { mediaDir });
  } finally {
    await pool.end();
  }
}
