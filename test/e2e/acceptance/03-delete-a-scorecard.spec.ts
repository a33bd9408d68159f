import { getScorecardRows, saveScorecard, fetchServerScores } from '../solo/scoring';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

for (const signedIn of [false, true]) {
  const sessionLabel = signedIn ? 'signed in' : 'signed out';

  test(`a deleted scorecard does not return after a restart, ${sessionLabel}`, async ({
    openPhone,
  }) => {
    const { page, user } = await openPhone({ signedIn });
    await saveScorecard(page, { NO: 12 });
    if (user) await expect.poll(() => fetchServerScores(user)).toHaveLength(1);

    await getButton(page, 'Delete Final 2025').click();
    await getButton(page, 'Cancel').click();
    await expect(getScorecardRows(page)).toHaveCount(1);

    await getButton(page, 'Delete Final 2025').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByText('Scorecard deleted')).toBeVisible();
    await expect(getScorecardRows(page)).toHaveCount(0);

    await page.reload();
    await expect(page.getByText('No scorecards yet')).toBeVisible();
    if (user) await expect.poll(() => fetchServerScores(user)).toEqual([]);
  });
}
