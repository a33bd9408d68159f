import { expect, it } from 'vitest';
import { DAY_MS } from '../../../domain/time';
import { createClock } from '../../../src/api/clock';
import { createStorage } from '../../../src/api/storage';
import { createMemoryStorage } from '../../support/device';

const HEADER = 'Sat, 17 May 2025 19:00:00 GMT';
const TRUE_TIME = Date.parse(HEADER) + 300;
const newStorage = () => createStorage(createMemoryStorage(), () => {});

it.each([400 * DAY_MS, -400 * DAY_MS, 5000])('corrects a device that is %d ms out', async error => {
  const storage = newStorage();
  const clock = await createClock(() => TRUE_TIME + error, storage);
  clock.startReading()(HEADER);
  expect(Math.abs(clock.now() - TRUE_TIME)).toBeLessThanOrEqual(500);

  const afterRestart = await createClock(() => TRUE_TIME + error, storage);
  expect(afterRestart.now()).toBe(clock.now());
});

it('leaves a right clock alone, however slow the answer', async () => {
  let now = TRUE_TIME - 100;
  const clock = await createClock(() => now, newStorage());
  const finish = clock.startReading();
  now += 11_000;
  finish(HEADER);

  expect(clock.now()).toBe(now);
});

it('ignores an answer with no date', async () => {
  const clock = await createClock(() => TRUE_TIME, newStorage());
  clock.startReading()('undefined');
  expect(clock.now()).toBe(TRUE_TIME);
});
