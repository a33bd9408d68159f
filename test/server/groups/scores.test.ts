import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { combinedRanking, HIDDEN_SCORE } from '../../../domain/board';
import { entryId } from '../../../domain/catalogue/ids';
import { CLEARED_SCORE } from '../../../domain/groups/events';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { connect, enter, entry, FINAL, openGroup, person, refusal, useServer } from './support';

let server;
useServer(started => (server = started));

async function party(options = {}) {
  const group = await openGroup(server, options);
  const guest = await group.guest('Anna');
  const [host, anna] = [await enter(server, group.host, group), await enter(server, guest, group)];
  async function board() {
    const { ballots } = await group.seenBy(group.host);
    const rows = combinedRanking(server.context.catalogue.current().lineUp(FINAL), ballots);
    return rows.map(row => [row.entry.key, row.mean, row.voters]);
  }
  return { group, guest, host, anna, board };
}

test('scores by socket and by HTTP reach everyone, the scorers included', async () => {
  const { group, guest, host, anna, board } = await party();
  expect(await host.score('SE', 10, 1000)).toEqual({ value: 10, updatedAt: 1000 });
  expect((await group.score(guest, 'SE', 7, 2000)).body).toEqual({ value: 7, updatedAt: 2000 });
  for (const { cells } of [host, anna]) await expect.poll(cells).toEqual({ '1/SE': 10, '2/SE': 7 });
  expect(await board()).toEqual([['SE', 8.5, 2]]);
});

test('10 and 7 with the 7 cleared is 10.0 from one person, and the 7 cannot come back', async () => {
  const { group, guest, host, anna, board } = await party();
  await host.score('SE', 10);
  await anna.score('SE', 7, 1000);
  await anna.score('SE', null, 2000);
  expect(await anna.score('SE', 7, 1000)).toEqual({ value: null, updatedAt: 2000 });
  await expect.poll(host.cells).toEqual({ '1/SE': 10, '2/SE': CLEARED_SCORE });
  expect(await board()).toEqual([['SE', 10, 1]]);
  const { mine } = await group.seenBy(guest);
  expect(mine).toEqual([{ entryId: entry('SE'), value: null, updatedAt: 2000 }]);
});

test('9 and 9 in slot 3 ties with 12 and 6 in slot 9, and the twelve goes first', async () => {
  const { host, anna, board } = await party();
  await Promise.all([host.score('EE', 9), anna.score('EE', 9)]);
  await Promise.all([host.score('AT', 12), anna.score('AT', 6)]);
  expect(await board()).toEqual([
    ['AT', 9, 2],
    ['EE', 9, 2],
  ]);
});

test("a stale score from a member's second device leaves the newer one on both", async () => {
  const { group, guest, anna, board } = await party();
  const tablet = await enter(server, await person(server, guest.email), group);
  await anna.score('SE', 9, 2000);
  expect(await tablet.score('SE', 5, 1000)).toEqual({ value: 9, updatedAt: 2000 });
  expect(tablet.heard('mine')[0]).toEqual({ entryId: entry('SE'), value: 9, updatedAt: 2000 });
  expect(await board()).toEqual([['SE', 9, 1]]);
});

test('of many edits of one score sent at once, the newest stands', async () => {
  const { host, anna, board } = await party();
  await Promise.all([3, 1, 7, 11, 2, 5].map(value => anna.score('SE', value, value * 1000)));
  await expect.poll(host.cells).toEqual({ '2/SE': 11 });
  expect(await board()).toEqual([['SE', 11, 1]]);
});

test('a clock that is a day ahead cannot freeze a score', async () => {
  const { anna } = await party();
  await anna.score('SE', 1, Date.now() + DAY_MS);
  server.clock.advance(MINUTE_MS);
  expect(await anna.score('SE', 8, server.clock.now().getTime())).toMatchObject({ value: 8 });
});

test('a delayed edit from a clock that is ahead does not overwrite its successor', async () => {
  const { anna } = await party();
  const deviceTime = Date.now() + DAY_MS;
  await anna.score('SE', 9, deviceTime + 1000);
  expect(await anna.score('SE', 5, deviceTime)).toMatchObject({ value: 9 });
});

test('a closed group refuses new scores, but confirms one whose answer was lost', async () => {
  const { group, guest, anna, board } = await party();
  await anna.score('SE', 7, 1000);
  await group.host.post(`${group.path}/close`);
  expect((await group.score(guest, 'SE', 7, 1000)).body).toEqual({ value: 7, updatedAt: 1000 });
  expect(await group.score(guest, 'SE', 8)).toMatchObject(refusal(409, 'group_closed'));
  expect(await anna.score('FI', 8)).toEqual({ code: 'group_closed' });
  expect(await board()).toEqual([['SE', 7, 1]]);
});

describe.each(['socket', 'HTTP'])('by %s', route => {
  test('bad scores are refused with a code, and nothing is stored or sent', async () => {
    const { group, guest, host } = await party();
    const good = { groupId: group.id, entryId: entry('SE'), value: 7, updatedAt: 1000 };
    async function codeFor(user, fault) {
      const score = { ...good, ...fault };
      if (route === 'socket') return (await (await connect(server, user)).ask('score', score)).code;
      return (await user.put(`/groups/${score.groupId}/scores/${score.entryId}`, score)).body.code;
    }

    expect(await codeFor(await person(server), {})).toBe('not_member');
    expect(await codeFor(guest, { groupId: randomUUID() })).toBe('group_unknown');
    expect(await codeFor(guest, { entryId: entryId(2025, 'semi1', 'SE') })).toBe('entry_unknown');
    expect(await codeFor(guest, { entryId: randomUUID() })).toBe('entry_unknown');
    for (const value of [0, 13, 7.5, '7', undefined]) {
      expect(await codeFor(guest, { value })).toBe('invalid_request');
    }

    await host.score('FI', 12);
    await expect.poll(host.cells).toEqual({ '1/FI': 12 });
    const { ballots, revision } = await group.seenBy(group.host);
    expect([ballots, revision]).toEqual([{ 1: { FI: 12 } }, host.snapshot.revision + 1]);
  });
});

test("a hidden board sends nobody another's score by any route, until it closes", async () => {
  const { group, guest, host, anna } = await party({ hiddenBoard: true });
  const watcher = await enter(server, await group.guest('Ben'), group);
  await Promise.all([anna.score('FI', 3), host.score('SE', 10), anna.score('SE', 7)]);
  await anna.score('FI', null);

  const cells = (hosts, annas) => ({ '1/SE': hosts, '2/SE': annas, '2/FI': CLEARED_SCORE });
  await expect.poll(host.cells).toEqual(cells(10, HIDDEN_SCORE));
  await expect.poll(anna.cells).toEqual(cells(HIDDEN_SCORE, 7));
  await expect.poll(watcher.cells).toEqual(cells(HIDDEN_SCORE, HIDDEN_SCORE));
  for (const { heard, snapshot } of [host, anna, watcher]) {
    const rows = heard('board').flat();
    expect(rows.filter(([seat, , value]) => seat !== snapshot.seat && value > 0)).toEqual([]);
  }
  expect(watcher.heard('mine')).toEqual([]);

  const snapshots = [
    await group.seenBy(group.host),
    (await enter(server, group.host, group)).snapshot,
    (await group.join(group.host, 'Hanna')).body,
    (await group.host.patch(group.path, { hiddenBoard: false })).body,
  ];
  for (const { ballots } of snapshots) {
    expect(ballots).toEqual({ 1: { SE: 10 }, 2: { SE: HIDDEN_SCORE } });
  }
  const link = await group.host.put(`${group.path}/result-link`);
  expect(link).toMatchObject(refusal(422, 'group_still_open'));

  await group.host.post(`${group.path}/close`);
  expect((await group.seenBy(guest)).ballots).toEqual({ 1: { SE: 10 }, 2: { SE: 7 } });
});
