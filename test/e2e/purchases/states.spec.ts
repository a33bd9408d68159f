import { signIn } from '../account/signIn';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  getBuyButton,
  getProductCard,
  NOT_COMPLETED_TEXT,
  OWNED_TEXT,
  setPhoneSettings,
  submitPurchase,
  updateOrder,
} from './store';

test('Buy is disabled until the store returns its price text', async ({ page }) => {
  const routePromise = new Promise(resolve => page.route('**/till/product', resolve));
  await page.goto('/store');
  await expect(getProductCard(page)).toContainText('Getting the price…');
  await expect(getButton(page, 'Buy')).toBeDisabled();

  await (await routePromise).fulfill({ json: { price: '17,99 zł' } });
  await expect(getProductCard(page)).toContainText('17,99 zł');
  await expect(getButton(page, 'Buy for 17,99 zł')).toBeEnabled();
});

test('an unavailable store disables Buy and offers a retry', async ({ page }) => {
  await page.route('**/till/product', route => route.abort());
  await page.goto('/store');
  await expect(page.getByText('Purchases are unavailable right now')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeDisabled();

  await page.unroute('**/till/product');
  await getButton(page, 'Retry').click();
  await expect(getBuyButton(page)).toBeEnabled();
});

test('Buy is unavailable offline and recovers after reconnecting', async ({ page, context }) => {
  await page.goto('/store');
  await expect(getBuyButton(page)).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText('Buying needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(getBuyButton(page)).toBeEnabled();
});

test.describe('with no store settings', () => {
  test.use({ serverOptions: { stores: {} } });

  test('the Store shows "Unavailable" and disables Buy', async ({ page }) => {
    await page.goto('/store');
    await expect(getProductCard(page)).toContainText('Unavailable');
    await expect(getButton(page, 'Buy')).toBeDisabled();
  });
});

test('a pending purchase unlocks on approval, also after a cancelled second attempt', async ({
  page,
  context,
}) => {
  await page.goto('/store');
  await submitPurchase(page, 'Leave pending');
  await expect(getProductCard(page)).toContainText('Waiting for approval');
  await submitPurchase(page, 'Cancel');
  await expect(page.getByText(NOT_COMPLETED_TEXT)).toBeVisible();

  await updateOrder(context, 'Approve', 'paid');
  await expect(getProductCard(page)).toContainText(OWNED_TEXT);
  await expect(page.getByText(NOT_COMPLETED_TEXT)).toBeHidden();
});

test('a purchase made signed out is linked at sign-in and applies on a second device', async ({
  page,
  server,
  openPhone,
}) => {
  const email = 'anna@example.com';
  await page.goto('/store');
  await submitPurchase(page, 'Approve');
  await expect(page.getByText('This phone is ad-free. Sign in')).toBeVisible();

  await signIn(page, server, email);
  await expect(getButton(page, 'Done')).toBeVisible();

  const secondPhone = await openPhone({ email, path: '/store' });
  await expect(getProductCard(secondPhone.page)).toContainText(OWNED_TEXT);
});

test("another account's purchase is transferred only after confirmation", async ({
  server,
  openPhone,
}) => {
  const anna = await server.signIn();
  const { accountHint } = (await anna.get('/purchases/checkout')).body;
  await server.localStores.sell({ store: 'apple', shopper: 'family', accountHint });
  const { page, context } = await openPhone({ email: 'ben@example.com', path: '/health' });
  await setPhoneSettings(context, server, { shopper: 'family' });
  await page.goto('/store');

  await getButton(page, 'Move to this account').click();
  await expect(page.getByRole('dialog')).toContainText('ben@example.com gets the unlock');
  expect((await anna.get('/account')).body.unlocked).toBe(true);

  await getButton(page, 'Move it').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  expect((await anna.get('/account')).body.unlocked).toBe(false);
});

test('the terms and the privacy policy open from the Store', async ({ page, context }) => {
  await page.goto('/store');
  for (const name of ['Terms', 'Privacy']) {
    const newTabPromise = context.waitForEvent('page');
    await getButton(page, name).click();
    await expect((await newTabPromise).getByRole('heading', { level: 1 })).toContainText(name);
  }
});

test('the result of Restore in Settings is in view on a 320x568 screen', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/settings', viewport: { width: 320, height: 568 } });
  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText('no purchase to restore')).toBeInViewport();
});
