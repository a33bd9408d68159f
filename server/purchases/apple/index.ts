import {
  Environment,
  NotificationTypeV2,
  Type,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import * as z from 'zod';
import { UNLOCK_PRODUCT_ID } from '../../../domain/purchases/schemas';
import { DAY_MS } from '../../../domain/time';
import { parseInput } from '../../http/input';
import {
  ignoreNotGenuine,
  NotGenuine,
  StoreFault,
  type History,
  type Notification,
  type VerifiedPurchase,
  type Verifier,
} from '../verifier';
import { AppleClient, throwAppleFault } from './client';
import type { AppleConnection, AppleSettings } from './connection';
import { createSignatures } from './signatures';

const GRANTING: string[] = [NotificationTypeV2.ONE_TIME_CHARGE, NotificationTypeV2.REFUND_REVERSED];
const REVOKING: string[] = [NotificationTypeV2.REFUND, NotificationTypeV2.REVOKE];

const notificationSchema = z.object({ signedPayload: z.string() });
const dateSchema = z.number().transform(ms => new Date(ms));

/** The library compares only the app and the environment, so the product is ours to check. */
const unlockSchema = z.object({
  productId: z.literal(UNLOCK_PRODUCT_ID),
  type: z.literal(Type.NON_CONSUMABLE),
  environment: z.enum(Environment),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: dateSchema,
  revocationDate: dateSchema.optional(),
  signedDate: dateSchema,
});

function unlockIn(transaction: Transaction) {
  const { data } = unlockSchema.safeParse(transaction);
  if (!data) return undefined;
  return {
    store: 'apple',
    key: `${data.environment}:${data.originalTransactionId}`,
    transactionId: data.transactionId,
    isTest: data.environment === Environment.SANDBOX,
    accountHint: data.appAccountToken ?? null,
    purchasedAt: data.purchaseDate,
    revokedAt: data.revocationDate ?? null,
    statedAt: data.signedDate,
    needsAcknowledging: false,
  } satisfies VerifiedPurchase;
}

export function createAppleVerifier(
  settings: AppleSettings,
  connection: AppleConnection,
): Verifier {
  const { openTransaction, openNotification } = createSignatures(settings, connection);
  const production = new AppleClient(settings, Environment.PRODUCTION, connection.transport);
  const sandbox = new AppleClient(settings, Environment.SANDBOX, connection.transport);

  async function verify(signedTransaction: string) {
    const shown = unlockIn(await openTransaction(signedTransaction));
    if (!shown) throw new NotGenuine('another product');

    // A transaction saved before a refund still has a good signature, so ask how it stands now.
    const { signedTransactionInfo = '' } = await (shown.isTest ? sandbox : production)
      .getTransactionInfo(shown.transactionId)
      .catch(throwAppleFault);
    const current = await openTransaction(signedTransactionInfo).then(unlockIn, ignoreNotGenuine);
    if (!current) throw new StoreFault("The App Store's own answer did not verify");
    return current;
  }

  async function readSigned(signedPayload: string): Promise<Notification> {
    const { notificationType: type = 'unknown', data } = await openNotification(signedPayload);
    const revokes = REVOKING.includes(type);
    if (!data?.signedTransactionInfo || !(revokes || GRANTING.includes(type))) return { type };

    // The outer signature says nothing about the transaction inside.
    const purchase = unlockIn(await openTransaction(data.signedTransactionInfo));
    if (!purchase) return { type };
    const revokedAt = revokes ? (purchase.revokedAt ?? purchase.statedAt) : null;
    return { type, purchase: { ...purchase, revokedAt } };
  }

  function history(name: string, client: AppleClient, reachMs: number): History {
    async function* read(from: Date, until: Date) {
      const period = { startDate: from.getTime(), endDate: until.getTime() };
      let pageToken: string | undefined;
      do {
        const page = await client
          .getNotificationHistory(pageToken ?? null, period)
          .catch(throwAppleFault);
        for (const { signedPayload = '' } of page.notificationHistory ?? []) {
          // One signed with a certificate that has since expired must not hold up the rest.
          const notification = await readSigned(signedPayload).catch(ignoreNotGenuine);
          if (notification?.purchase) yield notification.purchase;
        }
        pageToken = page.hasMore ? page.paginationToken : undefined;
      } while (pageToken);
    }
    return { name, reachMs, read };
  }

  return {
    verify,
    readNotification: body => readSigned(parseInput(notificationSchema, body).signedPayload),
    histories: [
      history('apple', production, 180 * DAY_MS),
      history('apple-sandbox', sandbox, 30 * DAY_MS),
    ],
  };
}
