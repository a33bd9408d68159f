import isEqual from 'lodash/isEqual.js';
import { shorten } from '../../../domain/text';
import type { Place, Problems } from '../problems';
import { CellError } from './cells';
import { parseCsv } from './csv';
import type { PackFile } from './files';
import { PACK_FORMAT, REMOVE_COLUMN, type Column, type PackRow } from './format';
import { readHeader } from './header';

const MAX_QUOTED_LENGTH = 60;

const quote = (text: string) => JSON.stringify(shorten(text, MAX_QUOTED_LENGTH));

/** The rows of one file. A row whose key cannot be read is reported and left out. */
export function readRows(text: string, packFile: PackFile, problems: Problems): PackRow[] {
  const header = readHeader(text, packFile, problems);
  if (!header) return [];

  const { file, table } = packFile;
  const { columns, headings, delimiter } = header;
  const keyColumns = Object.entries<Column>({ ...PACK_FORMAT[table].key, ...REMOVE_COLUMN });
  const valueColumns = Object.entries<Column>(PACK_FORMAT[table].values).filter(([name]) =>
    columns.includes(name),
  );

  function readCells(place: Place, cells: string[], wanted: [string, Column][]) {
    const values: Record<string, unknown> = {};
    for (const [name, { read, blank }] of wanted) {
      const cell = cells[columns.indexOf(name)] ?? '';
      try {
        if (cell) values[name] = read(cell);
        else if (blank !== undefined) values[name] = blank;
        else problems.add(place, name, 'must not be blank');
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        problems.add(place, name, `${quote(cell)} ${error.message}`);
      }
    }
    return values;
  }

  return parseCsv(text, delimiter).flatMap(({ line, cells, hasBadQuotes }) => {
    // Sheets pasted one below the other repeat their header.
    if (line <= header.line || isEqual(cells, headings)) return [];
    const place = { file, line };

    if (hasBadQuotes) {
      const column =
        columns[cells.findIndex(cell => cell.includes('"'))] ?? columns[cells.length - 1];
      const reason = 'has a quotation mark that is not closed. Write one inside a cell as ""';
      problems.add(place, column, reason);
      return [];
    }
    const stray = cells.findIndex((cell, index) => cell && !headings[index]);
    if (stray >= 0) {
      const reason = `has no heading. If a cell holds ${quote(delimiter)}, put the cell in quotation marks`;
      problems.add(place, String(stray + 1), reason);
      return [];
    }

    const identity = readCells(place, cells, keyColumns);
    const { remove, ...key } = identity;
    const values = remove ? {} : readCells(place, cells, valueColumns);
    if (Object.keys(identity).length < keyColumns.length) return [];
    return [{ ...place, table, columns, key, values, remove } as PackRow];
  });
}
