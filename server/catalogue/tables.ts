import snakeCase from 'lodash/snakeCase.js';
import {
  catalogueTablesSchema,
  type Artist,
  type CatalogueTables,
} from '../../domain/catalogue/schemas';
import { TABLE_NAMES, type TableName } from '../../domain/catalogue/sync';
import { onlyRow, type Queryable } from '../db/pool';

/** The key tells namesakes apart at import. The app has no use for it. */
export interface StoredArtist extends Artist {
  key: string | null;
}

export interface StoredTables extends CatalogueTables {
  artists: StoredArtist[];
}

export type StampedTables = {
  [Table in TableName]: (StoredTables[Table][number] & { changedAt: number })[];
};

const sentFields = (table: TableName) =>
  Object.keys(catalogueTablesSchema.shape[table].element.shape);

/** In SQL, tables and columns have the same names in snake case. */
export const storedFields = (table: TableName) =>
  table === 'artists' ? [...sentFields(table), 'key'] : sentFields(table);

export const idColumn = (table: TableName) => (table === 'nations' ? 'code' : 'id');

export async function readVersion(db: Queryable): Promise<number> {
  const result = await db.query<{ version: number }>(
    'SELECT coalesce(max(changed_at), 0) AS version FROM catalogue_versions',
  );
  return onlyRow(result).version;
}

export async function readTables(db: Queryable): Promise<StampedTables> {
  const tables: Partial<Record<TableName, unknown[]>> = {};
  for (const table of TABLE_NAMES) {
    const columns = storedFields(table).map(field => `${snakeCase(field)} AS "${field}"`);
    const { rows } = await db.query(
      `SELECT ${columns.join(', ')}, changed_at AS "changedAt"
       FROM ${snakeCase(table)} ORDER BY ${idColumn(table)}`,
    );
    tables[table] = rows;
  }
  return tables as StampedTables;
}
