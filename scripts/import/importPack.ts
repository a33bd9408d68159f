import type { Pool } from 'pg';
import { readTables } from '../../server/catalogue/tables';
import { transaction } from '../../server/db/pool';
import { deleteUnusedPhotos, preparePhotos } from './mediaStore';
import { applyPack } from './plan/applyPack';
import { findDifferences, type TableDifference } from './plan/differences';
import { createProblems } from './problems';
import { readPack } from './read/readPack';
import { protectScoredRows } from './scoredRows';
import { writeDifferences } from './write';

export interface ImportOptions {
  mediaDir: string;
  /** Works everything out and writes nothing. */
  dryRun?: boolean;
}

/** Imports all of a pack and says what that changed, or throws a `PackError` and changes nothing. */
export async function importPack(
  pool: Pool,
  path: string,
  { mediaDir, dryRun = false }: ImportOptions,
): Promise<TableDifference[]> {
  const problems = createProblems();
  const { folder, pack } = await readPack(path, problems);
  const photos = await preparePhotos(pack.photos, { packFolder: folder, mediaDir }, problems);

  const { stored, draft, differences } = await transaction(pool, async db => {
    // Imports take turns, so versions commit in the order of their times. Readers are not held up.
    await db.query('LOCK TABLE catalogue_versions IN EXCLUSIVE MODE');
    const plan = applyPack(await readTables(db), pack, photos.urls, problems);
    await protectScoredRows(db, pack, problems);
    problems.throwIfAny();

    const differences = findDifferences(plan.stored, plan.draft);
    if (!dryRun) {
      await photos.save();
      if (differences.length > 0) await writeDifferences(db, differences);
    }
    return { ...plan, differences };
  });

  if (!dryRun) await deleteUnusedPhotos(stored, draft, mediaDir);
  return differences;
}
