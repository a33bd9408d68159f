import type { Device } from '../../types/device';
import type { SecretStore } from '../../types/storage';
import { createCommonDevice } from '../commonDevice';
import { keepAwake } from './keepAwake';
import { browserSharing } from './sharing';
import { YouTubePlayer } from './YouTubePlayer';

const SESSION_KEY = 'sofajury.session';
const TAP_MS = 10;

/** Rejects where the browser blocks storage. */
const storage = () => new Promise<Storage>(resolve => resolve(localStorage));

const secret: SecretStore = {
  read: async () => (await storage()).getItem(SESSION_KEY),
  write: async session => (await storage()).setItem(SESSION_KEY, session),
  clear: async () => (await storage()).removeItem(SESSION_KEY),
};

/** Fetches the page first: a failed reload would replace the running app with an error page. */
async function reloadPage() {
  const response = await fetch('/').catch(() => null);
  if (response?.ok) location.reload();
}

/** Mobile browsers may fire only `visibilitychange`, and side-by-side windows fire only `focus`. */
function onTabFocus(listener: () => void) {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  const notifyIfVisible = () => {
    if (!document.hidden) listener();
  };
  window.addEventListener('focus', notifyIfVisible, options);
  document.addEventListener('visibilitychange', notifyIfVisible, options);
  return () => controller.abort();
}

export function createBrowserDevice(): Device {
  return {
    ...createCommonDevice(location.origin),
    secret,
    sharing: browserSharing,
    reloadPage,
    onTabFocus,
    hapticTap() {
      if ('vibrate' in navigator) navigator.vibrate(TAP_MS);
    },
    keepAwake,
    billing: null,
    ads: null,
    VideoPlayer: YouTubePlayer,
  };
}
