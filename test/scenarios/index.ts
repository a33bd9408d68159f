import { account } from './account';
import { bigScreen } from './bigScreen';
import { firstLaunch } from './firstLaunch';
import { guide } from './guide';
import { hosting } from './hosting';
import { joining } from './joining';
import { results } from './results';
import { room } from './room';
import { solo } from './solo';
import { store } from './store';

/**
 * Together these visit every screen, for both the screenshots and the accessibility test. A scenario
 * has a `name` and `run(driver)`. With `account` it starts signed in, and with `viewport` it runs
 * only at that size.
 */
export const SCENARIOS = [
  firstLaunch,
  guide,
  solo,
  account,
  store,
  hosting,
  joining,
  room,
  results,
  bigScreen,
];
