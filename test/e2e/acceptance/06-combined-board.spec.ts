import { boardRow, openTab, score, startParty } from '../group/party';
import { expect, test } from '../support/fixtures';

test('a 10 and a 7 show as 8.5 on both boards', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  await score(phones[0].page, 'Estonia', 10);
  await score(phones[1].page, 'Estonia', 7);

  for (const { page } of phones) {
    await openTab(page, 'Board');
    await expect(boardRow(page, 'Estonia').getByText('8.5', { exact: true })).toBeVisible();
    await expect(boardRow(page, 'Estonia')).toContainText('2/2');
  }
});
