import { openTab, roomStatus, score, scoreTile, startParty } from '../group/party';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { injectRenderError, RENDER_ERROR } from '../support/renderError';

/** Makes a room throw while it has one sent score (NO: 7) and one unsent score (EE: 12). */
async function crashRoom(openPhone) {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [{ page, context, user }] = phones;
  await score(page, 'Norway', 7);
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('7 points');
  await context.setOffline(true);
  await expect(roomStatus(page)).toHaveText('Reconnecting…');
  await score(page, 'Estonia', 12);
  await openTab(page, 'People');

  const removeRenderError = await injectRenderError(page);
  await openTab(page, 'Board');
  await expect(page.getByText('This screen hit a wrong note')).toBeVisible();
  await removeRenderError();
  return { page, context, user, group };
}

test.beforeEach(({ allowErrors }) => allowErrors(RENDER_ERROR));

test('after a render error, Retry restores the screen with its scores', async ({ openPhone }) => {
  const { page } = await crashRoom(openPhone);
  await getButton(page, 'Retry').click();

  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('7 points');
  await expect(scoreTile(page, 'Estonia')).toHaveAccessibleName('12 points, waiting to send');
});

test('after a render error, Back to Home loses no unsent score', async ({ openPhone }) => {
  const { page, context, user, group } = await crashRoom(openPhone);
  await getButton(page, 'Back to Home').click();
  await expect(page.getByTestId('home')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await user.get(`/groups/${group.id}`)).body.ballots)
    .toEqual({ 1: { NO: 7, EE: 12 } });
});
