import { expect, test } from 'vitest';
import { localEnvironment } from '../../../dev/stack';
import { settingsFromEnvironment } from '../../../server/settings';

const complete = {
  ...localEnvironment(3000, 'smtp://127.0.0.1:2525'),
  DATABASE_URL: 'postgres://127.0.0.1/sofajury',
};
const read = (changes: object) => settingsFromEnvironment({ ...complete, ...changes });

test('names every missing setting at once, and takes a blank one as missing', () => {
  const required = [
    'DATABASE_URL',
    'PUBLIC_URL',
    'TRUST_PROXY',
    'SMTP_URL',
    'MAIL_FROM',
    'OPERATOR_NAME',
    'OPERATOR_ADDRESS',
    'OPERATOR_EMAIL',
  ];
  expect(() => settingsFromEnvironment({ OPERATOR_NAME: ' ' })).toThrow(
    required.map(name => `  ${name} is missing`).join('\n'),
  );
});

test.each([
  ['DATABASE_URL', 'postgres://anna:secret@127.0.0.1:5432/'],
  ['PUBLIC_URL', 'sofajury.example'],
  ['PUBLIC_URL', 'https://example.com/jury'],
  ['TRUST_PROXY', 'true'],
  ['PORT', 'eighty'],
  ['REDIS_URL', 'localhost:6379'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('says what is wrong with %s=%s', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name}: must`);
});

test('does not repeat a wrong value, which may hold a password', () => {
  expect(() => read({ SMTP_URL: 'http://user:hunter2@host' })).toThrow(/^(?!.*hunter2).*SMTP_URL/s);
});

test('takes settings as people type them', () => {
  expect(
    read({
      PUBLIC_URL: ' https://SofaJury.example/ ',
      TRUST_PROXY: 'loopback, 10.0.0.0/8',
      REDIS_URL: '',
    }),
  ).toMatchObject({
    publicUrl: 'https://sofajury.example',
    trustedProxies: ['loopback', '10.0.0.0/8'],
    redisUrl: undefined,
  });
});
