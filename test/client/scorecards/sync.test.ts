import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { addScorecards, cardBody, FINAL_2025, scoresOf } from '../../support/scorecards';
import { startTestServer } from '../../support/server';
import { startSoloPhone } from '../../support/soloPhone';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** A phone that is not signed in yet, and the account's other device as plain API calls. */
async function start(deviceParts) {
  const anna = await server.signIn();
  const phone = await startSoloPhone(server, deviceParts);
  const onServer = async () => (await anna.get('/scorecards')).body.scorecards;
  return { anna, phone, onServer, id: randomUUID() };
}

async function startSynced(deviceParts) {
  const started = await start(deviceParts);
  await started.phone.signIn(started.anna.email);
  await started.phone.score(started.id, 'SE', 12);
  await started.phone.sync();
  return started;
}

describe('with no account', () => {
  it('keeps scores through a restart, and signing in attaches them', async () => {
    const { anna, phone, onServer, id } = await start();
    await phone.score(id, 'SE', 12);
    await phone.restart();
    expect(phone.cards()[id].scores).toEqual(scoresOf({ SE: 12 }));

    await phone.signIn(anna.email);
    await phone.sync();
    expect(await onServer()).toEqual([phone.cards()[id]]);
  });

  it('leaves nothing to send of a deleted card', async () => {
    const { phone, id } = await start();
    await phone.score(id, 'SE', 12);
    await phone.services.scorecards.remove(id);
    await phone.restart();

    expect([phone.cards(), phone.services.outbox.count()]).toEqual([{}, 0]);
  });
});

describe('an offline edit', () => {
  it('gives way to a newer one from another device', async () => {
    const { anna, phone, id } = await startSynced();
    phone.setOnline(false);
    await phone.score(id, 'SE', 1);
    const updatedAt = phone.cards()[id].updatedAt + 1;
    await anna.put(`/scorecards/${id}`, cardBody({ SE: 5 }, { updatedAt }));

    phone.setOnline(true);
    await phone.sync();
    expect(phone.cards()[id].scores).toEqual(scoresOf({ SE: 5 }));
  });

  it('does not bring back a card that was deleted elsewhere', async () => {
    const { anna, phone, onServer, id } = await startSynced();
    phone.setOnline(false);
    await anna.delete(`/scorecards/${id}`);
    await phone.score(id, 'NO', 3);

    phone.setOnline(true);
    await phone.sync();
    await phone.restart();
    expect([phone.cards(), await onServer()]).toEqual([{}, []]);
  });

  it("is not made by pressing Save, which would outdate another device's scores", async () => {
    const { anna, phone, id } = await startSynced();
    phone.setOnline(false);
    await anna.put(`/scorecards/${id}`, cardBody({ SE: 12, NO: 4 }));
    await phone.services.scorecards.save({ id, showId: FINAL_2025 });

    phone.setOnline(true);
    await phone.sync();
    expect(phone.cards()[id].scores).toEqual(scoresOf({ SE: 12, NO: 4 }));
  });
});

describe.each([365, -365])('a clock that is %d days out', days => {
  it('freezes no card, for this device or another', async () => {
    const { anna, phone, onServer, id } = await start({ now: () => Date.now() + days * DAY_MS });
    await phone.score(id, 'SE', 1);
    await phone.signIn(anna.email);
    await phone.sync();
    const other = await startSoloPhone(server);
    await other.signIn(anna.email);

    for (const [index, editor] of [other, phone, other, phone].entries()) {
      await editor.sync();
      await editor.score(id, 'SE', index + 2);
      await editor.sync();
      const [card] = await onServer();
      expect(card.scores).toEqual(scoresOf({ SE: index + 2 }));
      expect(Math.abs(card.updatedAt - Date.now())).toBeLessThan(MINUTE_MS);
    }
  });
});

describe('changing accounts', () => {
  it('keeps the queue through a 401, and sends it after signing in again', async () => {
    const { anna, phone, id } = await startSynced();
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [anna.userId]);
    await phone.score(id, 'NO', 3);
    await expect.poll(() => phone.session().token).toBeNull();
    await phone.restart();
    expect(phone.services.outbox.count()).toBe(1);

    await phone.signIn(anna.email);
    await phone.sync();
    const { body } = await (await server.signIn(anna.email)).get('/scorecards');
    expect(body.scorecards[0].scores).toEqual(scoresOf({ SE: 12, NO: 3 }));
  });

  it("shows and sends the next account nothing, and keeps the last one's unsent edits", async () => {
    const { anna, phone, onServer, id } = await startSynced();
    const unsentId = randomUUID();
    phone.setOnline(false);
    await phone.score(unsentId, 'NO', 3);
    await phone.services.session.signOut();
    expect(phone.cards()).toEqual({});

    phone.setOnline(true);
    await phone.signIn();
    await phone.sync();
    expect(phone.cards()).toEqual({});

    await phone.services.session.signOut();
    await phone.signIn(anna.email);
    await phone.sync();
    expect(Object.keys(phone.cards()).sort()).toEqual([id, unsentId].sort());
    expect(await onServer()).toHaveLength(2);
  });
});

describe('a large account', () => {
  it('gets all of 500 scorecards once, and after that only what changed', async () => {
    const { anna, phone, id } = await start();
    await addScorecards(server.pool, anna.userId, 500);
    await phone.signIn(anna.email);
    await phone.sync();
    expect(Object.keys(phone.cards())).toHaveLength(500);

    const setMany = vi.spyOn(phone.device.storage, 'setMany');
    await anna.put(`/scorecards/${id}`, cardBody({ SE: 12 }));
    await phone.restart();
    await phone.sync();

    const written = setMany.mock.calls.flatMap(([values]) => Object.keys(values));
    expect(written.filter(key => key.includes('/scorecards/'))).toEqual([
      expect.stringContaining(id),
    ]);
  });

  it('keeps a card that the full account refuses, and sends it once there is room', async () => {
    const { anna, phone, id } = await start();
    await addScorecards(server.pool, anna.userId, 2000);
    await phone.signIn(anna.email);
    await phone.sync();
    const { scorecards } = phone.services;
    const [oldId] = Object.keys(phone.cards());

    await phone.score(id, 'SE', 12);
    await expect.poll(() => scorecards.sendFailures.getState()[id]?.code).toBe('scorecard_limit');
    await scorecards.remove(oldId);
    await phone.sync();

    expect(phone.cards()[id].scores).toEqual(scoresOf({ SE: 12 }));
  });
});

it('fetches again what a full disk could not store', async () => {
  const { anna, phone, id } = await startSynced();
  await anna.put(`/scorecards/${id}`, cardBody({ SE: 5 }));
  await phone.services.catalogue.refresh();
  vi.spyOn(phone.device.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await phone.services.scorecards.refresh();

  await phone.restart();
  await phone.sync();
  expect(phone.cards()[id].scores).toEqual(scoresOf({ SE: 5 }));
});
