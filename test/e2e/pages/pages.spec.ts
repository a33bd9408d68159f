import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';

test('an account is deleted on the web, without the app', async ({ page, server }) => {
  const anna = await server.signIn('anna@example.com');

  await page.goto('/privacy');
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await page.getByLabel('E-mail address').fill('Anna@Example.com');
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByLabel('Code').fill('12');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  expect((await anna.get('/account')).status).toBe(200);

  await page.getByLabel('Code').fill(server.mailbox.latestCode(anna.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('status')).toHaveText(
    'The account of anna@example.com has been deleted.',
  );
  expect((await anna.get('/account')).status).toBe(401);
});

test('the pages fit a small phone and pass the accessibility checks', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const path of ['/terms', '/privacy', '/contact', '/delete-account']) {
    await page.goto(path);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
});
