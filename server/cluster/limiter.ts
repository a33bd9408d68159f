import type { Redis } from 'ioredis';
import * as z from 'zod';
import { Refusal } from '../../domain/refusals';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Clock } from '../clock';

/** At most `max` uses for each key, in a window that opens with the first. */
export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

export interface Limiter {
  /** Counts one use, and says whether it was within the limit. */
  allows(limit: Limit, key: string): Promise<boolean>;
  /** Counts one use, and refuses with `rate_limited` if it was past the limit. */
  take(limit: Limit, key: string): Promise<void>;
  /** Uncounts one use. To limit only failures, take before the attempt and give back on success. */
  giveBack(limit: Limit, key: string): Promise<void>;
}

interface Usage {
  uses: number;
  remainingMs: number;
}

export function rateLimited(waitMs: number): Refusal {
  return new Refusal('rate_limited', {
    retryAfterSeconds: Math.max(1, Math.ceil(waitMs / SECOND_MS)),
  });
}

function createLocalCounter(clock: Clock) {
  const windows = new Map<string, { uses: number; endsAt: number }>();
  let nextSweepAt = 0;

  function sweep(now: number) {
    for (const [key, window] of windows) if (window.endsAt <= now) windows.delete(key);
    nextSweepAt = now + MINUTE_MS;
  }

  return (key: string, change: number, windowMs: number): Usage => {
    const now = clock.now().getTime();
    if (now >= nextSweepAt) sweep(now);
    const known = windows.get(key);
    const window = known && known.endsAt > now ? known : { uses: 0, endsAt: now + windowMs };
    window.uses += change;
    if (window.uses > 0) windows.set(key, window);
    else windows.delete(key);
    return { uses: window.uses, remainingMs: window.endsAt - now };
  };
}

const COUNT_SCRIPT = `
  local uses = redis.call('INCRBY', KEYS[1], ARGV[1])
  if uses <= 0 then redis.call('DEL', KEYS[1])
  elseif redis.call('PTTL', KEYS[1]) < 0 then redis.call('PEXPIRE', KEYS[1], ARGV[2]) end
  return {uses, redis.call('PTTL', KEYS[1])}`;

const countReplySchema = z.tuple([z.number(), z.number()]);

/** Counts in Redis when there is one. While Redis is away, each process counts for itself. */
export function createLimiter(clock: Clock, redis?: Redis): Limiter {
  const countLocally = createLocalCounter(clock);

  async function count(limit: Limit, key: string, change: number): Promise<Usage> {
    const counter = `limit:${limit.name}:${key}`;
    const local = countLocally(counter, change, limit.windowMs);
    if (redis?.status !== 'ready') return local;
    try {
      const reply = await redis.eval(COUNT_SCRIPT, 1, counter, change, limit.windowMs);
      const [uses, remainingMs] = countReplySchema.parse(reply);
      return { uses, remainingMs };
    } catch {
      return local;
    }
  }

  return {
    async allows(limit, key) {
      const { uses } = await count(limit, key, 1);
      return uses <= limit.max;
    },
    async take(limit, key) {
      const { uses, remainingMs } = await count(limit, key, 1);
      if (uses > limit.max) throw rateLimited(remainingMs);
    },
    async giveBack(limit, key) {
      await count(limit, key, -1);
    },
  };
}
