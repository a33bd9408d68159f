import { expectScore, getScoreKey } from '../solo/scoring';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const MAX_TAB_PRESS_COUNT = 60;

/** Presses `tabKey` until `control` has the focus. */
async function tabToControl(control, tabKey = 'Tab') {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate(element => element === document.activeElement)) break;
    await control.page().keyboard.press(tabKey);
  }
  await expect(control).toBeFocused();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/scorecards/new?year=1957');
  await tabToControl(getButton(page, 'Start scoring'));
  await page.keyboard.press('Enter');
  await tabToControl(getScoreKey(page, 1));
});

for (const key of ['Enter', 'Space']) {
  test(`${key} gives the focused score`, async ({ page }) => {
    await page.keyboard.press(key);
    await expectScore(page, 'BE', 1);
  });
}

test('the arrow keys move the score across the two rows of the pad', async ({ page }) => {
  const expectedScores = { ArrowRight: 2, ArrowDown: 8, ArrowLeft: 7, ArrowUp: 1 };
  for (const [key, expectedScore] of Object.entries(expectedScores)) {
    await page.keyboard.press(key);
    await expectScore(page, 'BE', expectedScore);
    await expect(getScoreKey(page, expectedScore)).toBeFocused();
  }
});

test('the next entry is selected and scored by keyboard', async ({ page }) => {
  await tabToControl(getButton(page, 'Next entry'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await tabToControl(getScoreKey(page, 12));
  await page.keyboard.press('Enter');
  await expectScore(page, 'LU', 12);
});
