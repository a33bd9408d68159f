import { afterAll, beforeAll, expect, test } from 'vitest';
import { HIDDEN_SCORE } from '../../../domain/board';
import { startGroupClients } from '../../support/groupClients';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('five quick taps send one reaction, and the sender sees it once', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  const outcomes = Array.from({ length: 5 }, () => anna.room.react('🔥'));
  expect(outcomes).toEqual(['sent', 'too_soon', 'too_soon', 'too_soon', 'too_soon']);
  await expect.poll(() => ben.reactions).toEqual([{ seat: 1, emoji: '🔥' }]);

  ben.room.react('👏');
  await expect.poll(() => anna.reactions.map(reaction => reaction.emoji)).toEqual(['🔥', '👏']);
});

test("a blocked member's reactions are not shown", async () => {
  const [anna, ben, cleo] = await startGroupClients([server], 3);
  await anna.room.setBlocked(2, true);
  ben.room.react('😴');
  await expect.poll(() => cleo.reactions).toHaveLength(1);
  cleo.room.react('😍');
  await expect.poll(() => anna.reactions).toEqual([{ seat: 3, emoji: '😍' }]);
});

test('a hidden board shows who has scored, and the values only after closing', async () => {
  const [host, ben] = await startGroupClients([server], 2, { hiddenBoard: true });
  await Promise.all([host.setScore('SE', 10), ben.setScore('SE', 7)]);
  await expect.poll(() => ben.getState().ballots[1]).toEqual({ SE: HIDDEN_SCORE });
  await expect.poll(() => ben.getOwnScore('SE')).toEqual({ value: 7, isWaiting: false });

  await host.room.close();
  await expect.poll(ben.getBoard).toEqual(['SE 8.5 by 2']);
});

test('removing a member deletes their scores and their cached room', async () => {
  const [host, ben, cleo] = await startGroupClients([server], 3);
  await Promise.all([host.setScore('SE', 10), ben.setScore('SE', 1)]);
  await expect.poll(cleo.getBoard).toEqual(['SE 5.5 by 2']);

  await host.room.removeMember(2);
  await expect.poll(cleo.getBoard).toEqual(['SE 10 by 1']);
  await expect.poll(ben.getState).toMatchObject({ group: null, failure: { code: 'removed' } });
  await expect
    .poll(() => [...ben.device.storage.values.keys()].filter(key => key.includes(ben.room.id)))
    .toEqual([]);
});

test('a closed group opens offline from the cache', async () => {
  const [host, ben] = await startGroupClients([server], 2);
  await host.setScore('SE', 10);
  await expect.poll(host.getPendingCount).toBe(0);
  await host.room.close();
  await expect.poll(() => ben.getState().isFinal).toBe(true);

  ben.setOnline(false);
  await ben.relaunchApp();
  ben.openRoom(host.room.id);
  await expect.poll(ben.getState).toMatchObject({ isFinal: true, ballots: { 1: { SE: 10 } } });
});

test('a client disconnects in the background and resynchronises in the foreground', async () => {
  const [anna, ben] = await startGroupClients([server], 2);
  ben.device.foreground.set(false);
  await expect.poll(() => anna.getState().present).toEqual([1]);
  await anna.setScore('SE', 8);

  ben.device.foreground.set(true);
  await expect.poll(ben.getBoard).toEqual(['SE 8 by 1']);
  await expect.poll(() => anna.getState().present).toEqual([1, 2]);
});
