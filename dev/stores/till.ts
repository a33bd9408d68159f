import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { storeNameSchema } from '../../domain/purchases/schemas';
import { parseInput } from '../../server/http/input';
import type { Market } from './market';

const PRICE = '€3.99';

const shopperSchema = z.object({ store: storeNameSchema, shopper: z.string() });
const saleSchema = shopperSchema.extend({
  state: z.enum(['paid', 'pending']),
  accountHint: z.string().nullable(),
});

/** What the stand-in Billing calls, as StoreKit and Play Billing call their stores. */
export function addTill(app: FastifyInstance, market: Market): void {
  app.post('/till/product', () => ({ price: PRICE }));

  app.post('/till/list', ({ body }) => {
    const { store, shopper } = parseInput(shopperSchema, body);
    return market.heldBy(store, shopper);
  });

  app.post('/till/buy', async ({ body }) =>
    market.purchaseOf(await market.sell(parseInput(saleSchema, body))),
  );

  app.post('/till/finish', ({ body }) => {
    const order = market.orders.find(parseInput(z.object({ id: z.string() }), body).id);
    if (order) market.orders.change(order, { finished: true });
    return {};
  });
}
