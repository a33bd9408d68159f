import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runFolder } from '../../support/database';

/** Runs in the page. Scales each text element as it mounts, within the limits of its props. */
function observeTextElements(fontScale) {
  // react-native-web drops the scaling props, so they are read from React's tree. A nested <Text>
  // inherits them from its parent, as on a phone.
  function getInheritedProp(element, propName) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const value = fiber.memoizedProps?.[propName];
      if (value !== undefined) return value;
    }
  }

  function getMultiplier(element) {
    if (getInheritedProp(element, 'allowFontScaling') === false) return 1;
    return Math.min(fontScale, getInheritedProp(element, 'maxFontSizeMultiplier') || Infinity);
  }

  function scaleNewElements() {
    const elements = document.querySelectorAll(
      ':is([dir=auto], [dir=auto] span):not([data-font-scale])',
    );
    const measurements = [...elements].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, multiplier: getMultiplier(element) };
    });
    for (const { element, fontSize, lineHeight, multiplier } of measurements) {
      element.dataset.fontScale = multiplier;
      if (multiplier === 1) continue;
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/** Emulates a phone's text size setting, which react-native-web does not implement. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(observeTextElements, fontScale);
  // `useWindowDimensions().fontScale` is the literal 1 in the bundle.
  await page.route('**/assets/*.js', route => {
    const { pathname } = new URL(route.request().url());
    const source = readFileSync(join(runFolder(), 'web', pathname), 'utf8');
    const body = source.replaceAll(/\bfontScale:1\b/g, `fontScale:${fontScale}`);
    return route.fulfill({ contentType: 'text/javascript', body });
  });
}
