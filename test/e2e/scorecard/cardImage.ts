import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import * as flagSvgs from '../../../assets/flags';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';

const FLAG_SAMPLE_SIZE = { width: 9, height: 6, fit: 'fill' };
/** Allows for rounded corners and subpixel offsets. */
const MAX_FLAG_CHANNEL_ERROR = 25;
const MIN_TEXT_LUMINANCE_RANGE = 80;

export const getPreview = page => page.getByTestId('card-preview');
export const selectOption = (page, name) => page.getByRole('radio', { name }).click();

/** Clicks the button named `buttonName` and returns the downloaded file's bytes. */
export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}

export const downloadCard = (page, buttonName = 'Share image') => downloadFile(page, buttonName);

export async function readImageSize(png) {
  const { format, width, height } = await sharp(png).metadata();
  return { format, width, height };
}

/**
 * Starts recording the bounds of each text and flag in cards mounted for capture. Returns a getter
 * for the latest card's layout, in image pixels.
 */
export async function recordCardLayout(page) {
  const recorder = await page.evaluateHandle(() => {
    const state = { layout: null };
    new MutationObserver(() => {
      const card = document.querySelector('[data-testid=card-capture]');
      if (!card) return;
      const origin = card.getBoundingClientRect();
      const getBounds = element => {
        const { left, top, width, height } = element.getBoundingClientRect();
        const toPixels = length => Math.round(length * devicePixelRatio);
        return {
          left: toPixels(left - origin.left),
          top: toPixels(top - origin.top),
          width: toPixels(width),
          height: toPixels(height),
        };
      };
      state.layout = {
        texts: [...card.querySelectorAll('[dir=auto]')]
          .filter(element => element.textContent)
          .map(element => ({
            text: element.textContent,
            isClipped: element.scrollWidth > element.clientWidth,
            bounds: getBounds(element),
          })),
        flags: [...card.querySelectorAll('svg')]
          .map(getBounds)
          .filter(({ width, height }) => Math.abs(width / height - 1.5) < 0.1),
      };
    }).observe(document.body, { childList: true, subtree: true });
    return state;
  });
  return () => recorder.evaluate(state => state.layout);
}

const sampleFlag = image => image.resize(FLAG_SAMPLE_SIZE).removeAlpha().raw().toBuffer();

/** Compares each flag's pixels in `png` with its SVG source, rasterized independently by sharp. */
export async function expectFlagsDrawn(png, layout, nationCodes) {
  expect(layout.flags).toHaveLength(nationCodes.length);
  for (const [index, nationCode] of nationCodes.entries()) {
    const actual = await sampleFlag(sharp(png).extract(layout.flags[index]));
    const expected = await sampleFlag(sharp(Buffer.from(flagSvgs[nationCode])));
    const totalError = actual.reduce((sum, value, i) => sum + Math.abs(value - expected[i]), 0);
    expect(totalError / actual.length, `flag ${nationCode}`).toBeLessThan(MAX_FLAG_CHANNEL_ERROR);
  }
}

/** Asserts that each text is unclipped and has both glyph and background pixels in `png`. */
export async function expectTextsDrawn(png, layout) {
  expect(layout.texts.length).toBeGreaterThan(0);
  for (const { text, isClipped, bounds } of layout.texts) {
    const luminances = await sharp(png).extract(bounds).greyscale().raw().toBuffer();
    luminances.sort();
    expect(luminances.at(-1) - luminances[0], text).toBeGreaterThan(MIN_TEXT_LUMINANCE_RANGE);
    expect(isClipped, `"${text}" is clipped`).toBe(false);
  }
}
