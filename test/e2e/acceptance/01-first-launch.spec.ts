import { openMyScorecards } from '../solo/scoring';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('on a fresh install, My Scorecards is empty and offers to start scoring', async ({ page }) => {
  await page.goto('/');
  await openMyScorecards(page);

  await expect(page.getByText('No scorecards yet')).toBeVisible();
  await getButton(page, 'Start scoring').click();
  await expect(page.getByRole('heading', { name: 'New scorecard' })).toBeVisible();
});
