import { createStore } from 'zustand/vanilla';
import type { Signal } from '../types/device';

export function createSignal(initial: boolean): Signal & { set(on: boolean): void } {
  const store = createStore(() => initial);
  return {
    get: store.getState,
    subscribe: listener => store.subscribe(on => listener(on)),
    set: on => store.setState(on, true),
  };
}
