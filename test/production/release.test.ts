import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../dev/freePort';
import { signIn } from '../../dev/login';
import { startMailbox } from '../../dev/mailbox';
import { localEnvironment } from '../../dev/stack';
import { startLocalWikimedia } from '../../dev/wikimedia';
import { startLocalYouTube } from '../../dev/youtube';
import { launchOptions } from '../e2e/support/chromium';
import { watchPageErrors } from '../e2e/support/pageErrors';
import { connect, enter, newGroup } from '../server/groups/support';
import { NEXT_CONTEST, writePack } from '../support/catalogue';
import { createTestDatabase } from '../support/database';
import { uniqueEmail } from '../support/server';
import { createApiClient } from '../support/serverClient';
import { startServerProcess } from '../support/serverProcess';
import { findPhotoUrl, writePhotoPack } from './photos';
import { installRelease } from './release';

let release;
let mailbox;
let environment;
let server;
let url;

beforeAll(async () => {
  release = await installRelease();
  mailbox = await startMailbox();
  environment = {
    ...localEnvironment(await freePort(), mailbox.smtpUrl),
    DATABASE_URL: (await createTestDatabase('nothing')).url,
  };
  url = environment.PUBLIC_URL;
  await runScript('import', 'data/catalogue');
  server = await startServerProcess(environment, release.directory);
});

afterAll(async () => {
  await server?.stop('SIGKILL');
  await mailbox?.close();
});

function runScript(scriptName: string, ...args: string[]) {
  return release.runNpm(['run', scriptName, '--', ...args], environment);
}

async function signInNewUser() {
  const email = uniqueEmail();
  const { token } = await signIn(url, email, () => mailbox.latestCode(email));
  return { ...createApiClient(url, token), token, email };
}

test('the release has neither dev/ nor development dependencies', () => {
  const paths = ['dev', 'node_modules/vite', 'node_modules/smtp-server', 'node_modules/fastify'];
  const existingPaths = paths.filter(path => existsSync(join(release.directory, path)));
  expect(existingPaths).toEqual(['node_modules/fastify']);
});

test('npm start names a missing setting without a stack trace', async () => {
  const { stderr } = await release
    .runNpm(['start'], { ...environment, SMTP_URL: '' })
    .catch(error => error);

  expect(stderr).toContain('SMTP_URL is missing');
  expect(stderr).not.toMatch(/^\s+at /m);
});

test.each(['/health', '/health/ready', '/privacy', '/pages/page.css'])(
  'GET %s returns 200',
  async path => {
    expect((await fetch(url + path)).status).toBe(200);
  },
);

test('the browser app runs without errors under the Content-Security-Policy', async () => {
  const browser = await chromium.launch(launchOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const pageErrors = watchPageErrors();
  pageErrors.watch(page.context());

  const response = await page.goto(`${url}/contests/1974`);
  await page.getByText('Waterloo').filter({ visible: true }).first().waitFor();

  expect(response.headers()).toHaveProperty('content-security-policy');
  expect(pageErrors.unexpected()).toEqual([]);
});

test("the browser app's entry script is served with Brotli", async () => {
  const html = await (await fetch(url)).text();
  const [scriptPath] = html.match(/\/assets\/[^"]+\.js/);

  const response = await fetch(url + scriptPath, { headers: { 'accept-encoding': 'br' } });

  expect(response.headers.get('content-encoding')).toBe('br');
});

test('a score sent over the socket is broadcast', async () => {
  const host = await signInNewUser();
  const { group } = (await host.post('/groups', newGroup())).body;
  const client = await enter({ url }, host, group);

  await client.score('SE', 12);

  await expect.poll(client.cells).toEqual({ '1/SE': 12 });
});

test('npm run moderate bans a connected user', async () => {
  const user = await signInNewUser();
  const { socket } = await connect({ url }, user);

  await runScript('moderate', 'ban', user.email);

  await expect.poll(() => socket.connected).toBe(false);
  expect((await user.get('/account')).body.code).toBe('banned');
});

test('npm run import publishes a photo without a restart', async () => {
  await runScript('import', await writePhotoPack());

  await expect.poll(() => findPhotoUrl(url)).toBeDefined();
  const response = await fetch(await findPhotoUrl(url));
  expect(response.headers.get('content-type')).toBe('image/webp');
});

test("npm run import:videos reads the channel's uploads", async () => {
  const youTube = await startLocalYouTube([{ id: 'abcdefghijk', title: 'A trailer' }]);
  onTestFinished(youTube.close);

  const { stdout } = await release.runNpm(['run', 'import:videos'], {
    ...environment,
    YOUTUBE_API_URL: youTube.apiUrl,
    YOUTUBE_API_KEY: youTube.apiKey,
  });

  expect(stdout).toContain('Matched 0 of 1 upload');
});

test('npm run import:photos looks up the venue', async () => {
  const wikimedia = await startLocalWikimedia({ articles: {}, redirects: {}, files: {} });
  onTestFinished(wikimedia.close);
  // The command throttles its requests, so this catalogue has only one contest.
  const photoEnvironment = {
    ...environment,
    DATABASE_URL: (await createTestDatabase('nothing')).url,
    WIKIPEDIA_API_URL: wikimedia.apiUrl,
  };
  const packDirectory = await writePack({
    ...NEXT_CONTEST,
    'nations.csv': readFileSync('data/catalogue/nations.csv'),
  });
  await release.runNpm(['run', 'import', '--', packDirectory], photoEnvironment);

  const { stdout } = await release.runNpm(['run', 'import:photos'], photoEnvironment);

  expect(stdout).toContain('2099 Aurora Hall: skipped');
});

test('every line of output from start to shutdown is a JSON log record', async () => {
  const port = await freePort();
  const secondServer = await startServerProcess(
    { ...environment, PORT: String(port) },
    release.directory,
  );
  onTestFinished(async () => void (await secondServer.stop('SIGKILL')));
  await fetch(`http://127.0.0.1:${port}/api/v1/account`);

  await secondServer.stop('SIGTERM');

  for (const line of secondServer.getOutput().trim().split('\n')) {
    expect(JSON.parse(line)).toHaveProperty('msg');
  }
});
