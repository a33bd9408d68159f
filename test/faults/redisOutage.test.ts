import { afterEach, beforeEach, expect, test } from 'vitest';
import { EMOJI } from '../../domain/groups/reactions';
import { enter, openGroup } from '../server/groups/support';
import { startTestServer } from '../support/server';
import { startRedis } from '../support/serverProcess';

let redis;
let firstServer;
let secondServer;

beforeEach(async () => {
  redis = await startRedis();
  const environment = { REDIS_URL: redis.url };
  firstServer = await startTestServer({ environment });
  secondServer = await startTestServer({ environment, database: firstServer.database });
});
afterEach(async () => {
  await secondServer.close();
  await firstServer.close();
  await redis.stop('SIGKILL');
});

/** Connects a group's host to the first server and its guest to the second. */
async function connectHostAndGuest() {
  const group = await openGroup(firstServer);
  const guestAccount = await group.guest('Anna');
  return {
    host: await enter(firstServer, group.host, group),
    guest: await enter(secondServer, guestAccount, group),
  };
}

test('a reaction sent during a Redis outage is not replayed afterwards', async () => {
  const { host, guest } = await connectHostAndGuest();
  await expect.poll(host.present).toEqual([1, 2]);
  await redis.stop('SIGKILL');
  await guest.react('😴');
  await expect.poll(host.present).toEqual([1]);

  await redis.start();
  await expect.poll(host.present).toEqual([1, 2]);
  await guest.react('😍');

  await expect.poll(host.reactions).toEqual([[2, EMOJI.indexOf('😍')]]);
});

test('a server that starts during a Redis outage connects once Redis is available', async () => {
  await redis.stop('SIGKILL');
  await secondServer.restartServer();
  const { host, guest } = await connectHostAndGuest();

  await redis.start();

  await expect.poll(host.present).toEqual([1, 2]);
  await expect.poll(guest.present).toEqual([1, 2]);
});

test('a server drops an unresponsive Redis connection, so requests stop waiting for it', async () => {
  const getRedisStatus = () => firstServer.context.redis.status;
  await expect.poll(getRedisStatus).toBe('ready');

  redis.sendSignal('SIGSTOP');
  expect((await firstServer.anonymous.get('/purchases/checkout')).status).toBe(200);

  await expect.poll(getRedisStatus).not.toBe('ready');
  redis.sendSignal('SIGCONT');
  await expect.poll(getRedisStatus).toBe('ready');
});
