import mapKeys from 'lodash/mapKeys';
import pickBy from 'lodash/pickBy';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEmitter } from './emitter';
import type { Storage } from './storage';

/** `cache` is a copy of the server's data and goes at sign-out. `outbox` exists nowhere else. */
type Area = 'cache' | 'outbox';

const SIGNED_OUT = 'local';

export interface AccountMap<V> {
  /** The current account's values. A change shows here at once, before it is stored. */
  store: StoreApi<Readonly<Record<string, V>>>;
  /** Resolves to whether the device stored it. */
  put(values: Record<string, V>): Promise<boolean>;
  remove(keys: string[]): Promise<boolean>;
}

/** Keeps each account's data apart, under keys of the form `<area>/<name>/<owner>/<key>`. */
export function createAccountStorage(storage: Storage, userId: string | null) {
  let owner = userId ?? SIGNED_OUT;
  const switched = createEmitter();
  const erased = createEmitter<Area>();
  const mapLoaders: (() => Promise<void>)[] = [];

  async function openMap<V>(area: Area, name: string, schema: ZodType<V>): Promise<AccountMap<V>> {
    const prefix = `${area}/${name}/`;
    const storageKey = (of: string, key: string) => `${prefix}${of}/${key}`;

    // Holds every owner's values, so that switching accounts is synchronous.
    const byOwner = new Map<string, Record<string, V>>();
    const store = createStore<Readonly<Record<string, V>>>(() => ({}));

    function show(values: Record<string, V>) {
      byOwner.set(owner, values);
      store.setState(values, true);
    }

    async function loadChanges() {
      const valuesBeforeRead = new Map(byOwner);
      const changedOwners = new Map<string, Record<string, V>>();
      for (const [path, value] of await storage.readChanges(prefix, schema)) {
        const [ownerId = '', ...keyParts] = path.split('/');
        const key = keyParts.join('/');
        const values = changedOwners.get(ownerId) ?? { ...byOwner.get(ownerId) };
        // A write made during the read is queued behind it, so it replaces the stored `value`.
        if (values[key] !== valuesBeforeRead.get(ownerId)?.[key]) continue;
        if (value === undefined) delete values[key];
        else values[key] = value;
        changedOwners.set(ownerId, values);
      }
      for (const [ownerId, values] of changedOwners) {
        if (ownerId === owner) show(values);
        else byOwner.set(ownerId, values);
      }
    }

    function put(values: Record<string, V>) {
      const stored = storage.writeMany(mapKeys(values, (_, key) => storageKey(owner, key)));
      show({ ...store.getState(), ...values });
      return stored;
    }

    function remove(keys: string[]) {
      const removeKeys = area === 'outbox' ? storage.removeUnchanged : storage.remove;
      const removed = removeKeys(keys.map(key => storageKey(owner, key)));
      const gone = new Set(keys);
      show(pickBy(store.getState(), (_, key) => !gone.has(key)));
      return removed;
    }

    /** What was made while signed out joins the account. It is copied before it is removed. */
    async function showOwner() {
      show(byOwner.get(owner) ?? {});
      const unowned = byOwner.get(SIGNED_OUT);
      if (owner === SIGNED_OUT || !unowned) return;
      byOwner.delete(SIGNED_OUT);
      if (await put({ ...unowned, ...store.getState() })) {
        await storage.remove(Object.keys(unowned).map(key => storageKey(SIGNED_OUT, key)));
      }
    }

    await loadChanges();
    mapLoaders.push(loadChanges);
    switched.subscribe(() => void showOwner());
    erased.subscribe(erasedArea => {
      if (erasedArea === area) show({});
    });
    await showOwner();
    return { store, put, remove };
  }

  return {
    openMap,

    /** Applies to every open map what other browser tabs have stored or removed. */
    async reloadMaps() {
      await Promise.all(mapLoaders.map(loadChanges => loadChanges()));
    },

    /** One cached value of the current account, for what is too large to read at every launch. */
    cached<V>(name: string, key: string, schema: ZodType<V>) {
      const madeFor = owner;
      const storageKey = `cache/${name}/${madeFor}/${key}`;
      return {
        /** A failed read is a cache miss, because the server has the value. */
        read: () => storage.read(storageKey, schema).catch(() => undefined),
        write: async (value: V) => madeFor === owner && storage.write(storageKey, value),
        remove: () => storage.remove([storageKey]),
      };
    },

    /** Moves to another account, or none, and erases these areas of the one being left. */
    async switchTo(nextUserId: string | null, erase: Area[]) {
      const left = owner;
      if (left === (nextUserId ?? SIGNED_OUT)) return;
      erase.forEach(erased.emit);
      owner = nextUserId ?? SIGNED_OUT;
      switched.emit();
      await storage.removeWhere(key => {
        const [area, , of] = key.split('/');
        return of === left && erase.some(each => each === area);
      });
    },
  };
}

export type AccountStorage = ReturnType<typeof createAccountStorage>;
