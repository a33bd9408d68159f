import { setImmediate } from 'node:timers/promises';
import random from 'lodash/random.js';
import { Refusal } from '../../domain/refusals';
import { SECOND_MS } from '../../domain/time';

/** Admitted at any event loop utilization. */
export const GUARANTEED_READS_PER_SECOND = 200;
export const MAX_QUEUED_READS = 1000;
const MAX_EVENT_LOOP_UTILIZATION = 0.9;
const MIN_RETRY_AFTER_SECONDS = 5;
const MAX_RETRY_AFTER_SECONDS = 15;

function createOverloadRefusal(): Refusal {
  const retryAfterSeconds = random(MIN_RETRY_AFTER_SECONDS, MAX_RETRY_AFTER_SECONDS);
  return new Refusal('unavailable', { retryAfterSeconds });
}

/**
 * Returns the admission control for snapshot reads over HTTP, which clients poll while their socket
 * is down. Node accepts one connection per event loop iteration, so after a mass disconnect long
 * iterations full of polls would keep the sockets from ever reconnecting. Reads are therefore
 * admitted one per iteration, and an overloaded process rejects them with `unavailable`.
 */
export function createLoadShedder() {
  let windowStart = performance.eventLoopUtilization();
  let readCount = 0;
  let queueLength = 0;
  let queueTail = Promise.resolve();

  function tryCountRead(): boolean {
    const { idle, active, utilization } = performance.eventLoopUtilization(windowStart);
    if (idle + active >= SECOND_MS) {
      windowStart = performance.eventLoopUtilization();
      readCount = 0;
    }
    readCount += 1;
    return readCount <= GUARANTEED_READS_PER_SECOND || utilization <= MAX_EVENT_LOOP_UTILIZATION;
  }

  return async function admitRead(): Promise<void> {
    if (queueLength >= MAX_QUEUED_READS) throw createOverloadRefusal();
    queueLength += 1;
    queueTail = queueTail.then(() => setImmediate());
    await queueTail;
    queueLength -= 1;
    if (!tryCountRead()) throw createOverloadRefusal();
  };
}
