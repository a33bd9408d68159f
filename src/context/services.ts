import type { Device } from '../types/device';
import { createBase } from './base';
import { createCatalogue } from './catalogue/catalogue';
import { createGroups } from './groups/groups';
import { createLanguage } from './language';
import { createPurchases } from './purchases/purchases';
import { createReveals } from './results/reveals';
import { createRooms } from './room/rooms';
import { createScorecards } from './scorecards/scorecards';
import { syncWithOtherTabs } from './tabs';

/** Resolves once device storage is read, and rejects if it cannot be. It never waits for the server. */
export async function createServices(device: Device) {
  const base = await createBase(device);
  const pendingServices = [
    createLanguage(base),
    createCatalogue(base),
    createScorecards(base),
    createPurchases(base),
    createReveals(base),
  ] as const;

  try {
    const [language, catalogue, scorecards, purchases, reveals] =
      await Promise.all(pendingServices);
    const rooms = await createRooms(base, () => void catalogue.refresh());
    const groups = await createGroups(base, rooms);
    syncWithOtherTabs(base);
    base.start();

    return { ...base, language, catalogue, scorecards, purchases, reveals, rooms, groups };
  } catch (error) {
    // Unsubscribes the services that did start, so that a retry does not handle device events twice.
    await Promise.allSettled(pendingServices);
    base.stop();
    throw error;
  }
}

export type Services = Awaited<ReturnType<typeof createServices>>;
