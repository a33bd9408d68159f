import { useEffect, type ComponentType } from 'react';
import { createStore, useStore } from 'zustand';
import { useOnline, useServices } from '../context/hooks';
import { LazyScreenFallback } from '../screens/LazyScreenFallback';

interface LoadState<Props> {
  Component: ComponentType<Props> | null;
  hasFailed: boolean;
}

/**
 * Creates a screen whose module loads on `load()` or on first render. A browser downloads the module
 * as a separate chunk; Metro keeps it in the bundle and only defers its evaluation.
 * `React.lazy` does not fit: it cannot preload, and it caches a failed import.
 */
export function createLazyScreen<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
) {
  const store = createStore<LoadState<Props>>(() => ({ Component: null, hasFailed: false }));

  async function load() {
    if (store.getState().Component) return;
    store.setState({ hasFailed: false });
    try {
      store.setState({ Component: await importComponent() });
    } catch (error) {
      console.warn('Failed to import a screen module', error);
      store.setState({ hasFailed: true });
    }
  }

  function LazyScreen(props: Props) {
    const { device } = useServices();
    const { Component, hasFailed } = useStore(store);
    const isOnline = useOnline();

    useEffect(() => void load(), [isOnline]);

    async function retryLoad() {
      await load();
      // Some browsers cache a failed import until the page reloads, and a release renames chunks.
      if (store.getState().hasFailed) await device.reloadPage?.();
    }

    if (Component) return <Component {...props} />;
    return <LazyScreenFallback hasFailed={hasFailed} onRetry={() => void retryLoad()} />;
  }

  return { load, Screen: LazyScreen };
}
