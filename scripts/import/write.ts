import chunk from 'lodash/chunk.js';
import snakeCase from 'lodash/snakeCase.js';
import { rowId, type CatalogueRow, type TableName } from '../../domain/catalogue/sync';
import { idColumn, readVersion, storedFields } from '../../server/catalogue/tables';
import { publish } from '../../server/cluster/events';
import type { Queryable } from '../../server/db/pool';
import type { TableDifference } from './plan/differences';

const ROWS_PER_STATEMENT = 5000;

async function upsertRows(db: Queryable, table: TableName, rows: CatalogueRow[], version: number) {
  const fields = [...storedFields(table), 'changedAt'];
  const columns = fields.map(field => [snakeCase(field), field] as const);
  const records = rows.map(row => {
    const stamped: Record<string, unknown> = { ...row, changedAt: version };
    return Object.fromEntries(columns.map(([column, field]) => [column, stamped[field]]));
  });
  await db.query(
    `INSERT INTO ${snakeCase(table)}
     SELECT * FROM json_populate_recordset(NULL::${snakeCase(table)}, $1)
     ON CONFLICT (${idColumn(table)}) DO UPDATE
     SET ${columns.map(([column]) => `${column} = excluded.${column}`).join(', ')}`,
    [JSON.stringify(records)],
  );
  await db.query('DELETE FROM catalogue_removals WHERE table_name = $1 AND id = ANY($2)', [
    table,
    rows.map(rowId),
  ]);
}

async function removeRows(db: Queryable, table: TableName, ids: string[], version: number) {
  await db.query(`DELETE FROM ${snakeCase(table)} WHERE ${idColumn(table)} = ANY($1)`, [ids]);
  await db.query(
    `INSERT INTO catalogue_removals (table_name, id, changed_at)
     SELECT $1, unnest($2::text[]), $3`,
    [table, ids, version],
  );
}

/** Stores a new version, and tells the running servers once the transaction commits. */
export async function writeDifferences(db: Queryable, differences: TableDifference[]) {
  // Later than the last version whatever the clock says, or devices would never ask for it.
  const version = Math.max(Date.now(), (await readVersion(db)) + 1);
  await db.query('INSERT INTO catalogue_versions (changed_at) VALUES ($1)', [version]);

  for (const { table, added, changed } of differences) {
    const rows = [...added, ...changed.map(({ row }) => row)];
    for (const batch of chunk(rows, ROWS_PER_STATEMENT))
      await upsertRows(db, table, batch, version);
  }
  for (const { table, removed } of differences.toReversed()) {
    if (removed.length > 0) await removeRows(db, table, removed.map(rowId), version);
  }
  await publish(db, 'catalogueChanged', null);
}
