import { useDeferredValue } from 'react';

const VISIBLE_ROW_COUNT = 12;

/**
 * Returns the `rows` up to one screen past `initialIndex` in the first render, and all of them in a
 * deferred render, so that a long list does not delay the screen's first frame.
 */
export function useDeferredRows<Row>(rows: readonly Row[], initialIndex = 0): readonly Row[] {
  return useDeferredValue(true, false) ? rows : rows.slice(0, initialIndex + VISIBLE_ROW_COUNT);
}
