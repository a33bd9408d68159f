import { expect, test } from 'vitest';
import { entryId } from '../../../domain/catalogue/ids';
import { enter, entry, openGroup, person, refusal, useServer } from './support';

let server;
useServer(started => (server = started));

async function party() {
  const group = await openGroup(server);
  const guest = await group.guest('Anna');
  const anna = await enter(server, guest, group);
  return { ...group, guest, anna, groupHeard: () => anna.heard('group').at(-1)?.group };
}

test('the song on stage reaches the room, and never locks scoring', async () => {
  const { host, path, anna, groupHeard } = await party();
  await host.patch(path, { onStageEntryId: entry('SE') });
  await host.patch(path, { locked: true });
  await expect.poll(groupHeard).toMatchObject({ onStageEntryId: entry('SE'), locked: true });
  expect(await anna.score('FI', 4)).toMatchObject({ value: 4 });

  const wrongShow = await host.patch(path, { onStageEntryId: entryId(2024, 'final', 'SE') });
  expect(wrongShow).toMatchObject(refusal(422, 'entry_unknown'));
  await host.patch(path, { onStageEntryId: null });
  await expect.poll(groupHeard).toMatchObject({ onStageEntryId: null, locked: true });
});

test('a new code reaches the room and lets guests in', async () => {
  const { host, path, code: oldCode, groupHeard } = await party();
  const { code } = (await host.post(`${path}/code`)).body.group;
  expect(code).not.toBe(oldCode);
  await expect.poll(groupHeard).toMatchObject({ code });
  const ben = await person(server);
  expect((await ben.post('/groups/join', { code, displayName: 'Ben' })).body.seat).toBe(3);
});

test('the host cannot be removed, and removing twice is harmless', async () => {
  const { host, path } = await party();
  expect(await host.delete(`${path}/members/1`)).toMatchObject(refusal(422, 'host_must_close'));
  const { revision } = (await host.delete(`${path}/members/2`)).body;
  expect((await host.delete(`${path}/members/2`)).body.revision).toBe(revision);
});

test.each([
  ['PATCH', '', { locked: true }],
  ['POST', '/code'],
  ['POST', '/close'],
  ['DELETE', '/members/1'],
  ['PUT', '/reveal', { step: 1 }],
  ['PUT', '/result-link'],
  ['DELETE', '/result-link'],
])('%s %s is for the host alone', async (...[method, route, body]) => {
  const { guest, path } = await party();
  expect(await guest.request(method, path + route, body)).toMatchObject(refusal(422, 'not_host'));
});

test('closing tells the room why, can be repeated, and leaves it read-only', async () => {
  const { host, guest, path, anna } = await party();
  const { revision, group } = (await host.post(`${path}/close`)).body;
  expect(group).toMatchObject({ state: 'closed', closedReason: 'host' });
  expect(Date.parse(group.closedAt)).toBeGreaterThanOrEqual(Date.parse(group.createdAt));
  expect((await host.post(`${path}/close`)).body).toMatchObject({ revision, group });
  await expect.poll(() => anna.heard('closed')).toEqual([{ revision, group }]);

  for (const answer of [
    await host.patch(path, { locked: true }),
    await host.post(`${path}/code`),
    await host.delete(`${path}/members/2`),
    await guest.patch(`${path}/me`, { displayName: 'Ann' }),
  ]) {
    expect(answer).toMatchObject(refusal(409, 'group_closed'));
  }
});

test('the host paces the reveal once the group is closed', async () => {
  const { host, path, groupHeard } = await party();
  const reveal = step => host.put(`${path}/reveal`, { step });
  expect(await reveal(1)).toMatchObject(refusal(422, 'group_still_open'));
  await host.post(`${path}/close`);
  await reveal(3);
  await expect.poll(groupHeard).toMatchObject({ revealStep: 3 });
  expect(await reveal(11)).toMatchObject(refusal(400, 'invalid_request'));
});

test('a result link keeps its token until it is revoked, and then gets another', async () => {
  const { host, path, groupHeard } = await party();
  await host.post(`${path}/close`);
  const tokenAfter = async method =>
    (await host.request(method, `${path}/result-link`)).body.group.resultToken;
  const resultToken = await tokenAfter('PUT');
  expect(resultToken).toMatch(/^[\w-]{43}$/);
  await expect.poll(groupHeard).toMatchObject({ resultToken });
  expect(await tokenAfter('PUT')).toBe(resultToken);
  expect(await tokenAfter('DELETE')).toBeNull();
  expect(await tokenAfter('PUT')).not.toBe(resultToken);
});

test('a delayed reveal step does not overwrite a later one', async () => {
  const { host, path } = await openGroup(server);
  await host.post(`${path}/close`);
  await host.put(`${path}/reveal`, { step: 10 });
  expect((await host.put(`${path}/reveal`, { step: 9 })).body.group.revealStep).toBe(10);
});
