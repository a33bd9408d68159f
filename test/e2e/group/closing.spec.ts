import { HOUR_MS } from '../../../domain/time';
import { expect, test } from '../support/fixtures';
import {
  addGuest,
  boardRows,
  button,
  closeGroup,
  dialog,
  giveScores,
  memberRows,
  openTab,
  roomStatus,
  score,
  scoreKey,
  scoreTile,
  startParty,
} from './party';

const getSelectedTab = page =>
  page.getByTestId('room').getByRole('tab', { selected: true }).first();

test('closing asks for confirmation and lists who has not finished', async ({
  openPhone,
  server,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna'], { year: 1957 });
  const [{ page, user }] = phones;
  const completeBallot = { BE: 1, LU: 2, GB: 3, IT: 4, AT: 5, NL: 6, DE: 7, FR: 8, DK: 9, CH: 10 };
  await giveScores(user, group, completeBallot);
  const ben = await addGuest(server, group, 'Ben');
  await giveScores(ben, group, { NL: 12 });

  await openTab(page, 'People');
  await button(page, 'Close group').click();
  await expect(page.getByTestId('unfinished')).toHaveText(
    "1 person hasn't finishedBen1 of 10 scored",
  );
  await button(page, 'Cancel').click();
  await giveScores(ben, group, completeBallot);

  await button(page, 'Close group').click();
  await expect(page.getByTestId('unfinished')).toHaveText('Everyone has finished.');
  await button(dialog(page), 'Close group').click();
  await expect(page.getByText('The host closed this group.')).toBeVisible();
  await expect(getSelectedTab(page)).toHaveText('Scorecard');
});

test('a member who is scoring keeps the pad’s position and is offered the reveal', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben'], { hiddenBoard: true });
  const [anna, { page }] = phones;
  await giveScores(anna.user, group, { SE: 11 });
  const initialKeyBox = await scoreKey(page, 5).boundingBox();

  await closeGroup(anna.user, group);
  await expect(button(page, 'Watch the reveal')).toBeVisible();
  await expect(button(page, 'Share')).toBeVisible();
  await expect(page.getByRole('toolbar', { name: 'Reactions' })).toBeHidden();
  expect(await scoreKey(page, 5).boundingBox()).toEqual(initialKeyBox);
  expect(await page.getByTestId('room').ariaSnapshot()).not.toContain('11.0');

  await button(page, 'Watch the reveal').click();
  await expect(page).toHaveURL(/reveal$/);
});

test('a group that was cached as open but has closed opens on its scorecard', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [{ page, user }] = phones;
  await score(page, 'Norway', 7);
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('7 points');
  await page.goto('/health');
  await closeGroup(user, group);

  await page.goto(`/groups/${group.id}`);
  await expect(getSelectedTab(page)).toHaveText('Scorecard');
  await openTab(page, 'My scores');
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('7 points');
  await expect(scoreKey(page, 7)).toBeDisabled();
});

test('48 hours without activity is shown as the reason', async ({ openPhone, server }) => {
  const { phones } = await startParty(openPhone, ['Anna']);
  server.clock.advance(49 * HOUR_MS);
  await server.context.jobs.runDue();
  await expect(phones[0].page.getByText('closed after 48 hours without activity')).toBeVisible();
});

test('deleted accounts: scores leave an open group, and stay unnamed in the closed one', async ({
  openPhone,
  server,
}) => {
  const { group, phones } = await startParty(openPhone, ['Annabel', 'Ben']);
  const [host, { page }] = phones;
  const cleo = await addGuest(server, group, 'Cleo');
  await giveScores(host.user, group, { NO: 10 });
  await giveScores(cleo, group, { NO: 1 });
  await score(page, 'Norway', 7);
  await openTab(page, 'Board');
  await expect(boardRows(page)).toHaveAccessibleName(/average 6.0, 3 of 3/);

  await cleo.delete('/account');
  await expect(boardRows(page)).toHaveAccessibleName(/average 8.5, 2 of 2/);

  await host.user.delete('/account');
  await expect(roomStatus(page)).toContainText('Closed');
  await expect(page.getByText('its host deleted their account')).toBeVisible();
  await expect(page.getByText('8.5', { exact: true }).first()).toBeVisible();
  await openTab(page, 'People');
  await expect(memberRows(page)).toHaveText([/Ben/]);
});

test('leaving the reveal shows the scorecard tab', async ({ openPhone }) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [{ page, user }] = phones;
  await giveScores(user, group, { SE: 11 });
  await closeGroup(user, group);

  await button(page, 'Watch the reveal').click();
  await expect(page).toHaveURL(/reveal$/);
  await page.goBack();
  await expect(getSelectedTab(page)).toHaveText('Scorecard');
});
