import attempt from 'lodash/attempt';
import mapValues from 'lodash/mapValues';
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
  let lastWrite = Promise.resolve(true);

  function inTurn(write: () => Promise<void>): Promise<boolean> {
    lastWrite = lastWrite.then(write).then(
      () => true,
      () => {
        onWriteFailure();
        return false;
      },
    );
    return lastWrite;
  }

  async function keysUnder(prefix: string) {
    return (await device.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  function writeMany(values: Record<string, unknown>) {
    const texts = mapValues(values, value => JSON.stringify(value));
    return inTurn(() => device.setMany(texts));
  }

  return {
    async read<T>(key: string, schema: ZodType<T>): Promise<T | undefined> {
      await lastWrite;
      return decode(await device.getItem(key), schema);
    },

    /** Every value under a prefix, by the rest of its key. */
    async readAll<T>(prefix: string, schema: ZodType<T>): Promise<Map<string, T>> {
      await lastWrite;
      const texts = await device.getMany(await keysUnder(prefix));
      const values = new Map<string, T>();
      for (const [key, text] of Object.entries(texts)) {
        const value = decode(text, schema);
        if (value !== undefined) values.set(key.slice(prefix.length), value);
      }
      return values;
    },

    write: (key: string, value: unknown) => writeMany({ [key]: value }),
    writeMany,
    remove: (keys: string[]) => inTurn(() => device.removeMany(keys)),
    removeWhere: (matches: (key: string) => boolean) =>
      inTurn(async () => device.removeMany((await device.getAllKeys()).filter(matches))),
  };
}

export type Storage = ReturnType<typeof createStorage>;
