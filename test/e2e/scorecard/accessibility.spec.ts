import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { getPreview, selectOption } from './cardImage';
import { openClosedGroup } from './seed';

const phoneOptions = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' };

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(node => node.html)])).toEqual([]);
}

test('each scorecard section passes the WCAG checks', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, { phoneOptions });
  for (const sectionName of ['Ranking', 'Awards', 'Jury', 'Grid']) {
    await selectOption(page, sectionName);
    await expectAccessible(page);
  }
});

test('the reveal passes the WCAG checks', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, { phoneOptions, subpath: '/reveal' });
  await getButton(page, 'Reveal 6th place').click();
  await expectAccessible(page);
});

test('the share screen passes the WCAG checks', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, { phoneOptions, subpath: '/share' });
  await expect(getPreview(page)).toBeVisible();
  await expectAccessible(page);
});
