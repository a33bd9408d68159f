import { expect, test } from '../support/fixtures';
import { captureOpenedUrl, getVisibleByTestId } from './support';

const getAttributes = (locator, name) =>
  locator.evaluateAll(
    (elements, attribute) => elements.map(element => element.getAttribute(attribute)),
    name,
  );

test('a nation shows its participations, wins, best place and average place', async ({ page }) => {
  await page.goto('/nations/se');
  await expect(getVisibleByTestId(page, 'figure')).toHaveText([/^64/, /^7/, /^1st/, /^8\.2/]);
});

test("the chart plots Sweden's seven wins at the top", async ({ page }) => {
  await page.goto('/nations/SE');
  const dots = page.getByTestId('place-chart').locator('circle');
  // Of 64 participations, 2010 ended in a semi-final.
  await expect(dots).toHaveCount(63);

  const yCoordinates = (await getAttributes(dots, 'cy')).map(Number);
  expect(yCoordinates.filter(y => y === Math.min(...yCoordinates))).toHaveLength(7);
});

test('the chart has a gap for each year with no place in the final', async ({ page }) => {
  const missedYears = [1964, 1970, 1976, 2010, 2020];
  await page.goto('/nations/SE');
  await expect(page.getByTestId('place-chart')).toBeVisible();

  const pathData = await getAttributes(page.getByTestId('place-chart').locator('path'), 'd');
  const moveCommands = pathData.join('').match(/M/g);
  expect(moveCommands).toHaveLength(missedYears.length + 1);
});

test('a fan club links to its website', async ({ page }) => {
  await page.goto('/nations/SE');
  await page.getByRole('tab', { name: 'Fan clubs' }).click();
  const link = page.getByRole('link', { name: /OGAE Sweden.* melodifestivalklubben\.se$/ });
  expect(await captureOpenedUrl(link)).toBe('https://melodifestivalklubben.se/');
});

test('a nation that never reached a final has a notice and no chart', async ({ page }) => {
  await page.goto('/guide');
  await page.getByRole('tab', { name: 'Nations' }).click();
  await page.getByRole('button', { name: 'Andorra 6 participations' }).click();

  await expect(page.getByText('Never in a final')).toBeVisible();
  await expect(getVisibleByTestId(page, 'figure')).toHaveText([/^6/, /^0/, /^–/, /^–/]);
  await expect(getVisibleByTestId(page, 'song-row')).toHaveText(Array(6).fill(/Did not qualify$/));
  await expect(page.getByTestId('place-chart')).toBeHidden();
});

test('switching tabs at the end of a long list shows the first row of the new tab', async ({
  page,
}) => {
  await page.goto('/nations/SE');
  await page.getByRole('button', { name: /^1958/ }).scrollIntoViewIfNeeded();
  // A real click would first scroll to the sticky tab's original position.
  await page.getByRole('tab', { name: 'Artists' }).dispatchEvent('click');
  await expect(page.getByRole('button', { name: /^ABBA/ })).toBeInViewport({ ratio: 1 });
});
