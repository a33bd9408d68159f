import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { problemsOf, withSmallCatalogue } from './support';

const stage = withSmallCatalogue();
const CREDIT = 'Pia Berg,CC BY 4.0,https://photos.example/1';

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
const photos = (...rows) =>
  ['year,nation,file,author,licence,source', ...rows.map(row => `${row},${CREDIT}`)].join('\n');
const pack = {
  'photos.csv': photos('2030,,pictures\\hall.jpg', '2030,SE,saga.jpg'),
  // Taken with the camera on its side.
  'pictures/hall.jpg': await picture(3000, 1500).withMetadata({ orientation: 6 }).toBuffer(),
  'saga.jpg': await picture(300, 400).toBuffer(),
};
const stored = photo => sharp(join(stage.mediaDir, basename(photo.url))).metadata();
const hallPhoto = async () => (await stage.catalogue()).contest(2030).photo;

test('photos are stored upright, no larger than needed, with their credit', async () => {
  await stage.import(pack);
  const hall = await hallPhoto();
  expect(hall).toMatchObject({
    author: 'Pia Berg',
    licence: 'CC BY 4.0',
    source: 'https://photos.example/1',
  });
  expect(await stored(hall)).toMatchObject({ format: 'webp', width: 640, height: 1280 });
  expect((await stored(hall)).exif).toBeUndefined();

  const saga = await stage.artistOf(2030, 'semi1', 'SE');
  expect(await stored(saga.photo)).toMatchObject({ width: 300, height: 400 });
  expect(await stage.import(pack)).toEqual([]);
});

test('a dry run reports the same and stores no file', async () => {
  const planned = await stage.import(pack, { dryRun: true });
  expect(existsSync(stage.mediaDir)).toBe(false);
  expect(await stage.import(pack)).toEqual(planned);
});

test('a credit can be corrected alone, but a new picture needs a credit of its own', async () => {
  await stage.import(pack);
  const before = await hallPhoto();
  await stage.import({ 'photos.csv': 'year,author\n2030,P. Berg' });
  expect(await hallPhoto()).toEqual({ ...before, author: 'P. Berg' });

  const uncredited = stage.import({ ...pack, 'photos.csv': 'year,file\n2030,saga.jpg' });
  expect(await problemsOf(uncredited)).toEqual(
    ['author', 'licence', 'source'].map(column => expect.stringContaining(`${column}: is needed`)),
  );
});

test('a picture leaves the store with the last row that uses it', async () => {
  await stage.import({ ...pack, 'photos.csv': photos('2030,,saga.jpg', '2031,,saga.jpg') });
  await stage.import({ 'photos.csv': 'year,remove\n2030,yes' });
  expect(await hallPhoto()).toBeNull();
  expect(await readdir(stage.mediaDir)).toHaveLength(1);
  await stage.import({ 'photos.csv': 'year,remove\n2031,yes' });
  expect(await readdir(stage.mediaDir)).toEqual([]);
});

test('bad rows are all listed, and no picture is stored', async () => {
  const rows = photos(
    '2030,,gone.jpg',
    '2031,,../outside.jpg',
    '2030,SE,text.jpg',
    '2031,AT,saga.jpg',
  );
  expect(
    await problemsOf(stage.import({ ...pack, 'photos.csv': rows, 'text.jpg': 'Hello' })),
  ).toEqual([
    expect.stringContaining('line 2, column file: "gone.jpg" is not in the pack'),
    expect.stringContaining('line 3, column file: "../outside.jpg" is outside the pack'),
    expect.stringContaining('line 4, column file: "text.jpg" cannot be read as a picture'),
    expect.stringContaining('line 5, column nation: 2031 AT has no entry'),
  ]);
  expect(existsSync(stage.mediaDir)).toBe(false);
});
