import { androidpublisher } from '@googleapis/androidpublisher';
import { JWT } from 'google-auth-library';
import { UNLOCK_PRODUCT_ID } from '../../../domain/purchases/schemas';
import { DAY_MS } from '../../../domain/time';
import type { Clock } from '../../clock';
import {
  ignoreNotGenuine,
  NotGenuine,
  StoreFault,
  type Notification,
  type Transport,
  type VerifiedPurchase,
  type Verifier,
} from '../verifier';
import { clientOptions, type GoogleSettings } from './connection';
import { throwGoogleFault, throwLookUpFault } from './faults';
import { createPushReader } from './push';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A token becomes part of a path, where one such as ".." would change the call. */
const TOKEN_PATTERN = /^[\w-][\w.:=-]{0,1999}$/;

export interface GoogleVerifier extends Verifier {
  /** Google refunds a purchase that has not been acknowledged within three days. */
  acknowledge(token: string): Promise<void>;
}

export function createGoogleVerifier(
  settings: GoogleSettings,
  transport: Transport,
  clock: Clock,
): GoogleVerifier {
  const { packageName, clientEmail: email, privateKey: key } = settings;
  // A JWT client uses the key that it is given, and never looks for default credentials.
  const auth = new JWT({ email, key, scopes: SCOPE, ...clientOptions(transport) });
  const { purchases } = androidpublisher({ version: 'v3', auth });
  const readPush = createPushReader(settings, transport);

  function voided(token: string, orderId?: string | null): VerifiedPurchase {
    const now = clock.now();
    return {
      store: 'google',
      key: token,
      transactionId: orderId ?? null,
      isTest: false,
      accountHint: null,
      purchasedAt: null,
      revokedAt: now,
      statedAt: now,
      needsAcknowledging: false,
    };
  }

  async function verify(token: string): Promise<VerifiedPurchase | 'pending'> {
    if (!TOKEN_PATTERN.test(token)) throw new NotGenuine('not a purchase token');
    const { data } = await purchases.productsv2
      .getproductpurchasev2({ packageName, token })
      .catch(throwLookUpFault);

    const state = data.purchaseStateContext?.purchaseState;
    if (state !== 'PURCHASED' && state !== 'PENDING' && state !== 'CANCELLED') {
      throw new StoreFault(`Google gave the unknown purchase state ${state}`);
    }
    if (!data.productLineItem?.some(item => item.productId === UNLOCK_PRODUCT_ID)) {
      throw new NotGenuine('another product');
    }
    if (state === 'PENDING') return 'pending';

    const isTest = Boolean(data.testPurchaseContext);
    if (state === 'CANCELLED') return { ...voided(token, data.orderId), isTest };
    return {
      store: 'google',
      key: token,
      transactionId: data.orderId ?? null,
      isTest,
      accountHint: data.obfuscatedExternalAccountId ?? null,
      purchasedAt: data.purchaseCompletionTime ? new Date(data.purchaseCompletionTime) : null,
      revokedAt: null,
      statedAt: clock.now(),
      needsAcknowledging: data.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    };
  }

  async function readNotification(body: unknown, authorization?: string): Promise<Notification> {
    const message = await readPush(body, authorization);
    if (message?.voidedPurchaseNotification) {
      const { purchaseToken, orderId } = message.voidedPurchaseNotification;
      return { type: 'voided', purchase: voided(purchaseToken, orderId) };
    }
    if (message?.oneTimeProductNotification) {
      // It says only that something changed.
      const { purchaseToken } = message.oneTimeProductNotification;
      const purchase = await verify(purchaseToken).catch(ignoreNotGenuine);
      return { type: 'one-time', purchase: purchase === 'pending' ? undefined : purchase };
    }
    return { type: message?.testNotification ? 'test' : 'other' };
  }

  async function* readVoided(from: Date, until: Date) {
    const period = { startTime: String(from.getTime()), endTime: String(until.getTime()) };
    let token: string | undefined;
    do {
      const { data } = await purchases.voidedpurchases
        .list({ packageName, ...period, token })
        .catch(throwGoogleFault);
      for (const { purchaseToken, orderId } of data.voidedPurchases ?? []) {
        if (purchaseToken) yield voided(purchaseToken, orderId);
      }
      token = data.tokenPagination?.nextPageToken ?? undefined;
    } while (token);
  }

  return {
    verify,
    readNotification,
    histories: [{ name: 'google', reachMs: 30 * DAY_MS, read: readVoided }],
    async acknowledge(token) {
      await purchases.products
        .acknowledge({ packageName, productId: UNLOCK_PRODUCT_ID, token, requestBody: {} })
        .catch(throwGoogleFault);
    },
  };
}
