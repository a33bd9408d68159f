import { expect, test } from '../support/fixtures';
import { captureOpenedUrl, getEntryPath, openWaterlooVideo, WATERLOO_VIDEO_ID } from './support';

test('offline, a video waits for a connection', async ({ page, context }) => {
  await openWaterlooVideo(page);
  await context.setOffline(true);
  await expect(page.getByText('Videos need a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByTestId('stand-in-player')).toContainText(WATERLOO_VIDEO_ID);
});

test("a contest's Videos tab plays a performance", async ({ page }) => {
  await page.goto('/contests/2025');
  await page.getByRole('tab', { name: 'Videos' }).click();
  await page.getByRole('button', { name: /Sweden.*Play$/ }).click();
  await expect(page.getByTestId('stand-in-player')).toContainText('WSh7U3m9KgA');
});

test('a video stops when another screen covers it', async ({ page }) => {
  await openWaterlooVideo(page);
  await expect(page.getByTestId('stand-in-player')).toBeVisible();
  await page.getByRole('button', { name: 'ABBA Artist' }).click();
  await expect(page.getByTestId('stand-in-player')).toHaveCount(0);
});

test('a kind of video that is not stored opens a search on YouTube', async ({ page }) => {
  await page.goto(getEntryPath(1974, 'final', 'SE'));
  const link = page.getByRole('link', { name: 'Music video, Find on YouTube' });
  expect(await captureOpenedUrl(link)).toBe(
    'https://www.youtube.com/results?search_query=ABBA%20Waterloo%20official%20music%20video',
  );
});

test('the video screen links to its entry', async ({ page }) => {
  await openWaterlooVideo(page);
  await page.getByRole('button', { name: /^Final 1974 Winner/ }).click();
  await expect(page).toHaveURL(getEntryPath(1974, 'final', 'SE'));
});
