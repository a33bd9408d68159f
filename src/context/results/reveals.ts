import * as z from 'zod';
import type { Base } from '../base';

/** The groups whose reveal this member has finished or skipped on this device. */
export async function createReveals({ accountStorage }: Base) {
  const seen = await accountStorage.openMap('cache', 'revealSeen', z.literal(true));
  return {
    seen: seen.store,
    markSeen(groupId: string) {
      if (!seen.store.getState()[groupId]) void seen.put({ [groupId]: true });
    },
  };
}
