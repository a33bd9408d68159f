import lowerCase from 'lodash/lowerCase.js';
import upperFirst from 'lodash/upperFirst.js';
import { showId } from '../../domain/catalogue/ids';
import { SHOW_KINDS } from '../../domain/catalogue/schemas';
import type { CatalogueRow } from '../../domain/catalogue/sync';
import type { FieldChange, TableDifference } from './plan/differences';
import { songKey } from './songs';

/** A first import adds thousands of rows. What is changed or removed is always listed in full. */
const MAX_ADDITIONS_LISTED = 10;

function describeRow(row: CatalogueRow): string {
  if ('names' in row) return `${row.code} ${row.names.en}`;
  if ('hostCity' in row) return `${row.year} ${row.hostCity}`;
  if ('date' in row) return `${row.year} ${row.kind} on ${row.date}`;
  if ('providerVideoId' in row) return `${songKey(row)} ${row.kind} ${row.show ?? ''}`.trim();
  if ('name' in row) return row.name;
  const show = SHOW_KINDS.find(kind => showId(row.year, kind) === row.showId);
  return `${songKey(row)} ${show}, "${row.song}" by ${row.artistName}`;
}

function describeValue(value: unknown): string {
  if (value === null) return 'blank';
  return typeof value === 'object' ? `(${Object.values(value).join(', ')})` : JSON.stringify(value);
}

function describeChange({ field, before, after }: FieldChange): string {
  if (field === 'artistId') return 'moved to another artist';
  return `${lowerCase(field)} ${describeValue(before)} → ${describeValue(after)}`;
}

function describeTable({ table, added, changed, removed }: TableDifference): string[] {
  const counts = Object.entries({ added, changed, removed })
    .filter(([, rows]) => rows.length > 0)
    .map(([verb, rows]) => `${rows.length} ${verb}`);
  const unlisted = added.length - MAX_ADDITIONS_LISTED;
  return [
    `${upperFirst(lowerCase(table))}: ${counts.join(', ')}`,
    ...added.slice(0, MAX_ADDITIONS_LISTED).map(row => `  + ${describeRow(row)}`),
    ...(unlisted > 0 ? [`  + and ${unlisted} more`] : []),
    ...changed.map(
      ({ row, fields }) => `  ~ ${describeRow(row)}: ${fields.map(describeChange).join(', ')}`,
    ),
    ...removed.map(row => `  - ${describeRow(row)}`),
  ];
}

export function describeImport(differences: TableDifference[], dryRun: boolean): string {
  if (differences.length === 0) return 'Nothing to change: the catalogue already matches.';
  const outcome = dryRun ? 'Dry run: nothing was written.' : 'Imported.';
  return [...differences.flatMap(describeTable), outcome].join('\n');
}
