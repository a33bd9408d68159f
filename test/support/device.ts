import { createSignal } from '../../src/api/signal';
import { socketOpener } from '../../src/api/socket';

/** Some Android phones cannot read back a value of this size. */
const LARGEST_VALUE_BYTES = 1_000_000;

export function createMemoryStorage() {
  const values = new Map();
  const storage = {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      if (Object.values(entries).some(value => Buffer.byteLength(value) >= LARGEST_VALUE_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage;
}

function createMemorySecret() {
  let secret = null;
  return {
    read: async () => secret,
    write: async text => void (secret = text),
    clear: async () => void (secret = null),
  };
}

/** A phone with no screen. Its storage outlives the app, so services built on it twice are a restart. */
export function createTestDevice(serverUrl, overrides = {}) {
  return {
    serverUrl,
    openSocket: socketOpener(serverUrl),
    storage: createMemoryStorage(),
    secret: createMemorySecret(),
    online: createSignal(true),
    foreground: createSignal(true),
    languages: () => ['en-GB'],
    now: () => Date.now(),
    openUrl: async () => {},
    hapticTap: () => {},
    keepAwake: () => () => {},
    sharing: {},
    billing: null,
    ads: null,
    VideoPlayer: () => null,
    ...overrides,
  };
}
