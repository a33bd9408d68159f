import { afterAll, beforeAll, expect, test } from 'vitest';
import { NEXT_CONTEST, writePack } from '../../support/catalogue';
import { startTestServer } from '../../support/server';

let servers;
beforeAll(async () => {
  const first = await startTestServer();
  servers = [first, await startTestServer({ database: first.database })];
});
afterAll(async () => {
  for (const server of servers.toReversed()) await server.close();
});

const inMemory = select => servers.map(server => select(server.context.catalogue.current()));

test('an import reaches the memory and the listeners of every running server', async () => {
  const heard = [];
  servers[1].context.catalogue.onChange((now, before) =>
    heard.push([before, now].map(({ contests }) => contests[0].year)),
  );
  await servers[0].importPack(await writePack(NEXT_CONTEST));
  await expect.poll(() => inMemory(({ contests }) => contests[0].year)).toEqual([2099, 2099]);
  expect(heard).toEqual([[2025, 2099]]);
});

test('the catalogue is the same object until something changes', async () => {
  const { catalogue } = servers[0].context;
  const before = await catalogue.latest();
  await servers[0].importPack('data/catalogue');
  expect(await catalogue.latest()).toBe(before);
});

test('it is served through a database outage, and an import straight after is not missed', async () => {
  const [server] = servers;
  const pack = await writePack({ 'contests.csv': 'year,venue\n1956,Lakeside Hall' });
  await server.database.goDown();
  const during = await server.anonymous.get('/catalogue');
  await server.database.comeBack();
  await server.importPack(pack);

  expect(during.body.tables.nations).toHaveLength(52);
  await expect
    .poll(() => inMemory(({ contest }) => contest(1956).venue))
    .toEqual(['Lakeside Hall', 'Lakeside Hall']);
});
