import { expect, test } from '../support/fixtures';
import { button, dialog, enterRoom, scoreKey, scoreRow, scoreTile, startParty } from './party';

const getStageStrip = page => page.getByTestId('on-stage');
const getScorePad = page => page.getByRole('radiogroup');

async function chooseSongOnStage(page, name) {
  await button(page, 'Choose the song on stage').click();
  await dialog(page).getByRole('button', { name }).click();
}

test('putting a song on stage neither locks nor moves a member’s pad', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [{ page: host }, { page: guest }] = phones;
  const initialPadBox = await getScorePad(guest).boundingBox();
  await expect(getStageStrip(guest)).toBeHidden();

  await chooseSongOnStage(host, /Sweden/);
  await scoreKey(host, 10).click();

  await expect(getStageStrip(guest)).toContainText(/On stage: Sweden.*1 of 2 has scored/);
  await expect(scoreRow(guest, 'Sweden')).toContainText('On stage');
  await expect(button(guest, 'Choose the song on stage')).toBeHidden();
  expect(await getScorePad(guest).boundingBox()).toEqual(initialPadBox);
  await scoreKey(guest, 3).click();
  await expect(scoreTile(guest, 'Norway')).toHaveAccessibleName('3 points');
});

test('a member selects the song on stage with one tap', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [{ page: host }, { page: guest }] = phones;
  await chooseSongOnStage(host, /Sweden/);

  await getStageStrip(guest).click();
  await expect(getScorePad(guest)).toHaveAccessibleName(/Sweden/);
  await expect(scoreRow(guest, 'Sweden')).toBeInViewport({ ratio: 0.95 });
  await scoreKey(guest, 8).click();
  await expect(getStageStrip(host)).toContainText('1 of 2 has scored');
});

test('a returning member starts at the song that the host has advanced to', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [{ page: host }, { page: guest }] = phones;
  await button(host, 'Put Norway on stage').click();
  await button(host, 'Put Luxembourg on stage').click();
  await expect(getStageStrip(guest)).toContainText('On stage: Luxembourg');

  await enterRoom(guest, group);
  await expect(getScorePad(guest)).toHaveAccessibleName(/Luxembourg/);
});

test('the host clears the stage', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [{ page: host }, { page: guest }] = phones;
  await button(host, 'Put Norway on stage').click();
  await expect(getStageStrip(guest)).toBeVisible();

  await button(host, 'Choose the song on stage').click();
  await button(host, 'Clear the stage').click();
  await expect(getStageStrip(guest)).toBeHidden();
});

test('a stalled stage change shows a spinner, and then its error', async ({ openPhone }) => {
  const { group, phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  const stalledRoutes = [];
  await page.route(`**/api/v1/groups/${group.id}`, route => stalledRoutes.push(route));

  await button(page, 'Put Norway on stage').click();
  await expect(page.getByTestId('stage-pending')).toBeVisible();

  await expect.poll(() => stalledRoutes.length).toBeGreaterThan(0);
  for (const route of stalledRoutes) await route.abort();
  await expect(page.getByText("Can't reach Sofa Jury")).toBeVisible();
  await expect(page.getByTestId('stage-pending')).toBeHidden();
});

test('the song picker opens scrolled to the song on stage', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  await chooseSongOnStage(page, /Sweden/);
  await expect(getStageStrip(page)).toContainText('On stage: Sweden');

  await button(page, 'Choose the song on stage').click();
  await expect(dialog(page).getByRole('button', { name: /Sweden/ })).toBeInViewport({
    ratio: 0.95,
  });
});
