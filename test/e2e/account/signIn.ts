import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';

export const getEmailField = page => page.getByRole('textbox', { name: 'E-mail address' });
export const getCodeField = page => page.getByRole('textbox', { name: 'Code' });

export async function requestCode(page, email) {
  await getEmailField(page).fill(email);
  await getButton(page, 'Send code').click();
}

/** Signs in as `email` from any screen with a "Sign in" button, and returns to that screen. */
export async function signIn(page, server, email) {
  await getButton(page, 'Sign in').click();
  await requestCode(page, email);
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(server.mailbox.latestCode(email));
  await expect(getCodeField(page)).toBeHidden();
}
