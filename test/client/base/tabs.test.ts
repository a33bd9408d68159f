import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { scoresOf } from '../../support/scorecards';
import { startTestServer, uniqueEmail } from '../../support/server';
import { startSoloPhone } from '../../support/soloPhone';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const cardId = randomUUID();

const openSecondTab = ({ device: { storage, secret } }) =>
  startSoloPhone(server, { storage, secret });
const focusTab = tab => tab.services.session.reloadStoredState();

async function startTabsWithCard({ isSignedIn }) {
  const first = await startSoloPhone(server);
  await first.score(cardId, 'SE', 12);
  if (isSignedIn) {
    await first.signIn();
    await first.sync();
  }
  return { first, second: await openSecondTab(first) };
}

describe('a signed-out tab that regains focus', () => {
  it("adds its next score to the other tab's scores", async () => {
    const { first, second } = await startTabsWithCard({ isSignedIn: false });
    await second.score(cardId, 'AT', 10);

    await focusTab(first);
    await first.score(cardId, 'FR', 7);

    await second.restart();
    expect(second.cards()[cardId].scores).toEqual(scoresOf({ SE: 12, AT: 10, FR: 7 }));
  });

  it('removes a card that the other tab deleted', async () => {
    const { first, second } = await startTabsWithCard({ isSignedIn: false });
    await second.services.scorecards.remove(cardId);

    await focusTab(first);

    expect(first.cards()).toEqual({});
  });

  it("adopts the other tab's session and its newer card", async () => {
    const { first, second } = await startTabsWithCard({ isSignedIn: false });
    await second.signIn();
    await second.score(cardId, 'AT', 10);
    await second.sync();

    await focusTab(first);

    expect(first.session().token).toBe(second.session().token);
    expect(first.cards()[cardId].scores).toEqual(scoresOf({ SE: 12, AT: 10 }));
  });
});

describe('a tab whose account signed out in another tab', () => {
  it('shows nothing of that account once it regains focus', async () => {
    const { first, second } = await startTabsWithCard({ isSignedIn: true });
    await second.services.session.signOut();

    await focusTab(first);

    expect([first.session().profile, first.cards()]).toEqual([null, {}]);
  });

  it("does not overwrite the next account's session when it receives a 401", async () => {
    const { first, second } = await startTabsWithCard({ isSignedIn: true });
    const nextEmail = uniqueEmail();
    await second.services.session.signOut();
    await second.signIn(nextEmail);

    await first.services.session.refreshProfile();
    await focusTab(first);

    await second.restart();
    expect(second.session().profile.email).toBe(nextEmail);
  });

  it('does not store the token again while its revocation is pending', async () => {
    const { first, second } = await startTabsWithCard({ isSignedIn: true });
    second.setOnline(false);
    await second.services.session.signOut();

    await first.services.session.refreshProfile();

    await second.restart();
    expect(second.session().token).toBeNull();
  });
});
