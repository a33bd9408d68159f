import * as z from 'zod';
import { catalogueTablesSchema, type CatalogueTables } from './schemas';

export const tableNameSchema = catalogueTablesSchema.keyof();
export const TABLE_NAMES = tableNameSchema.options;
export type TableName = keyof CatalogueTables;
export type CatalogueRow = CatalogueTables[TableName][number];

/** The time of an import in milliseconds, which names a version. An empty catalogue has 0. */
const versionSchema = z.int().min(0);

export const snapshotSchema = z.object({
  changedAt: versionSchema,
  tables: catalogueTablesSchema,
});

export const changesSchema = z.object({
  /** The version that was current at the time asked for. The changes apply to no other. */
  from: versionSchema,
  changedAt: versionSchema,
  changed: catalogueTablesSchema,
  removed: z.record(z.string(), z.array(z.string())),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type Changes = z.infer<typeof changesSchema>;

export const rowId = (row: CatalogueRow) => ('id' in row ? row.id : row.code);

/** Builds every table. `rowsOf` must give rows of the table that it is asked for. */
export function buildTables(rowsOf: (table: TableName) => CatalogueRow[]): CatalogueTables {
  return Object.fromEntries(TABLE_NAMES.map(table => [table, rowsOf(table)])) as CatalogueTables;
}

/** The result equals the server's own snapshot, whose rows are in the order of their ids. */
export function applyChanges({ tables }: Snapshot, changes: Changes): Snapshot {
  return {
    changedAt: changes.changedAt,
    tables: buildTables(table => {
      const changed = changes.changed[table];
      const outdated = new Set([...changed.map(rowId), ...(changes.removed[table] ?? [])]);
      if (outdated.size === 0) return tables[table];
      const kept = tables[table].filter(row => !outdated.has(rowId(row)));
      return [...kept, ...changed].sort((a, b) => (rowId(a) < rowId(b) ? -1 : 1));
    }),
  };
}
