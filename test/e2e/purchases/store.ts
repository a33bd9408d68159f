import { PHONE_COOKIE, STORES_PATH } from '../../../dev/stores/phoneSettings';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';

export const OWNED_TEXT = "It's yours. Thank you!";
export const NOT_COMPLETED_TEXT = 'Purchase not completed';

export const getProductCard = page => page.getByTestId('pass');
export const getAdBanner = page => page.getByTestId('ad-banner');
export const getAdSlot = page => page.getByTestId('ad-slot');
export const getBuyButton = page => getButton(page, 'Buy for €3.99');

/** Writes `settings` (`store`, `shopper`, `consent`, `ads`) to the cookie that the stand-ins read. */
export function setPhoneSettings(context, server, settings) {
  const value = new URLSearchParams(settings).toString();
  return context.addCookies([{ name: PHONE_COOKIE, value, url: server.url }]);
}

/** Taps Buy, then the button `sheetButtonName` on the local store's payment sheet. */
export async function submitPurchase(page, sheetButtonName) {
  await getBuyButton(page).click();
  await getButton(page.getByRole('dialog', { name: /^Local / }), sheetButtonName).click();
}

/** Clicks `actionName` on the local stores' page, and waits for the order's `expectedState`. */
export async function updateOrder(context, actionName, expectedState) {
  const storesPage = await context.newPage();
  await storesPage.goto(STORES_PATH);
  await getButton(storesPage, actionName).click();
  await expect(storesPage.getByText(expectedState, { exact: true })).toBeVisible();
  await storesPage.close();
}
