import { AxeBuilder } from '@axe-core/playwright';
import { loadLocale } from '../../../assets/locales';
import { flattenMessages } from '../../languages/localeDifferences';
import { CONTROL_SELECTOR } from '../../scenarios/driver';

const MIN_TARGET_SIZE = 44;
/** Eight emoji share the width of a 320-point screen. */
const MIN_EMOJI_WIDTH = 40;

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a second page for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `axe ${id}: ${node.html}`));
}

async function findSmallTargets(page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
        isEmoji: element.closest('[role=toolbar]') !== null,
      })),
    );
  return targets
    .filter(
      ({ width, height, isEmoji }) =>
        height < MIN_TARGET_SIZE || width < (isEmoji ? MIN_EMOJI_WIDTH : MIN_TARGET_SIZE),
    )
    .map(({ name, width, height }) => `touch target of ${width}x${height}: ${name}`);
}

/** Finds texts and controls that cross a side of the viewport, outside horizontal scroll views. */
function findHorizontalOverflow(page) {
  return page
    .locator(`[dir=auto], ${CONTROL_SELECTOR}`)
    .filter({ visible: true })
    .evaluateAll(elements => {
      const isInHorizontalScrollView = ({ parentElement: parent }) =>
        parent !== null &&
        (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScrollView(parent));
      return elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          const isOutside = Math.round(left) < 0 || Math.round(right) > innerWidth;
          return isOutside && !isInHorizontalScrollView(element);
        })
        .map(element => `horizontal overflow: ${element.ariaLabel ?? element.textContent}`);
    });
}

/** Lists the English keys that cannot be mistaken for a word: those with a dot or in camel case. */
async function listTranslationKeys() {
  const namespaces = Object.values(await loadLocale('en'));
  return namespaces
    .flatMap(messages => Object.keys(flattenMessages(messages)))
    .map(key => key.replace(/(_ordinal)?_(one|two|few|other)$/, ''))
    .filter(key => /[._]|[a-z][A-Z]/.test(key));
}

/** Finds keys and `{{placeholders}}` in the visible text and in screen-reader labels. */
async function findRawTranslations(page) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(each => each.ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  const keys = new Set(await listTranslationKeys());
  return text
    .split(/[\s:,]+/)
    .filter(token => keys.has(token) || token.includes('{{'))
    .map(token => `raw translation: ${token}`);
}

/** Returns one line for each problem in what `page` shows now. */
export async function auditPage(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findHorizontalOverflow(page)),
    ...(await findRawTranslations(page)),
  ];
}
