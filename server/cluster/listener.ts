import { Client } from 'pg';
import { SECOND_MS } from '../../domain/time';
import { CONNECT_TIMEOUT_MS, QUERY_TIMEOUT_MS } from '../db/pool';
import type { Log } from '../log';

const RECONNECT_DELAY_MS = SECOND_MS / 2;
const HEARTBEAT_MS = 15 * SECOND_MS;

interface ListenerOptions {
  databaseUrl: string;
  channel: string;
  log: Log;
  onMessage(payload: string): void;
  /** Messages sent while the connection was down are lost. */
  onReconnect(): void;
}

/** Keeps one connection listening to a PostgreSQL channel. Resolves to the function that ends it. */
export async function listenToChannel(options: ListenerOptions): Promise<() => Promise<void>> {
  let current: Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect() {
    const client = new Client({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    current = client;
    client.on('error', () => void client.end());
    client.on('notification', ({ payload }) => payload && options.onMessage(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${client.escapeIdentifier(options.channel)}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    // A connection that only listens would never notice a silently dead link.
    const heartbeat = setInterval(() => {
      client.query('SELECT 1').catch(() => client.end());
    }, HEARTBEAT_MS);
    client.once('end', () => {
      clearInterval(heartbeat);
      if (!isClosed) options.log.warn('lost the connection that listens to PostgreSQL');
      reconnectSoon();
    });
  }

  function reconnectSoon() {
    if (isClosed) return;
    retry = setTimeout(() => {
      connect().then(options.onReconnect, reconnectSoon);
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return async () => {
    isClosed = true;
    clearTimeout(retry);
    await current?.end();
  };
}
