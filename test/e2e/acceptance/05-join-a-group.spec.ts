import { button, expectLive, memberRows, openTab, PROMPTLY } from '../group/party';
import { expect, test } from '../support/fixtures';

test('the host creates a group, a second device joins, and both list two names within 2 s', async ({
  openPhone,
}) => {
  const { page: host } = await openPhone({ signedIn: true, path: '/groups' });
  const { page: guest } = await openPhone({ signedIn: true, path: '/groups' });

  await button(host, 'Start a group').click();
  await host.getByLabel('Your name').fill('Anna');
  await button(host, 'Create group').click();
  await expectLive(host);
  const code = await host.getByTestId('room-code').innerText();
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{3} [A-HJ-NP-Z2-9]{3}$/);
  await openTab(host, 'People');

  await button(guest, 'Join with a code').click();
  await guest.getByLabel('Group code').fill(code);
  await button(guest, 'Continue').click();
  await guest.getByLabel('Your name').fill('Ben');
  await button(guest, 'Join group').click();

  await expect(memberRows(host)).toContainText(['Anna', 'Ben'], PROMPTLY);
  await guest.getByRole('tab', { name: 'People 2' }).click(PROMPTLY);
  await expect(memberRows(guest)).toContainText(['Anna', 'Ben'], PROMPTLY);
});
