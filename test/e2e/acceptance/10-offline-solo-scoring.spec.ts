import { scoresOf } from '../../support/scorecards';
import { getEditor, enterScores, fetchServerScores, startScoring } from '../solo/scoring';
import { expect, test } from '../support/fixtures';

test('a scorecard edited offline matches the server after reconnecting', async ({ openPhone }) => {
  const { page, context, user } = await openPhone({ signedIn: true });
  await startScoring(page);
  await enterScores(page, { NO: 5 });
  await expect(getEditor(page).getByText('Saved to your profile')).toBeVisible();

  await context.setOffline(true);
  await enterScores(page, { NO: 7, EE: 12 });
  await expect(getEditor(page).getByText('Waiting to sync')).toBeVisible();
  expect(await fetchServerScores(user)).toEqual([scoresOf({ NO: 5 })]);

  await context.setOffline(false);
  await expect(getEditor(page).getByText('Saved to your profile')).toBeVisible();
  expect(await fetchServerScores(user)).toEqual([scoresOf({ NO: 7, EE: 12 })]);
});
