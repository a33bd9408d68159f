import type { ReactionRow, ScoreRow } from '../../../domain/groups/events';
import type { BatchingDelays } from './delays';

type SendFrame = (rows: ScoreRow[], reactions: ReactionRow[]) => void;

/**
 * Flushes the frame buffers of all rooms from one timer. Frames written back to back cost much
 * less CPU time than frames that each wake the event loop.
 */
export function createFrameScheduler(getDelays: () => BatchingDelays) {
  const dueTimes = new Map<() => void, number>();
  let timer: NodeJS.Timeout | undefined;

  function startTimer() {
    timer ??= setTimeout(flushDueBuffers, getDelays().flushIntervalMs);
  }

  function flushDueBuffers() {
    timer = undefined;
    // Started before flushing, so that the time spent writing does not lengthen the interval.
    if (dueTimes.size > 0) startTimer();
    const now = performance.now();
    for (const [flush, dueAt] of dueTimes) if (dueAt <= now) flush();
  }

  /** Buffers one room's score rows and reactions. Whichever is due first takes the rest along. */
  function createBuffer(sendFrame: SendFrame) {
    const rows: ScoreRow[] = [];
    const reactions: ReactionRow[] = [];

    function flush() {
      dueTimes.delete(flush);
      if (rows.length + reactions.length > 0) sendFrame(rows.splice(0), reactions.splice(0));
    }

    function scheduleFlush(delayMs: number) {
      const dueAt = performance.now() + delayMs;
      if (dueAt < (dueTimes.get(flush) ?? Infinity)) dueTimes.set(flush, dueAt);
      startTimer();
    }

    return {
      flush,
      /** `ageMs` is how long the oldest of `changedRows` has already waited for its commit. */
      addRows(changedRows: ScoreRow[], ageMs: number) {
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
