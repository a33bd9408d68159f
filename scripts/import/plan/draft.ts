import { v5 as uuidFromName } from 'uuid';
import { rowId, TABLE_NAMES, type TableName } from '../../../domain/catalogue/sync';
import type { StoredTables } from '../../../server/catalogue/tables';
import type { Problems } from '../problems';
import { PACK_FORMAT, requiredColumns, type PackRow } from '../read/format';

const ID_NAMESPACE = '6f0c1d0e-52b7-4c0a-9a55-3d1f7be1a9c4';

/** The catalogue as the import will leave it, by id. Rows are replaced, never changed in place. */
export type Draft = { [Table in TableName]: Map<string, StoredTables[Table][number]> };

export function draftOf(tables: Partial<StoredTables>): Draft {
  const byId = (table: TableName) => new Map(tables[table]?.map(row => [rowId(row), row]));
  return Object.fromEntries(TABLE_NAMES.map(table => [table, byId(table)])) as Draft;
}

/** An id that is the same in every database, whatever the letter case of its parts. */
export function idFrom(...parts: (string | number | null)[]): string {
  return uuidFromName(parts.join('/').toLowerCase(), ID_NAMESPACE);
}

/** A cell's value, which may be a blank's `null`. Without the column, what is stored stays. */
export function cellOr<Value>(cell: Value | undefined, stored: Value | undefined): Value | null {
  return cell === undefined ? (stored ?? null) : cell;
}

/**
 * Removes, corrects or adds the row that a pack's row names. A new row that lacks a column is
 * reported but still drafted, so that the rows that refer to it are not blamed too.
 */
export function applyRow<Row>(
  table: Map<string, Row>,
  id: string,
  row: PackRow,
  problems: Problems,
  build: (stored: Row | undefined) => Row,
): void {
  if (row.remove) {
    table.delete(id);
    return;
  }
  const stored = table.get(id);
  if (!stored) requireColumns(row, problems);
  table.set(id, build(stored));
}

export function requireColumns(row: PackRow, problems: Problems): void {
  const missing = requiredColumns(PACK_FORMAT[row.table].values).filter(
    column => !row.columns.includes(column),
  );
  for (const column of missing) {
    problems.add(row, column, 'is needed, because this row is not in the catalogue yet');
  }
}
