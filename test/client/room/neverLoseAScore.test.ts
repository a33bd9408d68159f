import { afterAll, beforeAll, expect, test } from 'vitest';
import { entryId } from '../../../domain/catalogue/ids';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { startGroupClients, startClient } from '../../support/groupClients';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function startSecondDevice(client) {
  // Sign-in codes are rate-limited per e-mail address.
  server.clock.advance(MINUTE_MS);
  await client.room.refresh();
  const secondDevice = await startClient(server, client.email);
  secondDevice.openRoom(client.room.id);
  await secondDevice.waitUntilLive();
  return secondDevice;
}

test('a score reaches the other client within 5 s when both sockets drop all traffic', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  anna.wifi.set('deadSocket');
  ben.wifi.set('deadSocket');

  await anna.setScore('SE', 9);
  expect(anna.getOwnScore('SE')).toEqual({ value: 9, isWaiting: true });
  await expect.poll(ben.getBoard, { timeout: 5000 }).toEqual(['SE 9 by 1']);
  await expect.poll(() => anna.getOwnScore('SE')).toEqual({ value: 9, isWaiting: false });
});

test('a socket that drops all traffic is reported within 10 s, and then replaced', async () => {
  const [anna] = await startGroupClients([server], 1);
  anna.wifi.set('deadSocket');
  await expect.poll(() => anna.getState().connection, { timeout: 10_000 }).toBe('reconnecting');

  anna.wifi.set('good');
  await anna.waitUntilLive();
});

test('a score stays pending while the network drops all traffic, and is sent afterwards', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  anna.wifi.set('silent');
  await anna.setScore('SE', 9);
  await ben.setScore('SE', 6);
  await expect.poll(() => anna.getState().connection).toBe('reconnecting');
  expect(anna.getOwnScore('SE')).toEqual({ value: 9, isWaiting: true });

  anna.wifi.set('good');
  await expect.poll(anna.getBoard, { timeout: 15_000 }).toEqual(['SE 7.5 by 2']);
  await expect.poll(ben.getBoard).toEqual(['SE 7.5 by 2']);
});

test('offline through a server restart, the last score is sent and no reaction is', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  anna.setOnline(false);
  await anna.setScore('SE', 5);
  await anna.setScore('SE', 9);
  expect(['🔥', '😍', '👏'].map(emoji => anna.room.react(emoji))).toEqual(Array(3).fill('offline'));

  await server.restartServer();
  await expect.poll(() => ben.getState().connection).not.toBe('live');
  await ben.waitUntilLive();
  anna.setOnline(true);
  await anna.waitUntilLive();
  await expect.poll(ben.getBoard).toEqual(['SE 9 by 1']);

  anna.room.react('💃');
  await expect.poll(() => ben.reactions).toEqual([{ seat: 1, emoji: '💃' }]);
});

test('scores made offline survive the app being killed, and are sent from Home', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  anna.setOnline(false);
  await Promise.all([anna.setScore('NO', 3), anna.setScore('LU', 7), anna.setScore('EE', 12)]);
  anna.services.stop();
  anna.setOnline(true);
  await anna.relaunchApp();

  await expect.poll(ben.getBoard).toEqual(['EE 12 by 1', 'LU 7 by 1', 'NO 3 by 1']);
  await expect.poll(anna.getPendingCount).toBe(0);
});

test('a room opens offline with the confirmed scores and the pending ones', async () => {
  const [anna] = await startGroupClients([server], 1);
  await anna.setScore('NO', 3);
  await expect.poll(anna.getPendingCount).toBe(0);
  anna.setOnline(false);
  await anna.setScore('LU', 7);

  await anna.relaunchApp();
  anna.openRoom(anna.room.id);
  await expect.poll(() => anna.getOwnScore('NO')).toEqual({ value: 3, isWaiting: false });
  expect(anna.getOwnScore('LU')).toEqual({ value: 7, isWaiting: true });
  expect(anna.getState().connection).toBe('reconnecting');
});

test('a client that was in the background during the close becomes read-only and stores its late scores', async () => {
  const [host, ben] = await startGroupClients([server], 2);
  await ben.setScore('NO', 4);
  await expect.poll(ben.getPendingCount).toBe(0);
  ben.setOnline(false);
  await ben.setScore('SE', 12);
  ben.device.foreground.set(false);
  await host.room.close();

  ben.setOnline(true);
  ben.device.foreground.set(true);
  await expect.poll(() => ben.getState().isFinal && ben.getPendingCount() === 0).toBe(true);
  await ben.setScore('EE', 5);
  expect(ben.getPendingCount()).toBe(0);
  expect(ben.getBoard()).toEqual(['NO 4 by 1']);

  await ben.relaunchApp();
  expect(Object.values(ben.services.rooms.tooLate.getState())).toMatchObject([
    { entryId: entryId(2025, 'final', 'SE'), value: 12 },
  ]);
});

test("closing the group sends the host's pending scores first", async () => {
  const [host] = await startGroupClients([server], 1);
  // A stopped outbox simulates one that is waiting for its retry backoff.
  host.services.outbox.stop();
  await host.setScore('SE', 12);

  await host.room.close();

  expect(host.getState()).toMatchObject({ isFinal: true, ballots: { 1: { SE: 12 } } });
});

test('clearing a score takes it out of the mean', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  await Promise.all([anna.setScore('SE', 10), ben.setScore('SE', 7)]);
  await expect.poll(anna.getBoard).toEqual(['SE 8.5 by 2']);
  await ben.setScore('SE', null);
  await expect.poll(anna.getBoard).toEqual(['SE 10 by 1']);
});

test('equal means are ranked by the count of twelves before the running order', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  // Estonia performs third and Austria ninth.
  await Promise.all([anna.setScore('EE', 9), ben.setScore('EE', 9)]);
  await Promise.all([anna.setScore('AT', 12), ben.setScore('AT', 6)]);
  await expect.poll(anna.getBoard).toEqual(['AT 9 by 2', 'EE 9 by 2']);
});

test('a host on a replacement device has the same seat and scores, and can close', async () => {
  const [host, ben] = await startGroupClients([server], 2);
  await host.setScore('SE', 10);
  await expect.poll(host.getPendingCount).toBe(0);
  host.services.stop();
  await ben.setScore('SE', 7);
  await expect.poll(() => ben.getState().present).toEqual([2]);

  const secondDevice = await startSecondDevice(host);
  expect(secondDevice.getState().seat).toBe(1);
  expect(secondDevice.getOwnScore('SE').value).toBe(10);
  await secondDevice.room.close();
  await expect.poll(() => ben.getState().isFinal).toBe(true);
  expect(ben.getBoard()).toEqual(['SE 8.5 by 2']);
});

test.each([0, HOUR_MS])(
  'a stale score from a second device whose clock is %i ms ahead is discarded on both',
  async clockSkewMs => {
    const [phone] = await startGroupClients([server], 1);
    const tablet = await startSecondDevice(phone);
    tablet.device.now = () => Date.now() + clockSkewMs;
    await tablet.room.refresh();
    tablet.setOnline(false);
    await tablet.setScore('SE', 3);

    // The Date header synchronises the two clocks only to within a second.
    const staleEditTime = tablet.services.clock.now();
    await expect.poll(phone.services.clock.now).toBeGreaterThan(staleEditTime);
    await phone.setScore('SE', 11);
    await expect.poll(phone.getPendingCount).toBe(0);
    tablet.setOnline(true);

    await expect.poll(() => tablet.getOwnScore('SE')).toEqual({ value: 11, isWaiting: false });
    expect(phone.getOwnScore('SE').value).toBe(11);
  },
);
