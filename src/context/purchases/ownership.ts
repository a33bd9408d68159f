import compact from 'lodash/compact';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { isPassing } from '../../api/backend';
import { purchasesApi } from '../../api/purchases';
import type { StorePurchase } from '../../types/billing';
import type { Base } from '../base';
import { NO_HOLDINGS, openHoldings, standingOf } from './holdings';
import { createTurns } from './turns';

const RECHECK_AFTER_MS = DAY_MS;
/** A store's list can lag behind a purchase that it has just announced. */
const LISTING_LAG_MS = MINUTE_MS;
/** Apple neither lists an Ask to Buy request nor reports its refusal. It lapses after a day. */
const ASK_TO_BUY_MS = DAY_MS;

/** Keeps what the phone knows in step with its store and with the server's verdicts. */
export async function createOwnership({ device, storage, session, request, onStop }: Base) {
  const { billing } = device;
  const api = purchasesApi(request);
  const { store, keep } = await openHoldings(storage);
  const turns = createTurns();
  let announcedAt = -Infinity;
  let isStopped = false;

  onStop(() => {
    isStopped = true;
    turns.stopRetrying();
  });

  const since = (time: number) => Math.abs(device.now() - time);

  function signedInProfile() {
    const { token, profile } = session.store.getState();
    return token ? profile : null;
  }

  /** If this fails, the next sync finishes it. */
  function finish(purchase: StorePurchase) {
    billing?.finish(purchase).catch(noop);
  }

  function reject({ id }: StorePurchase, reason: 'invalid' | 'revoked') {
    const { confirmed, unconfirmed } = store.getState();
    return keep({
      rejected: { id, reason },
      unconfirmed: unconfirmed?.id === id ? null : unconfirmed,
      confirmed: confirmed?.purchase.id === id && reason === 'revoked' ? null : confirmed,
    });
  }

  async function noteAsPaid(purchase: StorePurchase) {
    const { confirmed, rejected } = store.getState();
    if (confirmed || rejected?.id === purchase.id) return;
    await keep({ unconfirmed: purchase, pendingSince: null });
  }

  /** Asks the server. The store is told last, so that it goes on offering what was not delivered. */
  async function confirm(purchase: StorePurchase, move = false) {
    await noteAsPaid(purchase);
    const userId = signedInProfile()?.userId ?? null;
    const result = await api.verify(purchase, move);
    if (isStopped) return result;

    if (result.ok ? result.value.state === 'pending' : isPassing(result.failure)) {
      syncLater();
      return result;
    }
    if (result.ok && result.value.state === 'active') {
      const confirmed = { purchase, owner: result.value.owner, userId, checkedAt: device.now() };
      turns.stopRetrying();
      await keep({ ...NO_HOLDINGS, confirmed });
      finish(purchase);
    } else {
      await reject(purchase, result.ok ? 'revoked' : 'invalid');
    }
    if (signedInProfile() && !(await session.refreshProfile()).ok) syncLater();
    return result;
  }

  /** Whether the last verdict still serves, which spares the store's quota on a busy night. */
  function isSettled() {
    const { confirmed } = store.getState();
    if (!confirmed || since(confirmed.checkedAt) > RECHECK_AFTER_MS) return false;
    const profile = signedInProfile();
    if (!profile) return true;
    return profile.userId === confirmed.userId && (profile.unlocked || confirmed.owner !== 'you');
  }

  async function notePending(isListed: boolean) {
    const { pendingSince } = store.getState();
    if (pendingSince === null) {
      if (isListed) await keep({ pendingSince: device.now() });
    } else if (!isListed && (billing?.store === 'google' || since(pendingSince) > ASK_TO_BUY_MS)) {
      await keep({ pendingSince: null });
    }
  }

  /** The account's own unlock is not touched: that is the server's to decide. */
  async function dropIfUnlisted(paid: StorePurchase[]) {
    const purchase = store.getState().confirmed?.purchase;
    if (!purchase || paid.some(({ id }) => id === purchase.id)) return;
    if (since(announcedAt) < LISTING_LAG_MS) await confirm(purchase);
    else await keep({ confirmed: null });
  }

  /** `listed` is null when the store gave no answer. */
  async function reconcile(listed: StorePurchase[] | null, { askAfresh = false } = {}) {
    const [pending, paid] = partition(listed, purchase => purchase.pending);
    if (listed) await dropIfUnlisted(paid);

    const { confirmed, unconfirmed } = store.getState();
    for (const purchase of uniqBy(compact([...paid, unconfirmed, confirmed?.purchase]), 'id')) {
      if (askAfresh || !isSettled()) await confirm(purchase);
      else if (purchase.id === confirmed?.purchase.id) finish(purchase);
    }
    if (listed) await notePending(pending.length > 0);
  }

  function sync() {
    return turns.take(async () => {
      if (!billing) return;
      const listed = await billing.list().catch(() => null);
      if (!isStopped) await reconcile(listed);
    });
  }

  function syncLater() {
    if (!isStopped) turns.retryLater(() => void sync());
  }

  const awaitApproval = () => turns.take(() => keep({ pendingSince: device.now() }));

  return {
    store,
    sync,
    awaitApproval,
    idle: turns.idle,
    standing: () => standingOf(store.getState(), session.store.getState().profile),
    /** Calls the listener whenever the standing may have changed. */
    subscribe(listener: () => void) {
      const stops = [store.subscribe(listener), session.store.subscribe(listener)];
      return () => stops.forEach(stop => stop());
    },

    /** Takes a purchase that the store has just announced. */
    async receive(purchase: StorePurchase) {
      if (purchase.pending) return void (await awaitApproval());
      announcedAt = device.now();
      await Promise.all([noteAsPaid(purchase), turns.take(() => confirm(purchase))]);
    },
    restore: (listed: StorePurchase[]) => turns.take(() => reconcile(listed, { askAfresh: true })),
    /** Takes this phone's purchase from the account that has it. Resolves to why it could not. */
    moveHere: () =>
      turns.take(async () => {
        const { confirmed } = store.getState();
        const result = confirmed && (await confirm(confirmed.purchase, true));
        return result?.ok === false ? result.failure : null;
      }),
  };
}

export type Ownership = Awaited<ReturnType<typeof createOwnership>>;
