import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_FONT_SCALE } from '../../src/components/theme';
import { test } from '../e2e/support/fixtures';
import { emulateFontScale } from '../e2e/support/fontScale';
import { SCENARIOS } from '../scenarios';
import { runScenario, SMALL_VIEWPORT } from '../scenarios/driver';
import { writeContactSheet } from './contactSheet';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const PHONE_VIEWPORTS = [SMALL_VIEWPORT, { width: 390, height: 844 }];
const VARIANTS = [
  { name: 'en', language: 'en' },
  { name: 'de', language: 'de' },
  { name: 'pl', language: 'pl' },
  { name: 'large-text', language: 'en', fontScale: MAX_FONT_SCALE },
];

async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  // One frame delivers the resize event, and the next has the layout that React rendered for it.
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

for (const { name: variantName, language, fontScale } of VARIANTS) {
  for (const scenario of SCENARIOS) {
    test(`${variantName}/${scenario.name}`, async ({ server, openPhone, allowErrors }) => {
      const directory = join(OUTPUT_DIRECTORY, variantName, scenario.name);
      const viewports = scenario.viewport ? [scenario.viewport] : PHONE_VIEWPORTS;
      const sheets = viewports.map(viewport => ({
        viewport,
        size: `${viewport.width}x${viewport.height}`,
        screenshots: [],
      }));
      await rm(directory, { recursive: true, force: true });

      await runScenario(scenario, {
        server,
        openPhone,
        allowErrors,
        language,
        preparePage: fontScale && (page => emulateFontScale(page, fontScale)),
        async onCheckpoint(page, name) {
          for (const { viewport, size, screenshots } of sheets) {
            const path = join(directory, `${name}-${size}.png`);
            await resizeViewport(page, viewport);
            await page.screenshot({ path });
            screenshots.push({ name, path });
          }
          await resizeViewport(page, viewports[0]);
        },
      });

      for (const { viewport, size, screenshots } of sheets) {
        await writeContactSheet(`${directory}-${size}.png`, screenshots, viewport);
      }
    });
  }
}
