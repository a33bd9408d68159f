import type { Device } from '../../types/device';
import type { SecretStore } from '../../types/storage';
import { createCommonDevice } from '../commonDevice';
import { keepAwake } from './keepAwake';
import { browserSharing } from './sharing';
import { YouTubePlayer } from './YouTubePlayer';

const SESSION_KEY = 'sofajury.session';
const TAP_MS = 10;

// Async, so that a browser that blocks storage rejects instead of throwing.
const secret: SecretStore = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async session => localStorage.setItem(SESSION_KEY, session),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};

export function createBrowserDevice(): Device {
  return {
    ...createCommonDevice(location.origin),
    secret,
    sharing: browserSharing,
    hapticTap() {
      if ('vibrate' in navigator) navigator.vibrate(TAP_MS);
    },
    keepAwake,
    billing: null,
    ads: null,
    VideoPlayer: YouTubePlayer,
  };
}
