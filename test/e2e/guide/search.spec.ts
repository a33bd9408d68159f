import { expect, test } from '../support/fixtures';
import { getSearchResults } from './support';

test.beforeEach(({ page }) => page.goto('/search'));

test('two artists with the same name are listed with their nations', async ({ page }) => {
  await page.getByRole('searchbox').fill('michelle');
  await expect(page.getByRole('button', { name: 'Michelle Germany · 2001' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Michelle.* Netherlands · 2001/ })).toBeVisible();
});

test('results follow 150 ms after the last keystroke', async ({ page }) => {
  await page.clock.install();
  await page.reload();
  const searchBox = page.getByRole('searchbox');
  await expect(searchBox).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);

  await searchBox.fill('sweden');
  await page.clock.runFor(100);
  await searchBox.fill('sweden 1974');
  await page.clock.runFor(140);
  await expect(page.getByText('Every song since 1956')).toBeVisible();
  await page.clock.runFor(10);
  await expect(getSearchResults(page, 'Entries')).toHaveText([/Waterloo/]);
});

test('Show more expands a group until the query changes', async ({ page }) => {
  await page.getByRole('searchbox').fill('andorra');
  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(page.getByTestId('song-row')).toHaveCount(6);
  await page.getByRole('searchbox').fill('malta');
  await expect(page.getByTestId('song-row')).toHaveCount(5);
});

test('no match is reported with the query as typed', async ({ page }) => {
  const query = '<b>"x"</b> {{year}} $t(title) & co';
  await page.getByRole('searchbox').fill(query);
  await expect(page.getByText(`No results for ${query}`)).toBeVisible();
});

test('Clear search resets the results and focuses the field', async ({ page }) => {
  await page.getByRole('searchbox').fill('basel');
  await expect(getSearchResults(page, 'Contests')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByText('Every song since 1956')).toBeVisible();
});
