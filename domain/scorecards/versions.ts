import { capEditTime, nextEditTime } from '../edits';
import { MINUTE_MS } from '../time';

/** Far longer than a request can be under way. */
const OVERTAKING_MS = 10 * MINUTE_MS;

export interface Version {
  updatedAt: number;
  /** The time that the device gave, before it was capped. */
  claimedAt: number;
}

/** The version that an edit gets on the server, or null if the stored one is newer. */
export function nextVersion(
  stored: Version | undefined,
  claimedAt: number,
  serverNow: number,
): Version | null {
  const capped = capEditTime(claimedAt, serverNow);
  if (stored) {
    if (claimedAt <= stored.updatedAt) return null;
    // Capping alone would order a fast clock's edits by arrival, letting a slow one undo the next.
    const behindMs = stored.claimedAt - claimedAt;
    if (capped < claimedAt && behindMs >= 0 && behindMs < OVERTAKING_MS) return null;
  }
  return { updatedAt: nextEditTime(capped, stored?.updatedAt), claimedAt };
}
