import * as z from 'zod';
import { profileSchema } from '../../domain/account/schemas';
import type { SecretStore } from '../types/storage';
import { decode } from './storage';

const secretSchema = z.object({
  token: z.string().nullable().default(null),
  profile: profileSchema.nullable().default(null),
  /** Tokens that were signed out of, until the server has been told. */
  unrevoked: z.array(z.string()).default([]),
});
type Secret = z.infer<typeof secretSchema>;

/** The session as the device's secure storage holds it. Writes take effect in order. */
export async function openSessionSecret(store: SecretStore, onWriteFailure: () => void) {
  // A keychain that cannot be read, as after a restore to a new phone, means signing in again.
  const text = await store.read().catch(() => null);
  let secret = decode(text, secretSchema) ?? secretSchema.parse({});
  let lastWrite = Promise.resolve();

  function write() {
    const isEmpty = !secret.profile && secret.unrevoked.length === 0;
    return isEmpty ? store.clear() : store.write(JSON.stringify(secret));
  }

  return {
    get: () => secret,
    set(change: Partial<Secret>) {
      secret = { ...secret, ...change };
      lastWrite = lastWrite.then(write).catch(onWriteFailure);
      return lastWrite;
    },
  };
}
