import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sumBy from 'lodash/sumBy.js';
import { build } from 'vite';
import { runFolder } from '../../support/database';
import { openWaterlooVideo, WATERLOO_VIDEO_ID } from '../guide/support';
import { chooseLanguage } from '../languages/chooseLanguage';
import { expect, test as base } from '../support/fixtures';

const BUILD_TIMEOUT_MS = 240_000;
const SCRIPT_BUDGET_BYTES = 600_000;
const PLAYER_READY_TIMEOUT_MS = 15_000;
const UNAVAILABLE_MESSAGE = "This video can't be played here";

/** A stub of YouTube's IFrame API, written from its reference. It exposes the event handlers. */
const YOUTUBE_API_STUB = `
  window.YT = { Player: function (frame, { events }) { window.playerEvents = events; } };
  onYouTubeIframeAPIReady();`;

const getReleasePath = (...segments) => join(runFolder(), 'release', ...segments);

// These tests serve the release build. All other specs serve the dev entry.
const test = base.extend({
  serverOptions: ({ serverOptions }, provide) =>
    provide({ ...serverOptions, webDir: getReleasePath() }),
});
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await build({ logLevel: 'error', build: { outDir: getReleasePath() } });
});

test.describe('the service worker', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/guide');
    await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
  });

  test('serves the app and its lazy screens while the server is down', async ({ page, server }) => {
    await server.stopServer();
    await page.goto('/nations/SE');
    await expect(page.getByTestId('place-chart')).toBeVisible();
  });

  test('serves a translation while the server is down', async ({ page, server }) => {
    await server.stopServer();
    await page.goto('/settings');
    await chooseLanguage(page, 'English', 'Polski');
    await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
  });

  test("does not intercept the server's own pages", async ({ page }) => {
    const response = await page.goto('/privacy');
    expect(response.fromServiceWorker()).toBe(false);
  });
});

test.describe("an invited guest's first load", () => {
  test.use({ serviceWorkers: 'block' });

  test('needs less than 600 KB of gzipped script', async ({ page }) => {
    const scriptPaths = readFileSync(getReleasePath('index.html'), 'utf8').match(
      /\/[\w./-]+\.js(?=")/g,
    );
    const isLazyChunk = ({ pathname }) =>
      pathname.endsWith('.js') && !scriptPaths.includes(pathname);
    await page.route(isLazyChunk, route => route.abort());
    await page.goto('/join/K7M4QX');
    await expect(page.getByRole('textbox')).toBeVisible();

    const gzipBytes = sumBy(scriptPaths, path => statSync(getReleasePath(`${path}.gz`)).size);
    expect(gzipBytes).toBeLessThan(SCRIPT_BUDGET_BYTES);
  });

  test('requests only font subsets', async ({ page }) => {
    await page.goto('/join/K7M4QX');
    await expect(page.getByRole('textbox')).toBeVisible();
    await page.evaluate(() => document.fonts.ready);

    const urls = (await page.requests()).map(request => request.url());
    expect(urls).toContainEqual(expect.stringMatching(/\.woff2$/));
    expect(urls).not.toContainEqual(expect.stringMatching(/\.ttf$/));
  });
});

test.describe("YouTube's iframe player", () => {
  const API_URL = 'https://www.youtube.com/iframe_api';

  async function openPlayer(page) {
    await page.clock.install();
    await openWaterlooVideo(page);
    await expect.poll(() => page.evaluate(() => 'playerEvents' in window)).toBe(true);
  }

  test.beforeEach(async ({ context }) => {
    await context.route(/^https:/, route => route.fulfill({ contentType: 'text/html', body: '' }));
    await context.route(API_URL, route =>
      route.fulfill({ contentType: 'text/javascript', body: YOUTUBE_API_STUB }),
    );
  });

  test('stays mounted past the timeout once it is ready', async ({ page }) => {
    await openPlayer(page);
    await page.evaluate(() => window.playerEvents.onReady());
    await expect(page.getByRole('progressbar')).toBeHidden();
    await page.clock.fastForward(PLAYER_READY_TIMEOUT_MS);
    await expect(page.getByTitle('Waterloo')).toHaveAttribute(
      'src',
      new RegExp(`/embed/${WATERLOO_VIDEO_ID}`),
    );
  });

  test('is replaced by the fallback message on an error', async ({ page }) => {
    await openPlayer(page);
    await page.evaluate(() => window.playerEvents.onError({ data: 153 }));
    await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
    await expect(page.locator('iframe')).toHaveCount(0);
  });

  test('can be retried after it times out', async ({ page }) => {
    await openPlayer(page);
    await page.clock.fastForward(PLAYER_READY_TIMEOUT_MS);
    await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByTitle('Waterloo')).toBeVisible();
  });

  test('is replaced by the fallback message if its script is blocked', async ({
    page,
    context,
  }) => {
    await context.route(API_URL, route => route.abort());
    await openWaterlooVideo(page);
    await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });
});
