import times from 'lodash/times';
import { describe, expect, test } from 'vitest';
import { combinedRanking } from '../../../domain/board';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { writePack } from '../../support/catalogue';
import { enter, FINAL, openGroup, useServer } from './support';

let server;
useServer(started => (server = started));

async function wait(ms) {
  server.clock.advance(ms);
  await server.context.jobs.runDue();
}

// Reading the room would count as activity. Listing it does not.
const stateOf = async ({ host }) => (await host.get('/groups')).body.groups[0].state;

describe('48 hours without activity', () => {
  test('close the group, and the room hears why', async () => {
    const group = await openGroup(server);
    const host = await enter(server, group.host, group);
    await wait(48 * HOUR_MS - 2 * MINUTE_MS);
    expect(await stateOf(group)).toBe('open');
    await wait(2 * MINUTE_MS);
    await expect.poll(() => host.heard('closed')[0]?.group.closedReason).toBe('idle');
  });

  test.each([
    ['joining', group => group.guest('Anna')],
    ['opening the room', group => enter(server, group.host, group)],
    ['scoring', group => group.score(group.host, 'SE', 5)],
    ['reacting', (_group, host) => host.react('🔥')],
  ])('start again with %s', async (_name, act) => {
    const group = await openGroup(server);
    const host = await enter(server, group.host, group);
    await wait(47 * HOUR_MS);
    await act(group, host);
    await wait(47 * HOUR_MS);
    expect(await stateOf(group)).toBe('open');
    await wait(HOUR_MS);
    expect(await stateOf(group)).toBe('closed');
  });
});

describe('deleting an account', () => {
  test('takes its scores out of open groups, and leaves them nameless in closed ones', async () => {
    const [open, past] = [await openGroup(server), await openGroup(server)];
    const anna = await open.guest('Anna');
    await past.join(anna, 'Anna');
    for (const group of [open, past]) await group.score(anna, 'SE', 7);
    await past.host.post(`${past.path}/members/2/report`, { reason: 'name' });
    await past.host.post(`${past.path}/close`);
    const host = await enter(server, open.host, open);

    expect((await anna.delete('/account')).status).toBe(204);
    await expect.poll(() => host.heard('members')[0]?.members).toHaveLength(1);
    expect((await open.seenBy(open.host)).ballots).toEqual({});
    const result = await past.seenBy(past.host);
    expect(result.ballots).toEqual({ 2: { SE: 7 } });
    expect(JSON.stringify(result)).not.toContain('Anna');
    expect((await server.pool.query('SELECT FROM reports')).rowCount).toBe(0);
  });

  test('closes the group that it hosts, and ends its result links', async () => {
    const past = await openGroup(server);
    const guest = await past.guest('Anna');
    await past.host.post(`${past.path}/close`);
    await past.host.put(`${past.path}/result-link`);
    const open = await openGroup(server, {}, past.host);
    await open.join(guest, 'Anna');
    await open.score(open.host, 'SE', 10);
    const anna = await enter(server, guest, open);

    await open.host.delete('/account');
    await expect.poll(() => anna.heard('closed')[0]?.group.closedReason).toBe('host_deleted');
    expect(await open.seenBy(guest)).toMatchObject({
      ballots: { 1: { SE: 10 } },
      members: [{ displayName: 'Anna', isHost: false }],
    });
    expect((await past.seenBy(guest)).group.resultToken).toBeNull();
  });

  test("works for hosts who are in each other's groups and all go at once", async () => {
    const groups = await Promise.all(times(4, () => openGroup(server)));
    for (const group of groups) {
      await Promise.all(groups.map(({ host }, index) => group.join(host, `Guest ${index}`)));
    }
    const answers = await Promise.all(groups.map(({ host }) => host.delete('/account')));
    expect(answers.map(answer => answer.status)).toEqual([204, 204, 204, 204]);
  });

  test('works while the host is removing that member', async () => {
    const group = await openGroup(server);
    for (let round = 0; round < 15; round++) {
      const anna = await group.guest('Anna');
      const answers = await Promise.all([
        group.host.delete(`${group.path}/members/${anna.seat}`),
        anna.delete('/account'),
      ]);
      expect(answers.map(answer => answer.status)).toEqual([200, 204]);
    }
  });
});

test('a disqualification reaches the room: scores kept, off the ranking', async () => {
  const group = await openGroup(server);
  const host = await enter(server, group.host, group);
  await Promise.all([host.score('NL', 12), host.score('FI', 3)]);
  const changes = 'year,show,nation,status\n2025,final,NL,disqualified\n2025,final,MT,withdrawn';
  await server.importPack(await writePack({ 'entries.csv': changes }));

  await expect.poll(() => host.heard('catalogue'), { timeout: 2000 }).toHaveLength(1);
  const { ballots } = await group.seenBy(group.host);
  expect(ballots).toEqual({ 1: { NL: 12, FI: 3 } });
  const ranking = combinedRanking(server.context.catalogue.current().lineUp(FINAL), ballots);
  expect(ranking.map(row => row.entry.key)).toEqual(['FI']);
  expect(await host.score('NL', 11)).toMatchObject({ value: 11 });
  expect(await host.score('MT', 11)).toEqual({ code: 'entry_unknown' });
});
