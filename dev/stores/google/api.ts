import { randomUUID, type KeyObject } from 'node:crypto';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { jwtVerify } from 'jose';
import { APP_ID } from '../../../domain/purchases/schemas';
import { DAY_MS } from '../../../domain/time';
import type { Order } from '../orders';
import { pageOf, type StoreParts } from '../parts';

const PURCHASES = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}/purchases`;
const VOIDED_HISTORY_MS = 30 * DAY_MS;

/** A refunded purchase still reads as bought, so that the server cannot lean on this call for refunds. */
const PURCHASE_STATES = {
  pending: 'PENDING',
  paid: 'PURCHASED',
  abandoned: 'CANCELLED',
  refunded: 'PURCHASED',
};

interface VoidedCall {
  Querystring: { startTime: string; endTime: string; token?: string };
}

export const orderIdOf = ({ id, kind }: Order) => (kind === 'promo' ? undefined : `GPA.${id}`);

function refuse(reply: FastifyReply, code: number, reason: string) {
  return reply.status(code).send({ error: { code, message: reason, errors: [{ reason }] } });
}

function purchaseOf(order: Order) {
  const acknowledgement = order.acknowledged || order.finished ? 'ACKNOWLEDGED' : 'PENDING';
  return {
    kind: 'androidpublisher#productPurchaseV2',
    orderId: orderIdOf(order),
    productLineItem: [{ productId: order.productId }],
    purchaseStateContext: { purchaseState: PURCHASE_STATES[order.state] },
    purchaseCompletionTime: new Date(order.placedAt).toISOString(),
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    obfuscatedExternalAccountId: order.accountHint ?? undefined,
    testPurchaseContext: order.kind === 'test' ? { fopType: 'TEST' } : undefined,
  };
}

/** Google's token exchange, and the calls of the Android Publisher API that the server makes. */
export function addPlayApi(app: FastifyInstance, parts: StoreParts, serviceAccountKey: KeyObject) {
  const { clock, orders, faults } = parts;
  const accessToken = randomUUID();

  app.post<{ Body: { assertion: string } }>('/oauth2.googleapis.com/token', async (call, reply) => {
    const caller = await jwtVerify(call.body.assertion, serviceAccountKey).catch(() => undefined);
    if (!caller || faults.badCredentials) return reply.status(400).send({ error: 'invalid_grant' });
    return { access_token: accessToken, expires_in: 3600, token_type: 'Bearer' };
  });

  app.addHook('onRequest', async ({ url, headers }, reply) => {
    const isKnown = headers.authorization === `Bearer ${accessToken}` && !faults.badCredentials;
    if (url.startsWith(PURCHASES) && !isKnown) return refuse(reply, 401, 'permissionDenied');
  });

  app.get<{ Params: { '*': string } }>(`${PURCHASES}/productsv2/tokens/*`, async (call, reply) => {
    const order = orders.find(call.params['*']);
    return order?.store === 'google' ? purchaseOf(order) : refuse(reply, 400, 'invalid');
  });

  app.post<{ Params: { '*': string } }>(
    `${PURCHASES}/products/:id/tokens/*`,
    async (call, reply) => {
      const order = orders.find(call.params['*'].replace(/:acknowledge$/, ''));
      if (faults.failedAcknowledgements) return refuse(reply, 409, 'concurrentUpdate');
      if (order?.state !== 'paid') return refuse(reply, 400, 'invalidPurchaseState');
      orders.change(order, { acknowledged: true });
      return reply.status(204).send();
    },
  );

  app.get<VoidedCall>(`${PURCHASES}/voidedpurchases`, async ({ query }, reply) => {
    const [start, end] = [Number(query.startTime), Number(query.endTime)];
    const now = clock.now().getTime();
    if (start < now - VOIDED_HISTORY_MS || end > now) return refuse(reply, 400, 'invalid');
    const voided = orders.all
      .filter(({ store, state }) => store === 'google' && state === 'refunded')
      .filter(({ changedAt }) => changedAt >= start && changedAt <= end)
      .map(order => ({ purchaseToken: order.token, orderId: orderIdOf(order) }));
    const { items, nextToken } = pageOf(voided, query.token);
    if (items.length === 0) return {};
    return { voidedPurchases: items, tokenPagination: nextToken && { nextPageToken: nextToken } };
  });
}
