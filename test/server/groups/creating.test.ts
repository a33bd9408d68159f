import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import { FINAL, newGroup, openGroup, person, refusal, useServer } from './support';

let server;
useServer(started => (server = started));

const setUnlocked = (user, unlocked) =>
  server.pool.query('UPDATE profiles SET unlocked = $2 WHERE user_id = $1', [
    user.userId,
    unlocked,
  ]);

test('a host gets seat 1 and a code with no look-alike characters', async () => {
  const host = await server.signIn();
  const { body } = await host.post('/groups', newGroup({ title: '  Sofa  night ' }));
  expect(body).toMatchObject({
    seat: 1,
    group: { showId: FINAL, title: 'Sofa night', state: 'open', hiddenBoard: false },
  });
  expect(body.members).toEqual([{ seat: 1, displayName: 'Hanna', isHost: true }]);
  expect(body.group.code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
});

test('creating again after a lost reply finds the same group', async () => {
  const host = await person(server);
  const request = newGroup();
  const first = await host.post('/groups', request);
  const second = await host.post('/groups', { ...request, id: request.id.toUpperCase() });
  expect(second).toMatchObject({ status: 200, body: first.body });
});

test("another group's id, an unknown show and obscene words are refused", async () => {
  const { id } = await openGroup(server);
  const host = await person(server);
  const create = options => host.post('/groups', newGroup(options));
  expect(await create({ id })).toMatchObject(refusal(400, 'invalid_request'));
  expect(await create({ showId: randomUUID() })).toMatchObject(refusal(422, 'show_unknown'));
  expect(await create({ title: 'Shit songs' })).toMatchObject(refusal(422, 'title_not_allowed'));
  expect(await create({ displayName: 'wanker' })).toMatchObject(refusal(422, 'name_not_allowed'));
  expect((await host.get('/groups')).body.groups).toEqual([]);
});

test('ten creates at once by a free host make one group', async () => {
  const host = await person(server);
  const answers = await Promise.all(times(10, () => host.post('/groups', newGroup())));
  const { groups } = (await host.get('/groups')).body;
  expect(groups).toHaveLength(1);
  expect(answers.filter(answer => answer.status === 402).map(answer => answer.body)).toEqual(
    times(9, () => ({ code: 'free_limit', openGroupId: groups[0].id })),
  );
});

test('a free host can join other groups, and host again after closing', async () => {
  const [own, other] = [await openGroup(server), await openGroup(server)];
  expect((await other.join(own.host, 'Guest')).status).toBe(200);
  await own.host.post(`${own.path}/close`);
  expect((await own.host.post('/groups', newGroup())).status).toBe(200);
});

test('the unlock lifts the limit, and a refund closes no running group', async () => {
  const host = await person(server);
  await setUnlocked(host, true);
  const groups = [await openGroup(server, {}, host), await openGroup(server, {}, host)];
  await setUnlocked(host, false);
  for (const group of groups) expect((await group.score(host, 'SE', 8)).status).toBe(200);
  expect(await host.post('/groups', newGroup())).toMatchObject(refusal(402, 'free_limit'));
});

test('creating or joining accepts the terms, and a refused try does not', async () => {
  const group = await openGroup(server);
  const guest = await group.guest('Anna');
  const refused = await person(server);
  await group.join(refused, 'Anna');
  const { rows } = await server.pool.query(
    'SELECT user_id FROM profiles WHERE user_id = ANY($1) AND terms_accepted_at IS NULL',
    [[group.host.userId, guest.userId, refused.userId]],
  );
  expect(rows).toEqual([{ user_id: refused.userId }]);
});

test('the list has open groups first, then past ones', async () => {
  const joined = await openGroup(server, { title: 'Joined' });
  const hosted = await openGroup(server, { title: 'Hosted' });
  await joined.join(hosted.host, 'Guest');
  await hosted.host.post(`${hosted.path}/close`);
  expect((await hosted.host.get('/groups')).body.groups).toMatchObject([
    { id: joined.id, title: 'Joined', state: 'open', isHost: false, memberCount: 2 },
    { id: hosted.id, title: 'Hosted', state: 'closed', isHost: true, memberCount: 1 },
  ]);
});
