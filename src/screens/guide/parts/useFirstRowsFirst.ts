import { useDeferredValue } from 'react';

const ROWS_IN_VIEW = 12;

/** Draws a screenful at once and the rest just after, so that a long page opens without a pause. */
export function useFirstRowsFirst<Row>(rows: readonly Row[]): readonly Row[] {
  return useDeferredValue(true, false) ? rows : rows.slice(0, ROWS_IN_VIEW);
}
