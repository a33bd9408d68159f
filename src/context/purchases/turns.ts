import noop from 'lodash/noop';
import { SECOND_MS } from '../../../domain/time';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 60 * SECOND_MS;

/** Runs steps one at a time, so that a slow answer about a purchase cannot undo a later one. */
export function createTurns() {
  let last = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  return {
    take<T>(step: () => Promise<T>): Promise<T> {
      const result = last.then(step);
      last = result.then(noop, noop);
      return result;
    },
    /** Resolves once the steps taken so far have ended. */
    idle: () => last,

    retryLater(retry: () => void) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retry, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    },
    stopRetrying() {
      clearTimeout(retryTimer);
      retryMs = FIRST_RETRY_MS;
    },
  };
}
