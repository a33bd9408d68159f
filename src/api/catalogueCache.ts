import chunk from 'lodash/chunk';
import * as z from 'zod';
import { catalogueTablesSchema } from '../../domain/catalogue/schemas';
import {
  buildTables,
  TABLE_NAMES,
  tableNameSchema,
  type CatalogueRow,
  type Snapshot,
  type TableName,
} from '../../domain/catalogue/sync';
import type { KeyValueStorage } from '../types/storage';
import { decode } from './storage';

// Android cannot read back a value near 2 MB, so the catalogue is stored in chunks. Each version
// has chunks of its own, and the index that names them is written last: until then the old
// version is whole.

const INDEX_KEY = 'catalogue/index';
const CHUNK_PREFIX = 'catalogue/chunk/';
/** About 70 KB, and under 1 MB even if every text is as long as the import allows. */
const ROWS_PER_CHUNK = 250;

const indexSchema = z.object({
  changedAt: z.int(),
  chunks: z.array(z.object({ table: tableNameSchema, key: z.string() })),
});

/**
 * Every row was checked when it was downloaded, and checking them all again would slow each
 * launch. One row shows whether a version of the app with other fields wrote the chunk.
 */
function parseChunk(table: TableName, text: string | null | undefined): CatalogueRow[] {
  const rows = JSON.parse(text ?? '') as CatalogueRow[];
  catalogueTablesSchema.shape[table].element.parse(rows[0]);
  return rows;
}

/** The stored catalogue, or null if there is none or any part of it cannot be read. */
export async function readCachedCatalogue(storage: KeyValueStorage): Promise<Snapshot | null> {
  try {
    const index = decode(await storage.getItem(INDEX_KEY), indexSchema);
    if (!index) return null;
    const texts = await storage.getMany(index.chunks.map(({ key }) => key));
    const tables = buildTables(table =>
      index.chunks
        .filter(stored => stored.table === table)
        .flatMap(({ key }) => parseChunk(table, texts[key])),
    );
    return { changedAt: index.changedAt, tables };
  } catch {
    return null;
  }
}

/** Drops the chunks that the index does not name: an old version's, or those of a failed write. */
async function removeUnusedChunks(storage: KeyValueStorage) {
  const index = decode(await storage.getItem(INDEX_KEY), indexSchema);
  const used = new Set(index?.chunks.map(({ key }) => key));
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(CHUNK_PREFIX) && !used.has(key)));
}

async function writeVersion(storage: KeyValueStorage, { changedAt, tables }: Snapshot) {
  const index: z.infer<typeof indexSchema> = { changedAt, chunks: [] };
  for (const table of TABLE_NAMES) {
    const texts: Record<string, string> = {};
    chunk<CatalogueRow>(tables[table], ROWS_PER_CHUNK).forEach((rows, number) => {
      const key = `${CHUNK_PREFIX}${changedAt}/${table}/${number}`;
      texts[key] = JSON.stringify(rows);
      index.chunks.push({ table, key });
    });
    await storage.setMany(texts);
  }
  await storage.setMany({ [INDEX_KEY]: JSON.stringify(index) });
}

/** Resolves to whether the catalogue was stored. If not, the one stored before is still there. */
export async function cacheCatalogue(storage: KeyValueStorage, snapshot: Snapshot) {
  const isStored = await writeVersion(storage, snapshot).then(
    () => true,
    () => false,
  );
  await removeUnusedChunks(storage).catch(() => {
    // They only take up room, and the next write removes them.
  });
  return isStored;
}
