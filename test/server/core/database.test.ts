import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing } from '../../../dev/database';
import { freePort } from '../../../dev/freePort';
import { withConnection } from '../../../server/db/connection';
import { isDatabaseFault } from '../../../server/db/faults';
import { migrate } from '../../../server/db/migrate';
import { createPool, transaction } from '../../../server/db/pool';
import { createTestDatabase } from '../../support/database';

async function emptyDatabase() {
  const database = await createTestDatabase('nothing');
  onTestFinished(database.drop);
  return database;
}

test('processes that start together apply each migration once', async () => {
  const { url } = await emptyDatabase();
  const applied = await Promise.all([migrate(url), migrate(url), migrate(url)]);
  expect(applied.flat().map(name => `${name}.sql`)).toEqual(readdirSync('server/migrations'));
});

test('a connection lost in a transaction is a database fault, and the pool recovers', async () => {
  const pool = createPool((await emptyDatabase()).url, 1);
  const error = await transaction(pool, db =>
    db.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  ).catch(fault => fault);

  expect(isDatabaseFault(error)).toBe(true);
  expect(isDatabaseFault(await pool.query('SELEC').catch(fault => fault))).toBe(false);
  const { rows } = await pool.query(`SELECT date '2025-05-17' AS day, count(*)`);
  expect(rows).toEqual([{ day: '2025-05-17', count: 1 }]);
  await pool.end();
});

test('the dev database is made when missing and kept when not', async () => {
  const { url, drop } = await emptyDatabase();
  await drop();
  await createDatabaseIfMissing(url);
  expect(await migrate(url)).not.toEqual([]);
  await createDatabaseIfMissing(url);
  expect(await migrate(url)).toEqual([]);
});

test('says how to fix a database that cannot be reached', async () => {
  const port = await freePort();
  await expect(migrate(`postgres://anna:secret@127.0.0.1:${port}/x`)).rejects.toThrow(
    `PostgreSQL cannot be reached at 127.0.0.1:${port}.\nStart it, or`,
  );
});

test('says how to fix a refused login', async () => {
  const url = new URL((await emptyDatabase()).url);
  url.username = 'nobody_by_this_name';
  await expect(migrate(url.href)).rejects.toThrow(
    /refused the login as "nobody_by_this_name".*DATABASE_URL=/s,
  );
});

test('says how to fix a user without the CREATE privilege', async () => {
  const url = new URL((await emptyDatabase()).url);
  await withConnection(url.href, client =>
    client.query('REVOKE CREATE ON SCHEMA public FROM PUBLIC'),
  );
  // A built-in role, so that the test adds none to the cluster.
  url.searchParams.set('options', '--role=pg_monitor');
  await expect(migrate(url.href)).rejects.toThrow(/may not create tables.*ALTER DATABASE/s);
});
