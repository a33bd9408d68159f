import { NEXT_CONTEST, writePack } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';

const API_ROUTES = '**/api/**';
const getEditionBanner = (page, name) =>
  page.getByRole('button', { name: `Current edition: ${name}` });

test('a first launch offline explains itself, and Retry downloads the catalogue', async ({
  page,
}) => {
  await page.clock.install();
  await page.route(API_ROUTES, route => route.abort());
  await page.goto('/');
  await expect(page.getByText('Sofa Jury needs a connection once')).toBeVisible();

  // Pausing the clock disables the automatic retry, so only the button can start the download.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await page.unroute(API_ROUTES);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getEditionBanner(page, 'Basel 2025')).toBeVisible();
});

test('after one download, history and search work with no server', async ({ page }) => {
  await page.goto('/');
  await expect(getEditionBanner(page, 'Basel 2025')).toBeVisible();

  await page.route(API_ROUTES, route => route.abort());
  await page.goto('/contests/1974');
  await expect(page.getByRole('heading', { name: 'Brighton 1974' })).toBeVisible();
  await page.goto('/search');
  await page.getByRole('searchbox').fill('abba waterloo');
  await expect(page.getByText('Waterloo', { exact: true })).toBeVisible();
});

test('a newer contest becomes the current edition in a running app', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/');
  await expect(getEditionBanner(page, 'Basel 2025')).toBeVisible();

  await context.setOffline(true);
  await server.importPack(await writePack(NEXT_CONTEST));
  await context.setOffline(false);
  await getEditionBanner(page, 'Tromsø 2099').click();

  await page.getByRole('tab', { name: 'Final', exact: true }).click();
  await expect(page.getByTestId('entry-row')).toHaveText([/Austria/, /Norway/, /Sweden/]);
  await page.getByRole('tab', { name: 'Semi-final' }).click();
  await expect(page.getByRole('heading', { name: 'No line-up yet' })).toBeVisible();
});

test('an app that stays in the foreground polls for an import every five minutes', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await page.goto('/');
  await expect(getEditionBanner(page, 'Basel 2025')).toBeVisible();

  await server.importPack(await writePack(NEXT_CONTEST));
  await page.clock.fastForward('05:00');
  await expect(getEditionBanner(page, 'Tromsø 2099')).toBeVisible();
});
