import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../domain/time';
import type { Failure } from '../types/failure';

const TOAST_MS = 4 * SECOND_MS;

/** One short message at a time, over whichever screen is open. */
export function createToasts(i18n: I18n) {
  const store = createStore<{ message: string | null }>(() => ({ message: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hide() {
    clearTimeout(timer);
    store.setState({ message: null });
  }

  function show(message: string) {
    clearTimeout(timer);
    store.setState({ message });
    timer = setTimeout(hide, TOAST_MS);
  }

  return {
    store,
    show,
    hide,
    showFailure: (failure: Failure) => show(i18n.t(failure.code, { ns: 'errors' })),
  };
}
