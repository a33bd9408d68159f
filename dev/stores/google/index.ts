import { generateKeyPair, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import type { FastifyInstance } from 'fastify';
import { SignJWT } from 'jose';
import once from 'lodash/once.js';
import { APP_ID } from '../../../domain/purchases/schemas';
import type { GoogleSettings } from '../../../server/purchases/google/connection';
import type { Order } from '../orders';
import { deliver, type StoreParts } from '../parts';
import { addPlayApi, orderIdOf } from './api';

const KEY_ID = 'local';
const [BOUGHT, ABANDONED] = [1, 2];
const ONE_TIME_PRODUCT = 2;
const FULL_REFUND = 1;

/** An RSA key is slow to make, so one serves the whole process, as Google's and the server's. */
const makeKeys = once(() => promisify(generateKeyPair)('rsa', { modulusLength: 2048 }));

function eventOf(order: Order) {
  const { token: purchaseToken, state } = order;
  if (state === 'refunded') {
    const refund = { productType: ONE_TIME_PRODUCT, refundType: FULL_REFUND };
    return { voidedPurchaseNotification: { purchaseToken, orderId: orderIdOf(order), ...refund } };
  }
  const notificationType = state === 'abandoned' ? ABANDONED : BOUGHT;
  return { oneTimeProductNotification: { purchaseToken, sku: order.productId, notificationType } };
}

/** Google Play's server side: its API, and the notifications that Pub/Sub pushes. */
export async function createLocalPlay(parts: StoreParts) {
  const { publicKey, privateKey } = await makeKeys();
  const settings: GoogleSettings = {
    packageName: APP_ID,
    clientEmail: 'purchases@sofajury.example',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    pushEmail: 'push@sofajury.example',
    pushAudience: 'sofajury-purchases',
  };

  /** `claims` are laid over those of a genuine push. */
  async function push(event: object, claims = {}) {
    const idToken = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: settings.pushAudience,
      email: settings.pushEmail,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);
    const eventTimeMillis = String(parts.clock.now().getTime());
    const json = JSON.stringify({ version: '1.0', packageName: APP_ID, eventTimeMillis, ...event });
    const message = { messageId: randomUUID(), data: Buffer.from(json).toString('base64') };
    return deliver(parts, 'google', { message }, { authorization: `Bearer ${idToken}` });
  }

  function addApi(app: FastifyInstance) {
    addPlayApi(app, parts, publicKey);
    app.get('/www.googleapis.com/oauth2/v1/certs', () => ({
      [KEY_ID]: publicKey.export({ type: 'spki', format: 'pem' }),
    }));
  }

  return { settings, push, notify: (order: Order) => push(eventOf(order)), addApi };
}
