import { scoresOf } from '../../support/scorecards';
import { enterScores, fetchServerScores, openMyScorecards, startScoring } from '../solo/scoring';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { signIn } from './signIn';

async function enterScoreAndOpenSettings(page) {
  await startScoring(page);
  await enterScores(page, { NO: 12 });
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
}

/** Enters a score offline, signs out through the unsent-edit warning, and reconnects. */
async function signOutWithUnsentEdit(page) {
  await expect(getButton(page, 'Score now')).toBeVisible();
  await page.context().setOffline(true);
  await enterScoreAndOpenSettings(page);

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText("1 edit hasn't reached your account yet");
  await getButton(page, 'Sign out anyway').click();
  await expect(page.getByText("You're not signed in")).toBeVisible();
  await page.context().setOffline(false);
}

async function expectNoScorecards(page) {
  await getButton(page, 'Back').click();
  await openMyScorecards(page);
  await expect(page.getByText('No scorecards yet')).toBeVisible();
}

test.describe('signing out offline with an unsent edit', () => {
  test('revokes the token after reconnecting', async ({ openPhone }) => {
    const { page, user } = await openPhone({ signedIn: true });
    await signOutWithUnsentEdit(page);

    await expect.poll(async () => (await user.get('/account')).status).toBe(401);
  });

  test('hides the edit from the next account', async ({ openPhone, server }) => {
    const { page } = await openPhone({ signedIn: true });
    await signOutWithUnsentEdit(page);
    await signIn(page, server, 'ben@example.com');

    await expectNoScorecards(page);
    expect(await fetchServerScores(await server.signIn('ben@example.com'))).toEqual([]);
  });

  test('sends the edit when the same account signs in again', async ({ openPhone, server }) => {
    const { page, user } = await openPhone({ signedIn: true });
    await signOutWithUnsentEdit(page);
    await signIn(page, server, user.email);

    const secondSession = await server.signIn(user.email);
    await expect.poll(() => fetchServerScores(secondSession)).toEqual([scoresOf({ NO: 12 })]);
  });
});

test.describe('deleting the account', () => {
  test('shows an error offline', async ({ openPhone }) => {
    const { page, context } = await openPhone({ signedIn: true, path: '/settings' });
    await getButton(page, 'Delete account').click();
    await context.setOffline(true);
    await getButton(page, 'Delete for good').click();

    await expect(page.getByRole('dialog')).toContainText("Can't reach Sofa Jury");
  });

  test('clears the server and the device', async ({ openPhone, server }) => {
    const { page, user } = await openPhone({ signedIn: true });
    await enterScoreAndOpenSettings(page);
    await expect.poll(() => fetchServerScores(user)).toHaveLength(1);

    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await page.reload();

    await expect(page.getByText("You're not signed in")).toBeVisible();
    await expectNoScorecards(page);
    expect(await fetchServerScores(await server.signIn(user.email))).toEqual([]);
  });
});
