import { scoresOf } from '../../support/scorecards';
import {
  enterScores,
  fetchServerScores,
  getEditor,
  getScorecardRows,
  saveScorecard,
  startScoring,
} from '../solo/scoring';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { getCodeField, getEmailField, requestCode, signIn } from './signIn';

const EMAIL = 'anna@example.com';
const RESEND_DELAY_MS = 30_000;

test('the address is trimmed and case-folded', async ({ page }) => {
  await page.goto('/sign-in');
  await requestCode(page, '  Anna@Example.COM ');

  await expect(page.getByText(/we sent to anna@example\.com\./)).toBeVisible();
});

test('a pasted code with spaces submits itself', async ({ page, server }) => {
  await page.goto('/sign-in');
  await requestCode(page, EMAIL);
  await expect(getCodeField(page)).toBeFocused();

  const code = server.mailbox.latestCode(EMAIL);
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('a pasted code replaces the digits typed before it', async ({ page, server }) => {
  await page.goto('/sign-in');
  await requestCode(page, EMAIL);
  await getCodeField(page).pressSequentially('12');
  await page.keyboard.insertText(server.mailbox.latestCode(EMAIL));

  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('signing in attaches local scorecards to the account', async ({ page, server }) => {
  await page.goto('/');
  await saveScorecard(page, { NO: 12 });
  await signIn(page, server, EMAIL);

  await expect(getScorecardRows(page)).toHaveCount(1);
  const user = await server.signIn(EMAIL);
  await expect.poll(() => fetchServerScores(user)).toEqual([scoresOf({ NO: 12 })]);
});

test('an invalid address shows a validation error', async ({ page }) => {
  await page.goto('/sign-in');
  await requestCode(page, 'anna@example');

  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
});

test('an SMTP failure is reported as a mail failure', async ({ page, server }) => {
  server.mailbox.behave('refuse');
  await page.goto('/sign-in');
  await requestCode(page, EMAIL);

  await expect(page.getByRole('alert')).toContainText("We couldn't send the e-mail");
});

test('requesting a code offline shows an error and keeps the address', async ({
  page,
  context,
}) => {
  await page.goto('/sign-in');
  await expect(getEmailField(page)).toBeVisible();
  await context.setOffline(true);
  await requestCode(page, EMAIL);

  await expect(page.getByRole('alert')).toContainText("Can't reach Sofa Jury");
  await expect(getEmailField(page)).toHaveValue(EMAIL);
});

test('a wrong code is cleared so that the right one can be typed', async ({ page, server }) => {
  await page.goto('/sign-in');
  await requestCode(page, EMAIL);
  await expect(getCodeField(page)).toBeVisible();
  const code = server.mailbox.latestCode(EMAIL);

  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();

  await getCodeField(page).pressSequentially(code);
  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('Resend is offered only after its countdown ends', async ({ page, server }) => {
  await page.clock.install();
  await page.goto('/sign-in');
  await requestCode(page, EMAIL);
  await expect(page.getByText(/^Resend code in 0:\d\d$/)).toBeVisible();
  await expect(getButton(page, 'Resend code')).toBeHidden();

  server.clock.advance(RESEND_DELAY_MS);
  await page.clock.fastForward(RESEND_DELAY_MS);
  await getButton(page, 'Resend code').click();

  await expect(page.getByText('A new code is on its way.')).toBeVisible();
});

test('a code requested before a restart can still be entered', async ({ page, server }) => {
  server.clock.pause();
  await page.goto('/sign-in');
  await requestCode(page, EMAIL);
  await expect(getCodeField(page)).toBeVisible();

  await page.reload();
  await requestCode(page, EMAIL);
  await expect(page.getByText('Try again in 30 seconds.')).toBeVisible();
  await getButton(page, 'I already have a code').click();
  await getCodeField(page).fill(server.mailbox.latestCode(EMAIL));

  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('a 401 asks for sign-in and keeps the queued edits', async ({ openPhone, server }) => {
  const { page, user } = await openPhone({ email: EMAIL });
  await startScoring(page);
  await user.delete('/auth/session');
  await enterScores(page, { NO: 6, LU: 2 });
  await expect(getEditor(page).getByText('Please sign in again.')).toBeVisible();

  await signIn(page, server, EMAIL);

  await expect(getEditor(page).getByText('Saved to your profile')).toBeVisible();
  const secondSession = await server.signIn(EMAIL);
  expect(await fetchServerScores(secondSession)).toEqual([scoresOf({ NO: 6, LU: 2 })]);
});
