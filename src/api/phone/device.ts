import { Platform } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import type { Device } from '../../types/device';
import { createCommonDevice } from '../commonDevice';
import { createPhoneAds } from './ads';
import { createPhoneBilling } from './billing';
import { createKeepAwake } from './keepAwake';
import { keychainSecret } from './keychain';
import { phoneSharing } from './sharing';
import { YouTubePlayer } from './YouTubePlayer';

/** The `debug` or `release` part of app.json. */
interface BuildSettings {
  serverUrl: string;
  bannerUnitIds: { android: string; ios: string };
}

export function createPhoneDevice({ serverUrl, bannerUnitIds }: BuildSettings): Device {
  return {
    ...createCommonDevice(serverUrl),
    secret: keychainSecret,
    sharing: phoneSharing,
    hapticTap: () => Haptics.trigger('impactLight'),
    keepAwake: createKeepAwake(),
    billing: createPhoneBilling(),
    ads: createPhoneAds(Platform.OS === 'ios' ? bannerUnitIds.ios : bannerUnitIds.android),
    VideoPlayer: YouTubePlayer,
  };
}
