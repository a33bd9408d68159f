import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readCachedCatalogue } from '../../../src/api/catalogueCache';
import { createServices } from '../../../src/context/services';
import { NEXT_CONTEST, writePack } from '../../support/catalogue';
import { createTestDevice } from '../../support/device';
import { startTestServer } from '../../support/server';
import { startWifi } from '../../support/wifi';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const setVenue = async (venue, on = server) =>
  on.importPack(await writePack({ 'contests.csv': `year,venue\n1956,${venue}` }));

async function anotherServer(options = {}) {
  const other = await startTestServer(options);
  onTestFinished(() => other.close());
  return other;
}

async function newPhone(url = server.url) {
  const wifi = await startWifi(url);
  const device = createTestDevice(wifi.url);
  let services;
  onTestFinished(async () => {
    services?.stop();
    await wifi.stop();
  });
  const phone = {
    wifi,
    device,
    state: () => services.catalogue.store.getState(),
    venue: () => phone.state().catalogue?.contest(1956).venue,
    refresh: () => services.catalogue.refresh(),
    async launch(network = 'good') {
      services?.stop();
      wifi.set(network);
      services = await createServices(device);
      if (network !== 'silent') await expect.poll(() => phone.state().isRefreshing).toBe(false);
    },
  };
  return phone;
}

async function phoneWithCache(url = server.url) {
  const phone = await newPhone(url);
  await phone.launch();
  return phone;
}

describe('a first launch', () => {
  test('offline says so, and tries again by itself', async () => {
    const phone = await newPhone();
    await phone.launch('down');
    expect(phone.state()).toMatchObject({ catalogue: null, failure: { code: 'offline' } });

    phone.wifi.set('good');
    await expect.poll(() => phone.state().failure).toBeNull();
    expect(phone.state().catalogue.contests).toHaveLength(70);
  });

  test('waits for a server that has had no import yet', async () => {
    const empty = await anotherServer({ contents: 'tables' });
    const phone = await phoneWithCache(empty.url);
    expect(phone.state()).toMatchObject({ catalogue: null, failure: { code: 'unavailable' } });
  });

  test('stores the catalogue in small values', async () => {
    const { device } = await phoneWithCache();
    const sizes = [...device.storage.values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(150_000);
    expect(await readCachedCatalogue(device.storage)).toEqual(
      (await server.anonymous.get('/catalogue')).body,
    );
  });
});

describe('a later launch', () => {
  test('opens from the cache without waiting for the network', async () => {
    const phone = await phoneWithCache();
    await phone.launch('silent');
    expect(phone.state().catalogue.entries).toHaveLength(2175);
  });

  test.each([
    ['missing', null],
    ['cut short', '[{"id":'],
    ['in the shape of another app version', '[{"id":"1"}]'],
  ])('downloads again if a chunk is %s', async (_name, text) => {
    const phone = await phoneWithCache();
    const { values } = phone.device.storage;
    values.set(
      [...values.keys()].find(key => key.endsWith('/entries/2')),
      text,
    );

    await phone.launch('down');
    expect(phone.state().catalogue).toBeNull();
    await phone.launch();
    await phone.launch('down');
    expect(phone.state().catalogue.entries).toHaveLength(2175);
  });
});

describe('a refresh', () => {
  test.each(['foreground', 'online'])('follows the return of %s', async signal => {
    const phone = await phoneWithCache();
    phone.device[signal].set(false);
    await setVenue(signal);
    phone.device[signal].set(true);
    await expect.poll(phone.venue).toBe(signal);
  });

  test('that finds nothing new keeps the same object and writes nothing', async () => {
    const phone = await phoneWithCache();
    const before = phone.state().catalogue;
    const writes = [];
    phone.device.storage.setMany = async values => writes.push(values);
    await phone.refresh();
    expect(phone.state().catalogue).toBe(before);
    expect(writes).toEqual([]);
  });

  test('asked for during another is not lost', async () => {
    const phone = await phoneWithCache();
    const { storage } = phone.device;
    const { setMany } = storage;
    let second;
    // The first refresh has its answer by the time it writes.
    storage.setMany = async values => {
      storage.setMany = setMany;
      await setVenue('Second');
      second = phone.refresh();
      return setMany(values);
    };
    await setVenue('First');
    await phone.refresh();
    await second;
    expect([phone.venue(), phone.state().isRefreshing]).toEqual(['Second', false]);
  });

  test('cut off after any write leaves one whole version, and in the end no litter', async () => {
    const phone = await phoneWithCache();
    const { storage } = phone.device;
    const { setMany } = storage;
    const before = { cache: await readCachedCatalogue(storage), keys: storage.values.size };
    const afterEachWrite = [];
    storage.setMany = async values => {
      await setMany(values);
      afterEachWrite.push(await readCachedCatalogue(storage));
    };
    await setVenue('Rewritten');
    await phone.refresh();

    expect(afterEachWrite.pop().tables.contests[0].venue).toBe('Rewritten');
    expect(afterEachWrite.length).toBeGreaterThan(1);
    for (const cache of afterEachWrite) expect(cache).toEqual(before.cache);
    expect(storage.values.size).toBe(before.keys);
  });

  test('on a full device shows the news, keeps the old cache, and stores later', async () => {
    const phone = await phoneWithCache();
    const { storage } = phone.device;
    const { setMany } = storage;
    const before = new Map(storage.values);
    let writesLeft = 3;
    storage.setMany = values =>
      writesLeft-- > 0 ? setMany(values) : Promise.reject(new Error('full'));
    await setVenue('No room');
    await phone.refresh();
    expect(phone.venue()).toBe('No room');
    expect(storage.values).toEqual(before);

    storage.setMany = setMany;
    await phone.refresh();
    await phone.launch('down');
    expect(phone.venue()).toBe('No room');
  });

  test.each([
    ['restored from a backup', async () => {}],
    ['restored, then imported into', backup => setVenue('After the restore', backup)],
  ])('comes right when the database was %s', async (_name, afterRestore) => {
    // Test databases are copies of one template, so each is a backup of the other.
    const [original, backup] = [await anotherServer(), await anotherServer()];
    await original.importPack(await writePack(NEXT_CONTEST));
    const phone = await phoneWithCache(original.url);
    expect(phone.state().catalogue.contests[0].year).toBe(2099);

    await afterRestore(backup);
    phone.wifi.pointAt(backup.url);
    phone.wifi.cutConnections();
    await phone.refresh();
    await expect.poll(() => phone.state().catalogue.contests[0].year).toBe(2025);
    expect(await readCachedCatalogue(phone.device.storage)).toEqual(
      (await backup.anonymous.get('/catalogue')).body,
    );
  });
});
