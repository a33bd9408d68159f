import * as z from 'zod';
import { SECOND_MS } from './time';

/** Devices follow the server's clock only to within a few seconds. */
const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;

/** When an edit was made, in milliseconds since 1970. The newest edit wins. */
export const editTimeSchema = z.int().min(0);

/** An edit is later than the version it replaces, whatever the clock says. */
export function nextEditTime(now: number, replaced: number | undefined): number {
  return Math.max(now, (replaced ?? 0) + 1);
}

/** An edit from the future would beat every honest one until then. */
export function capEditTime(updatedAt: number, serverNow: number): number {
  return Math.min(updatedAt, serverNow + CLOCK_TOLERANCE_MS);
}
