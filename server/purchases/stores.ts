import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import attempt from 'lodash/attempt.js';
import * as z from 'zod';
import { APP_ID } from '../../domain/purchases/schemas';
import { systemClock } from '../clock';
import { readEnvironment, type Environment } from '../environment';
import { createAppleVerifier } from './apple';
import { REAL_APP_STORE } from './apple/connection';
import { createGoogleVerifier, type GoogleVerifier } from './google';
import type { Verifier } from './verifier';

/** The app stores that this server can verify purchases with. */
export interface Stores {
  apple?: Verifier;
  google?: GoogleVerifier;
}

const privateKeySchema = (type: 'ec' | 'rsa') =>
  z.string().refine(pem => attempt(() => createPrivateKey(pem).asymmetricKeyType) === type);

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: privateKeySchema('rsa'),
});

/** A setting that names a file. A wrong one stops the start, rather than the first purchase. */
function fileSchema<Contents>(expected: string, parse: (text: string) => Contents) {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must be the path of a readable ${expected}`);
      return z.NEVER;
    }
  });
}

const appleSchema = z.object({
  APPLE_APP_ID: z.string().regex(/^\d+$/, "must be the app's numeric Apple ID").transform(Number),
  APPLE_ISSUER_ID: z.guid('must be the Issuer ID shown above the In-App Purchase keys'),
  APPLE_KEY_ID: z.string().regex(/^[A-Z0-9]+$/, 'must be capital letters and digits'),
  APPLE_KEY_FILE: fileSchema('.p8 key', text => privateKeySchema('ec').parse(text)),
});

const googleSchema = z.object({
  GOOGLE_KEY_FILE: fileSchema('JSON key of a service account', text =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ),
  GOOGLE_PUSH_EMAIL: z.email("must be a service account's address").toLowerCase(),
  GOOGLE_PUSH_AUDIENCE: z.string(),
});

/** A store with none of its settings is closed. One with only some of them is a mistake. */
function readAllOrNone<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const isSet = Object.keys(schema.shape).some(name => environment[name]?.trim());
  return isSet ? readEnvironment(schema, environment) : undefined;
}

/** The real stores. No setting changes whom the server trusts or where it asks. */
export function storesFromEnvironment(environment: Environment): Stores {
  const apple = readAllOrNone(appleSchema, environment);
  const google = readAllOrNone(googleSchema, environment);
  const stores: Stores = {};

  if (apple) {
    const settings = {
      bundleId: APP_ID,
      appAppleId: apple.APPLE_APP_ID,
      issuerId: apple.APPLE_ISSUER_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_KEY_FILE,
    };
    stores.apple = createAppleVerifier(settings, REAL_APP_STORE);
  }
  if (google) {
    const settings = {
      packageName: APP_ID,
      clientEmail: google.GOOGLE_KEY_FILE.client_email,
      privateKey: google.GOOGLE_KEY_FILE.private_key,
      pushEmail: google.GOOGLE_PUSH_EMAIL,
      pushAudience: google.GOOGLE_PUSH_AUDIENCE,
    };
    stores.google = createGoogleVerifier(settings, fetch, systemClock);
  }
  return stores;
}
