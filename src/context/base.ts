import { createClock } from '../api/clock';
import { createEmitter } from '../api/emitter';
import { createOutbox } from '../api/outbox';
import { createStorage } from '../api/storage';
import type { Device } from '../types/device';
import { createI18n } from './i18n';
import { createPreferences } from './preferences';
import { createSession } from './session';
import { createToasts } from './toasts';

/** What every feature's service is built from. */
export async function createBase(device: Device) {
  const i18n = await createI18n('en');
  const toasts = createToasts(i18n);
  const onWriteFailure = () => toasts.showFailure({ code: 'storage' });
  const storage = createStorage(device.storage, onWriteFailure);
  const [clock, preferences] = await Promise.all([
    createClock(() => device.now(), storage),
    createPreferences(storage),
  ]);
  const { session, request, accountStorage } = await createSession({
    device,
    storage,
    clock,
    onWriteFailure,
  });
  const isSignedIn = () => session.store.getState().token !== null;
  const outbox = createOutbox(accountStorage, isSignedIn);

  const woken = createEmitter();
  const stopped = createEmitter();
  const wakeIf = (condition: boolean) => {
    if (condition) woken.emit();
  };

  woken.subscribe(() => {
    outbox.drain();
    void session.revokeOldTokens();
    if (isSignedIn()) void session.refreshProfile();
  });
  stopped.subscribe(outbox.stop);
  stopped.subscribe(toasts.hide);

  return {
    device,
    i18n,
    toasts,
    storage,
    accountStorage,
    clock,
    preferences,
    session,
    request,
    outbox,
    /** Runs at launch, on foreground, on reconnect and at sign-in: the moments to catch up. */
    onWake: woken.subscribe,
    onStop: stopped.subscribe,
    stop: stopped.emit,

    /** Called once every service is listening. */
    start() {
      stopped.subscribe(device.foreground.subscribe(wakeIf));
      stopped.subscribe(device.online.subscribe(wakeIf));
      stopped.subscribe(
        session.store.subscribe(({ token }, before) => wakeIf(!!token && token !== before.token)),
      );
      woken.emit();
    },
  };
}

export type Base = Awaited<ReturnType<typeof createBase>>;
