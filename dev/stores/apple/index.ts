import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { APP_ID } from '../../../domain/purchases/schemas';
import { DAY_MS } from '../../../domain/time';
import type { AppleSettings } from '../../../server/purchases/apple/connection';
import type { Order } from '../orders';
import { deliver, pageOf, type StoreParts } from '../parts';
import { createChain } from './chain';

const HOSTS = [
  { host: 'api.storekit.apple.com', environment: 'Production', historyMs: 180 * DAY_MS },
  { host: 'api.storekit-sandbox.apple.com', environment: 'Sandbox', historyMs: 30 * DAY_MS },
];
const TRANSACTION_NOT_FOUND = 4040010;
const START_DATE_TOO_FAR_IN_PAST = 4000012;

interface HistoryCall {
  Body: { startDate: number; endDate: number };
  Querystring: { paginationToken?: string };
}

const environmentOf = ({ kind }: Order) => (kind === 'test' ? 'Sandbox' : 'Production');

/** Signs transactions and notifications as Apple does, and answers the App Store Server API. */
export async function createLocalAppStore(parts: StoreParts) {
  const { clock, orders, faults } = parts;
  const chain = await createChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const settings: AppleSettings = {
    bundleId: APP_ID,
    appAppleId: 1234567890,
    issuerId: randomUUID(),
    keyId: 'LOCALKEY01',
    privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  const sent: { environment: string; sentAt: number; signedPayload: string }[] = [];
  let lastSignedDate = 0;

  /** No two share a date, even while a test's clock stands still. */
  const nextSignedDate = () =>
    (lastSignedDate = Math.max(clock.now().getTime(), lastSignedDate + 1));

  function transactionOf(order: Order) {
    return {
      transactionId: order.id,
      originalTransactionId: order.id,
      bundleId: APP_ID,
      productId: order.productId,
      type: 'Non-Consumable',
      environment: environmentOf(order),
      inAppOwnershipType: order.kind === 'family' ? 'FAMILY_SHARED' : 'PURCHASED',
      appAccountToken: order.accountHint ?? undefined,
      purchaseDate: order.placedAt,
      revocationDate: order.state === 'refunded' ? order.changedAt : undefined,
      signedDate: nextSignedDate(),
    };
  }

  const signTransaction = (order: Order) => chain.sign(transactionOf(order));

  async function notificationOf(notificationType: string, order: Order) {
    const data = {
      bundleId: APP_ID,
      appAppleId: order.kind === 'test' ? undefined : settings.appAppleId,
      environment: environmentOf(order),
      signedTransactionInfo: await signTransaction(order),
    };
    const signedDate = nextSignedDate();
    return { notificationType, notificationUUID: randomUUID(), version: '2.0', signedDate, data };
  }

  async function notify(notificationType: string, order: Order) {
    const signedPayload = await chain.sign(await notificationOf(notificationType, order));
    sent.push({ environment: environmentOf(order), sentAt: clock.now().getTime(), signedPayload });
    return deliver(parts, 'apple', { signedPayload });
  }

  function addApi(app: FastifyInstance) {
    app.addHook('onRequest', async ({ headers: { authorization = '' } }, reply) => {
      const claims = { issuer: settings.issuerId, audience: 'appstoreconnect-v1' };
      const bearer = authorization.replace('Bearer ', '');
      const caller = await jwtVerify(bearer, apiKey.publicKey, claims).catch(() => undefined);
      if (!caller || faults.badCredentials) return reply.status(401).send('Unauthenticated');
    });

    for (const { host, environment, historyMs } of HOSTS) {
      app.get<{ Params: { id: string } }>(
        `/${host}/inApps/v1/transactions/:id`,
        async (call, reply) => {
          const order = orders.find(call.params.id);
          return order && environmentOf(order) === environment
            ? { signedTransactionInfo: await signTransaction(order) }
            : reply.status(404).send({ errorCode: TRANSACTION_NOT_FOUND });
        },
      );

      app.post<HistoryCall>(`/${host}/inApps/v1/notifications/history`, async (call, reply) => {
        const { startDate, endDate } = call.body;
        if (startDate < clock.now().getTime() - historyMs) {
          return reply.status(400).send({ errorCode: START_DATE_TOO_FAR_IN_PAST });
        }
        const inPeriod = sent
          .filter(each => each.environment === environment)
          .filter(({ sentAt }) => sentAt >= startDate && sentAt <= endDate)
          .map(({ signedPayload }) => ({ signedPayload }));
        const { items, nextToken } = pageOf(inPeriod, call.query.paginationToken);
        return { notificationHistory: items, hasMore: !!nextToken, paginationToken: nextToken };
      });
    }
  }

  return { settings, chain, transactionOf, signTransaction, notificationOf, notify, addApi };
}
