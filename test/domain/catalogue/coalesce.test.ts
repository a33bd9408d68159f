import { expect, test } from 'vitest';
import { coalesce } from '../../../domain/coalesce';

test('calls during a run share one run that begins after it', async () => {
  let runs = 0;
  const run = coalesce(async () => ++runs);
  expect(await Promise.all([run(), run(), run()])).toEqual([1, 2, 2]);
  expect(await run()).toBe(3);
});

test('a run that fails does not fail the one queued behind it', async () => {
  let runs = 0;
  const run = coalesce(async () => (++runs === 1 ? Promise.reject(new Error('no')) : runs));
  expect(await Promise.allSettled([run(), run()])).toMatchObject([
    { status: 'rejected' },
    { value: 2 },
  ]);
});
