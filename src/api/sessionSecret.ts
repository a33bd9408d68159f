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

function parseSecret(text: string | null): Secret {
  return decode(text, secretSchema) ?? secretSchema.parse({});
}

/** The session as the device's secure storage holds it. Writes take effect in order. */
export async function openSessionSecret(store: SecretStore, onWriteFailure: () => void) {
  // A keychain that cannot be read, as after a restore to a new phone, means signing in again.
  let knownText = await store.read().catch(() => null);
  let secret = parseSecret(knownText);
  let lastWrite = Promise.resolve();

  const readText = () => store.read().catch(() => knownText);

  async function writeSecret() {
    const isEmpty = !secret.profile && secret.unrevoked.length === 0;
    const text = isEmpty ? null : JSON.stringify(secret);
    await (text === null ? store.clear() : store.write(text));
    knownText = text;
  }

  async function writeSecretIfUnchanged() {
    if ((await readText()) === knownText) await writeSecret();
  }

  function applyChange(change: Partial<Secret>, write: () => Promise<void>) {
    secret = { ...secret, ...change };
    lastWrite = lastWrite.then(write).catch(onWriteFailure);
    return lastWrite;
  }

  return {
    get: () => secret,
    /** For signing in and out: replaces whichever session is stored. */
    set: (change: Partial<Secret>) => applyChange(change, writeSecret),
    /** Like `set`, but does not overwrite a session that another browser tab has stored. */
    update: (change: Partial<Secret>) => applyChange(change, writeSecretIfUnchanged),

    /** Resolves to the stored session if another browser tab has changed it, otherwise to null. */
    async reload(): Promise<Secret | null> {
      const secretBeforeRead = secret;
      await lastWrite;
      const text = await readText();
      if (text === knownText || secret !== secretBeforeRead) return null;
      knownText = text;
      secret = parseSecret(text);
      return secret;
    },
  };
}
