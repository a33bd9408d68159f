import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { SECOND_MS } from '../../../domain/time';
import type { News } from './news';
import type { PresenceReport } from './presence';
import type { SocketServer } from './sockets';

const GATHER_NEWS_MS = 5;
const PING_EVERY_MS = 5 * SECOND_MS;
const SILENCE_LIMIT_MS = 3 * SECOND_MS;

/** The adapter never looks at its commands' promises, so a failed one would end the process. */
class AdapterClient extends Redis {
  override sendCommand(...[command, stream]: Parameters<Redis['sendCommand']>) {
    command.promise.catch(() => {});
    return super.sendCommand(command, stream);
  }
}

function openClient({ options }: Redis, waitsForRedis: boolean): Redis {
  const client = new AdapterClient({
    ...options,
    replyMapping: 'legacy',
    commandTimeout: undefined,
    socketTimeout: SILENCE_LIMIT_MS,
    enableOfflineQueue: waitsForRedis,
    maxRetriesPerRequest: waitsForRedis ? null : 0,
  });
  // The server's own client logs outages.
  return client.on('error', () => {});
}

/**
 * The way to the other processes. Nothing waits for an absent Redis: a reaction must not be
 * replayed, presence is reported again anyway, and the audit makes up for lost changes.
 */
export function connectPeers(io: SocketServer, redis: Redis) {
  const publisher = openClient(redis, false);
  const subscriber = openClient(redis, true);
  io.adapter(createAdapter(publisher, subscriber));

  // A connection that only listens would never notice a silently dead link.
  const pings = setInterval(() => {
    if (subscriber.status === 'ready') void subscriber.ping();
  }, PING_EVERY_MS);

  const unsent: News[] = [];

  function sendNews() {
    if (unsent.length > 0) io.serverSideEmit('news', unsent.splice(0));
  }

  return {
    tell(news: News) {
      if (unsent.push(news) === 1) setTimeout(sendNews, GATHER_NEWS_MS);
    },
    report(presence: PresenceReport) {
      io.serverSideEmit('presence', presence);
    },
    close() {
      clearInterval(pings);
      sendNews();
      publisher.disconnect();
      subscriber.disconnect();
    },
  };
}

export type Peers = ReturnType<typeof connectPeers>;
