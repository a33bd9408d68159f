import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { withConnection } from './connection';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies all missing migrations or none, and names them. Processes wait their turn. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const applied = await withConnection(databaseUrl, dbClient =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      checkOrder: false,
      advisoryLockMode: 'wait',
      log: () => {},
    }),
  );
  return applied.map(migration => migration.name);
}
