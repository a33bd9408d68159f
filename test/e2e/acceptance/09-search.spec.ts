import { getSearchResults } from '../guide/support';
import { expect, test } from '../support/fixtures';

test('searching "basel" lists the 2025 contest under Contests', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').pressSequentially('basel');

  await expect(page.getByRole('heading', { name: 'Contests' })).toBeVisible();
  await expect(getSearchResults(page, 'Contests')).toHaveText([/2025.*Basel/]);

  await getSearchResults(page, 'Contests').click();
  await expect(page.getByRole('heading', { name: 'Basel 2025' })).toBeVisible();
});
