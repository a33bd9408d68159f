import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { catalogueTablesSchema } from '../../domain/catalogue/schemas';
import { buildTables } from '../../domain/catalogue/sync';
import { applyPack } from '../../scripts/import/plan/applyPack';
import { createProblems } from '../../scripts/import/problems';
import { readPack } from '../../scripts/import/read/readPack';

/** What importing a pack into an empty catalogue would give, worked out with no database. */
export async function readPackTables(folder: string) {
  const problems = createProblems();
  const { pack } = await readPack(folder, problems);
  const { draft } = applyPack({}, pack, new Map(), problems);
  problems.throwIfAny();
  return catalogueTablesSchema.parse(buildTables(table => [...draft[table].values()]));
}

export const readShippedTables = () => readPackTables('data/catalogue');

/** Writes files, given by their paths, to a folder that goes when the test run ends. */
export async function writePack(files: Record<string, string | Uint8Array>) {
  const folder = await mkdtemp(join(tmpdir(), process.env.TEST_RUN ?? '', 'pack-'));
  for (const [name, contents] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), contents);
  }
  return folder;
}

/** A made-up contest after the shipped ones: a semi-final with no line-up, a final with no order. */
export const NEXT_CONTEST = {
  'contests.csv': 'year,host_city,host_country,venue\n2099,Tromsø,NO,Aurora Hall',
  'shows.csv': 'year,show,date\n2099,semi1,2099-05-12\n2099,final,2099-05-16',
  'entries.csv': `year,show,nation,artist,song
2099,final,SE,Saga Lind,Midnight Ferry
2099,final,AT,The Föhn,Warm Wind
2099,final,NO,Nordlys,"Green, Green Sky"`,
};
