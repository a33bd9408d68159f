import type { ReactionRow, ScoreRow } from '../../../domain/groups/events';

// Writing a frame to each member is most of a server's work, so a room sends few and full ones.
const SCORE_FRAME_GAP_MS = 125;
const REACTION_WAIT_MS = 250;

/**
 * Gathers a room's rows and reactions into frames. A score goes at once in a quiet room, and
 * reactions ride with a score if one comes in time.
 */
export function createFrames(send: (rows: ScoreRow[], reactions: ReactionRow[]) => void) {
  let rows: ScoreRow[] = [];
  let reactions: ReactionRow[] = [];
  let timer: NodeJS.Timeout | undefined;
  let dueAt = Infinity;
  let sentAt = -Infinity;

  function flush() {
    clearTimeout(timer);
    dueAt = Infinity;
    if (rows.length + reactions.length === 0) return;
    sentAt = performance.now();
    const frame = [rows, reactions] as const;
    rows = [];
    reactions = [];
    send(...frame);
  }

  function flushBy(time: number) {
    if (time >= dueAt) return;
    const waitMs = time - performance.now();
    if (waitMs <= 0) return flush();
    clearTimeout(timer);
    dueAt = time;
    timer = setTimeout(flush, Math.ceil(waitMs));
  }

  return {
    flush,
    addRows(changed: ScoreRow[]) {
      rows.push(...changed);
      flushBy(sentAt + SCORE_FRAME_GAP_MS);
    },
    addReaction(reaction: ReactionRow) {
      reactions.push(reaction);
      flushBy(performance.now() + REACTION_WAIT_MS);
    },
  };
}
