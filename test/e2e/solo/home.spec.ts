import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const PATHS_BY_BUTTON_NAME = {
  'Current edition: Basel 2025': '/current',
  'Start a group': '/groups/new',
  'Join with a code': '/join',
  Store: '/store',
  Settings: '/settings',
};

test('each button on Home opens its screen, and Back returns', async ({ page }) => {
  await page.goto('/');

  for (const [buttonName, expectedPath] of Object.entries(PATHS_BY_BUTTON_NAME)) {
    await getButton(page, buttonName).click();
    await expect(page).toHaveURL(expectedPath);
    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/');
  }
});

test('the Explore rows open the Guide and Search tabs', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Browse every contest').click();
  await expect(page).toHaveURL('/guide');

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Find a song or artist').click();
  await expect(page).toHaveURL('/search');
});
