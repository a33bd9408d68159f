import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const NATION_CHUNK = '**/assets/NationScreen-*.js';
const FAILURE_TITLE = "This screen didn't load";

async function openNationScreen(page) {
  await page.getByRole('tab', { name: 'Nations' }).click();
  await getButton(page, /^Albania/).click();
}

test('a lazy screen is preloaded, and opens offline without a service worker', async ({
  page,
  context,
}) => {
  const chunkDownload = page.waitForEvent('requestfinished', request =>
    request.url().includes('NationScreen'),
  );
  await page.goto('/guide');
  await chunkDownload;

  await context.setOffline(true);
  await openNationScreen(page);
  await expect(page.getByTestId('place-chart')).toBeVisible();
});

test('Back works while a chunk request is pending', async ({ page }) => {
  await page.route(NATION_CHUNK, () => {});
  await page.goto('/guide');
  await openNationScreen(page);
  await expect(page.getByRole('progressbar')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Guide' })).toBeVisible();
});

test.describe('after a chunk request fails', () => {
  test.beforeEach(async ({ page }) => {
    await page.route(NATION_CHUNK, route => route.abort());
    await page.goto('/guide');
    await openNationScreen(page);
    await expect(page.getByText(FAILURE_TITLE)).toBeVisible();
  });

  test('Retry opens the screen once the network is back', async ({ page }) => {
    await page.unroute(NATION_CHUNK);
    await getButton(page, 'Retry').click();
    await expect(page.getByRole('heading', { name: 'Albania' })).toBeVisible();
  });

  test('Retry reloads the same URL if the server is up but the import still fails', async ({
    page,
  }) => {
    const loadEvent = page.waitForEvent('load');
    await getButton(page, 'Retry').click();
    await loadEvent;
    await expect(page).toHaveURL('/nations/AL');
  });

  test('Retry while offline leaves the app running', async ({ page, context }) => {
    await context.setOffline(true);
    const failedPageRequest = page.waitForEvent('requestfailed', request =>
      request.url().endsWith('/'),
    );
    await getButton(page, 'Retry').click();
    await failedPageRequest;

    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Guide' })).toBeVisible();
  });
});
