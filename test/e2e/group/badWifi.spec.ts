import { expect, test } from '../support/fixtures';
import {
  boardRows,
  button,
  closeGroup,
  closeOnPhone,
  dialog,
  enterRoom,
  expectLive,
  openTab,
  reactions,
  recordReactions,
  roomStatus,
  score,
  scoreKey,
  scoreTile,
  startParty,
} from './party';

const fetchBallots = async ({ user }, group) =>
  (await user.get(`/groups/${group.id}`)).body.ballots;

async function scoreOffline({ page, context }, scores) {
  await context.setOffline(true);
  await expect(roomStatus(page)).toHaveText('Reconnecting…');
  for (const [nation, value] of scores) {
    await score(page, nation, value);
    await expect(scoreTile(page, nation)).toHaveAccessibleName(`${value} points, waiting to send`);
  }
}

/** Closes the app's page, and opens the app on Home in a new one, online. */
async function relaunchApp({ page, context }) {
  await page.close();
  await context.setOffline(false);
  const newPage = await context.newPage();
  await newPage.goto('/');
  return newPage;
}

test('when the sockets drop all traffic, a score shows within 5 s and Reconnecting within 10 s', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  let isForwarding = true;
  for (const { page } of phones) {
    await page.routeWebSocket(/socket\.io/, socket => {
      const server = socket.connectToServer();
      socket.onMessage(message => isForwarding && server.send(message));
      server.onMessage(message => isForwarding && socket.send(message));
    });
    await enterRoom(page, group);
  }

  isForwarding = false;
  const reconnectingAssertion = expect(roomStatus(ben.page)).toHaveText('Reconnecting…', {
    timeout: 10_000,
  });
  await scoreKey(ben.page, 9).click();
  await expect(anna.page.getByTestId('leaders')).toContainText('9.0', { timeout: 5_000 });
  await reconnectingAssertion;

  isForwarding = true;
  await expectLive(ben.page);
});

test('offline through a server restart: the last score arrives, and no reaction does', async ({
  openPhone,
  server,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  const getReactions = await recordReactions(anna.page);
  await scoreOffline(ben, [
    ['Norway', 5],
    ['Norway', 9],
  ]);
  for (const emoji of ['Love it', 'On fire', 'Applause']) await button(ben.page, emoji).click();
  await expect(ben.page.getByText('Reactions need a live connection.')).toBeVisible();
  expect(await reactions(ben.page).count()).toBe(0);

  await server.restartServer();
  await expectLive(anna.page);
  await ben.context.setOffline(false);

  await expect(scoreTile(ben.page, 'Norway')).toHaveAccessibleName('9 points');
  await expect(anna.page.getByTestId('leaders')).toContainText('9.0');
  await expectLive(ben.page);
  const { ballots, reactionCounts } = await closeGroup(anna.user, group);
  expect(ballots).toEqual({ 2: { NO: 9 } });
  expect(reactionCounts).toEqual([]);
  expect(await getReactions()).toEqual([]);
});

test('three scores made offline are stored after the app is killed and opened on Home', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [anna] = phones;
  await scoreOffline(anna, Object.entries({ Norway: 3, Luxembourg: 8, Estonia: 12 }));
  expect(await fetchBallots(anna, group)).toEqual({});

  await relaunchApp(anna);
  await expect.poll(() => fetchBallots(anna, group)).toEqual({ 1: { NO: 3, LU: 8, EE: 12 } });
});

test('a phone that was offline during the close lists its late scores and saves them as a scorecard', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben'], { title: 'Sofa night' });
  const [anna, ben] = phones;
  const { page } = ben;
  await score(page, 'Norway', 4);
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('4 points');
  await scoreOffline(ben, Object.entries({ Luxembourg: 8, Estonia: 12 }));
  await closeGroup(anna.user, group);

  await ben.context.setOffline(false);
  await expect(dialog(page)).toContainText('2 scores came too late');
  await expect(page.getByTestId('late-score')).toHaveText([/Luxembourg.*8$/, /Estonia.*12$/]);
  await button(page, 'Keep as a personal scorecard').click();
  await expect(scoreKey(page, 5)).toBeDisabled();
  await expect(scoreTile(page, 'Estonia')).toHaveAccessibleName('Not scored');
  expect(await fetchBallots(ben, group)).toEqual({ 2: { NO: 4 } });

  await button(page, 'Back').click();
  await openTab(page, 'Scorecards');
  await expect(
    page.getByRole('button', { name: /Sofa night.*Estonia.*Luxembourg.*Norway/ }),
  ).toBeVisible();
});

test('Home shows a notice about late scores until they are discarded', async ({ openPhone }) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [anna] = phones;
  await scoreOffline(anna, [['Norway', 6]]);
  await closeGroup(anna.user, group);

  const page = await relaunchApp(anna);
  await expect(page.getByText('1 of your scores arrived after its group closed.')).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByTestId('late-score')).toContainText('Norway');
  await button(page, 'Discard').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Groups' })).toBeVisible();
  await expect(button(page, 'Review')).toBeHidden();
});

test('a host on a replacement phone has the same scores and can close', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await score(anna.page, 'Norway', 10);
  await expect(scoreTile(anna.page, 'Norway')).toHaveAccessibleName('10 points');
  await anna.page.close();
  await score(ben.page, 'Norway', 7);
  await openTab(ben.page, 'Board');
  await expect(boardRows(ben.page)).toHaveAccessibleName(/average 8.5, 2 of 2/);

  const { page } = await openPhone({ email: anna.user.email });
  await page.getByTestId('group-row').click();
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('10 points');
  await closeOnPhone(page);
  await expect(roomStatus(ben.page)).toContainText('Closed');
});

test('a stale score from a second device is replaced by the newer one on both', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [phone] = phones;
  const tablet = await openPhone({ email: phone.user.email, path: `/groups/${group.id}` });
  await expectLive(tablet.page);
  await scoreOffline(tablet, [['Norway', 3]]);
  await score(phone.page, 'Norway', 11);
  await expect(scoreTile(phone.page, 'Norway')).toHaveAccessibleName('11 points');

  await tablet.context.setOffline(false);
  for (const { page } of [tablet, phone]) {
    await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('11 points');
  }
  expect(await fetchBallots(phone, group)).toEqual({ 1: { NO: 11 } });
});

test('a rejected token leaves the room usable, with scores queued for the next sign-in', async ({
  openPhone,
  server,
}) => {
  const { phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  await server.pool.query('DELETE FROM sessions');
  await server.restartServer();

  await expect(page.getByTestId('room').getByText('Please sign in again')).toBeVisible();
  await score(page, 'Norway', 8);
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('8 points, waiting to send');
});
