import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { addGuest, boardRows, button, dialog, giveScores, openTab, startParty } from './party';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(node => node.html)])).toEqual([]);
}

test('the group screens pass the automatic WCAG checks on a small phone', async ({
  openPhone,
  server,
}) => {
  const phone = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' };
  const { group, phones } = await startParty(openPhone, ['Anna'], { phone });
  const [{ page }] = phones;
  await giveScores(await addGuest(server, group, 'Ben'), group, { NO: 12 });
  await button(page, 'Put Norway on stage').click();
  await expectAccessible(page);

  await openTab(page, 'Board');
  await expect(boardRows(page)).toHaveCount(1);
  await expectAccessible(page);

  await openTab(page, 'People');
  await expectAccessible(page);
  await button(page, 'Invite people').click();
  await expect(dialog(page)).toBeVisible();
  await expectAccessible(page);

  const guest = await openPhone({ ...phone, signedIn: true, path: '/health' });
  for (const path of [`/join/${group.code}`, '/groups/new']) {
    await guest.page.goto(path);
    await expect(guest.page.getByLabel('Your name')).toBeVisible();
    await expectAccessible(guest.page);
  }
});
