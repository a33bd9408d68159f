import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import once from 'lodash/once.js';
import type { Pool } from 'pg';
import { indexCatalogue } from '../../domain/catalogue/catalogue';
import { catalogueTablesSchema } from '../../domain/catalogue/schemas';
import {
  buildTables,
  type Changes,
  type Snapshot,
  type TableName,
} from '../../domain/catalogue/sync';
import { transaction } from '../db/pool';
import { readTables } from './tables';

/** The highest quality saves a tenth more, but takes seconds. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

interface Removal {
  table: TableName;
  id: string;
  changedAt: number;
}

function readHistory(pool: Pool) {
  return transaction(pool, async db => {
    // Every query sees the same moment, even if an import commits between two of them.
    await db.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const versions = await db.query<{ changed_at: number }>(
      'SELECT changed_at FROM catalogue_versions ORDER BY changed_at',
    );
    const removals = await db.query<Removal>(
      'SELECT table_name AS "table", id, changed_at AS "changedAt" FROM catalogue_removals',
    );
    return {
      versions: versions.rows.map(row => row.changed_at),
      removals: removals.rows,
      stamped: await readTables(db),
    };
  });
}

/** The catalogue as it is now, with all that the API says about it. */
export async function loadVersion(pool: Pool) {
  const { versions, removals, stamped } = await readHistory(pool);
  const changedAt = versions.at(-1) ?? 0;
  const tables = catalogueTablesSchema.parse(stamped);
  const json = once(() => Buffer.from(JSON.stringify({ changedAt, tables } satisfies Snapshot)));

  function changesSince(since: number): Changes {
    const isNewer = (row: { changedAt: number }) => row.changedAt > since;
    const changed = buildTables(table => (since < changedAt ? stamped[table].filter(isNewer) : []));
    const removed: Changes['removed'] = {};
    for (const { table, id } of removals.filter(isNewer)) (removed[table] ??= []).push(id);
    return {
      from: versions.findLast(version => version <= since) ?? 0,
      changedAt,
      changed: catalogueTablesSchema.parse(changed),
      removed,
    };
  }

  return {
    changedAt,
    catalogue: indexCatalogue(tables),
    changesSince,
    /** The snapshot's body by content encoding. Each is made once, when first asked for. */
    snapshot: {
      identity: json,
      gzip: once(() => promisify(gzip)(json())),
      br: once(() => promisify(brotliCompress)(json(), BROTLI)),
    },
  };
}
