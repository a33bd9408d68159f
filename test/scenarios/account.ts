import { ACCOUNT, LONG_NAME } from './seed';

export const account = {
  name: 'account',
  async run({ page, server, tapControl, reachCheckpoint }) {
    const textField = page.getByRole('textbox');

    await page.goto('/settings');
    await reachCheckpoint('settings-signed-out', 'account:settings.signedOut');
    await tapControl('account:settings.language');
    await reachCheckpoint('language-sheet', page.getByRole('radio', { name: 'Polski' }));
    await tapControl('common:close');
    await tapControl('account:about.title');
    await reachCheckpoint('about', 'account:about.credits');
    await tapControl('common:back');

    await tapControl('account:signIn.title');
    await reachCheckpoint('sign-in', 'account:signIn.heading');
    await textField.fill('anna');
    await tapControl('account:signIn.sendCode');
    await reachCheckpoint('email-invalid', 'account:signIn.emailInvalid');
    await textField.fill(ACCOUNT.email);
    await tapControl('account:signIn.sendCode');
    await reachCheckpoint('code', 'account:signIn.checkMail');
    const code = server.mailbox.latestCode(ACCOUNT.email);
    await textField.fill(code === '000000' ? '111111' : '000000');
    await reachCheckpoint('code-wrong', 'errors:code_wrong');
    await textField.fill(code);

    await tapControl('account:settings.displayName');
    await textField.fill(LONG_NAME);
    await reachCheckpoint('name-sheet', 'account:settings.displayNameHint');
    await tapControl('common:save');
    await textField.waitFor({ state: 'hidden' });
    await reachCheckpoint('settings', 'account:signOut.action');
    await tapControl('account:signOut.action');
    await reachCheckpoint('sign-out-dialog', 'account:signOut.title');
    await tapControl('common:cancel');
    await tapControl('account:deleteAccount.action');
    await reachCheckpoint('delete-dialog', 'account:deleteAccount.title');

    await server.pool.query('DELETE FROM sessions');
    await server.restartServer();
    await page.goto('/scorecards');
    await reachCheckpoint('session-expired', 'account:signIn.again');
  },
};
