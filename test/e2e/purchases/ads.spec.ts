import { randomUUID } from 'node:crypto';
import { STORES_PATH } from '../../../dev/stores/phoneSettings';
import { entryId, showId } from '../../../domain/catalogue/ids';
import { closeGroup, createGroup, giveScores } from '../group/party';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  getAdBanner,
  getAdSlot,
  getProductCard,
  OWNED_TEXT,
  setPhoneSettings,
  submitPurchase,
} from './store';

const getConsentForm = page => page.getByRole('dialog', { name: 'Ad consent' });
const getHomeTab = page => page.getByRole('tab', { name: 'Home' });

/** Navigates to `path` without a reload, so the ad consent gathered at launch stays in memory. */
function navigateInApp(page, path) {
  return page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

test('consent comes before any banner, and Settings can withdraw it', async ({ page }) => {
  await page.goto(STORES_PATH);
  await page.getByLabel('Ask at launch').check();
  await getButton(page, 'Save this browser').click();
  await page.goto('/');
  await expect(getConsentForm(page)).toBeVisible();
  await expect(getAdBanner(page)).toHaveCount(0);

  await getButton(page, 'Consent').click();
  await expect(getAdBanner(page)).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Ad privacy options').click();
  await getButton(page, 'Do not consent').click();
  await getButton(page, 'Back').click();
  await expect(getHomeTab(page)).toBeVisible();
  await expect(getAdBanner(page)).toHaveCount(0);
});

test('browsing screens show one banner; the room, editor, reveal, player and card show none', async ({
  server,
  openPhone,
}) => {
  const { page, user } = await openPhone({ name: 'Anna' });
  const group = await createGroup(user);
  await giveScores(user, group, { SE: 12, NO: 7 });
  await closeGroup(user, group);
  const { rows } = await server.pool.query(
    `SELECT id FROM videos WHERE year = 1974 AND nation_code = 'SE'`,
  );
  const entryPath = `/entries/${entryId(1974, 'final', 'SE', 1)}`;

  const pathsWithBanner = ['/guide', '/current', '/contests/1974', entryPath, '/nations/SE'];
  const pathsWithoutBanner = [
    `/groups/${group.id}`,
    `/scorecards/${randomUUID()}?showId=${showId(2025, 'final')}`,
    `/groups/${group.id}/reveal`,
    `${entryPath}/videos/${rows[0].id}`,
    `/groups/${group.id}/share`,
  ];
  await expect(getAdBanner(page)).toBeVisible();
  for (const [index, path] of pathsWithoutBanner.entries()) {
    await navigateInApp(page, path);
    await expect(getAdBanner(page), path).toHaveCount(0);
    await navigateInApp(page, pathsWithBanner[index]);
    await expect(getAdBanner(page), pathsWithBanner[index]).toBeVisible();
  }
});

test('an ad slot with no fill has zero height', async ({ page, context, server }) => {
  await setPhoneSettings(context, server, { ads: 'empty' });
  await page.goto('/');
  await expect(getAdSlot(page)).toHaveCSS('height', '0px');
});

test('an owner gets no form and no banner on a cold start with no server and no store', async ({
  page,
  context,
  server,
}) => {
  await setPhoneSettings(context, server, { consent: 'ask' });
  await page.goto('/store');
  await submitPurchase(page, 'Approve');
  await expect(getProductCard(page)).toContainText(OWNED_TEXT);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Settings')).toBeVisible();

  await context.route(/\/(api|dev-stores)\//, route => route.abort());
  await page.goto('/settings');
  await expect(page.getByText(OWNED_TEXT)).toBeVisible();
  await expect(getButton(page, 'Report an ad')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getHomeTab(page)).toBeVisible();
  await expect(getConsentForm(page)).toBeHidden();
  await expect(getAdSlot(page)).toHaveCount(0);
});

test('an ad can be reported from Settings', async ({ page, context }) => {
  await page.goto('/settings');
  await getButton(page, 'Report an ad').click();
  const newTabPromise = context.waitForEvent('page');
  await getButton(page.getByRole('dialog'), 'Contact us').click();
  await expect(
    (await newTabPromise).getByRole('link', { name: 'hello@sofajury.example' }),
  ).toBeVisible();
});
