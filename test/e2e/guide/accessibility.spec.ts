import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { getEntryPath } from './support';

const SCREENS = [
  { name: 'History', path: '/guide', heading: 'Guide' },
  { name: 'Search', path: '/search', heading: 'Search' },
  { name: 'Current Edition', path: '/current', heading: 'Basel 2025' },
  { name: 'Contest Detail', path: '/contests/2024', heading: 'Malmö 2024' },
  { name: 'Nation Detail', path: '/nations/SE', heading: 'Place by year' },
  { name: 'Entry Detail', path: getEntryPath(2025, 'final', 'SE'), heading: 'Sweden' },
];

for (const { name, path, heading } of SCREENS) {
  test(`${name} has no serious axe violation`, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();

    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  });
}
