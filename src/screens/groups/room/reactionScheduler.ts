import minBy from 'lodash/minBy';
import range from 'lodash/range';
import shuffle from 'lodash/shuffle';

/** A reaction that would be displayed later than this is dropped. */
const MAX_DELAY_MS = 1500;

export interface LaneAssignment {
  /** The lane's horizontal position, from 0 (left) to 1 (right). */
  lane: number;
  delayMs: number;
}

interface LaneRequest {
  now: number;
  /** At least 2. */
  laneCount: number;
  /** The user's own reaction is never delayed or dropped. */
  isOwn: boolean;
}

/** Keeps names readable by starting reactions in the same lane at least `spacingMs` apart. */
export function createReactionScheduler(spacingMs: number) {
  const freeTimeByLane = new Map<number, number>();

  return function assignLane({ now, laneCount, isOwn }: LaneRequest): LaneAssignment | null {
    const getDelayMs = (index: number) => Math.max(0, (freeTimeByLane.get(index) ?? now) - now);
    const laneIndex = minBy(shuffle(range(laneCount)), getDelayMs) ?? 0;
    const delayMs = isOwn ? 0 : getDelayMs(laneIndex);
    if (delayMs > MAX_DELAY_MS) return null;

    freeTimeByLane.set(laneIndex, now + Math.max(getDelayMs(laneIndex), delayMs + spacingMs));
    return { lane: laneIndex / (laneCount - 1), delayMs };
  };
}
