import type { Device } from '../types/device';
import { createBase } from './base';
import { createCatalogue } from './catalogue/catalogue';
import { createGroups } from './groups/groups';
import { createLanguage } from './language';
import { createPurchases } from './purchases/purchases';
import { createReveals } from './results/reveals';
import { createRooms } from './room/rooms';
import { createScorecards } from './scorecards/scorecards';

/** One whole client. It resolves once the device's own data is read, and never waits for the network. */
export async function createServices(device: Device) {
  const base = await createBase(device);
  const [language, catalogue, scorecards, purchases, reveals] = await Promise.all([
    createLanguage(base),
    createCatalogue(base),
    createScorecards(base),
    createPurchases(base),
    createReveals(base),
  ]);
  const rooms = await createRooms(base, () => void catalogue.refresh());
  const groups = await createGroups(base, rooms);
  base.start();

  return { ...base, language, catalogue, scorecards, purchases, reveals, rooms, groups };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
