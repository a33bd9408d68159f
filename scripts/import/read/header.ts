import maxBy from 'lodash/maxBy.js';
import type { Problems } from '../problems';
import { squash } from './cells';
import { DELIMITERS, parseCsv } from './csv';
import type { PackFile } from './files';
import { NOTE_COLUMN, PACK_FORMAT, REMOVE_COLUMN, requiredColumns, type PackTable } from './format';

/** How far down a file its header is looked for. */
const MAX_TITLE_ROWS = 20;

const NOTE_HEADING = /^(note|comment|remark)/;

const OTHER_SPELLINGS = new Map([
  ['canceled', 'cancelled'],
  ['license', 'licence'],
]);

function listColumns(table: PackTable): string[] {
  const { key, values } = PACK_FORMAT[table];
  return [...Object.keys({ ...key, ...values, ...REMOVE_COLUMN }), NOTE_COLUMN];
}

function findColumn(heading: string, knownColumns: string[]): string | undefined {
  const spelling = OTHER_SPELLINGS.get(squash(heading)) ?? squash(heading);
  if (NOTE_HEADING.test(spelling)) return NOTE_COLUMN;
  return knownColumns.find(column => squash(column) === spelling);
}

/** The row and the delimiter that give the most known columns. */
function findHeader(text: string, known: string[]) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseCsv(text, delimiter, MAX_TITLE_ROWS).map(({ line, cells }) => {
      const columns = cells.map(heading => findColumn(heading, known) ?? '');
      return { delimiter, line, headings: cells, columns };
    }),
  );
  const header = maxBy(candidates, ({ columns }) => columns.filter(Boolean).length);
  return header?.columns.some(Boolean) ? header : undefined;
}

/** Returns the header of `text`, or undefined if there is none or it lacks a key column. */
export function readHeader(text: string, { file, table }: PackFile, problems: Problems) {
  const known = listColumns(table);
  const header = findHeader(text, known);
  const expected = `The columns of ${table} are ${known.join(', ')}`;
  if (!header) {
    const reason = `has no header row, split by commas, semicolons or tabs. ${expected}`;
    problems.add({ file }, undefined, reason);
    return undefined;
  }

  const location = { file, line: header.line };
  header.headings.forEach((heading, index) => {
    const column = header.columns[index];
    if (!heading || column === NOTE_COLUMN) return;
    if (!column) {
      const hint = `Correct it, or begin it with "${NOTE_COLUMN}" to have it skipped`;
      problems.add(location, heading, `is not a known column. ${hint}. ${expected}`);
    } else if (header.columns.indexOf(column) < index)
      problems.add(location, column, 'comes twice');
  });

  const missing = requiredColumns(PACK_FORMAT[table].key).filter(
    column => !header.columns.includes(column),
  );
  for (const column of missing) {
    problems.add(location, column, 'is missing, and is needed to tell which row is meant');
  }
  return missing.length === 0 ? header : undefined;
}
