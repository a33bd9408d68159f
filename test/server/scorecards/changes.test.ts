import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addScorecards, cardBody } from '../../support/scorecards';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const changes = async (user, since = 0) => (await user.get(`/scorecards?since=${since}`)).body;

describe('changes since a revision', () => {
  it('come in pages, and skip no card that changes between them', async () => {
    const anna = await server.signIn();
    await addScorecards(server.pool, anna.userId, 500);

    const first = await changes(anna);
    const [edited, deleted] = first.scorecards;
    await anna.put(`/scorecards/${edited.id}`, cardBody({ SE: 12 }));
    await anna.delete(`/scorecards/${deleted.id}`);
    const second = await changes(anna, first.revision);
    const third = await changes(anna, second.revision);

    expect([first, second, third].map(page => [page.scorecards.length, page.hasMore])).toEqual([
      [200, true],
      [200, true],
      [101, false],
    ]);
    expect([third.scorecards.at(-1).id, third.deletedIds]).toEqual([edited.id, [deleted.id]]);
    expect(await changes(anna, third.revision)).toEqual({
      scorecards: [],
      deletedIds: [],
      revision: third.revision,
      hasMore: false,
    });
  });

  it('miss no save that commits during a fetch', async () => {
    const anna = await server.signIn();
    const ids = Array.from({ length: 40 }, () => randomUUID());
    let isSaving = true;
    const saves = ids.map(id => anna.put(`/scorecards/${id}`, cardBody({ SE: 12 })));
    void Promise.allSettled(saves).then(() => (isSaving = false));

    const seen = [];
    let revision = 0;
    for (let isLast = false; !isLast;) {
      isLast = !isSaving;
      const page = await changes(anna, revision);
      seen.push(...page.scorecards.map(card => card.id));
      revision = page.revision;
    }
    expect(seen.sort()).toEqual(ids.sort());
  });

  it.each(['-1', '1.5', 'yesterday', '1e30'])('are refused for since=%s', async since => {
    expect((await changes(await server.signIn(), since)).code).toBe('invalid_request');
  });
});

it('a deletion that overtakes the first save is final too, and can be repeated', async () => {
  const anna = await server.signIn();
  const path = `/scorecards/${randomUUID()}`;

  expect((await anna.delete(path)).status).toBe(204);
  expect((await anna.delete(path)).status).toBe(204);
  expect((await anna.put(path, cardBody({ SE: 12 }))).status).toBe(410);
});

describe('accounts', () => {
  it("cannot read, change or delete one another's cards, even knowing the id", async () => {
    const [anna, ben] = [await server.signIn(), await server.signIn()];
    const path = `/scorecards/${randomUUID()}`;
    const { body: hers } = await anna.put(path, cardBody({ SE: 12 }, { title: 'Private' }));

    expect((await changes(ben)).scorecards).toEqual([]);
    const { body: his } = await ben.put(path, cardBody({}, { updatedAt: 1, ownerId: anna.userId }));
    expect([his.title, his.scores]).toEqual([null, {}]);
    await ben.put(path, cardBody({ NO: 1 }));
    await ben.delete(path);

    expect(await changes(anna)).toMatchObject({ scorecards: [hers], deletedIds: [] });
  });

  it('are needed for every route', async () => {
    const { anonymous } = server;
    const path = `/scorecards/${randomUUID()}`;
    const calls = [
      anonymous.get('/scorecards'),
      anonymous.put(path, cardBody()),
      anonymous.delete(path),
    ];

    expect((await Promise.all(calls)).map(answer => answer.status)).toEqual([401, 401, 401]);
  });

  it('take their cards, scores and deletions with them, even during a save', async () => {
    const anna = await server.signIn();
    const save = () => anna.put(`/scorecards/${randomUUID()}`, cardBody({ SE: 12 }));
    await save();
    await anna.delete(`/scorecards/${randomUUID()}`);

    const answers = await Promise.all([save(), anna.delete('/account'), save(), save()]);

    for (const { status } of answers) expect([200, 204, 401]).toContain(status);
    for (const table of ['scorecards', 'scores', 'deleted_scorecards']) {
      const left = await server.pool.query(`SELECT FROM ${table} WHERE owner_id = $1`, [
        anna.userId,
      ]);
      expect(left.rowCount, table).toBe(0);
    }
  });
});
