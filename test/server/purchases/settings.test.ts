import { X509Certificate } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAppleVerifier } from '../../../server/purchases/apple';
import { APPLE_ORIGINS } from '../../../server/purchases/apple/client';
import { REAL_APP_STORE } from '../../../server/purchases/apple/connection';
import { storesFromEnvironment } from '../../../server/purchases/stores';
import { NotGenuine } from '../../../server/purchases/verifier';
import { startTestServer } from '../../support/server';
import { refusal, STORES, useStores, verify } from './support';

vi.mock('../../../server/purchases/apple', { spy: true });

const world = useStores();

function file(name, text) {
  const path = join(world.server.mediaDir, name);
  writeFileSync(path, text);
  return path;
}

/** Verifiers built from these point at the real stores, so no test calls them. */
function fullSettings() {
  const [apple, google] = [world.market.appStore.settings, world.market.play.settings];
  const account = { client_email: google.clientEmail, private_key: google.privateKey };
  return {
    APPLE_APP_ID: ' 1234567890 ',
    APPLE_ISSUER_ID: apple.issuerId,
    APPLE_KEY_ID: apple.keyId,
    APPLE_KEY_FILE: file('key.p8', apple.privateKey),
    GOOGLE_KEY_FILE: file('account.json', JSON.stringify(account)),
    GOOGLE_PUSH_EMAIL: google.pushEmail,
    GOOGLE_PUSH_AUDIENCE: google.pushAudience,
  };
}

test('store settings missing in production: the server starts and takes no proof', async () => {
  const server = await startTestServer({ stores: storesFromEnvironment({ APPLE_KEY_ID: '' }) });
  onTestFinished(() => server.close());

  expect((await server.anonymous.get('/purchases/checkout')).body.stores).toEqual([]);
  for (const store of STORES) {
    const { proof } = await world.pay(store);
    expect(await verify(server.anonymous, proof)).toMatchObject(
      refusal(503, 'purchases_unavailable'),
    );
  }
});

test("production trusts Apple's root alone, with online checks on", () => {
  expect(Object.keys(storesFromEnvironment(fullSettings()))).toEqual(STORES);

  const [settings, { rootCertificates, onlineChecks }] = createAppleVerifier.mock.lastCall;
  expect(settings).toMatchObject({ bundleId: 'app.sofajury', appAppleId: 1234567890 });
  expect(onlineChecks).toBe(true);
  expect(
    rootCertificates.map(der => new X509Certificate(der).fingerprint256.replaceAll(':', '')),
  ).toEqual(['63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179']);
});

test("Apple's root does not vouch for the local store's receipts", async () => {
  const { appStore, transport } = world.market;
  const verifier = createAppleVerifier(appStore.settings, { ...REAL_APP_STORE, transport });
  const { proof } = await world.pay('apple');
  await expect(verifier.verify(proof.token)).rejects.toBeInstanceOf(NotGenuine);
});

test("our addresses for Apple are those of Apple's library", () => {
  const { PRODUCTION_URL, SANDBOX_URL } = AppStoreServerAPIClient;
  expect(APPLE_ORIGINS).toEqual({ Production: PRODUCTION_URL, Sandbox: SANDBOX_URL });
});

test('one store can be open without the other', () => {
  const settings = Object.entries(fullSettings()).filter(([name]) => name.startsWith('GOOGLE'));
  expect(Object.keys(storesFromEnvironment(Object.fromEntries(settings)))).toEqual(['google']);
});

test.each([
  ['APPLE_ISSUER_ID', () => '', 'APPLE_ISSUER_ID is missing'],
  ['GOOGLE_PUSH_AUDIENCE', () => undefined, 'GOOGLE_PUSH_AUDIENCE is missing'],
  ['APPLE_APP_ID', () => 'app.sofajury', 'numeric Apple ID'],
  ['APPLE_KEY_FILE', () => join(world.server.mediaDir, 'absent.p8'), 'readable .p8 key'],
  [
    'APPLE_KEY_FILE',
    () => file('rsa.p8', world.market.play.settings.privateKey),
    'readable .p8 key',
  ],
  ['GOOGLE_KEY_FILE', () => file('other.json', '{"type":"external_account"}'), 'JSON key'],
])('a wrong %s stops the start and is named', (name, value, message) => {
  expect(() => storesFromEnvironment({ ...fullSettings(), [name]: value() })).toThrow(message);
});
