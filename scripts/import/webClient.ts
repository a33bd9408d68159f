import { setTimeout as sleep } from 'node:timers/promises';
import attempt from 'lodash/attempt.js';
import type { ZodType } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { SetupError } from '../../server/environment';

const TIMEOUT_MS = MINUTE_MS;
const MAX_TRIES = 4;
/** A service that asks for a longer pause is better tried another day. */
const LONGEST_PAUSE_MS = 15 * MINUTE_MS;

export type Progress = (line: string) => void;

export interface WebAnswer {
  status: number;
  headers: Headers;
  body: Buffer;
}

interface WebClientOptions {
  /** What messages call it. */
  service: string;
  /** The pause between two requests, which grows after a failed one. */
  pauseMs: number;
  progress: Progress;
  headers?: Record<string, string>;
}

/** An answer's JSON, or nothing if it has another shape. */
export function readJson<Value>({ body }: { body: Buffer }, schema: ZodType<Value>) {
  return schema.safeParse(attempt((): unknown => JSON.parse(new TextDecoder().decode(body)))).data;
}

/** Gives a GET that keeps a pace, obeys `Retry-After` and tries a busy service again. */
export function createWebClient({ service, pauseMs, progress, headers }: WebClientOptions) {
  let readyAt = 0;

  async function send(url: string): Promise<WebAnswer | undefined> {
    await sleep(Math.max(0, readyAt - Date.now()));
    try {
      const response = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) });
      const body = Buffer.from(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body };
    } catch {
      return undefined;
    } finally {
      readyAt = Date.now() + pauseMs;
    }
  }

  return async function get(url: string): Promise<WebAnswer> {
    for (let tries = 1; ; tries++) {
      const answer = await send(url);
      // MediaWiki says that it is lagging with status 200 and this header.
      const retryAfter = answer?.headers.get('retry-after');
      if (answer && answer.status !== 429 && answer.status < 500 && !retryAfter) return answer;

      const trouble = `${service} ${answer ? 'is busy' : 'cannot be reached'}`;
      const waitMs = Math.max((Number(retryAfter) || 0) * SECOND_MS, pauseMs * 5 * tries);
      if (tries === MAX_TRIES || waitMs > LONGEST_PAUSE_MS) {
        throw new SetupError(`${trouble}. Run the command again later.`);
      }
      progress(`${trouble}. Trying again in ${Math.ceil(waitMs / SECOND_MS)} s.`);
      readyAt = Date.now() + waitMs;
    }
  };
}
