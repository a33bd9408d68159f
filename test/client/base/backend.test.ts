import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import * as z from 'zod';
import { createBackend, isPassing } from '../../../src/api/backend';

const call = { method: 'GET', path: '/thing', answer: z.object({ n: z.number() }) };
const OFFLINE = { ok: false, failure: { code: 'offline' } };

/** A backend whose server answers with whatever `reply` gives: a status and a body, or nothing. */
async function start(reply) {
  const who = { token: 'first', userId: 'anna' };
  const http = createServer((request, response) => {
    const [status, body] = reply(request, who) ?? [];
    if (status) response.writeHead(status).end(body);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());

  const refused = vi.fn();
  const readClock = vi.fn();
  const request = createBackend(
    `http://127.0.0.1:${http.address().port}`,
    { token: () => who.token, userId: () => who.userId, refused },
    { startReading: () => readClock },
  );
  return { request, refused, readClock };
}

it('sends the token as a bearer header, unless the call is anonymous', async () => {
  const headers = [];
  const { request } = await start(({ headers: { authorization } }) => {
    headers.push(authorization);
    return [200, '{"n":1}'];
  });

  expect(await request(call)).toEqual({ ok: true, value: { n: 1 } });
  await request({ ...call, anonymous: true });
  expect(headers).toEqual(['Bearer first', undefined]);
});

it.each([200, 401, 403, 410, 502])("takes a Wi-Fi portal's %d for no answer", async status => {
  const { request, refused } = await start(() => [status, '<h1>Welcome to Hotel Wi-Fi</h1>']);

  expect(await request(call)).toEqual(OFFLINE);
  expect(refused).not.toHaveBeenCalled();
});

it('gives up on a server that says nothing', async () => {
  const { request } = await start(() => null);
  expect(await request({ ...call, timeoutMs: 50 })).toEqual(OFFLINE);
});

it.each([
  [401, 'unauthorized'],
  [403, 'banned'],
])('reports a %d as a refused token, and worth trying again', async (status, code) => {
  const { request, refused } = await start(() => [status, JSON.stringify({ code })]);

  expect(isPassing((await request(call)).failure)).toBe(true);
  expect(refused).toHaveBeenCalledWith({ code });
});

it("does not hold an old token's refusal against the new one", async () => {
  const { request, refused } = await start((_, who) => {
    who.token = 'second';
    return [401, '{"code":"unauthorized"}'];
  });

  await request(call);
  expect(refused).not.toHaveBeenCalled();
});

it("keeps one account's answer from the next", async () => {
  const { request } = await start((_, who) => {
    who.userId = 'ben';
    return [200, '{"n":1}'];
  });

  expect(await request(call)).toEqual({ ok: false, failure: { code: 'unauthorized' } });
});

it('reads the time from a sign-in, but not from an answer that may be cached', async () => {
  const { request, readClock } = await start(() => [200, '{"n":1}']);

  await request({ ...call, anonymous: true });
  expect(readClock).not.toHaveBeenCalled();
  await request({ ...call, anonymous: true, method: 'POST' });
  expect(readClock).toHaveBeenCalledOnce();
});
