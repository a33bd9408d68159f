import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device } from '../types/device';
import { createSignal } from './signal';
import { socketOpener } from './socket';

function watchNetwork(serverUrl: string) {
  // NetInfo would otherwise probe an address of Google's.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  const online = createSignal(true);
  NetInfo.addEventListener(state => online.set(state.isConnected !== false));
  return online;
}

function watchForeground() {
  // iOS is merely "inactive" under a share sheet or the control centre.
  const foreground = createSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => foreground.set(state !== 'background'));
  return foreground;
}

/** The parts of a Device whose libraries work on phones and in browsers alike. */
export function createCommonDevice(serverUrl: string) {
  return {
    serverUrl,
    openSocket: socketOpener(serverUrl),
    storage: createAsyncStorage('sofajury'),
    online: watchNetwork(serverUrl),
    foreground: watchForeground(),
    languages: () => getLocales().map(locale => locale.languageTag),
    now: () => Date.now(),
    openUrl: (url: string) => Linking.openURL(url),
  } satisfies Partial<Device>;
}
