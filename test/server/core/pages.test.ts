import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../../domain/languages';
import { startTestServer, uniqueEmail, type TestServer } from '../../support/server';

const FINGERPRINT = Array(32).fill('AB').join(':');
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    contents: 'tables',
    environment: {
      OPERATOR_NAME: '<b>"Fans" & Co</b>',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
      ADMOB_PUBLISHER_ID: 'pub-1234567890123456',
    },
  });
});
afterAll(() => server.close());

const get = (path, headers = {}) => fetch(server.url + path, { headers, redirect: 'error' });
const textOf = async (path, headers = {}) => (await get(path, headers)).text();

test.each(LANGUAGES)('every page is whole in %s', async language => {
  for (const path of ['/terms', '/privacy', '/contact', '/delete-account']) {
    const page = await textOf(`${path}?lang=${language}`, { 'accept-language': 'it' });
    expect(page).toContain(`<html lang="${language}">`);
    expect(page).not.toMatch(/undefined|{{|\.(title|heading|text|link)\b|deleteAccount\./);
  }
});

test("a page falls back on the browser's language", async () => {
  const page = await textOf('/terms?lang=xx', { 'accept-language': 'sv, de-CH;q=0.8, en;q=0.5' });
  expect(page).toContain('<html lang="de">');
});

test.each(['/terms', '/privacy', '/contact'])('%s names the operator, as text', async path => {
  const page = await textOf(path);
  expect(page).toContain('&lt;b&gt;&quot;Fans&quot; &amp; Co&lt;/b&gt;');
  expect(page).toContain('mailto:hello@sofajury.example');
});

test('the links that YouTube requires are there', async () => {
  expect(await textOf('/terms')).toContain('href="https://www.youtube.com/t/terms"');
  expect(await textOf('/privacy')).toContain('href="https://policies.google.com/privacy"');
});

test('both app-link files claim invitations for the app', async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toContain('application/json');
  expect(await apple.json()).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.sofajury'], components: [{ '/': '/join/*' }] }],
    },
  });
  expect(await (await get('/.well-known/assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.sofajury',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test('app-ads.txt names the publisher', async () => {
  expect(await textOf('/app-ads.txt')).toBe(
    'google.com, pub-1234567890123456, DIRECT, f08c47fec0942fa0\n',
  );
});

describe('the deletion page', () => {
  async function submit(fields) {
    const response = await fetch(`${server.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    return response.text();
  }

  test('tells only the owner of a mailbox whether it has an account', async () => {
    const [known, unknown] = [(await server.signIn()).email, uniqueEmail()];
    const pageFor = async email => (await submit({ email })).replaceAll(email, '');
    expect(await pageFor(known)).toBe(await pageFor(unknown));

    const code = server.mailbox.latestCode(unknown);
    expect(await submit({ email: unknown, code })).toContain('There is no account');
  });

  test('does not take a sign-in code, nor does its code sign in', async () => {
    const { email, get: call } = await server.signIn();
    await server.anonymous.post('/auth/code', { email, language: 'en' });
    expect(await submit({ email, code: server.mailbox.latestCode(email) })).toContain(
      'role="alert"',
    );
    expect((await call('/account')).status).toBe(200);

    server.clock.advance(30_000);
    await submit({ email });
    const code = server.mailbox.latestCode(email);
    const { body } = await server.anonymous.post('/auth/verify', { email, code, language: 'en' });
    expect(body.code).toBe('code_wrong');
  });

  test('keeps a mistyped address, as text', async () => {
    const page = await submit({ email: '"><i>anna' });
    expect(page).toContain('value="&quot;&gt;&lt;i&gt;anna"');
    expect(page).toContain('look like an e-mail address');
  });
});
