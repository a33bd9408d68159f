import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { entryId, showId } from '../../../domain/catalogue/ids';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { writePack } from '../../support/catalogue';
import { addScorecards, cardBody, finalist, scoresOf } from '../../support/scorecards';
import { startTestServer } from '../../support/server';

const FAMILY = '👨‍👩‍👧‍👦';

let server, anna, path;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  anna = await server.signIn();
  path = `/scorecards/${randomUUID()}`;
});

const withNote = note => cardBody({}, { scores: { [finalist('SE')]: { value: null, note } } });
const stored = async () => (await anna.get('/scorecards')).body.scorecards;

describe('saving', () => {
  it('replaces the scores, and keeps the time of creation', async () => {
    await anna.put(path, cardBody({ SE: 12, NO: 8, IT: 3 }, { updatedAt: 1000 }));
    await anna.put(path, cardBody({ SE: 12, NO: 9, IT: null, ES: 1 }));

    const [card] = await stored();
    expect(card.scores).toEqual(scoresOf({ SE: 12, NO: 9, ES: 1 }));
    expect(card.createdAt).toBe(1000);
  });

  it('keeps text as text, tidied', async () => {
    const title = `  <b>Robert'); DROP TABLE scores;--  `;
    await anna.put(path, { ...withNote(' "Wow" \\ {}\r\nŁódź 🎤 '), title });

    expect(await stored()).toMatchObject([
      { title: title.trim(), scores: withNote('"Wow" \\ {}\nŁódź 🎤').scores },
    ]);
  });

  it('takes 200 emoji on every song of the longest show', async () => {
    const lineUp = server.context.catalogue.current().lineUp(showId(2020, 'final'));
    const score = { value: 12, note: FAMILY.repeat(200) };
    const scores = Object.fromEntries(lineUp.map(entry => [entry.id, score]));
    const { body } = await anna.put(path, cardBody({}, { showId: showId(2020, 'final'), scores }));

    expect(lineUp).toHaveLength(41);
    expect(body.scores).toEqual(scores);
  });

  it('ends with the newest of many edits that arrive at once', async () => {
    const values = [5, 12, 1, 9, 3, 11, 2, 7];
    await Promise.all(values.map(SE => anna.put(path, cardBody({ SE }, { updatedAt: SE }))));

    expect(await stored()).toMatchObject([{ scores: scoresOf({ SE: 12 }) }]);
  });

  it('caps a time from the future, so that an honest edit soon wins', async () => {
    const nextYear = Date.now() + 365 * DAY_MS;
    await anna.put(path, cardBody({ SE: 1 }, { createdAt: nextYear, updatedAt: nextYear }));
    server.clock.advance(MINUTE_MS);
    const updatedAt = server.clock.now().getTime();
    const { body } = await anna.put(path, cardBody({ SE: 2 }, { updatedAt }));

    expect(body).toMatchObject({ updatedAt, scores: scoresOf({ SE: 2 }) });
    expect(body.createdAt).toBeLessThan(updatedAt);
  });

  it('keeps the score of a disqualified entry', async () => {
    const scores = { [entryId(2024, 'final', 'NL')]: { value: 12, note: '' } };
    await anna.put(path, cardBody({}, { showId: showId(2024, 'final'), scores }));

    expect(await stored()).toMatchObject([{ scores }]);
  });

  it('takes the rest of a card after one of its entries has left the catalogue', async () => {
    const pack = await writePack({ 'entries.csv': 'year,show,nation,remove\n2025,final,SM,yes' });
    await server.importPack(pack);
    const { body } = await anna.put(path, cardBody({ SE: 12, SM: 4 }));

    expect(body.scores).toEqual(scoresOf({ SE: 12 }));
  });
});

describe('refusing', () => {
  it.each([
    ['a score of 0', cardBody({ SE: 0 })],
    ['a score of 13', cardBody({ SE: 13 })],
    ['half a point', cardBody({ SE: 7.5 })],
    ['a score in words', cardBody({ SE: '12' })],
    ['a note of 201 characters', withNote('a'.repeat(201))],
    ['a note of 201 emoji', withNote(FAMILY.repeat(201))],
    ['a blank title', cardBody({}, { title: ' \u200b ' })],
    ['a title of 61 characters', cardBody({}, { title: 'a'.repeat(61) })],
    ['a time before 1970', cardBody({}, { updatedAt: -1 })],
    ['a time beyond counting', cardBody({}, { updatedAt: 1e300 })],
    ['an entry that is no id', cardBody({}, { scores: { SE: { value: 1 } } })],
    ['an empty body', {}],
  ])('%s loses nothing', async (_, body) => {
    const { body: before } = await anna.put(path, cardBody({ NO: 8 }, { updatedAt: 1000 }));

    expect((await anna.put(path, body)).body.code).toBe('invalid_request');
    expect(await stored()).toEqual([before]);
  });

  it('a new card in a full account still lets the others be edited', async () => {
    await addScorecards(server.pool, anna.userId, 1999);
    expect((await anna.put(path, cardBody())).status).toBe(200);

    const extra = await anna.put(`/scorecards/${randomUUID()}`, cardBody());
    expect(extra).toMatchObject({ status: 422, body: { code: 'scorecard_limit' } });
    expect((await anna.put(path, cardBody({ SE: 12 }))).status).toBe(200);
  });
});
