import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Client } from 'pg';
import { SetupError } from '../environment';
import { withConnection } from './connection';
import { onlyRow } from './pool';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

/** Since PostgreSQL 15, only a database's owner has this privilege by default. */
async function requireCreatePrivilege(client: Client): Promise<void> {
  const result = await client.query<{ canCreate: boolean }>(
    `SELECT has_schema_privilege('public', 'CREATE') AS "canCreate"`,
  );
  if (onlyRow(result).canCreate) return;
  const { user, database } = client;
  throw new SetupError(
    `The user "${user}" may not create tables in the database "${database}".\n` +
      `Run this as an administrator: ALTER DATABASE "${database}" OWNER TO "${user}";`,
  );
}

/** Applies all missing migrations or none, and names them. Processes wait their turn. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const applied = await withConnection(databaseUrl, async dbClient => {
    await requireCreatePrivilege(dbClient);
    return runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      checkOrder: false,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  });
  return applied.map(migration => migration.name);
}
