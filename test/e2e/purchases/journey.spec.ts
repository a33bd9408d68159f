import { createGroup, expectLive } from '../group/party';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  getAdBanner,
  getAdSlot,
  getBuyButton,
  getProductCard,
  NOT_COMPLETED_TEXT,
  OWNED_TEXT,
  setPhoneSettings,
  submitPurchase,
  updateOrder,
} from './store';

const FREE_LIMIT_DIALOG = { name: 'You already host an open group' };

async function queryOpenGroupTitles(server) {
  const { rows } = await server.pool.query(
    'SELECT title FROM groups WHERE closed_at IS NULL ORDER BY title',
  );
  return rows.map(({ title }) => title);
}

for (const store of ['apple', 'google']) {
  test(`${store}: from the free limit to a purchase, a restore and a refund`, async ({
    server,
    openPhone,
  }) => {
    const { page, context, user } = await openPhone({ name: 'Anna' });
    await expect(getAdBanner(page)).toBeVisible();
    await setPhoneSettings(context, server, { store, shopper: 'anna' });
    await createGroup(user, { title: 'Family' });

    await test.step('creating a second group shows the free limit', async () => {
      await page.goto('/groups/new');
      await page.getByLabel('Group title (optional)').fill('Office');
      await getButton(page, 'Create group').click();
      await getButton(
        page.getByRole('dialog', FREE_LIMIT_DIALOG),
        'Unlock unlimited groups',
      ).click();
    });

    await test.step('a refusal and a cancel leave the app free', async () => {
      for (const sheetButtonName of ['Decline', 'Cancel']) {
        await submitPurchase(page, sheetButtonName);
        await expect(page.getByText(NOT_COMPLETED_TEXT)).toBeVisible();
      }
      expect((await user.get('/account')).body.unlocked).toBe(false);
    });

    await test.step('a purchase completes the blocked group creation', async () => {
      await submitPurchase(page, 'Approve');
      await expectLive(page);
      expect(await queryOpenGroupTitles(server)).toEqual(['Family', 'Office']);
      expect(server.localStores.orders.all).toMatchObject([{ store, shopper: 'anna' }]);
    });

    await test.step('the banner is gone', async () => {
      await getButton(page, 'Back').click();
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      await expect(getAdSlot(page)).toHaveCount(0);
    });

    const secondPhone = await openPhone();
    await test.step('a fresh device restores it from Settings, signed out', async () => {
      const restoreButton = secondPhone.page.getByRole('button', { name: /^Restore purchases/ });
      await expect(getAdBanner(secondPhone.page)).toBeVisible();
      await getButton(secondPhone.page, 'Settings').click();
      await restoreButton.click();
      await expect(secondPhone.page.getByText('no purchase to restore')).toBeVisible();

      await setPhoneSettings(secondPhone.context, server, { store, shopper: 'anna' });
      await restoreButton.click();
      await expect(secondPhone.page.getByText('Your purchase is restored.')).toBeVisible();
      await expect(getAdSlot(secondPhone.page)).toHaveCount(0);
    });

    await test.step('a refund brings back the banner and the limit, and closes no group', async () => {
      await updateOrder(context, 'Refund', 'refunded');
      for (const phonePage of [page, secondPhone.page]) {
        await phonePage.goto('/');
        await expect(getAdBanner(phonePage)).toBeVisible();
      }
      await page.goto('/groups/new');
      await getButton(page, 'Create group').click();
      await expect(page.getByRole('dialog', FREE_LIMIT_DIALOG)).toBeVisible();
      expect(await queryOpenGroupTitles(server)).toEqual(['Family', 'Office']);
    });
  });

  test(`${store}: paid, verification answers 503, the app is killed, and it unlocks once`, async ({
    server,
    openPhone,
  }) => {
    const { faults, orders } = server.localStores;
    const { page, context, user } = await openPhone({ signedIn: true, path: '/health' });
    await setPhoneSettings(context, server, { store });
    await page.goto('/store');
    Object.assign(faults, { outage: true, lostNotifications: true });

    const responsePromise = page.waitForResponse('**/purchases/verify');
    await submitPurchase(page, 'Approve');
    expect((await responsePromise).status()).toBe(503);
    await expect(getProductCard(page)).toContainText('Being confirmed');
    await expect(page.getByText(NOT_COMPLETED_TEXT)).toBeHidden();
    await expect(getBuyButton(page)).toBeHidden();
    await page.close();
    expect(orders.all).toMatchObject([{ store, finished: false }]);
    expect((await user.get('/account')).body.unlocked).toBe(false);

    faults.outage = false;
    const reopenedPage = await context.newPage();
    await reopenedPage.goto('/store');
    await expect(getProductCard(reopenedPage)).toContainText(OWNED_TEXT);
    await expect.poll(() => orders.all).toMatchObject([{ finished: true }]);
    const { rows } = await server.pool.query('SELECT user_id FROM purchases');
    expect(rows).toEqual([{ user_id: user.userId }]);
  });
}
