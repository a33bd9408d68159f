import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { expectScore, getEntryRow, startScoring } from './scoring';

const getNoteField = page => page.getByRole('textbox', { name: 'Your note' });

async function submitNote(page, note) {
  await getButton(page, 'Note').click();
  await getNoteField(page).fill(note);
  await getButton(page.getByRole('dialog'), 'Save').click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startScoring(page);
});

test('a note of 200 characters on an unscored entry survives a restart', async ({ page }) => {
  const note = '🔥'.repeat(200);
  await submitNote(page, note);
  await expect(getNoteField(page)).toBeHidden();
  await page.reload();

  await expect(getEntryRow(page, 'NO')).toContainText(note);
  await expectScore(page, 'NO', null);
});

test('a note of 201 characters is rejected and stays in the field', async ({ page }) => {
  const note = '🔥'.repeat(201);
  await submitNote(page, note);

  await expect(page.getByText('Use at most 200 characters.')).toBeVisible();
  await expect(getNoteField(page)).toHaveValue(note);
});

test('closing the sheet asks before discarding typed text', async ({ page }) => {
  await getButton(page, 'Note').click();
  await getNoteField(page).fill('Key change');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getNoteField(page)).toHaveValue('Key change');
});

test('saving an empty note removes it', async ({ page }) => {
  await submitNote(page, 'Key change');
  await expect(getEntryRow(page, 'NO')).toContainText('Key change');

  await submitNote(page, '');
  await expect(getEntryRow(page, 'NO')).not.toContainText('Key change');
});
