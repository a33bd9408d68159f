import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signIn } from '../../../dev/login';
import { entryId } from '../../../domain/catalogue/ids';
import { changesSchema, snapshotSchema } from '../../../domain/catalogue/sync';
import { groupListSchema, roomSnapshotSchema } from '../../../domain/groups/schemas';
import { startMemoryServer } from '../../support/memoryServer';
import { cardBody, FINAL_2025, finalist } from '../../support/scorecards';
import { startTestServer, uniqueEmail } from '../../support/server';
import { createApiClient } from '../../support/serverClient';

async function startRealServer() {
  const { url, mailbox, close } = await startTestServer();
  return { url, latestCode: mailbox.latestCode, close };
}

const refusal = (status, code) => ({ status, body: { code } });

// The app's tests believe the in-memory server, so it must answer as the real one does.
describe.each([
  ['the real server', startRealServer],
  ['the in-memory server', startMemoryServer],
])('%s', (_, start) => {
  let server;
  beforeAll(async () => void (server = await start()));
  afterAll(() => server.close());

  async function newUser(email = uniqueEmail()) {
    const { token } = await signIn(server.url, email, () => server.latestCode(email));
    return createApiClient(server.url, token);
  }

  it('serves the catalogue, and no changes since it', async () => {
    const anyone = createApiClient(server.url);
    const { changedAt, tables } = snapshotSchema.parse((await anyone.get('/catalogue')).body);
    const changes = await anyone.get(`/catalogue/changes?since=${changedAt}`);

    expect(tables.contests).toHaveLength(70);
    expect(changesSchema.parse(changes.body)).toMatchObject({ from: changedAt, changedAt });
  });

  it('signs in with the right code, once', async () => {
    const anyone = createApiClient(server.url);
    const who = { email: uniqueEmail(), language: 'de' };
    const verify = code => anyone.post('/auth/verify', { ...who, code });
    expect((await anyone.post('/auth/code', who)).body).toEqual({ resendAfterSeconds: 30 });
    const code = server.latestCode(who.email);
    const wrongCode = code === '000000' ? '111111' : '000000';

    expect(await verify(wrongCode)).toMatchObject(refusal(422, 'code_wrong'));
    expect((await verify(code)).body.profile).toMatchObject({ ...who, displayName: null });
    expect(await verify(code)).toMatchObject(refusal(422, 'code_expired'));
  });

  it('changes the profile', async () => {
    const anna = await newUser();
    await anna.patch('/account', { displayName: ' Anna ' });
    expect((await anna.get('/account')).body).toMatchObject({
      displayName: 'Anna',
      language: 'en',
    });
  });

  it.each(['/auth/session', '/account'])('ends the session on DELETE %s', async path => {
    const anna = await newUser();
    expect((await anna.delete(path)).status).toBe(204);
    expect(await anna.get('/scorecards')).toMatchObject(refusal(401, 'unauthorized'));
  });

  it('keeps the newest scorecard, until it is deleted for good', async () => {
    const anna = await newUser();
    const id = randomUUID();
    const path = `/scorecards/${id}`;
    const newer = cardBody({ SE: 12 }, { updatedAt: 2000 });

    expect((await anna.put(path, newer)).body).toEqual({ id, ...newer });
    expect((await anna.put(path, cardBody({}, { updatedAt: 1000 }))).body).toEqual({
      id,
      ...newer,
    });
    const { scorecards, revision } = (await anna.get('/scorecards')).body;
    expect(scorecards).toEqual([{ id, ...newer }]);

    expect((await anna.delete(path)).status).toBe(204);
    expect(await anna.put(path, cardBody())).toMatchObject(refusal(410, 'scorecard_deleted'));
    const changes = await anna.get(`/scorecards?since=${revision}`);
    expect(changes.body).toMatchObject({ scorecards: [], deletedIds: [id], hasMore: false });
  });

  it.each([
    [400, 'invalid_request', cardBody({ SE: 13 })],
    [422, 'show_unknown', cardBody({}, { showId: randomUUID() })],
    [
      422,
      'entry_unknown',
      cardBody({}, { scores: { [entryId(1974, 'final', 'SE')]: { value: 1 } } }),
    ],
  ])('refuses a scorecard with %d %s', async (status, code, body) => {
    const answer = await (await newUser()).put(`/scorecards/${randomUUID()}`, body);
    expect(answer).toMatchObject(refusal(status, code));
  });

  it('takes a group from creating to closing, and then answers 409', async () => {
    const [anna, ben, late] = [await newUser(), await newUser(), await newUser()];
    const id = randomUUID();
    const group = { id, showId: FINAL_2025, displayName: 'Anna', title: null, hiddenBoard: false };
    const { code } = (await anna.post('/groups', group)).body.group;
    const score = edit => ben.put(`/groups/${id}/scores/${finalist('SE')}`, edit);
    const seven = { value: 7, updatedAt: Date.now() };

    expect((await ben.post('/groups/join', { code, displayName: 'Ben' })).body.seat).toBe(2);
    expect((await score(seven)).body).toEqual(seven);
    expect((await score({ value: 1, updatedAt: 1 })).body).toEqual(seven);
    expect(await ben.post(`/groups/${id}/close`)).toMatchObject(refusal(422, 'not_host'));
    expect((await anna.post(`/groups/${id}/close`)).body.group.state).toBe('closed');

    const closed = refusal(409, 'group_closed');
    expect(await score({ value: 8, updatedAt: seven.updatedAt + 1 })).toMatchObject(closed);
    expect(await late.post('/groups/join', { code, displayName: 'Cleo' })).toMatchObject(closed);
    const room = roomSnapshotSchema.parse((await ben.get(`/groups/${id}`)).body);
    expect(room.ballots[2]).toEqual({ SE: 7 });
    const { groups } = groupListSchema.parse((await ben.get('/groups')).body);
    expect(groups).toMatchObject([{ id, state: 'closed', isHost: false, memberCount: 2 }]);
  });
});
