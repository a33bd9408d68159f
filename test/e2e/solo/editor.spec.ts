import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  enterScores,
  expectRanking,
  expectScore,
  getEditor,
  getEntryRow,
  getScoreKey,
  openMyScorecards,
  startScoring,
} from './scoring';

test.beforeEach(({ page }) => page.goto('/'));

test('the pad stays on its entry, so a second key replaces the score', async ({ page }) => {
  await startScoring(page);
  await getScoreKey(page, 7).click();
  await getScoreKey(page, 9).click();

  await expectScore(page, 'NO', 9);
  await expectScore(page, 'LU', null);
});

test('the live ranking updates when a score is entered or cleared', async ({ page }) => {
  const topThree = page.getByRole('list', { name: 'Your top three' }).getByRole('listitem');
  await startScoring(page);

  await enterScores(page, { NO: 9, LU: 12 });
  await expect(topThree.first()).toHaveAccessibleName('1st: Luxembourg, 12 points');
  await expectRanking(page, ['Luxembourg', 'Norway']);

  await getButton(page, 'Clear').click();
  await expectScore(page, 'LU', null);
  await expect(topThree).toHaveAccessibleName('1st: Norway, 9 points');
});

test('Share is disabled until an entry is ranked', async ({ page }) => {
  await startScoring(page);
  await expect(getButton(page, 'Share')).toBeDisabled();

  await enterScores(page, { NO: 9 });
  await expect(getButton(page, 'Share')).toBeEnabled();
});

test('the list scrolls to keep the selected entry in view', async ({ page }) => {
  const entryCount = 26;
  await startScoring(page);
  for (let index = 1; index < entryCount; index++) await getButton(page, 'Next entry').click();

  await expect(getEntryRow(page, 'AL')).toBeInViewport({ ratio: 0.95 });
  await expect(getButton(page, 'Next entry')).toBeDisabled();
});

test('a score survives a restart without Save', async ({ page }) => {
  await startScoring(page);
  await enterScores(page, { SE: 12 });
  await page.reload();

  await expectScore(page, 'SE', 12);
});

test('a scorecard left without Save reopens after its last scored entry', async ({ page }) => {
  await startScoring(page);
  await enterScores(page, { SE: 12, NO: 3 });
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Final 2025.*2 of 26 scored/ }).click();

  await expectScore(page, 'NO', 3);
  // France follows Sweden in the running order.
  await expect(page.getByRole('radiogroup', { name: /^Score for France/ })).toBeVisible();
  await expect(getEntryRow(page, 'FR')).toBeInViewport({ ratio: 0.95 });
});

test('opening the editor without an edit stores no scorecard', async ({ page }) => {
  await startScoring(page);
  await getButton(page, 'Back').click();
  await openMyScorecards(page);

  await expect(page.getByText('No scorecards yet')).toBeVisible();
});

test('Home, the picker and the editor show no official result', async ({ page }) => {
  const winnerPattern = /Austria|Wasted Love|436/;
  await expect(getButton(page, 'Current edition: Basel 2025')).toBeVisible();
  await expect(page.getByTestId('home')).not.toContainText(winnerPattern);

  await getButton(page, 'Score now').click();
  await page.getByRole('button', { name: /^Change contest/ }).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(70);
  await expect(page.locator('body')).not.toContainText(winnerPattern);

  await getButton(page, 'Close').click();
  await getButton(page, 'Start scoring').click();
  await expect(getEntryRow(page, 'AT')).toHaveText('9AustriaWasted Love · JJ–');
});

test("a nation's two entries of 1956 have separate scores", async ({ page }) => {
  await startScoring(page, 1956);
  await enterScores(page, { CH: 3, CH2: 12 });

  await expectScore(page, 'CH', 3);
});

test('the entries of the cancelled 2020 contest can be scored', async ({ page }) => {
  await startScoring(page, 2020, 'All songs');
  await enterScores(page, { LT: 12, IS: 12 });

  await expectRanking(page, ['Iceland', 'Lithuania']);
  await expect(getEditor(page)).not.toContainText(/null|undefined|NaN/);
});
