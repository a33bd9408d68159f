import { MAX_FONT_SCALE } from '../../../src/components/theme';
import { SMALL_VIEWPORT } from '../../scenarios/driver';
import { closeGroup, createGroup, openTab, scoreKey, scoreRow } from '../group/party';
import { expect, test } from '../support/fixtures';
import { emulateFontScale } from '../support/fontScale';
import { getButton } from '../support/locators';

async function openLargeTextPhone(openPhone) {
  const phone = await openPhone({ signedIn: true, path: '/health', viewport: SMALL_VIEWPORT });
  await emulateFontScale(phone.page, MAX_FONT_SCALE);
  return phone;
}

test('a closed room keeps an entry and the score pad in view', async ({ openPhone }) => {
  const { page, user } = await openLargeTextPhone(openPhone);
  const group = await createGroup(user);
  await closeGroup(user, group);
  await page.goto(`/groups/${group.id}`);
  await openTab(page, 'My scores');

  await expect(scoreRow(page, 'Norway')).toBeInViewport({ ratio: 0.99 });
  await expect(scoreKey(page, 12)).toBeInViewport({ ratio: 0.99 });
});

test('a dialog doubles its message and keeps its buttons in view', async ({ openPhone }) => {
  const { page } = await openLargeTextPhone(openPhone);
  await page.goto('/settings');
  await getButton(page, 'Delete account').click();

  await expect(page.getByText('This removes your profile')).toHaveCSS('font-size', '32px');
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 0.99 });
});

test('the contest sheet truncates no year', async ({ openPhone }) => {
  const { page } = await openLargeTextPhone(openPhone);
  await page.goto('/scorecards/new');
  await getButton(page, /^Change contest/).click();

  const years = page.getByRole('dialog').getByText(/^\d{4}$/);
  await expect(years.first()).toBeVisible();
  const truncatedYears = await years.evaluateAll(elements =>
    elements.filter(each => each.scrollWidth > each.clientWidth).map(each => each.textContent),
  );
  expect(truncatedYears).toEqual([]);
});
