import { waitFor } from '@testing-library/react-native/pure';
import { createServices } from '../../../../src/context/services';
import { createTestDevice } from '../../../support/device';
import { FINAL_ID, signIn } from './phoneApp';

async function scoreFirstEntries({ catalogue, rooms, outbox }, groupId, values) {
  await catalogue.refresh();
  const entries = catalogue.store.getState().catalogue.lineUp(FINAL_ID);
  for (const [index, value] of values.entries())
    await rooms.score(groupId, entries[index].id, value);
  await waitFor(() => expect(outbox.count()).toBe(0));
}

/** Creates a group that the user of `app` hosts as Anna. She and Ben have scored five entries. */
export async function createScoredGroup(app, title) {
  const host = app.getServices();
  const created = await host.groups.create({
    showId: FINAL_ID,
    displayName: 'Anna',
    title,
    hiddenBoard: false,
  });
  const { group } = created.value;
  await scoreFirstEntries(host, group.id, [12, 10, 8, 3, 1]);

  const guest = await createServices(createTestDevice(app.server.url));
  await signIn({ server: app.server, getServices: () => guest }, 'ben@example.com');
  await guest.groups.join(group.code, 'Ben');
  await scoreFirstEntries(guest, group.id, [7, 12, 2, 9, 10]);
  guest.stop();
  return group;
}

/** Creates a personal scorecard with one score, and returns its id. */
export function createScorecard(app, title) {
  const { catalogue, scorecards } = app.getServices();
  const [entry] = catalogue.store.getState().catalogue.lineUp(FINAL_ID);
  return scorecards.createFrom({ showId: FINAL_ID, title, scores: { [entry.id]: 12 } });
}
