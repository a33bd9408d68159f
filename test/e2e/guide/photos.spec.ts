import sharp from 'sharp';
import { writePack } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';
import { captureOpenedUrl, getEntryPath } from './support';

const PHOTO_WIDTH = 800;

const getCreditLink = page => page.getByRole('link', { name: 'Photo: A. Tester · CC BY 4.0' });

test.beforeEach(async ({ server }) => {
  const image = sharp({
    create: { width: PHOTO_WIDTH, height: 600, channels: 3, background: 'teal' },
  });
  await server.importPack(
    await writePack({
      'photo.png': await image.png().toBuffer(),
      'photos.csv': `year,nation,file,author,licence,source
2025,,photo.png,A. Tester,CC BY 4.0,https://example.com/venue
2025,SE,photo.png,A. Tester,CC BY 4.0,https://example.com/artist`,
    }),
  );
});

test("a contest's photo has a credit that links to its source", async ({ page }) => {
  await page.goto('/contests/2025');
  await expect(page.getByRole('img', { name: 'Photo of Basel' })).toHaveJSProperty(
    'naturalWidth',
    PHOTO_WIDTH,
  );
  expect(await captureOpenedUrl(getCreditLink(page))).toBe('https://example.com/venue');
});

test("an entry shows its artist's photo and credit", async ({ page }) => {
  await page.goto(getEntryPath(2025, 'final', 'SE'));
  await expect(page.getByRole('img', { name: 'Photo of KAJ' })).toHaveJSProperty(
    'naturalWidth',
    PHOTO_WIDTH,
  );
  await expect(getCreditLink(page)).toBeVisible();
});

test('a photo that fails to load is removed with its credit', async ({ page }) => {
  await page.route('**/media/*', route => route.abort());
  await page.goto('/contests/2025');
  await expect(page.getByRole('heading', { name: 'Basel 2025' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of Basel' })).toHaveCount(0);
  await expect(getCreditLink(page)).toBeHidden();
});
