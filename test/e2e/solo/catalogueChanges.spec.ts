import { writePack } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { enterScores, expectRanking, getEntryRow, startScoring } from './scoring';

/** Imports `files` as a pack, then reconnects `page`, which makes the app refresh its catalogue. */
async function importAndRefresh(page, server, files) {
  await server.importPack(await writePack(files));
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

function setEntryStatus(page, server, nationCode, status) {
  const csv = `year,show,nation,status\n2025,final,${nationCode},${status}`;
  return importAndRefresh(page, server, { 'entries.csv': csv });
}

test.beforeEach(({ page }) => page.goto('/'));

test('an entry disqualified after scoring gets a badge and leaves the ranking', async ({
  page,
  server,
}) => {
  await startScoring(page);
  await enterScores(page, { NO: 12, LU: 4 });
  await setEntryStatus(page, server, 'NO', 'disqualified');

  await expect(getEntryRow(page, 'NO').getByText('Disqualified')).toBeVisible();
  await expectRanking(page, ['Luxembourg']);
});

test('an entry withdrawn after scoring is hidden, and keeps its score if reinstated', async ({
  page,
  server,
}) => {
  await startScoring(page);
  await enterScores(page, { LU: 4, EE: 10 });

  await setEntryStatus(page, server, 'EE', 'withdrawn');
  await expect(getEntryRow(page, 'EE')).toHaveCount(0);
  await expectRanking(page, ['Luxembourg']);

  await setEntryStatus(page, server, 'EE', 'competing');
  await expectRanking(page, ['Estonia', 'Luxembourg']);
});

test('a newly imported edition without entries shows "No line-up yet"', async ({
  page,
  server,
}) => {
  await expect(getButton(page, 'Score now')).toBeVisible();
  await importAndRefresh(page, server, {
    'contests.csv': 'year,host_city,host_country,venue\n2026,Vienna,AT,Wiener Stadthalle',
    'shows.csv': 'year,show,date\n2026,final,2026-05-16',
  });
  await expect(getButton(page, 'Current edition: Vienna 2026')).toBeVisible();

  await getButton(page, 'Score now').click();
  await getButton(page, 'Start scoring').click();
  await expect(page.getByRole('heading', { name: 'No line-up yet' })).toBeVisible();

  await getButton(page, 'Choose another show').click();
  await expect(page.getByRole('heading', { name: 'New scorecard' })).toBeVisible();
});
