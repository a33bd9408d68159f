import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { pickLanguage } from '../../domain/languages';
import type { Device } from '../types/device';
import { createI18n } from './i18n';
import { createServices, type Services } from './services';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; i18n: I18n; services: Services }
  | { status: 'failed'; i18n: I18n };

/** Starts creating the services for `device`, and reports the outcome in `store`. */
export function createStartup(device: Device) {
  const store = createStore<StartupState>(() => ({ status: 'loading' }));

  async function loadServices() {
    store.setState({ status: 'loading' }, true);
    try {
      const services = await createServices(device);
      store.setState({ status: 'ready', i18n: services.i18n, services }, true);
    } catch (error) {
      console.warn('Failed to create the services', error);
      // The language preference is in the unreadable storage, so the system language applies.
      const i18n = await createI18n(pickLanguage(device.languages())).catch(() => createI18n('en'));
      store.setState({ status: 'failed', i18n }, true);
    }
  }

  void loadServices();
  return { store, retry: loadServices };
}

export type Startup = ReturnType<typeof createStartup>;
