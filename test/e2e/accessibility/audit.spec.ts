import { expect, test } from '@playwright/test';
import { auditPage } from './audit';

const CASES = [
  { body: '<img src="data:,">', expected: 'axe image-alt: <img src="data:,">' },
  {
    body: '<button style="width: 44px; height: 43px">Go</button>',
    expected: 'touch target of 44x43: Go',
  },
  {
    body: '<div dir="auto" style="width: 101vw">Wide</div>',
    expected: 'horizontal overflow: Wide',
  },
  { body: '<p>room.myScores</p>', expected: 'raw translation: room.myScores' },
];

for (const { body, expected } of CASES) {
  test(`the audit reports "${expected}"`, async ({ page }) => {
    await page.setContent(`<html lang="en"><title>Test</title>${body}</html>`);
    expect(await auditPage(page)).toEqual([expected]);
  });
}
