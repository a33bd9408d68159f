import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve, sep } from 'node:path';
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import memoize from 'lodash/memoize.js';
import { MEDIA_PATH } from '../../server/catalogue/media';
import type { Draft } from './plan/draft';
import type { PhotoUrls } from './plan/photos';
import type { Problems } from './problems';
import { CellError } from './read/cells';
import type { PackRow } from './read/format';

const PHOTO_SIZE_PIXELS = 1280;
const MAX_PHOTO_MEGABYTES = 50;
const PHOTOS_AT_ONCE = 4;

/** Turns the picture upright, and drops its metadata, which may say where it was taken. */
async function resize(original: Buffer): Promise<Buffer> {
  // Loaded late, because it is slow to load and most packs have no photos.
  const { default: sharp } = await import('sharp');
  try {
    return await sharp(original)
      .autoOrient()
      .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    throw new CellError('cannot be read as a picture. Save it as JPEG, PNG or WebP');
  }
}

async function readOriginal(path: string, packFolder: string): Promise<Buffer> {
  if (!path.startsWith(join(packFolder, sep))) {
    throw new CellError("is outside the pack. Move it into the pack's folder");
  }
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw new CellError('is not in the pack. Give its path from this CSV file');
  if (found.size > MAX_PHOTO_MEGABYTES * 1e6) {
    throw new CellError(`is larger than ${MAX_PHOTO_MEGABYTES} MB`);
  }
  return readFile(path);
}

/** Resizes those of a pack's pictures that the media store lacks. Nothing is written until `save`. */
export async function preparePhotos(
  rows: PackRow<'photos'>[],
  { packFolder, mediaDir }: { packFolder: string; mediaDir: string },
  problems: Problems,
) {
  const urls: PhotoUrls = new Map();
  const unsaved = new Map<string, Buffer>();

  const prepareFile = memoize(async (path: string) => {
    const original = await readOriginal(path, packFolder);
    const name = `${createHash('sha256').update(original).digest('hex').slice(0, 20)}.webp`;
    if (!existsSync(join(mediaDir, name))) unsaved.set(name, await resize(original));
    return MEDIA_PATH + name;
  });

  async function prepareRow(row: PackRow<'photos'>) {
    const { file } = row.values;
    if (!file) return;
    try {
      const path = resolve(packFolder, dirname(row.file), file.replaceAll('\\', '/'));
      urls.set(row, await prepareFile(path));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.add(row, 'file', `"${file}" ${error.message}`);
    }
  }

  async function save() {
    for (const [name, picture] of unsaved) {
      await mkdir(mediaDir, { recursive: true });
      // Renamed into place, so that half a file is never served and cached.
      const partial = join(mediaDir, `.${randomUUID()}`);
      await writeFile(partial, picture);
      await rename(partial, join(mediaDir, name));
    }
  }

  for (const batch of chunk(rows, PHOTOS_AT_ONCE)) await Promise.all(batch.map(prepareRow));
  return { urls, save };
}

function photoFiles({ contests, artists }: Draft): string[] {
  const owners = [...contests.values(), ...artists.values()];
  return owners.flatMap(({ photo }) => (photo ? [basename(photo.url)] : []));
}

/** Deletes the pictures that an import replaced or removed. */
export async function deleteUnusedPhotos(before: Draft, after: Draft, mediaDir: string) {
  for (const name of difference(photoFiles(before), photoFiles(after))) {
    await rm(join(mediaDir, name), { force: true });
  }
}
