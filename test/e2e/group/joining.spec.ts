import { uniqueEmail } from '../../support/server';
import { expect, test } from '../support/fixtures';
import {
  addGuest,
  button,
  closeGroup,
  createGroup,
  dialog,
  expectLive,
  giveScores,
  joinGroup,
  memberRows,
  openTab,
  scoreKey,
  scoreTile,
  startParty,
} from './party';

async function enterCode(page, text) {
  await page.getByLabel('Group code').fill(text);
  await button(page, 'Continue').click();
}

test('an invitation survives sign-in: link, e-mail, code, name, first score', async ({
  page,
  server,
}) => {
  const group = await createGroup(await server.signIn(), { title: 'Sofa night' });
  const email = uniqueEmail();

  await page.goto(`/join/${group.code}`);
  await page.getByLabel('E-mail address').fill(email);
  await expect(page.getByText('Sofa night')).toBeHidden();
  await button(page, 'Send code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(await server.mailbox.latestCode(email));

  await expect(page.getByTestId('invitation')).toContainText(
    /Sofa night.*Hosted by Anna.*Final 2025/,
  );
  await expect(page.getByText('Everyone in the group can see the scores you give.')).toBeVisible();
  await expect(page.getByText('By joining you accept the terms of use.')).toBeInViewport();
  await page.getByLabel('Your name').fill('Ben');
  await button(page, 'Join group').click();

  await scoreKey(page, 8).click();
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('8 points');
});

test('the code, the link and the shared invitation all lead a guest to the group', async ({
  openPhone,
  server,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { group, phones } = await startParty(openPhone, ['Anna'], { phone: { permissions } });
  const [{ page: host }] = phones;
  const { page: guest } = await openPhone({ signedIn: true, path: '/join' });
  await host.getByTestId('room-code').click();
  await expect(
    dialog(host)
      .getByRole('img', { name: /QR code/ })
      .locator('svg'),
  ).toBeVisible();

  const readClipboard = () => host.evaluate(() => navigator.clipboard.readText());
  const link = `${server.url}/join/${group.code}`;
  await button(host, 'Copy code').click();
  await expect.poll(readClipboard).toBe(group.code);
  await expect(dialog(host)).toContainText('Copied');
  await button(host, 'Copy link').click();
  await expect.poll(readClipboard).toBe(link);
  await button(host, 'Share invitation').click();
  await expect.poll(readClipboard).toContain('Join “Final 2025” on Sofa Jury');

  for (const text of [
    ` ${[...group.code.toLowerCase()].join(' ')} `,
    link,
    await readClipboard(),
  ]) {
    await enterCode(guest, text);
    await expect(guest.getByTestId('invitation')).toContainText('Hosted by Anna');
    await button(guest, 'Back').click();
  }
});

test('each reason for rejecting a code has its own message', async ({ openPhone, server }) => {
  const { page, context, user } = await openPhone({ signedIn: true, path: '/join' });
  async function createGroupCode(updateGroup) {
    const host = await server.signIn();
    const group = await createGroup(host);
    await updateGroup(host, group);
    return group.code;
  }
  const lockGroup = (host, group) => host.patch(`/groups/${group.id}`, { locked: true });
  async function joinAndRemoveUser(host, group) {
    const { seat } = await joinGroup(user, group, 'Ben');
    await host.delete(`/groups/${group.id}/members/${seat}`);
  }
  async function fillGroup(_host, group) {
    for (let seat = 2; seat <= 50; seat += 1) await addGuest(server, group, `Guest ${seat}`);
  }

  for (const [code, message] of [
    ['K7M 4O', 'A code has 6 letters and digits'],
    ['ZZZZZZ', 'No group has that code'],
    [await createGroupCode(closeGroup), 'This group is closed'],
    [await createGroupCode(lockGroup), 'The host has locked this group'],
    [await createGroupCode(joinAndRemoveUser), 'The host removed you'],
    [await createGroupCode(fillGroup), 'This group is full'],
  ]) {
    await enterCode(page, code);
    await expect(page.getByRole('alert')).toContainText(message);
  }

  await context.setOffline(true);
  await enterCode(page, 'ZZZZZZ');
  await expect(page.getByRole('alert')).toContainText("Can't reach Sofa Jury");
});

test('a link with an unknown code leaves the code editable', async ({ openPhone }) => {
  const { page } = await openPhone({ signedIn: true, path: '/join/ZZZZZZ' });
  await expect(page.getByRole('alert')).toContainText('No group has that code');
  await expect(page.getByLabel('Group code')).toHaveValue('ZZZZZZ');
});

test('wrong codes are rate-limited', async ({ openPhone }) => {
  const { page, user } = await openPhone({ signedIn: true, path: '/join' });
  const requestUnknownCode = async () => (await user.get('/invitations/ZZZZZZ')).status;
  await expect.poll(requestUnknownCode, { intervals: [10] }).toBe(429);
  await enterCode(page, 'ZZZZZZ');
  await expect(page.getByRole('alert')).toContainText('Too many tries');
});

test('" anna " cannot join beside "Anna", and is offered "Anna 2"', async ({
  openPhone,
  server,
}) => {
  const group = await createGroup(await server.signIn());
  const { page } = await openPhone({ signedIn: true, path: `/join/${group.code}` });
  await page.getByLabel('Your name').fill(' anna ');
  await button(page, 'Join group').click();
  await expect(page.getByRole('alert')).toHaveText('Someone here already has that name.');

  await button(page, 'Use “Anna 2”').click();
  await button(page, 'Join group').click();
  await openTab(page, 'People');
  await expect(memberRows(page)).toContainText(['Anna', 'Anna 2']);
});

test('a name of 24 emoji fits', async ({ openPhone, server }) => {
  const group = await createGroup(await server.signIn());
  const { page } = await openPhone({ signedIn: true, path: `/join/${group.code}` });
  const name = '👨‍👩‍👧'.repeat(24);
  await page.getByLabel('Your name').fill(name);
  await expect(page.getByText('24/24')).toBeVisible();
  await button(page, 'Join group').click();
  await openTab(page, 'People');
  await expect(memberRows(page)).toContainText(['Anna', name]);
});

test('the link on a second device leads straight to the same seat', async ({
  openPhone,
  server,
}) => {
  const group = await createGroup(await server.signIn());
  const ben = await addGuest(server, group, 'Ben');
  await giveScores(ben, group, { NO: 9 });

  const { page } = await openPhone({ email: ben.email, path: `/join/${group.code}` });
  await expectLive(page);
  await expect(scoreTile(page, 'Norway')).toHaveAccessibleName('9 points');
  await expect(page.getByRole('tab', { name: 'People 2' })).toBeVisible();
});

test('a room’s URL shows a non-member nothing of the group', async ({ openPhone, server }) => {
  const group = await createGroup(await server.signIn(), { title: 'Sofa night' });
  const { page } = await openPhone({ signedIn: true, path: `/groups/${group.id}` });
  await expect(page.getByText('You are not in this group.')).toBeVisible();
  await expect(page.getByText('Sofa night')).toBeHidden();
});
