import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('a display name that failed to save offline can be saved after reconnecting', async ({
  openPhone,
}) => {
  const { page, context, user } = await openPhone({ signedIn: true, path: '/settings' });
  await page.getByRole('button', { name: /^Display name/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Zoë 💃 ');

  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText("Can't reach Sofa Jury");

  await context.setOffline(false);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Display name/ })).toContainText('Zoë 💃');
  expect((await user.get('/account')).body.displayName).toBe('Zoë 💃');
});

test('the selected language is stored on the device and in the profile', async ({ openPhone }) => {
  const { page, user } = await openPhone({ signedIn: true, path: '/settings' });
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();

  await expect.poll(async () => (await user.get('/account')).body.language).toBe('pl');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Polski' })).toBeVisible();
});

test("the contact, privacy and terms pages open in the app's language", async ({
  page,
  context,
}) => {
  const pathsByButtonName = {
    Contact: '/contact',
    'Privacy policy': '/privacy',
    'Terms of use': '/terms',
  };
  await page.goto('/settings');

  for (const [buttonName, expectedPath] of Object.entries(pathsByButtonName)) {
    const [newTab] = await Promise.all([
      context.waitForEvent('page'),
      getButton(page, buttonName).click(),
    ]);
    await expect(newTab).toHaveURL(`${expectedPath}?lang=en`);
    await newTab.close();
  }
});

test('About shows the version, the unofficial status and the credits', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'About').click();

  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('not affiliated with or endorsed by')).toBeVisible();
  await expect(page.getByText('EurovisionAPI/dataset')).toBeVisible();
});
