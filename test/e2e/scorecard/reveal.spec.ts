import { closeGroup, giveScores, startParty } from '../group/party';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createDescendingBallot, listEntryKeys, openClosedGroup } from './seed';

const BALLOT = { SE: 12, EE: 10, NO: 8 };
const HIDDEN_GROUP = { hiddenBoard: true, ballots: { Anna: BALLOT } };

const getCurrentPlace = page => page.getByTestId('reveal-current');

/** Opens the reveal of a closed group on the host's and a member's phone. */
async function startReveal(openPhone) {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben'], { hiddenBoard: true });
  const [host, member] = phones;
  await giveScores(host.user, group, BALLOT);
  await closeGroup(host.user, group);
  for (const { page } of phones) await getButton(page, 'Watch the reveal').click();
  await expect(member.page.getByText('Anna reveals the next place')).toBeVisible();
  return { host, member };
}

test('a ranking of 26 is revealed from tenth place', async ({ server, openPhone }) => {
  const ballots = { Anna: createDescendingBallot(listEntryKeys(server, 2025)) };
  const { page } = await openClosedGroup(server, openPhone, { ballots, subpath: '/reveal' });
  await getButton(page, 'Reveal 10th place').click();
  await expect(getCurrentPlace(page)).toContainText('10th place3.0Iceland');
});

test('an unrevealed place is in neither the view nor a label', async ({ openPhone }) => {
  const { host, member } = await startReveal(openPhone);
  await getButton(host.page, 'Reveal 3rd place').click();
  await expect(getCurrentPlace(member.page)).toContainText('Norway');
  expect(await member.page.getByTestId('reveal').innerHTML()).not.toMatch(/Sweden|Estonia/);
  expect(await member.page.locator('body').ariaSnapshot()).not.toMatch(/Sweden|Estonia/);
});

for (const subpath of ['', '/share', '/big-screen']) {
  test(`/groups/<id>${subpath} hides a hidden board before the reveal`, async ({
    server,
    openPhone,
  }) => {
    const phoneOptions = { viewport: { width: 1280, height: 720 } };
    const { page } = await openClosedGroup(server, openPhone, {
      ...HIDDEN_GROUP,
      subpath,
      phoneOptions,
    });
    await expect(page.getByText('The votes are in')).toBeVisible();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Sweden|Estonia|Norway/);
  });
}

test('a member continues locally after the host disconnects', async ({ openPhone }) => {
  const { host, member } = await startReveal(openPhone);
  await getButton(host.page, 'Reveal 3rd place').click();
  await expect(getCurrentPlace(member.page)).toContainText('Norway');
  await host.page.close();

  await getButton(member.page, 'Reveal 2nd place').click();
  await expect(getCurrentPlace(member.page)).toContainText('Estonia');
});

test('a step that the host takes offline reaches members on reconnect', async ({ openPhone }) => {
  const { host, member } = await startReveal(openPhone);
  await host.context.setOffline(true);
  await getButton(host.page, 'Reveal 3rd place').click();
  await expect(getCurrentPlace(host.page)).toContainText('Norway');

  await host.context.setOffline(false);
  await expect(getCurrentPlace(member.page)).toContainText('Norway');
});

test("a member's own pace does not advance the host", async ({ openPhone }) => {
  const { host, member } = await startReveal(openPhone);
  await getButton(member.page, 'Go at my own pace').click();
  await getButton(member.page, 'Reveal 2nd place').click();
  await expect(getCurrentPlace(member.page)).toContainText('Estonia');
  await expect(getButton(host.page, 'Reveal 3rd place')).toBeVisible();
});

test('skipping opens the scorecard', async ({ openPhone }) => {
  const { member } = await startReveal(openPhone);
  await getButton(member.page, 'Skip').click();
  await expect(member.page.getByTestId('result-row')).toHaveText([/Sweden/, /Estonia/, /Norway/]);
});

test('a finished reveal replays from its first step', async ({ server, openPhone }) => {
  const { page, user, group } = await openClosedGroup(server, openPhone, HIDDEN_GROUP);
  await user.put(`/groups/${group.id}/reveal`, { step: 3 });
  await page.reload();
  await getButton(page, 'Skip to the result').click();
  await getButton(page, 'Replay').click();
  await getButton(page, 'Reveal 3rd place').click();
  await expect(getCurrentPlace(page)).toContainText('Norway');
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the winner ${isAnimated ? 'is' : 'is not'} animated with reducedMotion=${reducedMotion}`, async ({
    server,
    openPhone,
  }) => {
    const { page } = await openClosedGroup(server, openPhone, {
      ballots: { Anna: { SE: 12 } },
      subpath: '/reveal',
      phoneOptions: { reducedMotion },
    });
    await getButton(page, 'Reveal the winner').click();
    await expect(getCurrentPlace(page)).toContainText('Sweden');
    await expect
      .poll(() => page.evaluate(() => document.getAnimations().length > 0))
      .toBe(isAnimated);
  });
}
