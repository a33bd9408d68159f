import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { PreferenceValues } from './preferences';
import type { Services } from './services';
import type { SessionState } from './session';

/** Carries one object that never changes. What changes sits in its stores. */
export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}

export function useSession<T>(select: (session: SessionState) => T): T {
  return useStore(useServices().session.store, select);
}

export function usePreference<Name extends keyof PreferenceValues>(name: Name) {
  return useStore(useServices().preferences.store, values => values[name]);
}

export function useOnline(): boolean {
  const { online } = useServices().device;
  return useSyncExternalStore(online.subscribe, online.get);
}
