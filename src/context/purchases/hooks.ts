import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { AdConsent } from '../../types/ads';
import { useServices, useSession } from '../hooks';
import type { Standing } from './holdings';
import type { ShopState } from './shop';

export function useStanding(): Standing {
  const { ownership } = useServices().purchases;
  return useSyncExternalStore(ownership.subscribe, ownership.standing);
}

/** Whether the signed-in account has the unlock or, signed out, whether this phone has. */
export function useUnlocked(): boolean {
  const hasAccount = useSession(session => session.profile !== null);
  return useStanding() === (hasAccount ? 'account' : 'phone');
}

export function useShop(): ShopState {
  return useStore(useServices().purchases.shop.store);
}

/** Why the server turned this phone's last purchase down, if it did. */
export function useRejection() {
  return useStore(useServices().purchases.ownership.store, ({ rejected }) => rejected?.reason);
}

/** While `wanted`, a free user is asked for consent if that is still due. */
export function useAdConsent(wanted: boolean): AdConsent {
  const { adConsent } = useServices().purchases;
  useEffect(() => (wanted ? adConsent.want() : undefined), [adConsent, wanted]);
  return useStore(adConsent.store);
}
