import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { OwnScore } from '../../../domain/groups/schemas';
import { Refusal } from '../../../domain/refusals';
import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { isDatabaseFault } from '../../db/faults';
import { toRefusal } from '../../http/refusals';
import type { Announce, News } from '../live/news';
import { writeScores, type Outcome, type ScoreEdit } from './writeScores';

const BATCH_EVERY_MS = 25;
const MAX_BATCH_SIZE = 1000;
/** Past either of these a score is refused as `unavailable`. The app keeps it and tries again. */
const MAX_WAITING = 20_000;
const MAX_WAIT_MS = 5 * SECOND_MS;

type StandingScore = Omit<OwnScore, 'entryId'>;

interface Waiting {
  edit: ScoreEdit;
  giveUpAt: number;
  resolve(score: StandingScore): void;
  reject(refusal: Refusal): void;
}

/** Gathers the scores of all groups into batches. A score that finds it idle is written at once. */
export function createScoreBatcher({ pool, clock, log }: ServerContext, announce: Announce) {
  let queue: Waiting[] = [];
  let isRunning = false;
  let latest: Promise<StandingScore> | undefined;

  /** A second edit of the same score stays behind for the next batch. */
  function takeBatch(): Waiting[] {
    const now = performance.now();
    const batch = new Map<string, Waiting>();
    const later: Waiting[] = [];
    for (const waiting of queue) {
      const { groupId, userId, entryId } = waiting.edit;
      const score = groupId + userId + entryId;
      if (now > waiting.giveUpAt) waiting.reject(new Refusal('unavailable'));
      else if (batch.size < MAX_BATCH_SIZE && !batch.has(score)) batch.set(score, waiting);
      else later.push(waiting);
    }
    queue = later;
    return [...batch.values()];
  }

  function settle(batch: Waiting[], outcomes: Outcome[]) {
    const newsByGroup = new Map<string, News & { kind: 'scores' }>();
    batch.forEach((waiting, index) => {
      const { groupId, entryId, value, updatedAt, socketId } = waiting.edit;
      const outcome = outcomes[index] ?? ['busy'];
      if (outcome[0] === 'stored') {
        const [, seat, revision] = outcome;
        const news = newsByGroup.get(groupId) ?? { kind: 'scores', groupId, revision, scores: [] };
        news.scores.push({ seat, entryId, value, updatedAt, socketId });
        newsByGroup.set(groupId, news);
        waiting.resolve({ value, updatedAt });
      } else if (outcome[0] === 'kept') {
        waiting.resolve({ value: outcome[1], updatedAt: outcome[2] });
      } else if (outcome[0] === 'busy') {
        queue.push(waiting);
      } else {
        waiting.reject(new Refusal(outcome[0]));
      }
    });
    for (const news of newsByGroup.values()) announce(news);
  }

  async function write(batch: Waiting[]): Promise<void> {
    try {
      const edits = batch.map(waiting => waiting.edit);
      settle(batch, await writeScores(pool, edits, clock.now()));
    } catch (error) {
      if (batch.length === 1 || isDatabaseFault(error)) {
        const refusal = toRefusal(error, log);
        for (const waiting of batch) waiting.reject(refusal);
        return;
      }
      // One edit broke the statement. Halving finds it, and lets the others through.
      const half = Math.ceil(batch.length / 2);
      await write(batch.slice(0, half));
      await write(batch.slice(half));
    }
  }

  async function run() {
    isRunning = true;
    do {
      const batch = takeBatch();
      await Promise.all([sleep(BATCH_EVERY_MS), batch.length > 0 && write(batch)]);
    } while (queue.length > 0);
    isRunning = false;
  }

  return {
    /** Resolves after the commit, with the score that stands. */
    save(edit: ScoreEdit): Promise<StandingScore> {
      latest = new Promise((resolve, reject) => {
        if (queue.length >= MAX_WAITING) throw new Refusal('unavailable');
        queue.push({ edit, resolve, reject, giveUpAt: performance.now() + MAX_WAIT_MS });
        if (!isRunning) void run();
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
