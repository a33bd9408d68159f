import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('the longest tab label is not truncated on a 320-point screen', async ({ page }) => {
  await page.goto('/');
  const label = page.getByRole('tab', { name: 'Scorecards' }).getByText('Scorecards');
  await expect
    .poll(() => label.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth))
    .toBe(0);
});
