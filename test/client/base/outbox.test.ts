import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import * as z from 'zod';
import { createAccountStorage } from '../../../src/api/accountStorage';
import { createOutbox } from '../../../src/api/outbox';
import { createStorage } from '../../../src/api/storage';
import { createMemoryStorage } from '../../support/device';

const schema = z.object({ value: z.number() });
const settle = () => vi.advanceTimersByTimeAsync(0);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** An outbox whose deliveries wait until the test answers them. */
async function start({ disk = createMemoryStorage(), canSend = () => true, deliver } = {}) {
  const accounts = createAccountStorage(
    createStorage(disk, () => {}),
    'anna',
  );
  const outbox = createOutbox(accounts, canSend);
  const sent = [];
  const hold = ({ value }, key) => new Promise(answer => sent.push({ key, value, answer }));
  const lane = await outbox.openLane({ name: 'scores', schema, deliver: deliver ?? hold });
  return { disk, accounts, outbox, lane, sent };
}

it('stores a write before sending it, and removes it once it is confirmed', async () => {
  const disk = createMemoryStorage();
  const storedWhenSent = [];
  const deliver = async () => storedWhenSent.push(disk.values.size) > 0;
  const { lane, outbox } = await start({ disk, deliver });

  await lane.put({ SE: { value: 12 } });
  await settle();

  expect(storedWhenSent).toEqual([1]);
  expect([outbox.count(), disk.values.size]).toEqual([0, 0]);
});

it('keeps a newer edit when the older one is confirmed', async () => {
  const { lane, sent } = await start();
  await lane.put({ SE: { value: 7 } });
  await lane.put({ SE: { value: 12 } });

  sent[0].answer(true);
  await settle();

  expect(sent.map(write => write.value)).toEqual([7, 12]);
  expect(lane.store.getState()).toEqual({ SE: { value: 12 } });
});

it('sends after a restart what was not confirmed', async () => {
  const first = await start();
  await first.lane.put({ SE: { value: 12 } });
  first.outbox.stop();

  const { outbox, sent } = await start({ disk: first.disk });
  outbox.drain();

  expect(sent).toMatchObject([{ key: 'SE', value: 12 }]);
});

it.each([
  ['fails', async () => false],
  ['throws', () => Promise.reject(new Error('broken'))],
])('never gives up on a delivery that %s, and never hammers', async (_, attempt) => {
  const deliver = vi.fn(attempt);
  const { lane, outbox } = await start({ deliver });
  await lane.put({ SE: { value: 12 } });

  await vi.advanceTimersByTimeAsync(1_000_000);

  expect(outbox.count()).toBe(1);
  expect(deliver.mock.calls.length).toBeGreaterThanOrEqual(200);
  expect(deliver.mock.calls.length).toBeLessThan(410);
});

it('lets no failing writes starve the others', async () => {
  const { lane } = await start({ deliver: async ({ value }) => value > 0 });
  const stuck = Object.fromEntries(Array.from({ length: 20 }, (_, n) => [`k${n}`, { value: 0 }]));

  await lane.put({ ...stuck, SE: { value: 12 } });
  await vi.advanceTimersByTimeAsync(20_000);

  expect(lane.store.getState()).toEqual(stuck);
});

it('sends a long queue six at a time', async () => {
  const { lane, sent } = await start();
  await lane.put(Object.fromEntries(Array.from({ length: 20 }, (_, value) => [value, { value }])));
  expect(sent).toHaveLength(6);

  sent[0].answer(true);
  await settle();
  expect(sent).toHaveLength(7);
});

it('holds everything while it may not send', async () => {
  let isSignedIn = false;
  const { lane, outbox, sent } = await start({ canSend: () => isSignedIn });
  await lane.put({ SE: { value: 12 } });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sent).toEqual([]);

  isSignedIn = true;
  outbox.drain();
  expect(sent).toHaveLength(1);
});

it("neither counts nor sends another account's writes", async () => {
  const { lane, outbox, accounts, sent } = await start();
  await lane.put({ SE: { value: 12 } });
  sent[0].answer(false);

  await accounts.switchTo('ben', ['cache']);
  await vi.advanceTimersByTimeAsync(60_000);
  expect([outbox.count(), sent.length]).toEqual([0, 1]);

  await accounts.switchTo('anna', ['cache']);
  outbox.drain();
  expect([outbox.count(), sent.length]).toEqual([1, 2]);
});
