import times from 'lodash/times';
import { expect, test } from 'vitest';
import { entryId } from '../../../domain/catalogue/ids';
import { EMOJI } from '../../../domain/groups/reactions';
import { SECOND_MS } from '../../../domain/time';
import { connect, enter, entry, openGroup, person, useServer } from './support';

let server;
useServer(started => {
  server = started;
  server.clock.pause();
});

const FIRE = EMOJI.indexOf('🔥');

async function party() {
  const group = await openGroup(server);
  const guest = await group.guest('Anna');
  const [host, anna] = [await enter(server, group.host, group), await enter(server, guest, group)];
  /** A score takes every waiting reaction with it. */
  async function allThatHostHeard() {
    await anna.score('SE', 5);
    await expect.poll(host.cells).toEqual({ '2/SE': 5 });
    return host.reactions();
  }
  return { group, guest, host, anna, allThatHostHeard };
}

test("a reaction reaches the room with its sender's seat", async () => {
  const { host, anna } = await party();
  await anna.react('🔥');
  await expect.poll(host.reactions).toEqual([[2, FIRE]]);
});

test('five taps in a second, on two devices, arrive as one reaction', async () => {
  const { group, guest, anna, allThatHostHeard } = await party();
  const tablet = await enter(server, await person(server, guest.email), group);
  await Promise.all(times(5, tap => (tap % 2 ? tablet : anna).react('🔥')));
  expect(await allThatHostHeard()).toEqual([[2, FIRE]]);
});

test('100 ms of jitter is allowed, and no more', async () => {
  const { anna } = await party();
  expect(await anna.react('🔥')).toBeNull();
  server.clock.advance(899);
  expect(await anna.react('🔥')).toMatchObject({ code: 'rate_limited' });
  server.clock.advance(1);
  expect(await anna.react('🔥')).toBeNull();
});

test('another emoji, an entry of another show and a stranger are refused', async () => {
  const { group, anna, allThatHostHeard } = await party();
  const stranger = await connect(server, await person(server));
  const fire = { groupId: group.id, emoji: '🔥' };
  const semi = entryId(2025, 'semi1', 'SE');
  expect(await anna.react('💩')).toMatchObject({ code: 'invalid_request' });
  expect(await anna.ask('reaction', { ...fire, entryId: semi })).toEqual({ code: 'entry_unknown' });
  expect(await stranger.ask('reaction', fire)).toEqual({ code: 'not_member' });
  expect(await allThatHostHeard()).toEqual([]);
});

test('a closed group refuses reactions, and has their counts by entry and emoji', async () => {
  const { group, host, anna } = await party();
  await Promise.all([host.react('🔥', 'SE'), anna.react('🔥', 'SE'), anna.react('🔥', 'SE')]);
  server.clock.advance(SECOND_MS);
  await host.react('😴');
  await group.host.patch(group.path, { onStageEntryId: entry('FI') });
  await anna.react('😍');
  expect((await group.seenBy(group.host)).reactionCounts).toEqual([]);

  const closed = await group.host.post(`${group.path}/close`);
  expect(closed.body.reactionCounts).toEqual([
    { entryKey: 'FI', emoji: '😍', count: 1 },
    { entryKey: 'SE', emoji: '🔥', count: 2 },
  ]);
  expect(await anna.react('🔥', 'SE')).toEqual({ code: 'group_closed' });
});

test('counts are also saved when a group closes without its host', async () => {
  const { group, guest, anna } = await party();
  await anna.react('🔥', 'SE');
  await group.host.delete('/account');
  await expect.poll(async () => (await group.seenBy(guest)).reactionCounts).toHaveLength(1);
});

test('counts survive a restart', async () => {
  const { group, anna } = await party();
  await anna.react('🔥', 'SE');
  await server.restartServer();
  const closed = await group.host.post(`${group.path}/close`);
  expect(closed.body.reactionCounts).toEqual([{ entryKey: 'SE', emoji: '🔥', count: 1 }]);
});
