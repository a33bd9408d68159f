import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join, resolve, sep } from 'node:path';
import { SetupError } from '../../../server/environment';
import type { Problems } from '../problems';
import { squash } from './cells';
import { PACK_TABLES, type PackTable } from './format';

const CSV = /\.(csv|tsv)$/i;
/** What Excel calls a tab-separated file. */
const PLAIN_TEXT = /\.txt$/i;
const WORKBOOK = /\.(xlsx?|ods|numbers)$/i;
/** Hidden files, Excel's lock files and what macOS adds to an archive. */
const LITTER = /^(\.|~\$|__MACOSX$)/;

export const SAVE_AS_CSV = 'Save it from the spreadsheet as "CSV UTF-8"';

export interface PackFile {
  /** Relative to the pack's folder. */
  file: string;
  table: PackTable;
}

/** The last table in a name, as Google Sheets saves "Videos 2026 - entries.csv". */
function tableNamedIn(name: string): PackTable | undefined {
  const positions = PACK_TABLES.map(table => squash(name).lastIndexOf(squash(table)));
  const last = Math.max(...positions);
  return last < 0 ? undefined : PACK_TABLES[positions.indexOf(last)];
}

async function listFiles(path: string) {
  const found = await stat(path).catch(() => undefined);
  if (!found) throw new SetupError(`There is no folder or file at ${path}`);
  if (!found.isDirectory()) return { folder: dirname(path), names: [basename(path)] };
  const names = await readdir(path, { recursive: true });
  const isWanted = (name: string) => !name.split(sep).some(part => LITTER.test(part));
  return { folder: path, names: names.filter(isWanted).sort() };
}

/** Finds a pack's files. Each belongs to the table that it, or else its folder, is named for. */
export async function findPackFiles(path: string, problems: Problems) {
  const { folder, names } = await listFiles(resolve(path));
  const files: PackFile[] = [];

  for (const file of names) {
    const isTable = CSV.test(file) || (PLAIN_TEXT.test(file) && tableNamedIn(basename(file)));
    if (!isTable) continue;
    const table = tableNamedIn(join(basename(folder), file));
    if (table) files.push({ file, table });
    else problems.add({ file }, undefined, `must be named for one of ${PACK_TABLES.join(', ')}`);
  }

  for (const file of names.filter(name => WORKBOOK.test(name))) {
    const table = tableNamedIn(basename(file));
    const isExported = files.some(other => !table || other.table === table);
    if (!isExported) problems.add({ file }, undefined, `is a workbook. ${SAVE_AS_CSV}`);
  }

  if (files.length === 0) {
    problems.throwIfAny();
    throw new SetupError(`There is no CSV file in ${resolve(path)}`);
  }
  return { folder, files };
}
