import { writePack } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getVisibleByTestId } from './support';

test('Current Edition shows the venue, the host and the date of each show', async ({ page }) => {
  await page.goto('/current');
  await expect(
    page.getByRole('button', { name: 'St. Jakobshalle Basel, Switzerland' }),
  ).toBeVisible();
  await expect(getVisibleByTestId(page, 'show-date')).toHaveText([
    /13 May 2025/,
    /15 May 2025/,
    /17 May 2025/,
  ]);
});

test('Current Edition lists the final in running order, with results', async ({ page }) => {
  await page.goto('/current');
  await expect(getVisibleByTestId(page, 'entry-row').first()).toHaveText(
    /^1Norway.*18th89 points$/,
  );
});

test("a semi-final's tab lists that show's entries", async ({ page }) => {
  await page.goto('/current');
  await page.getByRole('tab', { name: 'Semi-final 1' }).click();
  await expect(getVisibleByTestId(page, 'entry-row')).toHaveCount(15);
});

test('a newer contest with no entries becomes the current edition', async ({ page, server }) => {
  await server.importPack(
    await writePack({
      'contests.csv': 'year,host_city,host_country,venue\n2026,Vienna,AT,Wiener Stadthalle',
      'shows.csv': 'year,show,date\n2026,final,2026-05-16',
    }),
  );
  await page.goto('/current');
  await expect(page.getByRole('heading', { name: 'Vienna 2026' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No line-up yet' })).toBeVisible();
});
