import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Device } from '../../types/device';

/** The phone has one switch, so the screen may sleep only once every holder has let go. */
export function createKeepAwake(): Device['keepAwake'] {
  const holders = new Set<symbol>();
  return () => {
    const holder = Symbol();
    holders.add(holder);
    activateKeepAwake();
    return () => {
      holders.delete(holder);
      if (holders.size === 0) deactivateKeepAwake();
    };
  };
}
