import type { ReactionRow, ScoreRow } from '../../../domain/groups/events';
import type { BatchingDelays } from './delays';

/** Flushing then yields, because Node accepts only one connection per event loop iteration. */
const MAX_FLUSH_SLICE_MS = 2;

type SendFrame = (rows: ScoreRow[], reactions: ReactionRow[]) => void;

/**
 * Flushes the frame buffers of all rooms from one timer. Frames written back to back cost much
 * less CPU time than frames that each wake the event loop.
 */
export function createFrameScheduler(getDelays: () => BatchingDelays) {
  const dueTimes = new Map<() => void, number>();
  let timer: NodeJS.Timeout | undefined;
  let continuation: NodeJS.Immediate | undefined;

  function startTimer() {
    timer ??= setTimeout(handleTimer, getDelays().flushIntervalMs);
  }

  function handleTimer() {
    timer = undefined;
    // Started before flushing, so that the time spent writing does not lengthen the interval.
    if (dueTimes.size > 0) startTimer();
    flushDueBuffers();
  }

  function flushDueBuffers() {
    clearImmediate(continuation);
    const now = performance.now();
    for (const [flush, dueAt] of dueTimes) {
      if (dueAt > now) continue;
      flush();
      if (performance.now() - now > MAX_FLUSH_SLICE_MS) {
        continuation = setImmediate(flushDueBuffers);
        return;
      }
    }
  }

  /** Buffers one room's score rows and reactions. Whichever is due first takes the rest along. */
  function createBuffer(sendFrame: SendFrame) {
    const rows: ScoreRow[] = [];
    const reactions: ReactionRow[] = [];

    function flush() {
      dueTimes.delete(flush);
      scheduleHeartbeat();
      sendFrame(rows.splice(0), reactions.splice(0));
    }

    function flushPending() {
      if (rows.length + reactions.length > 0) flush();
    }

    function scheduleFlush(delayMs: number) {
      const dueAt = performance.now() + delayMs;
      if (dueAt < (dueTimes.get(flush) ?? Infinity)) dueTimes.set(flush, dueAt);
      startTimer();
    }

    function scheduleHeartbeat() {
      const { heartbeatIntervalMs } = getDelays();
      if (heartbeatIntervalMs !== null) scheduleFlush(heartbeatIntervalMs);
    }

    return {
      flushPending,
      scheduleHeartbeat,
      /** Discards what is buffered, and stops the heartbeat. */
      close: () => void dueTimes.delete(flush),
      /** `ageMs` is how long the oldest of `changedRows` has already waited for its commit. */
      addRows(changedRows: ScoreRow[], ageMs: number) {
        if (changedRows.length === 0) return;
        rows.push(...changedRows);
        scheduleFlush(getDelays().scoreDelayMs - ageMs);
      },
      addReaction(reaction: ReactionRow) {
        reactions.push(reaction);
        scheduleFlush(getDelays().reactionDelayMs);
      },
    };
  }

  return { createBuffer };
}

export type FrameScheduler = ReturnType<typeof createFrameScheduler>;
