import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { chooseLanguage } from './chooseLanguage';

const TRANSLATION_CHUNK = /\/assets\/(fr|de|es|it|pt|pl|nl)-[\w-]+\.js$/;

const BROWSERS = [
  { locale: 'fr-CH', chunks: ['fr'], pageLanguage: 'fr', label: 'À toi de noter' },
  { locale: 'de-AT', chunks: ['de'], pageLanguage: 'de', label: 'Jetzt bewerten' },
  { locale: 'es-ES', chunks: ['es'], pageLanguage: 'es', label: 'Puntuar ahora' },
  { locale: 'it-IT', chunks: ['it'], pageLanguage: 'it', label: 'Vota ora' },
  { locale: 'pt-BR', chunks: ['pt'], pageLanguage: 'pt-PT', label: 'Pontuar agora' },
  { locale: 'pl-PL', chunks: ['pl'], pageLanguage: 'pl', label: 'Oceń teraz' },
  { locale: 'nl-BE', chunks: ['nl'], pageLanguage: 'nl', label: 'Geef nu punten' },
  { locale: 'sv-SE', chunks: [], pageLanguage: 'en', label: 'Score now' },
];

for (const { locale, chunks, pageLanguage, label } of BROWSERS) {
  test(`a browser set to ${locale} loads and shows only ${pageLanguage}`, async ({ openPhone }) => {
    const { page } = await openPhone({ locale });

    await expect(getButton(page, label)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', pageLanguage);
    const urls = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(entry => entry.name),
    );
    expect(urls.flatMap(url => url.match(TRANSLATION_CHUNK)?.[1] ?? [])).toEqual(chunks);
  });
}

test('a language chosen offline reports the failure and keeps the active one', async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await context.setOffline(true);

  await chooseLanguage(page, 'English', 'Deutsch');

  await expect(page.getByText("Can't reach Sofa Jury").first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a language chosen offline applies on reconnect', async ({ page, context }) => {
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await context.setOffline(true);
  await chooseLanguage(page, 'English', 'Deutsch');
  await expect(page.getByText("Can't reach Sofa Jury").first()).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('the app starts in English if the translation fails to load', async ({ page }) => {
    await page.route(TRANSLATION_CHUNK, route => route.abort());
    await page.goto('/');
    await expect(getButton(page, 'Score now')).toBeVisible();
  });
});
