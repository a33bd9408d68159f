import { getScorecardRows, saveScorecard } from '../solo/scoring';
import { expect, test } from '../support/fixtures';

test('a saved scorecard lists its top three by score, then by running order', async ({ page }) => {
  await page.goto('/');
  // Running order: Norway 1, Ukraine 7, Sweden 23. Input order and name order both rank Sweden first.
  await saveScorecard(page, { SE: 12, NO: 8, UA: 12 });

  await expect(getScorecardRows(page)).toHaveCount(1);
  await expect(getScorecardRows(page)).toContainText(/Final 2025.*Basel.*Edited \d+ \w+ \d{4}/);
  await expect(page.getByTestId('top-three-place')).toHaveText([
    /^1Ukraine.*12$/,
    /^2Sweden.*12$/,
    /^3Norway.*8$/,
  ]);
});
