import { expect, test } from '../support/fixtures';
import { button, closeGroup, closeOnPhone, createGroup, expectLive } from './party';

const getGroupRows = (page, screenId = 'groups') =>
  page.getByTestId(screenId).getByTestId('group-row');

test('signed out, creating and joining both ask to sign in', async ({ page }) => {
  await page.goto('/groups');
  for (const label of ['Start a group', 'Join with a code']) {
    await button(page, label).click();
    await expect(page.getByLabel('E-mail address')).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('Home lists open groups, and the tab past ones too, with or without the server', async ({
  openPhone,
  server,
}) => {
  const anna = await server.signIn();
  await closeGroup(anna, await createGroup(anna, { title: 'Last year', year: 2024 }));
  await createGroup(anna, { title: 'Tonight' });

  const { page } = await openPhone({ email: anna.email });
  await expect(getGroupRows(page, 'home')).toHaveText([/Tonight.*Final 2025 · 1 person.*Host/]);
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(getGroupRows(page)).toHaveText([/Tonight/, /Last year.*Final 2024/]);

  await page.route('**/api/v1/groups', route => route.abort());
  await page.reload();
  await expect(page.getByText('This list may be out of date')).toBeVisible();
  await expect(getGroupRows(page)).toHaveText([/Tonight/, /Last year/]);
});

test('a list of more than ten groups shows the rest on request', async ({ openPhone, server }) => {
  const anna = await server.signIn();
  for (let count = 0; count < 12; count++) await closeGroup(anna, await createGroup(anna));
  const { page } = await openPhone({ email: anna.email, path: '/groups' });
  await expect(getGroupRows(page)).toHaveCount(10);

  await button(page, 'Show more').click();
  await expect(getGroupRows(page)).toHaveCount(12);
});

test('a list that was never fetched offers Retry', async ({ openPhone }) => {
  const { page, user } = await openPhone({ signedIn: true, path: '/health' });
  await createGroup(user);
  await page.route('**/api/v1/groups', route => route.abort());
  await page.goto('/groups');
  await expect(page.getByText("You're offline")).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(getGroupRows(page)).toHaveCount(1);
});

test('a group closed in the room is a past group on going back, with no fetch', async ({
  openPhone,
  server,
}) => {
  const anna = await server.signIn();
  await createGroup(anna);
  const { page } = await openPhone({ email: anna.email, path: '/groups' });
  await getGroupRows(page).click();
  await expectLive(page);
  await closeOnPhone(page);

  await page.route('**/api/v1/groups', route => route.abort());
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Past groups' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Open groups' })).toBeHidden();
});
