import { captureOpenedUrl, openWaterlooVideo, WATERLOO_VIDEO_ID } from '../guide/support';
import { expect, test } from '../support/fixtures';

test('an unavailable video shows the message and the open-externally button', async ({ page }) => {
  await openWaterlooVideo(page);
  await page.getByRole('button', { name: 'Make it fail' }).click();

  await expect(page.getByText("This video can't be played here")).toBeVisible();
  await expect(page.getByTestId('stand-in-player')).toBeHidden();
  expect(await captureOpenedUrl(page.getByRole('button', { name: 'Open in YouTube' }))).toBe(
    `https://www.youtube.com/watch?v=${WATERLOO_VIDEO_ID}`,
  );
});
