import { createTranslator } from '../../server/translator';
import { expect, test } from '../e2e/support/fixtures';

export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const CONTROL_SELECTOR =
  'a[href], button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab]';

/** Drives `page` by locale keys (`namespace:key`), so that one scenario runs in any language. */
function createDriver(page, t, onCheckpoint) {
  const getText = (key, values) =>
    page.getByText(t(key, values), { exact: true }).filter({ visible: true }).last();

  // The last match is in the topmost modal, if one is open.
  function getControl(key, values) {
    const name = t(key, values);
    const controls = page.locator(CONTROL_SELECTOR);
    return controls
      .filter({ has: page.getByText(name, { exact: true }) })
      .or(controls.and(page.getByLabel(name, { exact: true })))
      .filter({ visible: true })
      .last();
  }

  /** Waits for `expected` (a locator or a locale key), then calls `onCheckpoint`. */
  function reachCheckpoint(name, expected) {
    return test.step(name, async () => {
      await expect(typeof expected === 'string' ? getText(expected) : expected).toBeVisible();
      await onCheckpoint(page, name);
    });
  }

  return {
    getText,
    getControl,
    getByTestId: testId => page.getByTestId(testId).filter({ visible: true }).first(),
    tapControl: (key, values) => getControl(key, values).click(),
    reachCheckpoint,
  };
}

/**
 * Runs `scenario` on one page in `language`. `preparePage(page)` runs before the app loads, and
 * `onCheckpoint(page, name)` at each of the scenario's checkpoints.
 */
export async function runScenario(scenario, options) {
  const { server, openPhone, allowErrors, language, preparePage, onCheckpoint } = options;
  const t = (await createTranslator())(language);
  const phone = await openPhone({
    path: '/health',
    locale: language,
    viewport: scenario.viewport ?? SMALL_VIEWPORT,
    reducedMotion: 'reduce',
    ...scenario.account,
  });
  await preparePage?.(phone.page);
  const driver = createDriver(phone.page, t, onCheckpoint);
  await scenario.run({ ...phone, ...driver, server, allowErrors, t });
}
