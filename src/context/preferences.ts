import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { languageSchema } from '../../domain/languages';
import type { Storage } from '../api/storage';

const KEY = 'preferences';

const preferencesSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().default(null),
  muteReactions: z.boolean().default(false),
  keepAwake: z.boolean().default(false),
});
export type PreferenceValues = z.infer<typeof preferencesSchema>;

/** Choices that belong to this device, whoever is signed in. */
export async function createPreferences(storage: Storage) {
  const initial = (await storage.read(KEY, preferencesSchema)) ?? preferencesSchema.parse({});
  const store = createStore(() => initial);

  return {
    store,
    set: (change: Partial<PreferenceValues>) => {
      store.setState(change);
      void storage.write(KEY, store.getState());
    },
  };
}
