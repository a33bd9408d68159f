import { once } from 'node:events';
import { connect } from 'node:net';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../dev/freePort';
import { localEnvironment } from '../../../dev/stack';
import { createApp } from '../../../server/http/app';
import { settingsFromEnvironment } from '../../../server/settings';

/** Larger than the kernel's socket buffers. Three fit in the server's limit of 64 MB. */
const LARGE_BODY = 'x'.repeat(20 * 1024 * 1024);

let app;
let settings;
/** The server-side socket of each request that reached a handler. */
let handledSockets;

beforeEach(async () => {
  handledSockets = [];
  settings = settingsFromEnvironment({
    ...localEnvironment(await freePort(), 'smtp://unused.example'),
    DATABASE_URL: 'postgres://unused.example/unused',
  });
  app = createApp(settings);
  app.addHook('preHandler', async request => void handledSockets.push(request.socket));
  app.get('/small', async () => 'ok');
  app.get('/large', async () => LARGE_BODY);
  await app.listen({ host: settings.host, port: settings.port });
});
afterEach(() => {
  app.server.closeAllConnections();
  return app.close();
});

/** Writes `requestCount` requests for `path` to one connection and reads no response. */
function sendWithoutReading(path: string, requestCount = 1) {
  const socket = connect(settings.port, settings.host).pause();
  onTestFinished(() => void socket.destroy());
  // The server resets the connections that it closes.
  socket.on('error', () => {});
  socket.write(`GET ${path} HTTP/1.1\r\nHost: localhost\r\n\r\n`.repeat(requestCount));
}

test('a connection that pipelines 200 requests is closed with at most 4 handled', async () => {
  sendWithoutReading('/small', 200);

  const [serverSocket] = await once(app.server, 'connection');
  await expect.poll(() => serverSocket.destroyed).toBe(true);
  expect(handledSockets.length).toBeLessThanOrEqual(4);
});

test('sequential requests on keep-alive connections are not limited', async () => {
  for (let requestCount = 0; requestCount < 20; requestCount += 1) {
    const response = await fetch(`${settings.publicUrl}/small`);
    expect(await response.text()).toBe('ok');
  }
});

test('the oldest connection is closed when unread bodies exceed the limit', async () => {
  for (let connectionCount = 1; connectionCount <= 4; connectionCount += 1) {
    sendWithoutReading('/large');
    await expect.poll(() => handledSockets.length).toBe(connectionCount);
  }

  await expect
    .poll(() => handledSockets.map(socket => socket.destroyed))
    .toEqual([true, false, false, false]);
});

test('bodies that were read do not count towards the limit', async () => {
  sendWithoutReading('/large');
  await expect.poll(() => handledSockets.length).toBe(1);

  for (let requestCount = 0; requestCount < 4; requestCount += 1) {
    await (await fetch(`${settings.publicUrl}/large`)).arrayBuffer();
  }

  expect(handledSockets[0].destroyed).toBe(false);
});
