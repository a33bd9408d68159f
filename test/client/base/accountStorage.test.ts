import { expect, it, vi } from 'vitest';
import * as z from 'zod';
import { createAccountStorage } from '../../../src/api/accountStorage';
import { createStorage } from '../../../src/api/storage';
import { createMemoryStorage } from '../../support/device';

async function launch(userId, disk = createMemoryStorage()) {
  const onWriteFailure = vi.fn();
  const accounts = createAccountStorage(createStorage(disk, onWriteFailure), userId);
  const cache = await accounts.openMap('cache', 'cards', z.number());
  const outbox = await accounts.openMap('outbox', 'cards', z.number());
  return { disk, accounts, cache, outbox, onWriteFailure };
}

const full = disk => ({ ...disk, setMany: () => Promise.reject(new Error('Disk full')) });

it('moves what was made signed out into the account that signs in', async () => {
  const { disk, accounts, outbox } = await launch(null);
  await outbox.put({ 'a/b': 1 });

  await accounts.switchTo('anna', ['cache']);
  expect(outbox.store.getState()).toEqual({ 'a/b': 1 });
  await expect.poll(() => [...disk.values.keys()]).toEqual(['outbox/cards/anna/a/b']);

  await accounts.switchTo(null, ['cache']);
  expect(outbox.store.getState()).toEqual({});
});

it('finishes that move at the next launch if it could not be stored', async () => {
  const { disk, outbox } = await launch(null);
  await outbox.put({ a: 1 });
  await launch('anna', full(disk));

  const next = await launch('anna', disk);
  expect(next.outbox.store.getState()).toEqual({ a: 1 });
});

it('erases only the areas named, and only of the account that is left', async () => {
  const { disk, accounts, cache, outbox } = await launch('anna');
  await Promise.all([cache.put({ a: 1 }), outbox.put({ b: 2 })]);

  await accounts.switchTo('ben', ['cache']);
  expect([cache.store.getState(), outbox.store.getState()]).toEqual([{}, {}]);
  await Promise.all([cache.put({ c: 3 }), outbox.put({ d: 4 })]);
  await accounts.switchTo('anna', ['cache', 'outbox']);

  expect([cache.store.getState(), outbox.store.getState()]).toEqual([{}, { b: 2 }]);
  expect([...disk.values.keys()]).toEqual(['outbox/cards/anna/b']);
});

it('drops a late write to the cache of an account that has left', async () => {
  const { disk, accounts } = await launch('anna');
  const room = accounts.cached('rooms', 'one', z.number());
  await accounts.switchTo(null, ['cache']);

  expect(await room.write(1)).toBe(false);
  expect(disk.values.size).toBe(0);
});

it('skips a damaged value and reads the rest', async () => {
  const disk = createMemoryStorage();
  await disk.setMany({
    'outbox/cards/anna/cut': '{"a',
    'outbox/cards/anna/wrong': '"text"',
    'outbox/cards/anna/good': '1',
  });

  expect((await launch('anna', disk)).outbox.store.getState()).toEqual({ good: 1 });
});

it('reports a write that the device refuses, and still shows it', async () => {
  const { outbox, onWriteFailure } = await launch('anna', full(createMemoryStorage()));

  expect(await outbox.put({ a: 1 })).toBe(false);
  expect(onWriteFailure).toHaveBeenCalledOnce();
  expect(outbox.store.getState()).toEqual({ a: 1 });
});

it("keeps another tab's newer outbox value when it removes its own", async () => {
  const first = await launch('anna');
  await first.outbox.put({ a: 1 });
  const second = await launch('anna', first.disk);
  await second.outbox.put({ a: 2 });

  await first.outbox.remove(['a']);

  expect(first.disk.values.get('outbox/cards/anna/a')).toBe('2');
});

it('keeps a value that could not be stored when it reloads', async () => {
  const { accounts, outbox } = await launch('anna', full(createMemoryStorage()));
  await outbox.put({ a: 1 });

  await accounts.reloadMaps();

  expect(outbox.store.getState()).toEqual({ a: 1 });
});

it('keeps a value that is written during a reload', async () => {
  const { disk, accounts, outbox } = await launch('anna');
  await disk.setItem('outbox/cards/anna/a', '1');

  await Promise.all([accounts.reloadMaps(), outbox.put({ a: 2 })]);

  expect(outbox.store.getState()).toEqual({ a: 2 });
});

it('reports a cached value that cannot be read as absent', async () => {
  const disk = { ...createMemoryStorage(), getItem: () => Promise.reject(new Error('I/O error')) };
  const { accounts } = await launch('anna', disk);

  expect(await accounts.cached('room', 'a', z.number()).read()).toBeUndefined();
});
