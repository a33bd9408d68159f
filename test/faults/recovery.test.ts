import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { fillDatabase } from '../../dev/database';
import { runFolder } from '../support/database';
import { uniqueEmail } from '../support/server';
import { startPostgres } from '../support/serverProcess';
import { startDeployment } from './support/deployment';
import { startScoringWorkload } from './support/workload';

async function startDeploymentUnderLoad(serverCount: number, databaseUrl?: string) {
  const deployment = await startDeployment(serverCount, databaseUrl);
  onTestFinished(deployment.stop);
  return { ...deployment, workload: await startScoringWorkload(deployment.servers) };
}

describe('a group that is scoring recovers when', () => {
  test('the only server process is killed and restarted', async () => {
    const { servers, workload } = await startDeploymentUnderLoad(1);
    const [server] = servers;

    await server.stop('SIGKILL');
    await workload.scoreNextEntries(3);
    await server.start();

    await workload.expectRecovery(servers);
  });

  test('the only server process shuts down gracefully and is restarted', async () => {
    const { servers, workload } = await startDeploymentUnderLoad(1);
    const [server] = servers;

    expect(await server.stop('SIGTERM'), server.getOutput()).toBe(0);
    await workload.scoreNextEntries(3);
    await server.start();

    await workload.expectRecovery(servers);
  });

  test('one of two server processes is killed', async () => {
    const { servers, workload } = await startDeploymentUnderLoad(2);
    const [killedServer, remainingServer] = servers;

    await killedServer.stop('SIGKILL');
    for (const client of workload.clients) client.wifi.pointAt(remainingServer.url);
    await workload.scoreNextEntries(3);

    await workload.expectRecovery([remainingServer]);
  });

  test.each([
    { shutdownMode: 'fast', signal: 'SIGINT' },
    { shutdownMode: 'immediate', signal: 'SIGQUIT' },
  ] as const)('PostgreSQL restarts after a shutdown in mode $shutdownMode', async ({ signal }) => {
    const postgres = await startPostgres();
    onTestFinished(async () => void (await postgres.stop('SIGQUIT')));
    await fillDatabase(postgres.url, join(runFolder(), 'media'));
    const { servers, workload } = await startDeploymentUnderLoad(2, postgres.url);
    const [host, guest] = workload.clients;

    await postgres.stop(signal);
    await workload.scoreNextEntries(3);
    // The guest has to authenticate a new socket during the outage.
    guest.wifi.cutConnections();
    expect(await host.room.refresh()).toHaveProperty('failure.code', 'unavailable');
    await postgres.start();

    await workload.expectRecovery(servers);
  });

  test('Redis is killed, with correct boards before it restarts', async () => {
    const { servers, redis, workload } = await startDeploymentUnderLoad(2);

    await redis.stop('SIGKILL');
    await workload.scoreNextEntries(3);
    await workload.expectBoardsToConverge();
    await redis.start();
    await workload.scoreNextEntries(3);

    await workload.expectRecovery(servers);
  });

  test('Redis stops responding, with correct boards before it resumes', async () => {
    const { servers, redis, workload } = await startDeploymentUnderLoad(2);

    redis.sendSignal('SIGSTOP');
    await workload.scoreNextEntries(3);
    await workload.expectBoardsToConverge();
    redis.sendSignal('SIGCONT');
    await workload.scoreNextEntries(3);

    await workload.expectRecovery(servers);
  });

  test('SMTP stalls on more sign-in requests than the database pool has connections', async () => {
    const { servers, mailbox, workload } = await startDeploymentUnderLoad(1);

    mailbox.behave('stall');
    const codeRequests = workload.clients.map(client =>
      client.services.session.requestCode(uniqueEmail(), 'en'),
    );
    await workload.scoreNextEntries(3);

    await workload.expectRecovery(servers);
    for (const result of await Promise.all(codeRequests)) {
      expect(result).toHaveProperty('failure.code', 'mail_failed');
    }
  });
});
