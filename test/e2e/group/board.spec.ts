import { writePack } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';
import {
  addGuest,
  boardRow,
  boardRows,
  button,
  dialog,
  expectLive,
  giveScores,
  openTab,
  PROMPTLY,
  recordTops,
  roomStatus,
  score,
  scoreKey,
  scoreRow,
  scoreTile,
  startParty,
} from './party';

test('a second score replaces the first, because the pad does not advance', async ({
  openPhone,
}) => {
  const { phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  await scoreKey(page, 4).click();
  await scoreKey(page, 6).click();
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('6 points');
  await expect(roomStatus(page)).toContainText('1 of 26 scored');
});

test('the list scrolls to keep the selected entry visible', async ({ openPhone }) => {
  const phone = { viewport: { width: 320, height: 568 } };
  const { phones } = await startParty(openPhone, ['Anna'], { phone });
  const [{ page }] = phones;
  for (let step = 0; step < 5; step += 1) await button(page, 'Next entry').click();
  await scoreKey(page, 12).click();
  await expect(scoreTile(page, 'Spain')).toHaveAccessibleName('12 points');
  await expect(scoreRow(page, 'Spain')).toBeInViewport({ ratio: 0.95 });
});

test('a 10 and a 7, then the 7 cleared, is 10.0 from one person', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await score(anna.page, 'Norway', 10);
  await score(ben.page, 'Norway', 7);
  await openTab(anna.page, 'Board');
  await expect(boardRows(anna.page)).toHaveAccessibleName(/average 8.5, 2 of 2 have scored/);

  await button(ben.page, 'Clear').click();
  await expect(boardRows(anna.page)).toHaveAccessibleName(/average 10.0, 1 of 2 has scored/);
  await expect(boardRows(anna.page)).toContainText('1/2');
  await expect(scoreTile(ben.page, 'Norway')).toHaveAccessibleName('Not scored');
});

test('equal means are ranked by the count of twelves', async ({ openPhone, server }) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  await giveScores(await addGuest(server, group, 'Ben'), group, { EE: 9, AT: 12, NO: 2, LU: 1 });
  await addGuest(server, group, 'Cleo');
  await score(page, 'Estonia', 9);
  await score(page, 'Austria', 6);

  await button(page, "The room's top three: Austria 9.0, Estonia 9.0 and Norway 2.0").click();
  await expect(boardRows(page)).toHaveText([
    /^1Austria2\/39.0/,
    /^2Estonia2\/39.0/,
    /Norway/,
    /Luxembourg/,
  ]);
});

test('a board row lists the score of every member', async ({ openPhone, server }) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  await giveScores(await addGuest(server, group, 'Ben'), group, { AT: 12 });
  await addGuest(server, group, 'Cleo');
  await score(page, 'Austria', 6);

  await openTab(page, 'Board');
  await boardRow(page, 'Austria').click();
  await expect(dialog(page).getByTestId('vote')).toHaveText([/Ben12$/, /Anna6$/, /Cleo–$/]);
});

for (const { reducedMotion, isAnimated } of [
  { reducedMotion: 'no-preference', isAnimated: true },
  { reducedMotion: 'reduce', isAnimated: false },
]) {
  test(`a change of rank follows the motion setting ${reducedMotion}`, async ({ openPhone }) => {
    const { group, phones } = await startParty(openPhone, ['Anna'], { phone: { reducedMotion } });
    const [{ page, user }] = phones;
    await giveScores(user, group, { NO: 8, LU: 7, EE: 6 });
    await expect(page.getByTestId('leaders')).toContainText('6.0');
    await openTab(page, 'Board');
    const firstRowTop = Math.round((await boardRow(page, 'Norway').boundingBox()).y);
    const getTops = await recordTops(page, '[data-testid=board-row][aria-label*=Estonia]');
    await expect.poll(getTops).toHaveLength(1);

    await giveScores(user, group, { EE: 12 });
    await expect.poll(getTops).toContain(firstRowTop);
    const hasIntermediatePositions = (await getTops()).length > 2;
    expect(hasIntermediatePositions).toBe(isAnimated);
  });
}

test('a hidden board shows how many have scored, and no score but one’s own', async ({
  openPhone,
  server,
}) => {
  const { page, user } = await openPhone({ name: 'Anna', path: '/groups/new' });
  const hiddenBoardSwitch = page.getByRole('switch', { name: /Hide the board/ });
  await expect(hiddenBoardSwitch).not.toBeChecked();
  await hiddenBoardSwitch.click();
  await button(page, 'Create group').click();
  await expectLive(page);
  const [{ id }] = (await user.get('/groups')).body.groups;
  const group = { ...(await user.get(`/groups/${id}`)).body.group, year: 2025, kind: 'final' };

  await giveScores(await addGuest(server, group, 'Ben'), group, { EE: 11 });
  await score(page, 'Estonia', 4);
  await expect(scoreTile(page, 'Estonia')).toHaveAccessibleName('4 points');
  await expect(page.getByTestId('leaders')).toHaveText('RoomHidden until the group closes');

  await openTab(page, 'Board');
  const rows = page.getByTestId('unranked-row');
  await expect(rows.nth(0)).toContainText(/Norway.*0\/2/);
  await expect(rows.nth(2)).toContainText(/Estonia.*2\/2/);
  expect(await page.getByTestId('room').ariaSnapshot()).not.toMatch(/\b11\b|\d\.\d/);
});

test('a disqualification reaches an open room within 2 s: badge on, score kept, off the ranking', async ({
  openPhone,
  server,
}) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await score(anna.page, 'Norway', 5);
  await score(anna.page, 'Estonia', 12);
  await openTab(ben.page, 'Board');
  await expect(boardRows(ben.page)).toHaveText([/Estonia/, /Norway/]);

  const entriesCsv =
    'year,show,nation,artist,song,status\n2025,final,EE,Tommy Cash,Espresso Macchiato,disqualified\n';
  await server.importPack(await writePack({ 'entries.csv': entriesCsv }));

  await Promise.all([
    expect(scoreRow(anna.page, 'Estonia')).toContainText('Disqualified', PROMPTLY),
    expect(boardRows(ben.page)).toHaveText([/^1Norway/], PROMPTLY),
  ]);
  await expect(scoreTile(anna.page, 'Estonia')).toHaveAccessibleName('12 points');
  await expect(ben.page.getByTestId('unranked-row')).toContainText(/Estonia.*Disqualified.*1\/2/);
});

test('only a wide window offers the big screen', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  await expect(button(page, 'Big screen')).toBeHidden();
  await page.setViewportSize({ width: 1280, height: 720 });
  await button(page, 'Big screen').click();
  await expect(page).toHaveURL(/big-screen$/);
});
