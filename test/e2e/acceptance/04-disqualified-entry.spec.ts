import {
  downloadCard,
  expectFlagsDrawn,
  expectTextsDrawn,
  readImageSize,
  recordCardLayout,
} from '../scorecard/cardImage';
import { enterScores, expectRanking, getEntryRow, startScoring } from '../solo/scoring';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startScoring(page, 2024);
  await enterScores(page, { NL: 12, HR: 10, CH: 8 });
});

test('a disqualified entry scored 12 shows its badge and is not ranked', async ({ page }) => {
  await expect(getEntryRow(page, 'NL').getByText('Disqualified')).toBeVisible();
  await expectRanking(page, ['Croatia', 'Switzerland']);
});

test('a disqualified entry is not counted in the progress', async ({ page }) => {
  await expect(page.getByRole('img', { name: '2 of 25 scored' })).toBeVisible();
});

test('a disqualified entry scored 12 is absent from the share image', async ({ page }) => {
  const getLayout = await recordCardLayout(page);
  await getButton(page, 'Share').click();
  const png = await downloadCard(page);
  const layout = await getLayout();

  expect(await readImageSize(png)).toEqual({ format: 'png', width: 1080, height: 1350 });
  await expectFlagsDrawn(png, layout, ['HR', 'CH']);
  await expectTextsDrawn(png, layout);
  const cardText = layout.texts.map(({ text }) => text).join();
  expect(cardText).toMatch(/2024.*Croatia.*Switzerland/);
  expect(cardText).not.toMatch(/Netherlands|Europapa/);
});
