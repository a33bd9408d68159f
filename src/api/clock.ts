import * as z from 'zod';
import { SECOND_MS } from '../../domain/time';
import type { Storage } from './storage';

const OFFSET_KEY = 'clockOffset';

/** The device's clock, corrected by the server's, so that edits from two devices order truly. */
export async function createClock(deviceNow: () => number, storage: Storage) {
  let offsetMs = (await storage.read(OFFSET_KEY, z.int())) ?? 0;

  return {
    now: () => deviceNow() + offsetMs,

    /** Call as a request leaves; call the result with its answer's `Date` header. */
    startReading() {
      const sentAt = deviceNow();
      return (dateHeader: string) => {
        // The header names the second in which the server answered, some time since `sentAt`.
        const serverSecond = Date.parse(dateHeader);
        const least = serverSecond - deviceNow();
        const most = serverSecond + SECOND_MS - sentAt;
        if (offsetMs < least || offsetMs > most) {
          offsetMs = Math.round((least + most) / 2);
          void storage.write(OFFSET_KEY, offsetMs);
        }
      };
    },
  };
}

export type Clock = Awaited<ReturnType<typeof createClock>>;
