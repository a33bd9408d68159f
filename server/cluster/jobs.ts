import type { Pool } from 'pg';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { addMs, type Clock } from '../clock';
import type { Log } from '../log';

export interface Jobs {
  /** Runs `work` about once an interval, on one of the processes. It must be safe to repeat. */
  every(name: string, intervalMs: number, work: () => Promise<unknown>): void;
  /** Runs the jobs that are due, as the timer does, and waits for them. */
  runDue(): Promise<void>;
}

interface Job {
  name: string;
  intervalMs: number;
  work: () => Promise<unknown>;
  lastRun: Promise<void>;
}

const POLL_MS = 15 * SECOND_MS;
/** A job that failed, or whose process died, is tried again after at most this long. */
const LEASE_MS = 15 * MINUTE_MS;

export function startJobs(pool: Pool, clock: Clock, log: Log) {
  const jobs: Job[] = [];

  async function claim({ name, intervalMs }: Job, now: Date): Promise<boolean> {
    const { rowCount } = await pool.query(
      `INSERT INTO jobs (name, due_at) VALUES ($1, $2)
       ON CONFLICT (name) DO UPDATE SET due_at = excluded.due_at WHERE jobs.due_at <= $3`,
      [name, addMs(now, Math.min(intervalMs, LEASE_MS)), now],
    );
    return rowCount === 1;
  }

  async function runIfDue(job: Job) {
    const now = clock.now();
    try {
      if (!(await claim(job, now))) return;
      await job.work();
      const dueAt = addMs(now, job.intervalMs);
      await pool.query('UPDATE jobs SET due_at = $2 WHERE name = $1', [job.name, dueAt]);
    } catch (error) {
      log.error({ err: error, job: job.name }, 'job failed');
    }
  }

  async function finishRunning() {
    await Promise.all(jobs.map(job => job.lastRun));
  }

  function runDue() {
    for (const job of jobs) job.lastRun = job.lastRun.then(() => runIfDue(job));
    return finishRunning();
  }

  const every: Jobs['every'] = (name, intervalMs, work) => {
    jobs.push({ name, intervalMs, work, lastRun: Promise.resolve() });
  };

  const timer = setInterval(() => void runDue(), POLL_MS);

  function stop() {
    clearInterval(timer);
    return finishRunning();
  }

  return { every, runDue, stop };
}
