import Papa from 'papaparse';
import { tidyLine } from '../../../domain/text';

export const DELIMITERS = [',', ';', '\t'] as const;

/** The apostrophe that keeps a spreadsheet from reading text, such as `-2cZ`, as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@])/;

export interface CsvRecord {
  /** Where the record begins. A quoted cell may run over several lines. */
  line: number;
  cells: string[];
  hasBadQuotes: boolean;
}

/** Papa Parse sees a quoted cell only if no space comes before it. */
function dropSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

/** The records that hold something, with their cells tidied. */
export function parseCsv(text: string, delimiter: string, maxRecords?: number): CsvRecord[] {
  const source = dropSpacesBeforeQuotes(text.replace(/\r\n?/g, '\n'), delimiter);
  const records: CsvRecord[] = [];
  let line = 1;
  let offset = 0;

  Papa.parse<string[]>(source, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const cells = data.map(cell => tidyLine(cell).replace(FORMULA_GUARD, ''));
      if (cells.some(Boolean)) records.push({ line, cells, hasBadQuotes: errors.length > 0 });
      if (records.length === maxRecords) parser.abort();
      line += source.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
  return records;
}

/** For a spreadsheet: no cell runs as a formula, and the byte-order mark tells Excel it is UTF-8. */
export function csvFile(header: string[], rows: unknown[][]): string {
  const lines = Papa.unparse([header, ...rows], { escapeFormulae: true, newline: '\n' });
  return `${Papa.BYTE_ORDER_MARK}${lines}\n`;
}
