/** How long a process buffers work in order to do it in batches. */
export interface BatchingDelays {
  /** The minimum time between two database writes of scores. */
  writeIntervalMs: number;
  /** From the arrival of a score until its room's frame is due. It overlaps the write. */
  scoreDelayMs: number;
  /** From the arrival of a reaction until its room's frame is due. */
  reactionDelayMs: number;
  /** The interval at which due frames are sent. */
  flushIntervalMs: number;
  /** How long a room may be silent before it sends an empty frame. Null for no such frames. */
  heartbeatIntervalMs: number | null;
}

const FULL_BATCHING_SOCKET_COUNT = 500;

/**
 * A client sends `pulse` after 2 s of silence. Broadcasting just before that costs a busy process
 * much less than answering each client.
 */
const HEARTBEAT_INTERVAL_MS = 1750;

/**
 * The delays grow with `socketCount`. A single party gets its scores at once. A busy process, whose
 * main cost is writing frames, sends fewer and fuller ones and still delivers a score in 250 ms.
 */
export function getBatchingDelays(socketCount: number): BatchingDelays {
  const load = Math.min(socketCount / FULL_BATCHING_SOCKET_COUNT, 1);
  return {
    writeIntervalMs: interpolate(5, 100, load),
    scoreDelayMs: interpolate(0, 125, load),
    reactionDelayMs: interpolate(100, 500, load),
    flushIntervalMs: interpolate(5, 50, load),
    heartbeatIntervalMs: load === 1 ? HEARTBEAT_INTERVAL_MS : null,
  };
}

function interpolate(min: number, max: number, fraction: number): number {
  return Math.round(min + (max - min) * fraction);
}
