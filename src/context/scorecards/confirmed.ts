import isPlainObject from 'lodash/isPlainObject';
import keyBy from 'lodash/keyBy';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../../../domain/coalesce';
import { scorecardSchema, type Scorecard } from '../../../domain/scorecards/schemas';
import { scorecardsApi } from '../../api/scorecards';
import type { Failure } from '../../types/failure';
import type { Base } from '../base';

/** Each score was validated when it was received. Repeating that for all of them would slow launch. */
const cachedScorecardSchema = scorecardSchema.extend({
  scores: z.custom<Scorecard['scores']>(isPlainObject),
});

interface RefreshState {
  isRefreshing: boolean;
  /** Whether a fetch for this account has ended since launch, well or badly. */
  hasTried: boolean;
  failure: Failure | null;
}

/** This device's copy of the scorecards that the server holds. */
export async function openConfirmed({ accountStorage, request, session }: Base) {
  const api = scorecardsApi(request);
  const [cards, progress] = await Promise.all([
    accountStorage.openMap('cache', 'scorecards', cachedScorecardSchema),
    accountStorage.openMap('cache', 'scorecardSync', z.int()),
  ]);
  const refreshState = createStore<RefreshState>(() => ({
    isRefreshing: false,
    hasTried: false,
    failure: null,
  }));
  // An answer that was already on its way must not bring a deleted card back.
  const forgotten = new Set<string>();

  async function keep(received: Scorecard[]): Promise<boolean> {
    const held = cards.store.getState();
    const current = received.filter(
      card => !forgotten.has(card.id) && card.updatedAt >= (held[card.id]?.updatedAt ?? 0),
    );
    return current.length === 0 || cards.put(keyBy(current, 'id'));
  }

  async function forget(ids: string[]): Promise<boolean> {
    ids.forEach(id => forgotten.add(id));
    return ids.length === 0 || cards.remove(ids);
  }

  // Changes build on the copy that they were asked for, and a change of account empties it.
  let accountChanges = 0;
  session.onAccountChange(() => {
    accountChanges++;
    refreshState.setState({ hasTried: false, failure: null });
  });

  const catchUp = coalesce(async () => {
    const startedFor = accountChanges;
    let failure: Failure | null = null;
    let hasMore = session.store.getState().token !== null;

    while (hasMore && !failure) {
      const since = progress.store.getState().revision ?? 0;
      const result = await api.changes(since);
      if (startedFor !== accountChanges) return;
      if (!result.ok) {
        failure = result.failure;
        break;
      }
      const { scorecards, deletedIds, revision } = result.value;
      const stored = await Promise.all([keep(scorecards), forget(deletedIds)]);
      if (startedFor !== accountChanges) return;
      if (stored.includes(false)) failure = { code: 'storage' };
      else if (revision !== since) void progress.put({ revision });
      hasMore = result.value.hasMore;
    }
    refreshState.setState({ hasTried: true, failure });
  });

  let refreshesWaiting = 0;
  /** Fetches what has changed. Resolves after a fetch that began after this call. */
  async function refresh() {
    if (!session.store.getState().token) return;
    refreshesWaiting++;
    refreshState.setState({ isRefreshing: true });
    await catchUp();
    refreshState.setState({ isRefreshing: --refreshesWaiting > 0 });
  }

  return {
    store: cards.store,
    refreshState,
    isDeleted: (id: string) => forgotten.has(id),
    keep,
    forget,
    refresh,
  };
}

export type Confirmed = Awaited<ReturnType<typeof openConfirmed>>;
