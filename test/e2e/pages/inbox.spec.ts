import { expect, test } from '../support/fixtures';

test('a code appears in the open dev inbox', async ({ openPhone, server }) => {
  const { page } = await openPhone({ path: '/dev-inbox' });
  await server.anonymous.post('/auth/code', { email: 'anna@example.com', language: 'en' });

  const message = page.getByRole('article').filter({ hasText: 'anna@example.com' });
  await expect(message).toContainText(server.mailbox.latestCode('anna@example.com'));
});
