import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { writePack } from '../../support/catalogue';
import { startGroupClients } from '../../support/groupClients';
import { startTestServer } from '../../support/server';

const DISQUALIFICATION_CSV = `year,show,nation,artist,song,status
2025,final,EE,Tommy Cash,Espresso Macchiato,disqualified
`;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The device still reports that it is online, so only the rejoin can trigger a refresh. */
async function startDisconnectedClient() {
  const [client] = await startGroupClients([server], 1);
  await client.services.catalogue.refresh();
  client.wifi.set('down');
  await expect.poll(() => client.getState().connection).toBe('reconnecting');
  return client;
}

test('a rejoin fetches an import that was missed while disconnected', async () => {
  const client = await startDisconnectedClient();
  await server.importPack(await writePack({ 'entries.csv': DISQUALIFICATION_CSV }));

  client.wifi.set('good');

  await expect
    .poll(() => client.getEntries().find(entry => entry.key === 'EE').status)
    .toBe('disqualified');
});

test('a rejoin does not refresh an unchanged catalogue', async () => {
  const client = await startDisconnectedClient();
  const refreshCatalogue = vi.spyOn(client.services.catalogue, 'refresh');

  client.wifi.set('good');
  await client.waitUntilLive();

  expect(refreshCatalogue).not.toHaveBeenCalled();
});
