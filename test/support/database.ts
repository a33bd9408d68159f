import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Client } from 'pg';
import { fillDatabase, siblingDatabase } from '../../dev/database';
import { HOUR_MS } from '../../domain/time';
import { withConnection } from '../../server/db/connection';
import { migrate } from '../../server/db/migrate';
import { loadEnvFile, readEnvironment } from '../../server/environment';
import { storageSchema } from '../../server/settings';

const PREFIX = 'sofajury_test_';
/** Databases of a run this old were left by one that was killed. */
const ABANDONED_AFTER_MS = 2 * HOUR_MS;

/** What a new database holds: nothing, the tables, or the tables and the shipped catalogue. */
export type Contents = 'nothing' | 'tables' | 'catalogue';

const urlOf = (name: string) =>
  siblingDatabase(readEnvironment(storageSchema, process.env).DATABASE_URL, name);
const asAdmin = (work: (admin: Client) => Promise<unknown>) =>
  withConnection(urlOf('postgres'), work);
const drop = (admin: Client, name: string) =>
  admin.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

function runName() {
  const name = process.env.TEST_RUN;
  if (!name) throw new Error('Call beginTestRun before making test databases');
  return name;
}

/** A scratch folder that goes when the run ends. */
export const runFolder = () => join(tmpdir(), runName());

/** Names this run for its workers. Resolves to the function that removes all that it made. */
export async function beginTestRun() {
  loadEnvFile();
  const run = `${PREFIX}${Date.now()}_${randomBytes(3).toString('hex')}`;
  process.env.TEST_RUN = run;
  const folder = runFolder();
  await mkdir(folder);

  return async () => {
    await rm(folder, { recursive: true, force: true });
    await asAdmin(async admin => {
      const { rows } = await admin.query(
        `SELECT datname FROM pg_database
         WHERE starts_with(datname, $1) OR substring(datname FROM $2)::bigint < $3`,
        [run, `^${PREFIX}(\\d{13})_`, Date.now() - ABANDONED_AFTER_MS],
      );
      for (const { datname } of rows) await drop(admin, datname);
    }).catch(() => {
      // Tests that need no database pass without one, and the others have already said what is wrong.
    });
  };
}

/** The first worker to need the catalogue imports it, and the others wait for that. */
async function catalogueTemplate(admin: Client) {
  const template = `${runName()}_template`;
  await admin.query('SELECT pg_advisory_lock(hashtext($1))', [template]);
  const found = await admin.query('SELECT FROM pg_database WHERE datname = $1', [template]);
  if (found.rowCount === 0) {
    const draft = `${runName()}_draft`;
    await drop(admin, draft);
    await admin.query(`CREATE DATABASE ${draft}`);
    await fillDatabase(urlOf(draft), join(runFolder(), 'media'));
    await admin.query(`ALTER DATABASE ${draft} RENAME TO ${template}`);
  }
  await admin.query('SELECT pg_advisory_unlock_all()');
  return template;
}

export async function createTestDatabase(contents: Contents = 'catalogue') {
  const name = `${runName()}_${randomBytes(4).toString('hex')}`;
  await asAdmin(async admin => {
    const template = contents === 'catalogue' ? await catalogueTemplate(admin) : 'template1';
    await admin.query(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  });
  if (contents === 'tables') await migrate(urlOf(name));

  return {
    url: urlOf(name),
    drop: () => asAdmin(admin => drop(admin, name)),
    /** An outage of this database alone: its connections are cut and new ones refused. */
    goDown: () =>
      asAdmin(async admin => {
        await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
        await admin.query(
          'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
          [name],
        );
      }),
    comeBack: () => asAdmin(admin => admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`)),
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
