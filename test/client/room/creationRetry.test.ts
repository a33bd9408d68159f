import { afterAll, beforeAll, expect, test } from 'vitest';
import { showId } from '../../../domain/catalogue/ids';
import { startClient } from '../../support/groupClients';
import { startTestServer } from '../../support/server';

const DETAILS = {
  showId: showId(2025, 'final'),
  displayName: 'Anna',
  title: null,
  hiddenBoard: false,
};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function createGroupWithLostResponse() {
  const { services, wifi } = await startClient(server);
  wifi.set('lostReplies');
  await services.groups.create(DETAILS);
  wifi.set('good');

  await services.groups.refresh();
  const [{ id }] = services.groups.cache.getState().list.groups;
  return { ...services, firstGroupId: id };
}

test('a retry after a lost response returns the same group', async () => {
  const { groups, firstGroupId } = await createGroupWithLostResponse();

  expect((await groups.create(DETAILS)).value.group.id).toBe(firstGroupId);
});

test('equal details create a new group once the first one is closed', async () => {
  const { groups, rooms, firstGroupId } = await createGroupWithLostResponse();
  await rooms.get(firstGroupId).close();

  expect((await groups.create(DETAILS)).value.group.state).toBe('open');
});
