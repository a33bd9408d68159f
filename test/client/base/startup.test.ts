import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStartup } from '../../../src/context/startup';
import { createTestDevice } from '../../support/device';
import { startMemoryServer } from '../../support/memoryServer';

let server;

beforeEach(async () => {
  server = await startMemoryServer();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(async () => {
  vi.restoreAllMocks();
  await server.close();
});

/** Resolves to the state in which the startup ends when listing the storage keys fails. */
function startWithUnreadableStorage(deviceOverrides) {
  const device = createTestDevice(server.url, deviceOverrides);
  device.storage.getAllKeys = () => Promise.reject(new Error('I/O error'));
  return new Promise(resolve => createStartup(device).store.subscribe(resolve));
}

test('a storage read failure is reported in the system language', async () => {
  const { status, i18n } = await startWithUnreadableStorage({ languages: () => ['de-CH'] });

  expect(status).toBe('failed');
  expect(i18n.t('navigation:startupFailed.title')).toBe('Sofa Jury konnte nicht starten');
});

test('a failed startup unsubscribes from billing, so a retry handles each purchase once', async () => {
  const unsubscribe = vi.fn();

  await startWithUnreadableStorage({ billing: { store: 'apple', subscribe: () => unsubscribe } });

  expect(unsubscribe).toHaveBeenCalledOnce();
});
