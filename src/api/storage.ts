import attempt from 'lodash/attempt';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import union from 'lodash/union';
import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../types/storage';

export function decode<T>(text: string | null, schema: ZodType<T>): T | undefined {
  if (text === null) return undefined;
  return schema.safeParse(attempt((): unknown => JSON.parse(text))).data;
}

/**
 * JSON values on the device. Calls take effect in the order they were made. A value that fails
 * its schema reads as absent, and a write resolves to whether it was stored.
 */
export function createStorage(device: KeyValueStorage, onWriteFailure: () => void) {
  /** The text last read or written for each key. Another browser tab may have replaced it. */
  const knownTexts = new Map<string, string>();
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = queue.then(operation);
    queue = result.catch(noop);
    return result;
  }

  function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    return enqueueOperation(write).then(
      () => true,
      () => {
        onWriteFailure();
        return false;
      },
    );
  }

  function writeMany(values: Record<string, unknown>) {
    const texts = mapValues(values, value => JSON.stringify(value));
    return enqueueWrite(async () => {
      await device.setMany(texts);
      for (const [key, text] of Object.entries(texts)) knownTexts.set(key, text);
    });
  }

  async function removeKeys(keys: string[]) {
    await device.removeMany(keys);
    for (const key of keys) knownTexts.delete(key);
  }

  async function readChanges<T>(prefix: string, schema: ZodType<T>) {
    const keys = union(await device.getAllKeys(), [...knownTexts.keys()]);
    const texts = await device.getMany(keys.filter(key => key.startsWith(prefix)));
    const changes = new Map<string, T | undefined>();
    for (const [key, text] of Object.entries(texts)) {
      if (text === knownTexts.get(key)) continue;
      if (text === null) knownTexts.delete(key);
      else knownTexts.set(key, text);
      changes.set(key.slice(prefix.length), decode(text, schema));
    }
    return changes;
  }

  return {
    async read<T>(key: string, schema: ZodType<T>): Promise<T | undefined> {
      await queue;
      return decode(await device.getItem(key), schema);
    },

    /**
     * Returns the values under `prefix` that this instance has not yet read or written, by the rest
     * of their key. The first call returns all of them. A removed key maps to undefined.
     */
    readChanges: <T>(prefix: string, schema: ZodType<T>) =>
      enqueueOperation(() => readChanges(prefix, schema)),

    write: (key: string, value: unknown) => writeMany({ [key]: value }),
    writeMany,
    remove: (keys: string[]) => enqueueWrite(() => removeKeys(keys)),

    /** Like `remove`, but keeps a value that another browser tab has written since. */
    removeUnchanged: (keys: string[]) =>
      enqueueWrite(async () => {
        const texts = await device.getMany(keys);
        await removeKeys(keys.filter(key => texts[key] === knownTexts.get(key)));
      }),

    removeWhere: (matches: (key: string) => boolean) =>
      enqueueWrite(async () => removeKeys((await device.getAllKeys()).filter(matches))),
  };
}

export type Storage = ReturnType<typeof createStorage>;
