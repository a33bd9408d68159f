import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runFolder } from '../../support/database';
import { startTestServer, type TestServer } from '../../support/server';

let server: TestServer;
const logLines = [];

beforeAll(async () => {
  const webDir = await mkdtemp(join(runFolder(), 'web-'));
  await mkdir(join(webDir, 'assets'));
  await writeFile(join(webDir, 'index.html'), 'the app');
  await writeFile(join(webDir, 'assets/app-1a2b.js'), 'the script');
  await writeFile(join(webDir, 'assets/app-1a2b.js.br'), brotliCompressSync('the script'));
  server = await startTestServer({
    contents: 'tables',
    webDir,
    logStream: { write: line => logLines.push(line) },
    environment: { LOG_LEVEL: 'debug', TRUST_PROXY: 'none', PUBLIC_URL: 'https://jury.example' },
  });
});
afterAll(() => server.close());

const get = (path, headers = {}) => fetch(server.url + path, { headers });

describe('the browser app', () => {
  test.each(['/', '/join/ABC234', '/contests/1974?from=a.b'])('opens at %s', async path => {
    const response = await get(path);
    expect([response.status, await response.text()]).toEqual([200, 'the app']);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  });

  test('has its scripts sent precompressed and cached for good', async () => {
    const response = await get('/assets/app-1a2b.js', { 'accept-encoding': 'br' });
    expect(await response.text()).toBe('the script');
    expect(response.headers.get('content-encoding')).toBe('br');
    expect(response.headers.get('vary')).toMatch(/accept-encoding/i);
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test.each(['/api/v1/nothing', '/api/v2/account', '/assets/old.js', '/favicon.ico'])(
    'is not the answer to %s',
    async path => {
      const response = await get(path);
      expect([response.status, await response.json()]).toEqual([404, { code: 'not_found' }]);
    },
  );
});

test.each(['/', '/join/ABC234', '/terms', '/api/v1/account'])(
  '%s has security headers',
  async path => {
    expect(Object.fromEntries((await get(path)).headers)).toMatchObject({
      'content-security-policy': expect.stringContaining(
        "script-src 'self' https://www.youtube.com;",
      ),
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'strict-origin',
    });
  },
);

test('without a trusted proxy, a forwarded address is not believed', async () => {
  async function remainingFor(address) {
    const { headers } = await get('/api/v1/account', { 'x-forwarded-for': address });
    return Number(headers.get('x-ratelimit-remaining'));
  }
  const first = await remainingFor('10.0.0.1');
  expect(await remainingFor('10.0.0.2')).toBe(first - 1);
});

test('logs are JSON, with no address, code or token even when things fail', async () => {
  const anna = await server.signIn('anna@example.com');
  await anna.get('/account?secret=QUERY');
  await get('/join/K7PQ2M');
  server.mailbox.behave('refuse');
  await anna.post('/auth/code', { email: 'ben@example.com', language: 'en' });
  const duplicate = await server.pool
    .query('INSERT INTO profiles (email) VALUES ($1)', [anna.email])
    .catch(error => error);
  server.context.log.error({ err: duplicate }, 'a duplicate');

  expect(logLines.map(line => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        req: { method: 'POST', route: '/api/v1/auth/verify' },
        status: 200,
      }),
      expect.objectContaining({ err: expect.objectContaining({ code: 'EENVELOPE' }) }),
    ]),
  );
  const code = server.mailbox.latestCode(anna.email);
  for (const secret of [
    '@example.com',
    anna.token,
    'QUERY',
    'K7PQ2M',
    new RegExp(`\\b${code}\\b`),
  ]) {
    expect(logLines.join('')).not.toMatch(secret);
  }
});
