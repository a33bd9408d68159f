import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { roomApi } from '../../../src/api/groups';

const SCORE = { groupId: 'group-id', entryId: 'entry-id', value: 12, updatedAt: 1 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each request succeeds after `link.latencyMs`, unless its timeout expires first. */
function createLink(latencyMs) {
  const link = { latencyMs, timeouts: [], api: roomApi(sendRequest, 'group-id') };
  async function sendRequest({ timeoutMs }) {
    link.timeouts.push(timeoutMs);
    await new Promise(resolve => setTimeout(resolve, Math.min(link.latencyMs, timeoutMs)));
    return link.latencyMs < timeoutMs ? { ok: true } : { ok: false, failure: { code: 'offline' } };
  }
  return link;
}

async function waitForResult(pendingResult) {
  await vi.runAllTimersAsync();
  return pendingResult;
}

async function pollTwice({ api }) {
  await waitForResult(api.snapshot());
  return waitForResult(api.snapshot());
}

test('the second poll succeeds on a link with 7 s of latency', async () => {
  expect(await pollTwice(createLink(7000))).toEqual({ ok: true });
});

test('a score succeeds on that link once a poll has measured it', async () => {
  const link = createLink(7000);
  await pollTwice(link);

  expect(await waitForResult(link.api.score(SCORE))).toEqual({ ok: true });
});

test('on a dead link only one poll at a time has the long timeout', async () => {
  const { api, timeouts } = createLink(Infinity);
  await waitForResult(api.snapshot());

  await waitForResult(Promise.all([api.snapshot(), api.snapshot(), api.score(SCORE)]));

  expect(timeouts).toEqual([6000, 24_000, 6000, 6000]);
});

test('the timeout returns to 6 s after a fast response', async () => {
  const link = createLink(7000);
  await pollTwice(link);

  link.latencyMs = 100;
  await pollTwice(link);

  expect(link.timeouts.slice(2)).toEqual([14_000, 6000]);
});
