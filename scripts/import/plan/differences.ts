import isEqual from 'lodash/isEqual.js';
import type { CatalogueRow, TableName } from '../../../domain/catalogue/sync';
import { storedFields } from '../../../server/catalogue/tables';
import type { Draft } from './draft';

/** Each table comes after those that it refers to. */
const TABLES_IN_ORDER: TableName[] = [
  'nations',
  'contests',
  'shows',
  'artists',
  'entries',
  'videos',
  'fanClubs',
];

export interface FieldChange {
  field: string;
  before: unknown;
  after: unknown;
}

export interface TableDifference {
  table: TableName;
  added: CatalogueRow[];
  changed: { row: CatalogueRow; fields: FieldChange[] }[];
  removed: CatalogueRow[];
}

type Fields = Record<string, unknown>;

function changedFields(fields: string[], before: Fields, after: Fields): FieldChange[] {
  return fields
    .filter(field => !isEqual(before[field], after[field]))
    .map(field => ({ field, before: before[field], after: after[field] }));
}

function compareTable(
  table: TableName,
  stored: Map<string, CatalogueRow>,
  draft: Map<string, CatalogueRow>,
): TableDifference {
  const difference: TableDifference = { table, added: [], changed: [], removed: [] };
  const allFields = storedFields(table);
  for (const [id, row] of draft) {
    const before = stored.get(id);
    const fields = before ? changedFields(allFields, before, row) : [];
    if (!before) difference.added.push(row);
    if (fields.length > 0) difference.changed.push({ row, fields });
  }
  for (const [id, row] of stored) if (!draft.has(id)) difference.removed.push(row);
  return difference;
}

/** The tables that differ, in an order in which their rows can be added. */
export function findDifferences(stored: Draft, draft: Draft): TableDifference[] {
  return TABLES_IN_ORDER.map(table => compareTable(table, stored[table], draft[table])).filter(
    ({ added, changed, removed }) => added.length + changed.length + removed.length > 0,
  );
}
