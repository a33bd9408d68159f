import chunk from 'lodash/chunk.js';
import { readShippedTables } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';

const PAGES_PER_TEST = 10;
const CONTEST_TABS = ['Entries', 'Results', 'Videos'];
const NATION_TABS = ['Entries', 'Artists', 'Fan clubs'];
/** Matches a stringified missing value, an unfilled placeholder or a raw translation key. */
const INVALID_TEXT =
  /undefined|\bnull\b|NaN|\{\{|\b(contest|entry|nation|outcome|score|show|video)\.[a-z]/;

const { contests, nations } = await readShippedTables();

/** Navigates through the History API, which avoids one page load for each `path`. */
function navigateWithoutReload(page, path) {
  return page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function expectValidTextInTabs(page, tabNames) {
  for (const name of tabNames) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    expect(await page.locator('body').innerText(), `${page.url()} ${name}`).not.toMatch(
      INVALID_TEXT,
    );
  }
}

async function openGuide(page) {
  await page.goto('/guide');
  await expect(page.getByRole('button', { name: /^2025 Basel Wasted Love/ })).toBeVisible();
}

test('the guide has 70 contests and 52 nations', () => {
  expect([contests.length, nations.length]).toEqual([70, 52]);
});

for (const batch of chunk(contests, PAGES_PER_TEST)) {
  test(`contests ${batch[0].year} to ${batch.at(-1).year} render no invalid text`, async ({
    page,
  }) => {
    await openGuide(page);
    for (const { year, hostCity } of batch) {
      await navigateWithoutReload(page, `/contests/${year}`);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(`${hostCity} ${year}`);
      await expectValidTextInTabs(page, CONTEST_TABS);
    }
  });
}

for (const batch of chunk(nations, PAGES_PER_TEST)) {
  test(`nations ${batch[0].code} to ${batch.at(-1).code} render no invalid text`, async ({
    page,
  }) => {
    await openGuide(page);
    for (const { code, names } of batch) {
      await navigateWithoutReload(page, `/nations/${code}`);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(names.en);
      await expectValidTextInTabs(page, NATION_TABS);
    }
  });
}
