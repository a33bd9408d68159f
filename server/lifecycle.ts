import { SECOND_MS } from '../domain/time';
import { buildServer, type ServerParts } from './app';
import { createRedis } from './cluster/redis';
import { createPool } from './db/pool';
import { SetupError } from './environment';
import { createSmtpMailer } from './mailer';

/** How long requests under way get to finish at shutdown. */
const GRACE_MS = 8 * SECOND_MS;
const SHUTDOWN_LIMIT_MS = 15 * SECOND_MS;

/** Builds the server on what the settings name. The database must be migrated. */
export async function openServer(options: Omit<ServerParts, 'pool' | 'mailer' | 'redis'>) {
  const { settings } = options;
  const pool = createPool(settings.databaseUrl, settings.databasePoolSize);
  const redis = settings.redisUrl ? createRedis(settings.redisUrl) : undefined;
  const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
  const { app, context } = await buildServer({ ...options, pool, redis, mailer });

  async function stop(graceMs = GRACE_MS) {
    const cutOff = setInterval(() => app.server.closeAllConnections(), graceMs);
    await app.close().finally(() => clearInterval(cutOff));
    redis?.disconnect();
    await pool.end();
  }

  async function listen() {
    try {
      await app.listen({ host: settings.host, port: settings.port });
    } catch (error) {
      await stop();
      if (!(error instanceof Error && 'syscall' in error && error.syscall === 'listen'))
        throw error;
      throw new SetupError(
        `The server cannot listen (${error.message}).\nStop what is using that port, or set PORT.`,
      );
    }
  }

  return { app, context, listen, stop };
}

/** Stops gracefully on Ctrl-C or a service manager's signal, and gives up if that hangs. */
export function stopOnSignal(stop: () => Promise<unknown>): void {
  let isStopping = false;
  function shutDown() {
    // npm and the terminal each pass a signal on, so one Ctrl-C can arrive twice.
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
    void stop().then(() => process.exit(0));
  }
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}
