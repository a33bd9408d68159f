import { OAuth2Client } from 'google-auth-library';
import attempt from 'lodash/attempt.js';
import * as z from 'zod';
import { parseInput } from '../../http/input';
import { NotGenuine, type Transport } from '../verifier';
import { clientOptions, type GoogleSettings } from './connection';
import { throwGoogleFault } from './faults';

const envelopeSchema = z.object({ message: z.object({ data: z.string().default('') }) });

const messageSchema = z.object({
  packageName: z.string(),
  oneTimeProductNotification: z.object({ purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z
    .object({ purchaseToken: z.string(), orderId: z.string().optional() })
    .optional(),
  testNotification: z.object({}).optional(),
});

/** Reads what Pub/Sub pushes. It gives nothing for a genuine message that is not about this app. */
export function createPushReader(settings: GoogleSettings, transport: Transport) {
  const client = new OAuth2Client(clientOptions(transport));

  async function authenticate(authorization = '') {
    const idToken = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    if (!idToken) throw new NotGenuine('no token');

    // These are the two steps of `verifyIdToken`, apart so that an outage is not taken for a forgery.
    const { certs } = await client.getFederatedSignonCertsAsync().catch(throwGoogleFault);
    const ticket = await client
      .verifySignedJwtWithCertsAsync(idToken, certs, settings.pushAudience, client.issuers)
      .catch(() => undefined);
    const sender = ticket?.getPayload();
    if (!sender) throw new NotGenuine('bad signature, audience or expiry');
    // Anybody can have Google sign a token for our audience.
    if (sender.email !== settings.pushEmail || !sender.email_verified) {
      throw new NotGenuine('another sender');
    }
  }

  return async function readPush(body: unknown, authorization?: string) {
    await authenticate(authorization);
    const json = Buffer.from(parseInput(envelopeSchema, body).message.data, 'base64').toString();
    const { data: message } = messageSchema.safeParse(attempt((): unknown => JSON.parse(json)));
    return message?.packageName === settings.packageName ? message : undefined;
  };
}
