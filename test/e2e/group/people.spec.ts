import { expect, test } from '../support/fixtures';
import {
  boardRows,
  button,
  closeOnPhone,
  dialog,
  enterRoom,
  giveScores,
  memberRow,
  memberRows,
  openTab,
  recordReactions,
  score,
  startParty,
} from './party';

async function chooseFromMenu(page, member, action) {
  await openTab(page, 'People');
  await memberRow(page, member).click();
  await dialog(page).getByRole('button', { name: action }).click();
}

async function fetchInvitation(user, code) {
  const response = await user.get(`/invitations/${code}`);
  return response.body;
}

async function readGroupCode(page) {
  const text = await page.getByTestId('room-code').innerText();
  return text.replace(/\W/g, '');
}

test('People shows each member’s presence and progress', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await openTab(anna.page, 'People');
  await score(ben.page, 'Norway', 5);
  await score(ben.page, 'Estonia', 6);
  await expect(memberRows(anna.page)).toContainText([
    /AnnaYouHostHere · 0 of 26 scored/,
    /BenHere · 2 of 26 scored/,
  ]);

  await ben.page.close();
  await expect(memberRow(anna.page, 'Ben')).toContainText('Away · 2 of 26 scored');
});

test('a member renames themselves, but not to another’s name', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [, ben] = phones;
  for (const { page } of phones) await openTab(page, 'People');
  await button(ben.page, 'Change your name').click();
  await ben.page.getByRole('textbox').fill('ANNA');
  await button(ben.page, 'Save').click();
  await expect(dialog(ben.page)).toContainText('Someone here already has that name.');

  await ben.page.getByRole('textbox').fill('Benny 🎤');
  await button(ben.page, 'Save').click();
  for (const { page } of phones) await expect(memberRows(page)).toContainText(['Anna', 'Benny 🎤']);
});

test('a member leaves, and their scores are deleted', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await score(ben.page, 'Norway', 5);
  await expect(anna.page.getByTestId('leaders')).toContainText('5.0');

  await openTab(ben.page, 'People');
  await expect(ben.page.getByText('Host tools')).toBeHidden();
  await button(ben.page, 'Leave group').click();
  await button(ben.page, 'Leave').click();

  await expect(ben.page.getByRole('tab', { name: 'Groups' })).toBeVisible();
  await expect(ben.page.getByTestId('group-row')).toHaveCount(0);
  await expect(anna.page.getByTestId('leaders')).toContainText('No scores yet');
  await expect(anna.page.getByRole('tab', { name: 'People 1' })).toBeVisible();
});

test('the host removes a member: their scores are deleted and they cannot rejoin', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await score(anna.page, 'Norway', 10);
  await score(ben.page, 'Norway', 1);
  await expect(anna.page.getByTestId('leaders')).toContainText('5.5');

  await chooseFromMenu(anna.page, 'Ben', 'Remove from group');
  await button(anna.page, 'Remove').click();
  await openTab(anna.page, 'Board');
  await expect(boardRows(anna.page)).toHaveAccessibleName(/average 10.0, 1 of 1/);

  await expect(ben.page.getByText('The host removed you from this group.')).toBeVisible();
  await button(ben.page, 'Back to Groups').click();
  await expect(ben.page.getByRole('heading', { name: 'Groups', exact: true })).toBeVisible();
  await expect(ben.page.getByTestId('group-row')).toHaveCount(0);
  await ben.page.goto(`/join/${group.code}`);
  await expect(ben.page.getByRole('alert')).toHaveText('The host removed you from this group.');
});

test('the host locks and unlocks joining', async ({ openPhone, server }) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  const nonMember = await server.signIn();

  await openTab(page, 'People');
  await page.getByRole('switch', { name: /Lock joining/ }).click();
  await button(page, 'Invite people').click();
  await expect(dialog(page)).toContainText('Joining is locked');
  expect(await fetchInvitation(nonMember, group.code)).toMatchObject({ code: 'group_locked' });

  await button(page, 'Unlock').click();
  await expect(dialog(page)).not.toContainText('Joining is locked');
  expect(await fetchInvitation(nonMember, group.code)).toMatchObject({ hostName: 'Anna' });
});

test('replacing the code invalidates the old one', async ({ openPhone, server }) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  const nonMember = await server.signIn();

  await openTab(anna.page, 'People');
  await button(anna.page, 'Replace the code').click();
  await button(anna.page, 'Replace').click();
  await expect(anna.page.getByText('The new code is')).toBeVisible();

  const newCode = await readGroupCode(anna.page);
  await expect.poll(() => readGroupCode(ben.page)).toBe(newCode);
  expect(await fetchInvitation(nonMember, group.code)).toMatchObject({ code: 'group_unknown' });
  expect(await fetchInvitation(nonMember, newCode)).toMatchObject({ hostName: 'Anna' });
});

test.describe('a blocked member', () => {
  async function startWithBlockedMember(openPhone) {
    const { group, phones } = await startParty(openPhone, ['Anna', 'Bernhard']);
    const [anna, bernhard] = phones;
    await chooseFromMenu(anna.page, 'Bernhard', /^Block/);
    await expect(memberRows(anna.page)).toContainText(['Anna', 'Blocked member']);
    return { group, anna, bernhard };
  }

  test('has no visible name or reactions, also after a reload', async ({ openPhone }) => {
    const { group, anna, bernhard } = await startWithBlockedMember(openPhone);
    await enterRoom(anna.page, group);
    const getReactions = await recordReactions(anna.page);

    await button(bernhard.page, 'Hilarious').click();
    await score(bernhard.page, 'Norway', 12);
    await openTab(anna.page, 'Board');
    await boardRows(anna.page).click();
    await expect(dialog(anna.page).getByTestId('vote').first()).toContainText('Blocked member12');
    expect(await getReactions()).toEqual([]);
  });

  test('is not named on the scorecard', async ({ openPhone }) => {
    const { group, anna, bernhard } = await startWithBlockedMember(openPhone);
    await giveScores(bernhard.user, group, { NO: 12 });
    await closeOnPhone(anna.page);
    await anna.page.getByRole('radio', { name: 'Jury' }).click();
    await expect(anna.page.getByText('Blocked member').first()).toBeAttached();
    expect(await anna.page.content()).not.toContain('Bernhard');
  });

  test('is named again once unblocked', async ({ openPhone }) => {
    const { anna } = await startWithBlockedMember(openPhone);
    await chooseFromMenu(anna.page, 'Blocked member', 'Unblock');
    await expect(memberRows(anna.page)).toContainText(['Anna', 'Bernhard']);
  });
});

test('a report that fails offline can be retried', async ({ openPhone, server }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben'], { title: 'Sofa night' });
  const [, { page, context }] = phones;
  await chooseFromMenu(page, 'Anna', /^Report/);
  await page.getByRole('radio', { name: 'Offensive group title' }).click();
  await context.setOffline(true);
  await button(page, 'Send report').click();
  await expect(dialog(page)).toContainText("Can't reach Sofa Jury");

  await context.setOffline(false);
  await button(page, 'Send report').click();
  await expect(page.getByText('Your report was sent')).toBeVisible();
  const { rows } = await server.pool.query('SELECT reason FROM reports');
  expect(rows).toEqual([{ reason: 'title' }]);
});

test('the screen is kept awake on request, while in the room', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  // Headless Chromium has no display, so the test counts active wake locks.
  const wakeLocks = await page.evaluateHandle(() => {
    const state = { activeCount: 0 };
    navigator.wakeLock.request = async () => {
      state.activeCount += 1;
      return {
        release: async () => {
          state.activeCount -= 1;
        },
      };
    };
    return state;
  });
  const getActiveCount = () => wakeLocks.evaluate(state => state.activeCount);

  await openTab(page, 'People');
  await page.getByRole('switch', { name: /Keep the screen awake/ }).click();
  await expect.poll(getActiveCount).toBe(1);
  await button(page, 'Back').click();
  await expect.poll(getActiveCount).toBe(0);
});
