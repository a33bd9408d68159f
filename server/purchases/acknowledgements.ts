import { SECOND_MS } from '../../domain/time';
import type { ServerContext } from '../context';
import { recordPurchase } from './ledger';
import { ignoreNotGenuine } from './verifier';

/** The wait grows by a minute with each try, up to this. */
const LONGEST_WAIT_MINUTES = 30;
/** Shutting down waits for a run, so an outage must not make one long. */
const LONGEST_RUN_MS = 10 * SECOND_MS;

/** Takes a due acknowledgement and books its next try, so that a crash loses nothing. */
async function takeDue({ pool, clock }: ServerContext, onlyToken: string | null = null) {
  const { rows } = await pool.query<{ token: string }>(
    `UPDATE purchases
     SET acknowledge_tries = acknowledge_tries + 1,
         acknowledge_at = $1::timestamptz + make_interval(mins => least(acknowledge_tries + 1, $3))
     WHERE (store, store_key) = (
       SELECT store, store_key FROM purchases
       WHERE acknowledge_at <= $1 AND ($2::text IS NULL OR store_key = $2)
       ORDER BY acknowledge_at LIMIT 1 FOR UPDATE SKIP LOCKED
     ) RETURNING store_key AS token`,
    [clock.now(), onlyToken, LONGEST_WAIT_MINUTES],
  );
  return rows[0]?.token;
}

async function settle({ pool }: ServerContext, token: string) {
  await pool.query(
    `UPDATE purchases SET acknowledge_at = NULL WHERE store = 'google' AND store_key = $1`,
    [token],
  );
}

/** A failure must not undo the grant, so it is only logged: the row stays due. */
function logFailure({ log }: ServerContext, error: unknown) {
  log.error({ err: error }, 'a Play purchase is not acknowledged yet');
}

/** The first try, made once the purchase is committed. */
export async function acknowledge(context: ServerContext, token: string): Promise<void> {
  try {
    if (!(await takeDue(context, token))) return;
    await context.stores.google?.acknowledge(token);
    await settle(context, token);
  } catch (error) {
    logFailure(context, error);
  }
}

export async function retryAcknowledgements(context: ServerContext): Promise<void> {
  const { google } = context.stores;
  if (!google) return;

  const timeUp = AbortSignal.timeout(LONGEST_RUN_MS);
  while (!timeUp.aborted) {
    const token = await takeDue(context);
    if (!token) return;
    try {
      // The phone may have acknowledged it meanwhile, or Google may have refunded it.
      const purchase = await google.verify(token).catch(ignoreNotGenuine);
      if (purchase === 'pending') continue;
      if (purchase) {
        const { state } = await recordPurchase(context.pool, purchase);
        if (state === 'active' && purchase.needsAcknowledging) await google.acknowledge(token);
      }
      await settle(context, token);
    } catch (error) {
      logFailure(context, error);
    }
  }
}
