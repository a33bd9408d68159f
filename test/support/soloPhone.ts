import mapValues from 'lodash/mapValues';
import { expect, onTestFinished } from 'vitest';
import { createServices } from '../../src/context/services';
import { createTestDevice } from './device';
import { FINAL_2025, finalist } from './scorecards';
import { uniqueEmail } from './server';
import { startWifi } from './wifi';

/** Storage as one run of the app sees it: once that run is killed, its calls never happen. */
function untilKilled(storage, run) {
  return mapValues(
    storage,
    (_, method) =>
      (...args) =>
        run.isKilled ? new Promise(() => {}) : storage[method](...args),
  );
}

/** The app's real client code, signed out, on a Wi-Fi of its own. It stops when the test ends. */
export async function startSoloPhone(server, deviceParts = {}) {
  const wifi = await startWifi(server.url);
  const device = createTestDevice(wifi.url, deviceParts);
  let run;

  async function launch() {
    run = { isKilled: false };
    const storage = untilKilled(device.storage, run);
    const secret = untilKilled(device.secret, run);
    phone.services = await createServices({ ...device, storage, secret });
  }

  function kill() {
    run.isKilled = true;
    phone.services.stop();
  }

  const phone = {
    wifi,
    device,
    services: undefined,
    session: () => phone.services.session.store.getState(),
    cards: () => phone.services.scorecards.store.getState(),
    score: (id, nation, value) =>
      phone.services.scorecards.score({ id, showId: FINAL_2025 }, finalist(nation), value),

    async signIn(email = uniqueEmail()) {
      const { session } = phone.services;
      // The first try can meet a connection that the Wi-Fi has only just cut.
      await expect.poll(() => session.requestCode(email, 'en')).toMatchObject({ ok: true });
      const result = await session.verifyCode(email, server.mailbox.latestCode(email), 'en');
      expect(result.failure).toBeUndefined();
    },

    async restart() {
      kill();
      await launch();
    },

    setOnline(isOnline) {
      wifi.set(isOnline ? 'good' : 'down');
      device.online.set(isOnline);
    },

    /** Waits until all is sent, and then until a fetch has brought the server's changes. */
    async sync() {
      const { outbox, scorecards } = phone.services;
      const fetchFailure = () =>
        scorecards.refresh().then(() => scorecards.refreshState.getState().failure);
      await expect.poll(outbox.count, { interval: 5, timeout: 25_000 }).toBe(0);
      await expect.poll(fetchFailure).toBeNull();
    },
  };

  await launch();
  onTestFinished(async () => {
    kill();
    await wifi.stop();
  });
  return phone;
}
