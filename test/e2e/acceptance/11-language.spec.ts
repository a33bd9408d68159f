import { chooseLanguage } from '../languages/chooseLanguage';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('choosing German switches the labels without a restart', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Score now')).toBeVisible();
  const getPageLoadTime = () => page.evaluate(() => performance.timeOrigin);
  const pageLoadTime = await getPageLoadTime();

  await getButton(page, 'Settings').click();
  await chooseLanguage(page, 'English', 'Deutsch');

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await getButton(page, 'Zurück').click();
  await expect(getButton(page, 'Jetzt bewerten')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Gruppen' })).toBeVisible();
  await expect(page.getByText('17. Mai 2025')).toBeVisible();
  expect(await getPageLoadTime()).toBe(pageLoadTime);
});
