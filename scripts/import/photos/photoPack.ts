import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createProblems } from '../problems';
import { csvFile } from '../read/csv';
import type { PackRow } from '../read/format';
import { readPack } from '../read/readPack';
import type { DownloadedPhoto } from './download';
import type { Subject } from './subjects';

type Row = Pick<PackRow<'photos'>, 'key' | 'values' | 'remove'>;

const HEADER = ['year', 'nation', 'song_number', 'file', 'author', 'licence', 'source', 'remove'];

const nameOf = ({ key }: Pick<Row, 'key'>) =>
  key.nation ? `${key.year}-${key.nation}-${key.song_number}` : `${key.year}-venue`;

function cellsOf({ key, values, remove }: Row) {
  const { file, author, licence, source } = values;
  return [
    key.year,
    key.nation,
    key.song_number,
    file,
    author,
    licence,
    source,
    remove ? 'yes' : '',
  ];
}

/** A pack that grows by a row with each download, so that a stopped run can carry on. */
export async function openPhotoPack(folder: string) {
  const list = join(folder, 'photos.csv');
  const scratch = join(folder, '.photos.csv');
  const rows = new Map<string, Row>();

  await mkdir(join(folder, 'pictures'), { recursive: true });
  if (existsSync(list)) {
    const problems = createProblems();
    const { pack } = await readPack(list, problems);
    problems.throwIfAny();
    for (const row of pack.photos) rows.set(nameOf(row), row);
  }

  const writeScratch = (chosen: Row[]) => writeFile(scratch, csvFile(HEADER, chosen.map(cellsOf)));

  return {
    /** True also for a row marked `remove`, so that a rejected photo is not fetched again. */
    has(subject: Subject): boolean {
      const row = rows.get(nameOf(subject));
      return !!row && (row.remove || existsSync(join(folder, row.values.file ?? '')));
    },

    async add(subject: Subject, { picture, format, ...credit }: DownloadedPhoto) {
      const file = `pictures/${nameOf(subject)}.${format}`;
      await writeFile(join(folder, file), picture);
      rows.set(nameOf(subject), { key: subject.key, values: { ...credit, file }, remove: false });
      await writeScratch([...rows.values()]);
      await rename(scratch, list);
    },

    /** Lends a file with these subjects' rows alone: another row might undo the operator's choice. */
    async withRowsOf(subjects: Subject[], work: (file: string) => Promise<void>) {
      await writeScratch(subjects.flatMap(subject => rows.get(nameOf(subject)) ?? []));
      await work(scratch).finally(() => rm(scratch));
    },
  };
}

export type PhotoPack = Awaited<ReturnType<typeof openPhotoPack>>;
