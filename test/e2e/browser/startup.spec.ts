import { expect, test } from '../support/fixtures';

test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

test('after an IndexedDB failure at launch, Retry opens Home', async ({ page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Internal error opening backing store', 'UnknownError');
    };
  });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Sofa Jury konnte nicht starten' })).toBeVisible();

  // Deleting the own property restores the prototype's method.
  await page.evaluate(() => delete indexedDB.open);
  await page.getByRole('button').click();

  await expect(page.getByTestId('home')).toBeVisible();
});
