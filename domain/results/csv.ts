import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

/** Without it, Excel decodes the file as ANSI instead of UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * The delimiter is a semicolon when `decimalMark` is a comma, as spreadsheets in those locales
 * expect. A cell that would be evaluated as a formula is prefixed with an apostrophe.
 */
export function serializeCsv(rows: CsvRow[], decimalMark: '.' | ','): string {
  const localizedRows = rows.map(row =>
    row.map(cell => (typeof cell === 'number' ? String(cell).replace('.', decimalMark) : cell)),
  );
  const delimiter = decimalMark === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(localizedRows, { delimiter, escapeFormulae: true });
}
