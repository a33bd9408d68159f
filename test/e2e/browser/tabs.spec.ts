import {
  enterScores,
  expectScore,
  getScorecardRows,
  openMyScorecards,
  startScoring,
} from '../solo/scoring';
import { test } from '../support/fixtures';

test('a tab that regains focus shows the scores entered in another tab', async ({
  context,
  page,
}) => {
  await page.goto('/');
  await startScoring(page);
  await enterScores(page, { NO: 9 });
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await openMyScorecards(secondTab);
  await getScorecardRows(secondTab).click();
  await enterScores(secondTab, { LU: 12 });

  // Playwright keeps every page focused, so switching pages fires no event.
  await page.evaluate("window.dispatchEvent(new Event('focus'))");

  await expectScore(page, 'LU', 12);
});
