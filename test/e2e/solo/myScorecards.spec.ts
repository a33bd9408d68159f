import { randomUUID } from 'node:crypto';
import { addScorecards, cardBody } from '../../support/scorecards';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  expectScore,
  openMyScorecards,
  getScoreKey,
  getScorecardRows,
  saveScorecard,
} from './scoring';

test('a renamed scorecard lists its trimmed title and its show after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await saveScorecard(page, { NO: 12 });
  const field = page.getByRole('textbox', { name: 'Title' });

  await getButton(page, 'Rename Final 2025').click();
  await field.fill("  Nan's <b>picks</b> {{count}} ");
  await field.press('Enter');
  await expect(field).toBeHidden();

  await page.reload();
  await expect(getScorecardRows(page)).toContainText(
    "Nan's <b>picks</b> {{count}}Final 2025 · Basel",
  );
  await expect(getButton(page, "Rename Nan's <b>picks</b> {{count}}")).toBeVisible();
});

test('a blank title is rejected', async ({ page }) => {
  await page.goto('/');
  await saveScorecard(page, { NO: 12 });

  await getButton(page, 'Rename Final 2025').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('   ');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Type something first.')).toBeVisible();
});

test("the picker offers the selected show's existing scorecard", async ({ page }) => {
  const existingRow = page.getByRole('button', { name: /^Final 2025 1 of 26 scored/ });
  await page.goto('/');
  await saveScorecard(page, { NO: 12 });
  await getButton(page, 'New scorecard').click();

  await page.getByRole('radio', { name: /^Semi-final 1/ }).click();
  await expect(existingRow).toBeHidden();

  await page.getByRole('radio', { name: /^Final/ }).click();
  await existingRow.click();
  await expectScore(page, 'NO', 12);
});

test('Share on a row opens its share image', async ({ page }) => {
  await page.goto('/');
  await saveScorecard(page, { NO: 12 });
  await getButton(page, 'Share Final 2025').click();

  await expect(page.getByRole('img', { name: /^Preview of the card.*Norway/ })).toBeVisible();
});

test("another device's edit and deletion sync to this device", async ({ openPhone }) => {
  const { page, user } = await openPhone({ signedIn: true });
  const path = `/scorecards/${randomUUID()}`;
  await user.put(path, cardBody({ NO: 4 }));
  await openMyScorecards(page);
  await expect(getScorecardRows(page)).toContainText('Norway');

  await user.put(path, cardBody({ NO: 11 }));
  await getScorecardRows(page).getByText('Final 2025').click();
  await expectScore(page, 'NO', 11);

  await user.delete(path);
  await getScoreKey(page, 1).click();
  await expect(page.getByText("This scorecard isn't here")).toBeVisible();
  await getButton(page, 'My Scorecards').click();
  await expect(page.getByText('No scorecards yet')).toBeVisible();
});

test('a list of 500 scorecards is virtualized and starts with the last edited', async ({
  openPhone,
  server,
}) => {
  const anna = await server.signIn();
  await addScorecards(server.pool, anna.userId, 499);
  await anna.put(`/scorecards/${randomUUID()}`, cardBody({ SE: 12 }, { title: 'Newest' }));
  const { page } = await openPhone({ email: anna.email, path: '/scorecards' });

  await expect(getScorecardRows(page).first()).toContainText('Newest');
  expect(await getScorecardRows(page).count()).toBeLessThan(50);
});

test('a scorecard link with an invalid id shows the not-found state', async ({ page }) => {
  await page.goto('/scorecards/nonsense?showId=nonsense');
  await expect(page.getByText("This scorecard isn't here")).toBeVisible();
});
