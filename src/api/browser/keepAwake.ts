/** Does nothing where the browser has no wake lock or refuses it, as on a low battery. */
export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | null> = Promise.resolve(null);

  // The browser drops the lock whenever the tab is hidden.
  function request() {
    if (document.hidden || !('wakeLock' in navigator)) return;
    lock = navigator.wakeLock.request('screen').catch(() => null);
  }

  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock.then(sentinel => sentinel?.release());
  };
}
