import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { formatCaseName, ROUTE_CASES } from './cases';
import { createFixture, dumpStoredData } from './fixture';
import {
  expectClientError,
  expectNoServerError,
  generateFuzzValues,
  getInvalidValues,
  listFields,
} from './fuzzing';
import { buildRequest, sendRequest } from './requests';

const MALFORMED_URLS = [{ pathSuffix: '%' }, { pathSuffix: '%ED%A0%BC' }, { query: { a: '\0' } }];
const MALFORMED_PATH_PARAMETERS = ['a\0b', 'x'.repeat(3000)];
const MALFORMED_BODIES = [
  { rawBody: '{"a":' },
  { rawBody: Buffer.from([0xff, 0xfe, 0x7b, 0]) },
  { rawBody: '{"__proto__":{"unlocked":true}}' },
  { rawBody: '{"a\\u0000":1}' },
  { rawBody: '['.repeat(50_000) + ']'.repeat(50_000) },
  { rawBody: JSON.stringify('x'.repeat(2_000_000)) },
  { rawBody: '<a/>', headers: { 'content-type': 'application/xml' } },
];
const NON_OBJECT_BODIES = [undefined, null, 7, 'text', []].map(body => ({ body }));
const OVERSIZED_STRING = 'x'.repeat(100_000);

const PARSED_HEADER_NAMES = [
  'accept-encoding',
  'accept-language',
  'authorization',
  'content-encoding',
  'content-type',
  'if-none-match',
  'range',
  'x-forwarded-for',
];
const MALFORMED_HEADER_VALUES = ['', ';q=,:%', '::g', '__proto__'];

const MAX_REQUESTS_PER_MINUTE = 12_000;
const MAX_PREVIEW_IMAGES_PER_MINUTE = 120;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Returns overrides for the valid request, each of which makes it invalid. */
function listInvalidOverrides({ method, params, body }) {
  const invalidParams = listFields(params).flatMap(field =>
    MALFORMED_PATH_PARAMETERS.map(value => ({ params: field.replaceValue(value) })),
  );
  const invalidFields = listFields(body).flatMap(field =>
    [...getInvalidValues(field.validValue), OVERSIZED_STRING].map(value => ({
      body: field.replaceValue(value),
    })),
  );
  return [
    ...MALFORMED_URLS,
    ...invalidParams,
    ...(method === 'GET' ? [] : MALFORMED_BODIES),
    ...(body ? NON_OBJECT_BODIES : []),
    ...invalidFields,
  ];
}

for (const [seed, routeCase] of ROUTE_CASES.entries()) {
  describe(formatCaseName(routeCase), () => {
    let validRequest;
    beforeAll(async () => {
      validRequest = buildRequest(routeCase, await createFixture(server, routeCase));
    });
    const sendWithOverride = override => sendRequest(server, { ...validRequest, ...override });

    test('rejects invalid input with a code and stores nothing', async () => {
      const dataBefore = await dumpStoredData(server);
      for (const override of listInvalidOverrides(validRequest)) {
        expectClientError(await sendWithOverride(override), 'override', override);
      }
      expect(await dumpStoredData(server)).toBe(dataBefore);
    });

    test('returns no 5xx for fuzzed fields and headers', async () => {
      for (const part of ['params', 'query', 'body']) {
        for (const field of listFields(validRequest[part])) {
          for (const value of generateFuzzValues(seed)) {
            const outcome = await sendWithOverride({ [part]: field.replaceValue(value) });
            expectNoServerError(outcome, field.name, value);
          }
        }
      }
      for (const name of PARSED_HEADER_NAMES) {
        for (const value of MALFORMED_HEADER_VALUES) {
          expectNoServerError(await sendWithOverride({ headers: { [name]: value } }), name, value);
        }
      }
    });
  });
}

describe('after one IP address has used up its request limit', () => {
  const headers = { 'x-forwarded-for': '203.0.113.9' };
  let fixture;

  beforeAll(async () => {
    fixture = await createFixture(server, { isGroupClosed: true });
    // Freezes the rate-limit window, which a slow machine would otherwise outlast.
    vi.setSystemTime(Date.now());
    for (let requestCount = 0; requestCount < MAX_REQUESTS_PER_MINUTE; requestCount += 1) {
      await server.app.inject({ url: '/health', headers });
    }
  });
  afterAll(() => void vi.useRealTimers());

  test('every route under that limit rejects the address', async () => {
    for (const routeCase of ROUTE_CASES.filter(({ hasOwnRateLimit }) => !hasOwnRateLimit)) {
      const outcome = await sendRequest(server, { ...buildRequest(routeCase, fixture), headers });
      expect(outcome, routeCase.route).toBe('rate_limited');
    }
  });

  test('another address is served', async () => {
    expect((await fixture.users.host.get('/account')).status).toBe(200);
  });
});

test('a flood of preview image requests is rate-limited', async () => {
  const request = {
    url: '/results/unknown/preview.png',
    headers: { 'x-forwarded-for': '203.0.113.10' },
  };
  for (let requestCount = 0; requestCount < MAX_PREVIEW_IMAGES_PER_MINUTE; requestCount += 1) {
    await server.app.inject(request);
  }

  expect((await server.app.inject(request)).json().code).toBe('rate_limited');
});
