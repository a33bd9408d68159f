import { expect, test } from 'vitest';
import { connect, enter, openGroup, person, refusal, useServer } from './support';

let server;
useServer(started => (server = started));

const names = ({ members }) => members.map(member => member.displayName);

test('presence lists the seats with the room open, once however many devices', async () => {
  const group = await openGroup(server);
  const guest = await group.guest('Anna');
  const host = await enter(server, group.host, group);
  expect(host.snapshot.present).toEqual([1]);

  const [phone, tablet] = [await enter(server, guest, group), await enter(server, guest, group)];
  phone.socket.close();
  await expect.poll(host.present).toEqual([1, 2]);
  expect((await group.seenBy(guest)).present).toEqual([1, 2]);
  tablet.socket.close();
  await expect.poll(host.present).toEqual([1]);
});

test('members rename themselves under the same rules as on joining', async () => {
  const group = await openGroup(server);
  const anna = await group.guest('anna');
  const host = await enter(server, group.host, group);
  const rename = displayName => anna.patch(`${group.path}/me`, { displayName });
  expect((await rename('HANNA')).body).toEqual({ code: 'name_taken', suggestion: 'Hanna 2' });
  expect(await rename('fuckface')).toMatchObject(refusal(422, 'name_not_allowed'));
  expect(names((await rename('Anna')).body)).toEqual(['Hanna', 'Anna']);
  await expect.poll(() => host.heard('members').map(names)).toEqual([['Hanna', 'Anna']]);
});

test('leaving an open group takes the scores along, and coming back gives a new seat', async () => {
  const group = await openGroup(server);
  const anna = await group.guest('Anna');
  const tablet = await enter(server, anna, group);
  await Promise.all([group.score(anna, 'SE', 7), group.score(group.host, 'SE', 10)]);

  expect((await anna.delete(`${group.path}/me`)).status).toBe(204);
  await expect.poll(() => tablet.heard('removed')).toEqual([{ code: 'not_member' }]);
  const { body } = await group.join(anna, 'Anna');
  expect([body.seat, body.ballots, body.mine]).toEqual([3, { 1: { SE: 10 } }, []]);
});

test('the host must close before leaving, and scores stay in a closed group', async () => {
  const group = await openGroup(server);
  const anna = await group.guest('Anna');
  await group.score(group.host, 'SE', 10);
  const leave = () => group.host.delete(`${group.path}/me`);
  expect(await leave()).toMatchObject(refusal(422, 'host_must_close'));

  await group.host.post(`${group.path}/close`);
  await group.host.put(`${group.path}/result-link`);
  expect((await leave()).status).toBe(204);
  const room = await group.seenBy(anna);
  expect(names(room)).toEqual(['Anna']);
  expect(room).toMatchObject({ ballots: { 1: { SE: 10 } }, group: { resultToken: null } });
});

test('a removed member loses their scores, hears nothing more and cannot return', async () => {
  const group = await openGroup(server);
  const guest = await group.guest('Anna');
  const [host, anna] = [await enter(server, group.host, group), await enter(server, guest, group)];
  await anna.score('SE', 1);

  const { body } = await group.host.delete(`${group.path}/members/2`);
  expect([names(body), body.ballots]).toEqual([['Hanna'], {}]);
  await host.score('FI', 12);
  await expect.poll(host.cells).toHaveProperty('1/FI');

  expect(await anna.score('SE', 2)).toEqual({ code: 'removed' });
  expect(await anna.react('🔥')).toEqual({ code: 'removed' });
  expect(await anna.ask('join', { groupId: group.id })).toEqual({ code: 'removed' });
  expect(anna.events.at(-1)).toEqual({ name: 'removed', args: [{ code: 'removed' }] });
  expect(await group.join(guest, 'Not Anna')).toMatchObject(refusal(410, 'removed'));
  expect(await guest.get(group.path)).toMatchObject(refusal(410, 'removed'));
  expect((await guest.get('/groups')).body.groups).toEqual([]);
});

test('a stranger can neither read a room nor listen to it', async () => {
  const group = await openGroup(server);
  const host = await enter(server, group.host, group);
  const user = await person(server);
  const stranger = await connect(server, user);
  expect(await user.get(group.path)).toMatchObject(refusal(404, 'not_member'));
  expect(await stranger.ask('join', { groupId: group.id })).toEqual({ code: 'not_member' });
  await host.score('SE', 5);
  await expect.poll(host.cells).toHaveProperty('1/SE');
  await stranger.ask('pulse');
  expect(stranger.events).toEqual([]);
});

test('a socket that moves to another room no longer hears the first', async () => {
  const [first, second] = [await openGroup(server), await openGroup(server)];
  const guest = await first.guest('Anna');
  await second.join(guest, 'Anna');
  const anna = await enter(server, guest, first);
  await anna.ask('join', { groupId: second.id.toUpperCase() });
  await first.score(first.host, 'SE', 1);
  await second.score(second.host, 'FI', 2);
  await expect.poll(anna.cells).toEqual({ '1/FI': 2 });
});

test("a block is private, reaches the blocker's devices and follows the account", async () => {
  const [first, second] = [await openGroup(server), await openGroup(server)];
  const [anna, troll] = [await first.guest('Anna'), await first.guest('Troll')];
  const tablet = await enter(server, anna, first);
  expect((await anna.put(`${first.path}/members/3/block`)).body.blocked).toEqual([3]);
  await expect.poll(() => tablet.heard('stale')).toHaveLength(1);
  expect((await first.seenBy(troll)).blocked).toEqual([]);

  await second.join(anna, 'Anna');
  await second.guest('Ben');
  const phone = await enter(server, anna, second);
  await second.join(troll, 'New name');
  await expect.poll(() => phone.heard('stale')).toHaveLength(1);
  expect((await second.seenBy(anna)).blocked).toEqual([4]);

  await anna.delete(`${second.path}/members/4/block`);
  expect((await first.seenBy(anna)).blocked).toEqual([]);
});

test('nobody can block or report themselves, or an empty seat', async () => {
  const { host, path } = await openGroup(server);
  for (const [seat, expected] of [
    [1, refusal(400, 'invalid_request')],
    [2, refusal(404, 'not_found')],
  ]) {
    const member = `${path}/members/${seat}`;
    expect(await host.put(`${member}/block`)).toMatchObject(expected);
    expect(await host.post(`${member}/report`, { reason: 'name' })).toMatchObject(expected);
  }
});
