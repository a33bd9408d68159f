import { entryId } from '../../../domain/catalogue/ids';
import { closeGroup, giveScores, recordReactions, startParty } from '../group/party';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createDescendingBallot, listEntryKeys, openClosedGroup } from './seed';

const getRows = page => page.getByTestId('big-screen-row');

/** Starts a group whose host is on a phone and whose second member is on the big screen. */
async function openBigScreen(openPhone, groupOptions) {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben'], groupOptions);
  const [host, { page }] = phones;
  await page.setViewportSize({ width: 1280, height: 900 });
  await getButton(page, 'Big screen').click();
  await expect(page.getByTestId('big-screen')).toBeVisible();
  return { group, host, page };
}

test('41 entries fit a 16:9 board in two columns', async ({ server, openPhone }) => {
  const { group, host, page } = await openBigScreen(openPhone, { year: 2020 });
  await giveScores(host.user, group, createDescendingBallot(listEntryKeys(server, 2020)));
  await expect(getRows(page).last()).toHaveText(/^41Ukraine/);

  expect(await page.getByTestId('big-screen').boundingBox()).toMatchObject({
    width: 1280,
    height: 720,
  });
  const columnOffsets = new Set();
  for (const row of await getRows(page).all()) {
    await expect(row).toBeInViewport({ ratio: 0.99 });
    columnOffsets.add(Math.round((await row.boundingBox()).x));
  }
  expect(columnOffsets.size).toBe(2);
});

test('a new leader moves to the top of the first column', async ({ openPhone }) => {
  const { group, host, page } = await openBigScreen(openPhone);
  const firstRowBounds = await getRows(page).first().boundingBox();
  await giveScores(host.user, group, { SE: 12 });
  await expect(getRows(page).first()).toHaveText(/^1Sweden.*12\.0$/);
  await expect.poll(() => getRows(page).first().boundingBox()).toEqual(firstRowBounds);
});

test('a hidden board shows voter counts in running order and no scores', async ({ openPhone }) => {
  const { group, host, page } = await openBigScreen(openPhone, { hiddenBoard: true });
  await giveScores(host.user, group, { SE: 12 });
  await expect(getRows(page).nth(22)).toHaveText('SwedenBara bada bastu1/2');
});

test('the entry on stage is shown', async ({ openPhone }) => {
  const { group, host, page } = await openBigScreen(openPhone);
  await host.user.patch(`/groups/${group.id}`, { onStageEntryId: entryId(2025, 'final', 'FI') });
  await expect(page.getByTestId('big-screen-on-stage')).toContainText('FinlandIch komme');
});

test("reactions appear with the sender's name", async ({ openPhone }) => {
  const { host, page } = await openBigScreen(openPhone);
  // Reloading unmounts the room below the big screen, which also renders reactions.
  await page.reload();
  await getButton(host.page, 'Put Norway on stage').click();
  await expect(page.getByTestId('big-screen-on-stage')).toBeVisible();
  const getReactions = await recordReactions(page);
  await host.page.getByRole('button').filter({ hasText: '🔥' }).click();
  await expect.poll(getReactions).toEqual(['🔥Anna']);
});

test('closing the group replaces the QR code with the reveal', async ({ openPhone }) => {
  const { group, host, page } = await openBigScreen(openPhone);
  const qrCode = page.getByRole('img', { name: /QR code/ });
  await expect(qrCode).toBeVisible();

  await giveScores(host.user, group, { SE: 12, NO: 3 });
  await closeGroup(host.user, group);
  await getButton(host.page, 'Watch the reveal').click();
  await getButton(host.page, 'Reveal 2nd place').click();
  await expect(page.getByTestId('reveal-current')).toContainText('Norway');
  await expect(qrCode).toHaveCount(0);
});

test('the full ranking and the awards follow the reveal', async ({ server, openPhone }) => {
  const phoneOptions = { viewport: { width: 1280, height: 720 } };
  const { page } = await openClosedGroup(server, openPhone, {
    subpath: '/big-screen',
    phoneOptions,
  });
  await getButton(page, 'Skip').click();
  await expect(getRows(page).first()).toHaveText(/^1Sweden.*11\.3$/);
  await getButton(page, 'Awards').click();
  await expect(page.getByText('Anna & Ben')).toBeVisible();
});

test('a narrow window asks for a wider one', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, { subpath: '/big-screen' });
  await expect(page.getByText('This needs a wider window')).toBeVisible();
});
