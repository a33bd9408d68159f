import { setPhoneSettings } from '../e2e/purchases/store';
import { getButton } from '../e2e/support/locators';
import { ACCOUNT } from './seed';

const PRODUCT_ROUTE = '**/till/product';
const PRICE = { price: '€3.99' };

export const store = {
  name: 'store',
  account: ACCOUNT,
  async run({ page, context, server, getControl, tapControl, reachCheckpoint }) {
    async function submitPurchase(sheetButtonName) {
      await tapControl('store:buyFor', PRICE);
      await getButton(page.getByRole('dialog'), sheetButtonName).click();
    }

    const pendingRoute = new Promise(resolve => page.route(PRODUCT_ROUTE, resolve));
    await page.goto('/store');
    await reachCheckpoint('loading', 'store:pass.loading');
    await (await pendingRoute).abort();
    await reachCheckpoint('unavailable', 'store:explain.unavailable');
    await page.route(PRODUCT_ROUTE, route => route.fulfill({ json: PRICE }));
    await tapControl('common:retry');
    await reachCheckpoint('offer', getControl('store:buyFor', PRICE));

    await context.setOffline(true);
    await reachCheckpoint('offline', 'store:explain.offline');
    await context.setOffline(false);
    await submitPurchase('Decline');
    await reachCheckpoint('declined', 'store:remark.notCompleted');
    await submitPurchase('Leave pending');
    await reachCheckpoint('pending', 'store:pass.pending');

    const otherUser = await server.signIn();
    const { accountHint } = (await otherUser.get('/purchases/checkout')).body;
    await server.localStores.sell({ store: 'apple', shopper: 'family', accountHint });
    await setPhoneSettings(context, server, { shopper: 'family' });
    await page.reload();
    await reachCheckpoint('owned-elsewhere', 'store:move.action');
    await tapControl('store:move.action');
    await reachCheckpoint('move-dialog', 'store:move.title');
    await tapControl('store:move.confirm');
    await reachCheckpoint('owned', 'common:done');
  },
};
