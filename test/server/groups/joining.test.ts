import countBy from 'lodash/countBy';
import range from 'lodash/range';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import { ownNetwork } from '../../../dev/login';
import { WRONG_CODES_PER_ACCOUNT, WRONG_CODES_PER_NETWORK } from '../../../server/groups/limits';
import { enter, FINAL, openGroup, person, refusal, useServer } from './support';

let server;
useServer(started => (server = started));

test('a signed-in guest sees title, show and host before joining', async () => {
  const group = await openGroup(server, { title: 'Sofa night' });
  const guest = await person(server);
  const path = `/invitations/${group.code}`;
  expect((await guest.get(path)).body).toEqual({
    title: 'Sofa night',
    showId: FINAL,
    hostName: 'Hanna',
    memberCount: 1,
    hiddenBoard: false,
    groupId: null,
  });
  expect((await group.host.get(path)).body.groupId).toBe(group.id);
  expect(await server.anonymous.get(path)).toMatchObject(refusal(401, 'unauthorized'));
});

test('the room hears of a newcomer, and never learns an account id', async () => {
  const group = await openGroup(server);
  const host = await enter(server, group.host, group);
  await group.guest('Anna');
  await expect
    .poll(() => host.heard('members').at(-1)?.members, { timeout: 2000 })
    .toEqual([
      { seat: 1, displayName: 'Hanna', isHost: true },
      { seat: 2, displayName: 'Anna', isHost: false },
    ]);
});

test.each([
  code => code.toLowerCase(),
  code => ` ${code.slice(0, 3)} ${code.slice(3)} `,
  code => `Join my jury! https://sofajury.example/join/${code}.`,
])('a code is read as people type or paste it (%#)', async typed => {
  const group = await openGroup(server);
  const guest = await person(server);
  const joined = await guest.post('/groups/join', { code: typed(group.code), displayName: 'Anna' });
  expect(joined.body.group.id).toBe(group.id);
});

test('joining twice, from a second device or after locking, gives the same seat', async () => {
  const group = await openGroup(server);
  const anna = await person(server);
  const answers = await Promise.all([group.join(anna, 'Anna'), group.join(anna, 'Anna')]);
  await group.host.patch(group.path, { locked: true });
  answers.push(await group.join(await person(server, anna.email), 'Other name'));
  for (const { body } of answers) {
    expect(body).toMatchObject({ seat: 2, members: [{}, { displayName: 'Anna' }] });
  }
});

test.each([
  [404, 'group_unknown', group => group.host.post(`${group.path}/code`)],
  [409, 'group_closed', group => group.host.post(`${group.path}/close`)],
  [423, 'group_locked', group => group.host.patch(group.path, { locked: true })],
])('the invitation and the join both answer %i %s', async (status, code, arrange) => {
  const group = await openGroup(server);
  await arrange(group);
  const guest = await person(server);
  expect(await guest.get(`/invitations/${group.code}`)).toMatchObject(refusal(status, code));
  expect(await group.join(guest, 'Anna')).toMatchObject(refusal(status, code));
});

test('30 joining a group of 45 at once make exactly 50 members', async () => {
  const group = await openGroup(server);
  await Promise.all(times(44, index => group.guest(`Early ${index}`)));
  const late = await Promise.all(times(30, () => person(server)));
  const answers = await Promise.all(late.map((user, index) => group.join(user, `Late ${index}`)));
  expect(countBy(answers, ({ body }) => body.code ?? 'in')).toEqual({ in: 5, group_full: 25 });
  const { members } = await group.seenBy(group.host);
  expect(members.map(member => member.seat)).toEqual(range(1, 51));
});

test('a name that is taken comes with a free one', async () => {
  const group = await openGroup(server);
  const longest = '👩‍👩‍👧'.repeat(24);
  for (const name of ['Anna', 'Zoë', 'Zoe 2', longest]) await group.guest(name);
  const guest = await person(server);
  const answerTo = async name => (await group.join(guest, name)).body;
  expect(await answerTo(' anna ')).toEqual({ code: 'name_taken', suggestion: 'Anna 2' });
  expect(await answerTo('An\u200dna')).toMatchObject({ suggestion: 'Anna 2' });
  expect(await answerTo('ZOE')).toMatchObject({ suggestion: 'Zoë 3' });
  expect(await answerTo('zoe 2')).toMatchObject({ suggestion: 'Zoe 3' });
  expect(await answerTo((await answerTo(longest)).suggestion)).toMatchObject({ seat: 6 });
});

test.each(['', '   ', '\u200b', 'x'.repeat(25)])('the name %j is refused', async name => {
  const group = await openGroup(server);
  const answer = await group.join(await person(server), name);
  expect(answer).toMatchObject(refusal(400, 'invalid_request'));
});

test('wrong codes are limited by account, and right ones are not counted', async () => {
  const group = await openGroup(server);
  const guest = await person(server);
  for (let tries = 0; tries < WRONG_CODES_PER_ACCOUNT.max; tries++) {
    expect((await guest.get(`/invitations/${group.code}`)).status).toBe(200);
    expect((await guest.get('/invitations/AAAAAA')).status).toBe(404);
  }
  // The right code is refused too, or the limit would not stop guessing.
  expect(await group.join(guest, 'Anna')).toMatchObject(refusal(429, 'rate_limited'));
  server.clock.advance(WRONG_CODES_PER_ACCOUNT.windowMs);
  expect((await group.join(guest, 'Anna')).status).toBe(200);
});

test('wrong codes are limited by network, across accounts', async () => {
  const network = ownNetwork();
  const guessers = await Promise.all(times(WRONG_CODES_PER_NETWORK.max / 10, () => person(server)));
  const guess = user => user.get('/invitations/AAAAAA', network);
  const answers = await Promise.all(guessers.flatMap(user => times(10, () => guess(user))));
  expect(countBy(answers, 'status')).toEqual({ 404: WRONG_CODES_PER_NETWORK.max });
  expect(await guess(await person(server))).toMatchObject(refusal(429, 'rate_limited'));
});
