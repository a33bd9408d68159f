import random from 'lodash/random.js';
import { Refusal } from '../../domain/refusals';
import { SECOND_MS } from '../../domain/time';

/** Always admitted. This many snapshots a second take about a tenth of a core. */
export const GUARANTEED_READS_PER_SECOND = 200;
const MAX_EVENT_LOOP_UTILIZATION = 0.9;
const MIN_RETRY_AFTER_SECONDS = 5;
const MAX_RETRY_AFTER_SECONDS = 15;

/**
 * Returns a check for snapshot reads over HTTP, which throws `unavailable` on an overloaded process.
 * Clients poll while their socket is down. After a mass disconnect those polls would saturate the
 * event loop, which then accepts almost no connections, so the polling would never end.
 */
export function createLoadShedder() {
  let windowStart = performance.eventLoopUtilization();
  let readCount = 0;

  return function requireCapacity(): void {
    const { idle, active, utilization } = performance.eventLoopUtilization(windowStart);
    if (idle + active >= SECOND_MS) {
      windowStart = performance.eventLoopUtilization();
      readCount = 0;
    }
    readCount += 1;
    if (readCount > GUARANTEED_READS_PER_SECOND && utilization > MAX_EVENT_LOOP_UTILIZATION) {
      const retryAfterSeconds = random(MIN_RETRY_AFTER_SECONDS, MAX_RETRY_AFTER_SECONDS);
      throw new Refusal('unavailable', { retryAfterSeconds });
    }
  };
}
