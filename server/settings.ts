import { resolve } from 'node:path';
import * as z from 'zod';
import { readEnvironment, type Environment } from './environment';

export const portSchema = z.coerce.number('must be a port number').int().min(1).max(65535);

export const commaSeparated = z
  .string()
  .transform(list => list.split(',').map(item => item.trim()));

const proxySchema = z.union(
  [z.enum(['none', 'loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be "none", "loopback", "uniquelocal", or the addresses or ranges of your proxies',
);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints, as AB:CD:...');

const databaseUrlSchema = z
  .string()
  .regex(
    /^postgres(ql)?:\/\/[^/]*\/[^?]/,
    'must look like postgres://user:password@host:5432/database',
  );

/** All that the operator's commands need. The defaults are those of a developer's computer. */
export const storageSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://postgres@127.0.0.1:5432/sofajury'),
  MEDIA_DIR: z
    .string()
    .default('media')
    .transform(folder => resolve(folder)),
});

const serverSchema = storageSchema.extend({
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://sofajury.example', abort: true })
    .refine(url => new URL(url).pathname === '/', 'must not have a path')
    .transform(url => new URL(url).origin),
  TRUST_PROXY: commaSeparated.pipe(z.array(proxySchema)),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' }),
  MAIL_FROM: z.email('must be an e-mail address'),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must look like redis://host:6379' }).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaSeparated.pipe(z.array(fingerprintSchema)).default([]),
  ADMOB_PUBLISHER_ID: z
    .string()
    .regex(/^pub-\d{16}$/, 'must look like pub-0000000000000000')
    .optional(),
});

export function settingsFromEnvironment(environment: Environment) {
  const values = readEnvironment(serverSchema, environment);
  return {
    host: values.HOST,
    port: values.PORT,
    /** The origin that users reach, with no trailing slash. */
    publicUrl: values.PUBLIC_URL,
    trustedProxies: values.TRUST_PROXY.filter(proxy => proxy !== 'none'),
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    redisUrl: values.REDIS_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mediaDir: values.MEDIA_DIR,
    logLevel: values.LOG_LEVEL,
    operator: {
      name: values.OPERATOR_NAME,
      address: values.OPERATOR_ADDRESS,
      email: values.OPERATOR_EMAIL,
    },
    appleTeamId: values.APPLE_TEAM_ID,
    androidCertFingerprints: values.ANDROID_CERT_FINGERPRINTS,
    admobPublisherId: values.ADMOB_PUBLISHER_ID,
  };
}

export type Settings = ReturnType<typeof settingsFromEnvironment>;
