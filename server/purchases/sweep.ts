import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { addMs } from '../clock';
import type { ServerContext } from '../context';
import { recordPurchase } from './ledger';
import type { History } from './verifier';

/** A store can list an event some time after it happened. */
const OVERLAP_MS = DAY_MS;
/** A period that starts too early or ends in the future by the store's clock is refused. */
const START_MARGIN_MS = HOUR_MS;
const END_MARGIN_MS = MINUTE_MS;

/** Catches up on the notifications that never arrived. */
export async function sweep({ pool, clock }: ServerContext, history: History): Promise<void> {
  const now = clock.now();
  const { rows } = await pool.query<{ sweptUntil: Date }>(
    'SELECT swept_until AS "sweptUntil" FROM purchase_sweeps WHERE history = $1',
    [history.name],
  );
  const earliest = addMs(now, START_MARGIN_MS - history.reachMs);
  const resumeAt = rows[0] ? addMs(rows[0].sweptUntil, -OVERLAP_MS) : earliest;
  const until = addMs(now, -END_MARGIN_MS);

  for await (const purchase of history.read(resumeAt > earliest ? resumeAt : earliest, until)) {
    await recordPurchase(pool, purchase);
  }
  await pool.query(
    `INSERT INTO purchase_sweeps (history, swept_until) VALUES ($1, $2)
     ON CONFLICT (history) DO UPDATE SET swept_until = $2`,
    [history.name, until],
  );
}
