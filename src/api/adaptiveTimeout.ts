import clamp from 'lodash/clamp';
import { SECOND_MS } from '../../domain/time';
import type { Backend, Call } from './backend';

const MIN_TIMEOUT_MS = 6 * SECOND_MS;
const MAX_TIMEOUT_MS = 24 * SECOND_MS;

/**
 * Sends requests that their caller repeats. The timeout is short, so that a dead connection is
 * replaced early, and rises to twice the last response time, so that a slow link still works.
 */
export function createAdaptiveRequests(request: Backend) {
  let adaptiveTimeoutMs = MIN_TIMEOUT_MS;
  let isUnresponsive = false;
  let isProbeInFlight = false;

  async function sendWithTimeout<T>(call: Call<T>, timeoutMs: number) {
    const sentAt = Date.now();
    const result = await request({ ...call, timeoutMs });
    isUnresponsive = !result.ok && result.failure.code === 'offline';
    if (result.ok) {
      adaptiveTimeoutMs = clamp(2 * (Date.now() - sentAt), MIN_TIMEOUT_MS, MAX_TIMEOUT_MS);
    }
    return result;
  }

  function sendRequest<T>(call: Call<T>) {
    return sendWithTimeout(call, adaptiveTimeoutMs);
  }

  /**
   * After a failure, one poll at a time uses `MAX_TIMEOUT_MS` to measure the response time. Polls
   * overlap, so that probe does not delay recovery from a dead connection.
   */
  function sendPoll<T>(call: Call<T>) {
    if (!isUnresponsive || isProbeInFlight) return sendRequest(call);
    isProbeInFlight = true;
    return sendWithTimeout(call, MAX_TIMEOUT_MS).finally(() => (isProbeInFlight = false));
  }

  return { sendRequest, sendPoll };
}
