import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { OwnScore } from '../../../domain/groups/schemas';
import { Refusal } from '../../../domain/refusals';
import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { isDatabaseFault } from '../../db/faults';
import { toRefusal } from '../../http/refusals';
import type { BatchingDelays } from '../live/delays';
import type { Announce, News } from '../live/news';
import { writeScores, type Outcome, type ScoreEdit } from './writeScores';

const MAX_BATCH_SIZE = 1000;
/** Past either of these a score is refused as `unavailable`. The app keeps it and tries again. */
const MAX_QUEUE_LENGTH = 20_000;
const QUEUE_TIMEOUT_MS = 5 * SECOND_MS;

type StandingScore = Omit<OwnScore, 'entryId'>;

interface PendingEdit {
  edit: ScoreEdit;
  receivedAt: number;
  resolve(score: StandingScore): void;
  reject(refusal: Refusal): void;
}

/** Gathers the scores of all groups into batches. A score that finds it idle is written at once. */
export function createScoreBatcher(
  { pool, clock, log }: ServerContext,
  getDelays: () => BatchingDelays,
  announce: Announce,
) {
  let queue: PendingEdit[] = [];
  let isRunning = false;
  let latest: Promise<StandingScore> | undefined;

  /** A second edit of the same score stays behind for the next batch. */
  function takeBatch(): PendingEdit[] {
    const now = performance.now();
    const batch = new Map<string, PendingEdit>();
    const later: PendingEdit[] = [];
    for (const pending of queue) {
      const { groupId, userId, entryId } = pending.edit;
      const score = groupId + userId + entryId;
      if (now - pending.receivedAt > QUEUE_TIMEOUT_MS) pending.reject(new Refusal('unavailable'));
      else if (batch.size < MAX_BATCH_SIZE && !batch.has(score)) batch.set(score, pending);
      else later.push(pending);
    }
    queue = later;
    return [...batch.values()];
  }

  function settleBatch(batch: PendingEdit[], outcomes: Outcome[]) {
    const newsByGroup = new Map<string, News & { kind: 'scores' }>();
    batch.forEach((pending, index) => {
      const { groupId, entryId, value, updatedAt, socketId } = pending.edit;
      const outcome = outcomes[index] ?? ['busy'];
      if (outcome[0] === 'stored') {
        const [, seat, revision] = outcome;
        const ageMs = performance.now() - pending.receivedAt;
        const news = newsByGroup.get(groupId) ?? {
          kind: 'scores',
          groupId,
          revision,
          ageMs,
          scores: [],
        };
        news.scores.push({ seat, entryId, value, updatedAt, socketId });
        newsByGroup.set(groupId, news);
        pending.resolve({ value, updatedAt });
      } else if (outcome[0] === 'kept') {
        pending.resolve({ value: outcome[1], updatedAt: outcome[2] });
      } else if (outcome[0] === 'busy') {
        queue.push(pending);
      } else {
        pending.reject(new Refusal(outcome[0]));
      }
    });
    for (const news of newsByGroup.values()) announce(news);
  }

  async function write(batch: PendingEdit[]): Promise<void> {
    try {
      const edits = batch.map(pending => pending.edit);
      settleBatch(batch, await writeScores(pool, edits, clock.now()));
    } catch (error) {
      if (batch.length === 1 || isDatabaseFault(error)) {
        const refusal = toRefusal(error, log);
        for (const pending of batch) pending.reject(refusal);
        return;
      }
      // One edit broke the statement. Halving finds it, and lets the others through.
      const half = Math.ceil(batch.length / 2);
      await write(batch.slice(0, half));
      await write(batch.slice(half));
    }
  }

  async function drainQueue() {
    isRunning = true;
    do {
      const batch = takeBatch();
      await Promise.all([sleep(getDelays().writeIntervalMs), batch.length > 0 && write(batch)]);
    } while (queue.length > 0);
    isRunning = false;
  }

  return {
    /** Resolves after the commit, with the score that stands. */
    save(edit: ScoreEdit): Promise<StandingScore> {
      latest = new Promise((resolve, reject) => {
        if (queue.length >= MAX_QUEUE_LENGTH) throw new Refusal('unavailable');
        queue.push({ edit, resolve, reject, receivedAt: performance.now() });
        if (!isRunning) void drainQueue();
      });
      return latest;
    },

    /** Resolves once the scores that have arrived so far have been answered. */
    async answered() {
      await Promise.allSettled([latest]);
      await setImmediate();
    },
  };
}
