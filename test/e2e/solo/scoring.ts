import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';

export const getEditor = page => page.getByTestId('scorecard-editor');
export const getEntryRow = (page, entryKey) => getEditor(page).getByTestId(`entry-${entryKey}`);
export const getScoreKey = (page, value) =>
  page.getByRole('radio', { name: `${value}`, exact: true });
export const getScorecardRows = page => page.getByTestId('scorecard');
export const openMyScorecards = page => page.getByRole('tab', { name: 'Scorecards' }).click();

/** Navigates from Home to an empty editor for `showName` of `year`. */
export async function startScoring(page, year = 2025, showName = 'Final') {
  await getButton(page, 'Score now').click();
  await page.getByRole('button', { name: /^Change contest/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: String(year) })
    .click();
  await page.getByRole('radio', { name: new RegExp(`^${showName}`) }).click();
  await getButton(page, 'Start scoring').click();
  await expect(getEditor(page)).toBeVisible();
}

/** `scores` maps entry keys to values, such as `{ SE: 12, NO: 8 }`. */
export async function enterScores(page, scores) {
  for (const [entryKey, value] of Object.entries(scores)) {
    await getEntryRow(page, entryKey).click();
    await getScoreKey(page, value).click();
    await expectScore(page, entryKey, value);
  }
}

/** A `value` of null expects an unscored entry. */
export function expectScore(page, entryKey, value) {
  const expectedName = value ? new RegExp(`^${value} points?$`) : 'Not scored';
  return expect(getEntryRow(page, entryKey).getByRole('img')).toHaveAccessibleName(expectedName);
}

/** Starts on Home, saves a scorecard of the 2025 final with `scores`, and ends on My Scorecards. */
export async function saveScorecard(page, scores) {
  await startScoring(page);
  await enterScores(page, scores);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'My Scorecards' })).toBeVisible();
}

export async function expectRanking(page, nationNames) {
  await page.getByRole('tab', { name: 'My ranking' }).click();
  await expect(page.getByTestId('ranking').getByRole('button')).toHaveText(
    nationNames.map((nationName, index) => new RegExp(`^${index + 1}${nationName}`)),
  );
  await page.getByRole('tab', { name: 'Running order' }).click();
}

/** Returns the `scores` object of each scorecard that the server stores for `user`. */
export async function fetchServerScores(user) {
  const { body } = await user.get('/scorecards');
  return body.scorecards.map(scorecard => scorecard.scores);
}
