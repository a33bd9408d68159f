import * as z from 'zod';
import {
  checkoutSchema,
  claimSchema,
  storeNameSchema,
  verdictSchema,
  type StoreName,
  type Verdict,
} from '../../domain/purchases/schemas';
import { Refusal, type RefusalCode } from '../../domain/refusals';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Limit } from '../cluster/limiter';
import type { Feature, ServerContext } from '../context';
import { networkOf } from '../http/network';
import { acknowledge, retryAcknowledgements } from './acknowledgements';
import { readAccountHint, recordPurchase, type Claimant } from './ledger';
import { sweep } from './sweep';
import { NotGenuine, StoreFault, type VerifiedPurchase, type Verifier } from './verifier';

/** Each proof costs a call from the store's quota, and showing one needs no account. */
const PROOFS_PER_NETWORK: Limit = { name: 'purchase-proofs', max: 120, windowMs: MINUTE_MS };

export function purchasesFeature(context: ServerContext): Feature {
  const { pool, stores, sessions, limiter, jobs, log } = context;
  const openStores = storeNameSchema.options.filter(store => stores[store]);

  jobs.every('acknowledge-purchases', 30 * SECOND_MS, () => retryAcknowledgements(context));
  for (const history of openStores.flatMap(store => stores[store]?.histories ?? [])) {
    jobs.every(`sweep-${history.name}`, DAY_MS, () => sweep(context, history));
  }

  async function askStore<Answer>(
    store: StoreName,
    ifNotGenuine: RefusalCode,
    ask: (verifier: Verifier) => Promise<Answer>,
  ): Promise<Answer> {
    const verifier = stores[store];
    if (!verifier) throw new Refusal('purchases_unavailable');
    try {
      return await ask(verifier);
    } catch (error) {
      if (error instanceof NotGenuine) {
        log.warn({ store, reason: error.message }, 'refused a proof or notification');
        throw new Refusal(ifNotGenuine);
      }
      if (!(error instanceof StoreFault)) throw error;
      log.error({ store, reason: error.message }, 'a store cannot verify purchases');
      throw new Refusal('purchases_unavailable');
    }
  }

  async function accept(purchase: VerifiedPurchase, claimant?: Claimant) {
    const verdict = await recordPurchase(pool, purchase, claimant);
    if (purchase.needsAcknowledging) await acknowledge(context, purchase.key);
    return verdict;
  }

  return {
    api(app) {
      app.get(
        '/purchases/checkout',
        { schema: { response: { 200: checkoutSchema } } },
        async request => {
          const session = await sessions.optional(request);
          const accountHint = session ? await readAccountHint(pool, session.userId) : null;
          return { stores: openStores, accountHint };
        },
      );

      app.post(
        '/purchases/verify',
        { schema: { body: claimSchema, response: { 200: verdictSchema } } },
        async (request): Promise<Verdict> => {
          await limiter.take(PROOFS_PER_NETWORK, networkOf(request));
          const session = await sessions.optional(request);
          const { store, token, move } = request.body;
          const purchase = await askStore(store, 'purchase_invalid', each => each.verify(token));
          if (purchase === 'pending') return { state: 'pending', owner: 'nobody' };
          return accept(purchase, session && { userId: session.userId, move });
        },
      );

      app.post(
        '/purchases/notifications/:store',
        { schema: { params: z.object({ store: storeNameSchema }) } },
        async ({ params: { store }, body, headers }) => {
          const { type, purchase } = await askStore(store, 'unauthorized', each =>
            each.readNotification(body, headers.authorization),
          );
          if (purchase) await accept(purchase);
          log.info({ store, type }, 'store notification');
          return {};
        },
      );
    },
  };
}
