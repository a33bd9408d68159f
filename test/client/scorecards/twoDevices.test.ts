import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { finalist } from '../../support/scorecards';
import { startTestServer } from '../../support/server';
import { startSoloPhone } from '../../support/soloPhone';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const KINDS = { create: 2, score: 6, note: 1, rename: 1, remove: 1, restart: 2, wifi: 3, wake: 5 };

const steps = fc.array(
  fc.record({
    kind: fc.oneof(
      ...Object.entries(KINDS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
    ),
    device: fc.nat(1),
    card: fc.nat(2),
    nation: fc.constantFrom('SE', 'NO', 'IT'),
    value: fc.option(fc.integer({ min: 1, max: 12 })),
    wifi: fc.constantFrom('good', 'good', 'down', 'lostReplies'),
  }),
  { minLength: 30, maxLength: 60 },
);

const contentOf = card => pick(card, 'title', 'scores');

/** What the user did, in the order that they did it, which is what should be left at the end. */
function createHistory() {
  const lastEdits = {};
  const deletedIds = [];
  return {
    async edited(card) {
      lastEdits[card.id] = contentOf(card);
      // Nobody makes two edits in a millisecond, and then neither would be the newest.
      while (Date.now() <= card.updatedAt) await nextTurn();
    },
    deleted: card => deletedIds.push(card.id),
    outcome: () => omit(lastEdits, deletedIds),
  };
}

async function play({ kind, card: index, nation, value, wifi }, phone, history) {
  const { scorecards } = phone.services;
  if (kind === 'restart') return phone.restart();
  if (kind === 'wifi') return phone.wifi.set(wifi);
  if (kind === 'wake') {
    phone.device.foreground.set(false);
    phone.device.foreground.set(true);
    return scorecards.refresh();
  }

  const held = Object.values(phone.cards()).sort((a, b) => a.createdAt - b.createdAt);
  if (kind === 'create' || held.length === 0) {
    const id = randomUUID();
    await phone.score(id, nation, value);
    return history.edited(phone.cards()[id]);
  }

  const card = held[index % held.length];
  if (kind === 'remove') {
    await scorecards.remove(card.id);
    return history.deleted(card);
  }
  if (kind === 'score') await phone.score(card.id, nation, value);
  if (kind === 'note') await scorecards.note(card, finalist(nation), `Note ${value}`);
  if (kind === 'rename') await scorecards.rename(card, `Title ${value}`);
  return history.edited(phone.cards()[card.id]);
}

it('two devices and the server end the same, with the newest edit or the deletion', async () => {
  const property = fc.asyncProperty(steps, async script => {
    const anna = await server.signIn();
    const phones = [await startSoloPhone(server), await startSoloPhone(server)];
    for (const phone of phones) await phone.signIn(anna.email);
    const history = createHistory();

    for (const step of script) await play(step, phones[step.device], history);

    for (const phone of phones) {
      phone.setOnline(false);
      phone.setOnline(true);
      await phone.sync();
    }
    const onServer = keyBy((await anna.get('/scorecards')).body.scorecards, 'id');
    expect(mapValues(onServer, contentOf)).toEqual(history.outcome());
    for (const phone of phones) {
      await phone.sync();
      phone.setOnline(false);
      await phone.restart();
      expect(phone.cards()).toEqual(onServer);
      phone.services.stop();
    }
  });

  await fc.assert(property, { seed: 1956, numRuns: 12, endOnFailure: true });
}, 180_000);
