import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { dumpDatabase } from '../../support/databaseDump';
import { startTestServer, uniqueEmail, type TestServer } from '../../support/server';
import { createApiClient } from '../../support/serverClient';

let server: TestServer;
let phone;
let email;

beforeAll(async () => {
  server = await startTestServer({ contents: 'tables' });
  server.clock.pause();
});
afterAll(() => server.close());
beforeEach(() => {
  phone = createApiClient(server.url);
  email = uniqueEmail();
  server.mailbox.behave('accept');
});

const ask = (address = email) => phone.post('/auth/code', { email: address, language: 'en' });
const verify = (code, address = email) =>
  phone.post('/auth/verify', { email: address, code, language: 'fr' });
const otherThan = code => (code === '000000' ? '000001' : '000000');
const times = (count, action) => Promise.all(Array.from({ length: count }, () => action()));

async function newCode() {
  server.clock.advance(30 * SECOND_MS);
  expect((await ask()).status).toBe(200);
  return server.mailbox.latestCode(email);
}

describe('a code', () => {
  test('arrives by mail, signs in once and makes the account', async () => {
    const code = await newCode();
    expect(server.mailbox.messages[0].subject).toBe(`${code} is your Sofa Jury code`);

    const { body } = await verify(code);
    expect(body.profile).toMatchObject({ email, language: 'fr' });
    expect((await createApiClient(server.url, body.token).get('/account')).body).toEqual(
      body.profile,
    );
    expect((await verify(code)).body.code).toBe('code_expired');
  });

  test('sent ten times at once makes one session', async () => {
    const code = await newCode();
    const answers = await times(10, () => verify(code));
    expect(answers.filter(answer => answer.status === 200)).toHaveLength(1);
  });

  test('lasts ten minutes', async () => {
    const early = await newCode();
    server.clock.advance(10 * MINUTE_MS - 1);
    expect((await verify(early)).status).toBe(200);

    const late = await newCode();
    server.clock.advance(10 * MINUTE_MS);
    expect((await verify(late)).body.code).toBe('code_expired');
  });

  test('still works on the fifth try', async () => {
    const code = await newCode();
    await times(4, () => verify(otherThan(code)));
    expect((await verify(code)).status).toBe(200);
  });

  test('gets five tries, however many race', async () => {
    const code = await newCode();
    const answers = await times(20, () => verify(otherThan(code)));
    expect(answers.filter(answer => answer.body.code === 'code_wrong')).toHaveLength(5);
    expect((await verify(code)).body.code).toBe('code_expired');
  });

  test('is replaced by the next one', async () => {
    const first = await newCode();
    let second = await newCode();
    while (second === first) second = await newCode();
    expect((await verify(first)).body.code).toBe('code_wrong');
    expect((await verify(second)).status).toBe(200);
  });

  test('opens no other mailbox', async () => {
    expect((await verify(await newCode(), uniqueEmail())).body.code).toBe('code_expired');
  });

  test('may be pasted with spaces, for an address in any case', async () => {
    await ask(`  ${email.toUpperCase()} `);
    const code = server.mailbox.latestCode(email);
    const { body } = await verify(
      ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
      email.replace('f', 'F'),
    );
    expect(body.profile.email).toBe(email);
  });

  test('is not stored, and neither is the token', async () => {
    const code = await newCode();
    const beforeSignIn = await dumpDatabase(server.pool);
    expect(beforeSignIn).not.toMatch(new RegExp(`[(,"]${code}[),"]`));
    expect(beforeSignIn).not.toContain(Buffer.from(code).toString('hex'));
    expect(beforeSignIn).not.toContain(email);

    const { token } = (await verify(code)).body;
    const afterSignIn = await dumpDatabase(server.pool);
    expect(afterSignIn).toContain(email);
    expect(afterSignIn).not.toContain(token);
    expect(afterSignIn).not.toContain(Buffer.from(token).toString('hex'));
  });
});

test('the answers are the same with and without an account', async () => {
  async function answersFor(address) {
    const answers = [await verify('123456', address), await ask(address), await ask(address)];
    answers.push(await verify(otherThan(server.mailbox.latestCode(address)), address));
    return answers.map(({ status, body }) => ({ status, body }));
  }
  await server.signIn(email);
  expect(await answersFor(email)).toEqual(await answersFor(uniqueEmail()));
});

test.each(['', 'anna', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'sends nothing to %j',
  async address => {
    const sentBefore = server.mailbox.messages.length;
    expect((await ask(address)).body.code).toBe('invalid_request');
    expect(server.mailbox.messages).toHaveLength(sentBefore);
  },
);

test('a mail failure is reported, starts no wait and leaves the earlier code good', async () => {
  const code = await newCode();
  server.clock.advance(MINUTE_MS);
  server.mailbox.behave('refuse');

  expect(await ask()).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
  expect((await ask()).body.code).toBe('mail_failed');
  expect((await verify(code)).status).toBe(200);
});

describe('limits', () => {
  test('a resend waits for the countdown', async () => {
    expect((await ask()).body).toEqual({ resendAfterSeconds: 30 });
    server.clock.advance(18 * SECOND_MS);

    const tooSoon = await ask();
    expect(tooSoon.body).toEqual({ code: 'rate_limited', retryAfterSeconds: 12 });
    expect(tooSoon.headers.get('retry-after')).toBe('12');
    server.clock.advance(12 * SECOND_MS);
    expect((await ask()).status).toBe(200);
  });

  test('ten taps on Send make one mail', async () => {
    await times(10, ask);
    expect(server.mailbox.messages.filter(mail => mail.to === email)).toHaveLength(1);
  });

  test('a mailbox gets six codes an hour, from all networks together', async () => {
    for (let sent = 0; sent < 6; sent++) await newCode();
    server.clock.advance(MINUTE_MS);
    phone = createApiClient(server.url);

    const { body } = await ask();
    expect(body.code).toBe('rate_limited');
    server.clock.advance(body.retryAfterSeconds * SECOND_MS);
    expect((await ask()).status).toBe(200);
  });

  test('wrong guesses add up across resends and a restart', async () => {
    let code;
    for (const guesses of [4, 4, 4, 3]) {
      code = await newCode();
      await times(guesses, () => verify(otherThan(code)));
    }
    await server.restartServer();
    server.clock.advance(MINUTE_MS);

    expect((await verify(code)).body.code).toBe('rate_limited');
    expect((await ask()).body.code).toBe('rate_limited');
    server.clock.advance(HOUR_MS);
    expect((await verify(await newCode())).status).toBe(200);
  });

  test('fifty guests on one Wi-Fi all get in, each with a typo and a resend', async () => {
    const guests = Array.from({ length: 50 }, uniqueEmail);
    const { latestCode } = server.mailbox;
    await Promise.all(guests.map(guest => ask(guest)));
    await Promise.all(guests.map(guest => verify(otherThan(latestCode(guest)), guest)));
    server.clock.advance(30 * SECOND_MS);
    const resends = await Promise.all(guests.map(guest => ask(guest)));
    const signIns = await Promise.all(guests.map(guest => verify(latestCode(guest), guest)));

    expect([...resends, ...signIns].map(answer => answer.status)).toEqual(Array(100).fill(200));
  });

  test('one network can have 200 mails sent, and others are not held up', async () => {
    for (let batch = 0; batch < 5; batch++) await times(40, () => ask(uniqueEmail()));
    expect((await ask()).body.code).toBe('rate_limited');
    phone = createApiClient(server.url);
    expect((await ask()).status).toBe(200);
  });

  test('one network gets 400 guesses, and an IPv6 household is one network', async () => {
    let device = 0;
    const guess = () =>
      phone.request(
        'POST',
        '/auth/verify',
        { email: uniqueEmail(), code: '123456', language: 'en' },
        { 'x-forwarded-for': `2001:db8::${++device}` },
      );
    for (let batch = 0; batch < 19; batch++) await times(21, guess);

    expect((await guess()).body.code).toBe('code_expired');
    expect((await guess()).body.code).toBe('rate_limited');
  });
});

test('codes are cleared away after a day', async () => {
  await newCode();
  server.clock.advance(DAY_MS);
  await ask(uniqueEmail());
  await server.context.jobs.runDue();
  expect((await server.pool.query('SELECT FROM sign_in_codes')).rowCount).toBe(1);
});
