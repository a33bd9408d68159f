import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { describePlace, type Problems } from '../problems';
import { findPackFiles, SAVE_AS_CSV, type PackFile } from './files';
import { PACK_TABLES, type Pack, type PackRow } from './format';
import { readRows } from './rows';

const MAX_FILE_MEGABYTES = 20;

async function readPackFile(folder: string, packFile: PackFile, problems: Problems) {
  const { file } = packFile;
  const path = join(folder, file);
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1e6) {
    problems.add({ file }, undefined, `is larger than ${MAX_FILE_MEGABYTES} MB. Split it`);
    return [];
  }

  const text = new TextDecoder().decode(await readFile(path));
  // Bytes that are not UTF-8 decode as U+FFFD, and UTF-16 is full of NULs.
  const damage = text.search(/[\ufffd\0]/);
  if (damage < 0) return readRows(text, packFile, problems);
  const line = text.slice(0, damage).split(/\r\n?|\n/).length;
  problems.add({ file, line }, undefined, `is not UTF-8 text. ${SAVE_AS_CSV}`);
  return [];
}

/** One file may give a line-up and another its results, but two rows must not disagree. */
function mergeRepeats(rows: PackRow[], problems: Problems): PackRow[] {
  const byKey = new Map<string, PackRow>();
  for (const row of rows) {
    const key = JSON.stringify(row.key).toLowerCase();
    const first = byKey.get(key);
    if (!first) {
      byKey.set(key, row);
      continue;
    }
    const earlier: Record<string, unknown> = { ...first.values, remove: first.remove };
    for (const [column, value] of Object.entries({ ...row.values, remove: row.remove })) {
      if (!(column in earlier) || earlier[column] === value) continue;
      const sameKey = `which has the same ${Object.keys(row.key).join(', ')}`;
      problems.add(row, column, `disagrees with ${describePlace(first)}, ${sameKey}`);
    }
    first.values = { ...row.values, ...first.values };
    first.columns = [...new Set([...first.columns, ...row.columns])];
  }
  return [...byKey.values()];
}

/** Reads a folder of CSV files, or one file, as far as it can be understood. */
export async function readPack(path: string, problems: Problems) {
  const { folder, files } = await findPackFiles(path, problems);
  const rowsByFile: PackRow[][] = [];
  for (const file of files) rowsByFile.push(await readPackFile(folder, file, problems));

  const rows = rowsByFile.flat();
  const tables = PACK_TABLES.map(table => {
    const rowsOfTable = rows.filter(row => row.table === table);
    return [table, mergeRepeats(rowsOfTable, problems)];
  });
  return { folder, pack: Object.fromEntries(tables) as Pack };
}
