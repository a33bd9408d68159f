import { closeOnPhone, score, scoreKey, scoreTile, startParty } from '../group/party';
import { expect, test } from '../support/fixtures';

test('once the host closes the group, a member’s pad is disabled and says so', async ({
  openPhone,
}) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await score(ben.page, 'Norway', 7);
  await expect(scoreTile(ben.page, 'Norway')).toHaveAccessibleName('7 points');

  await closeOnPhone(anna.page);

  await expect(ben.page.getByRole('radio', { disabled: true })).toHaveCount(12);
  await scoreKey(ben.page, 12).click({ force: true });
  await expect(ben.page.getByText('This group is closed', { exact: true })).toBeVisible();
  await expect(scoreTile(ben.page, 'Norway')).toHaveAccessibleName('7 points');
});
