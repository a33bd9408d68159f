import { Redis } from 'ioredis';
import { SECOND_MS } from '../../domain/time';
import type { Log } from '../log';

/** A client that fails fast while Redis is away, and keeps reconnecting. */
export function createRedis(url: string): Redis {
  return new Redis(url, {
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: SECOND_MS / 2,
    // Closes an unresponsive connection, on which every command would wait for `commandTimeout`.
    socketTimeout: 3 * SECOND_MS,
    retryStrategy: attempt => Math.min(attempt * 100, SECOND_MS),
  });
}

/** Logs an outage once, rather than each failed attempt to reconnect. */
export function logRedisOutages(redis: Redis, log: Log): void {
  let isDown = false;
  redis.on('error', error => {
    if (!isDown) log.warn({ err: error }, 'Redis is unreachable');
    isDown = true;
  });
  redis.on('ready', () => {
    log.info('Redis is connected');
    isDown = false;
  });
}
