import { join } from 'node:path';
import times from 'lodash/times';
import { freePort } from '../../../dev/freePort';
import { startMailbox } from '../../../dev/mailbox';
import { localEnvironment } from '../../../dev/stack';
import { createTestDatabase, runFolder } from '../../support/database';
import { startRedis, startServerProcess } from '../../support/serverProcess';

/**
 * Starts `serverCount` production server processes on one database and one SMTP server, with a
 * Redis server if `serverCount` > 1. `databaseUrl` defaults to a new database with the catalogue.
 */
export async function startDeployment(serverCount: number, databaseUrl?: string) {
  const mailbox = await startMailbox();
  const redis = serverCount > 1 ? await startRedis() : undefined;
  const sharedEnvironment = {
    DATABASE_URL: databaseUrl ?? (await createTestDatabase()).url,
    DATABASE_POOL_SIZE: '4',
    MEDIA_DIR: join(runFolder(), 'media'),
    // An empty value overrides a REDIS_URL in the developer's .env.
    REDIS_URL: redis?.url ?? '',
  };

  async function startServer() {
    const port = await freePort();
    const environment = { ...localEnvironment(port, mailbox.smtpUrl), ...sharedEnvironment };
    const serverProcess = await startServerProcess(environment);
    return { ...serverProcess, url: `http://127.0.0.1:${port}`, environment, mailbox };
  }

  const servers = await Promise.all(times(serverCount, startServer));

  async function stop() {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await Promise.all([redis?.stop('SIGKILL'), mailbox.close()]);
  }

  return { servers, redis, mailbox, stop };
}
