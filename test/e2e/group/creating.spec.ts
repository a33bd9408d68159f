import { showId } from '../../../domain/catalogue/ids';
import { expect, test } from '../support/fixtures';
import { button, createGroup, dialog, expectLive, memberRows, openTab } from './party';

const openForm = openPhone => openPhone({ name: 'Anna', path: '/groups/new' });
const getTitleField = page => page.getByLabel('Group title (optional)');
const fetchGroups = async user => (await user.get('/groups')).body.groups;

test('the form states the 48-hour rule and links to the terms', async ({ openPhone }) => {
  const { page, context } = await openForm(openPhone);
  await expect(page.getByText(/after 48 hours without activity/)).toBeVisible();
  await expect(page.getByText(/you accept the terms of use/)).toBeInViewport();
  const termsPagePromise = context.waitForEvent('page');
  await button(page, 'Terms of use').click();
  await expect(await termsPagePromise).toHaveURL(/\/terms/);
});

test('the host picks contest, show, name and title', async ({ openPhone }) => {
  const { page, user } = await openForm(openPhone);
  await page.getByRole('button', { name: /Basel/ }).click();
  await dialog(page).getByText('2024', { exact: true }).click();
  await page.getByRole('radio', { name: /Semi-final 2/ }).click();
  await expect(page.getByLabel('Your name')).toHaveValue('Anna');
  await page.getByLabel('Your name').fill('  Anna 🇸🇪 ');
  await getTitleField(page).fill('Malmö again');
  await button(page, 'Create group').click();

  await expectLive(page);
  await expect(page.getByRole('heading', { name: 'Malmö again' })).toBeVisible();
  await expect(page.getByTestId('score-row')).toHaveCount(16);
  await openTab(page, 'People');
  await expect(memberRows(page)).toContainText(['Anna 🇸🇪']);
  expect(await fetchGroups(user)).toMatchObject([{ showId: showId(2024, 'semi2') }]);
});

const INVALID_INPUTS = [
  { label: 'Your name', text: '   ', message: 'Enter a name of 1 to 24 characters.' },
  { label: 'Your name', text: 'a'.repeat(25), message: 'Enter a name of 1 to 24 characters.' },
  { label: 'Your name', text: 'fuck', message: 'Please choose a friendlier name.' },
  { label: 'Group title', text: 'x'.repeat(41), message: 'A title has 1 to 40 characters.' },
  { label: 'Group title', text: 'fuck this', message: 'Please choose a friendlier title.' },
];

test('an invalid name or title shows an error and focuses its field', async ({ openPhone }) => {
  const { page, user } = await openForm(openPhone);
  for (const { label, text, message } of INVALID_INPUTS) {
    await page.getByLabel('Your name').fill('Anna');
    await page.getByLabel(label).fill(text);
    await button(page, 'Create group').click();
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(page.getByLabel(label)).toBeFocused();
  }
  expect(await fetchGroups(user)).toEqual([]);
});

test("a field's error is in view above the footer on a 320x568 screen", async ({ openPhone }) => {
  const viewport = { width: 320, height: 568 };
  const { page } = await openPhone({ signedIn: true, path: '/groups/new', viewport });
  await button(page, 'Create group').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a retry after a lost response creates no second group', async ({ openPhone }) => {
  const { page, user } = await openForm(openPhone);
  await page.route('**/api/v1/groups', async route => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Create group').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Sofa Jury");
  expect(await fetchGroups(user)).toHaveLength(1);

  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Create group').click();
  await expectLive(page);
  expect(await fetchGroups(user)).toHaveLength(1);
});

test('going back asks before discarding a typed title', async ({ openPhone }) => {
  const { page } = await openForm(openPhone);
  await getTitleField(page).fill('Our night');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(getTitleField(page)).toHaveValue('Our night');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(getTitleField(page)).toBeHidden();
});

test.describe('a free host who already has an open group', () => {
  async function reachFreeLimit(openPhone) {
    const phone = await openForm(openPhone);
    await createGroup(phone.user, { title: 'First' });
    await getTitleField(phone.page).fill('Second');
    await button(phone.page, 'Create group').click();
    await expect(dialog(phone.page)).toContainText('You already host an open group');
    return phone;
  }

  test('can go to it, and come back to the form', async ({ openPhone }) => {
    const { page } = await reachFreeLimit(openPhone);
    await button(page, 'Go to that group').click();
    await expect(page.getByRole('heading', { name: 'First' })).toBeVisible();
    await expectLive(page);
    await button(page, 'Back').click();
    await expect(getTitleField(page)).toHaveValue('Second');
  });

  test('can close it, which starts the new one', async ({ openPhone }) => {
    const { page, user } = await reachFreeLimit(openPhone);
    await button(page, 'Close it and start this one').click();
    await expect(dialog(page)).toContainText('Close “First”?');
    await button(page, 'Close group').click();
    await expect(page.getByRole('heading', { name: 'Second' })).toBeVisible();
    const states = (await fetchGroups(user)).map(group => `${group.title} ${group.state}`);
    expect(states.sort()).toEqual(['First closed', 'Second open']);
  });

  test('can look at the store and return with nothing changed', async ({ openPhone }) => {
    const { page, user } = await reachFreeLimit(openPhone);
    await button(page, 'Unlock unlimited groups').click();
    await expect(page).toHaveURL(/\/store/);
    await button(page, 'Back').click();
    await expect(getTitleField(page)).toHaveValue('Second');
    await button(page, 'Create group').click();
    await expect(dialog(page)).toContainText('You already host an open group');
    expect(await fetchGroups(user)).toHaveLength(1);
  });
});
