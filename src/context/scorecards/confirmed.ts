import keyBy from 'lodash/keyBy';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { scorecardSchema, type Scorecard } from '../../../domain/scorecards/schemas';
import { scorecardsApi } from '../../api/scorecards';
import type { Failure } from '../../types/failure';
import type { Base } from '../base';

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
    accountStorage.openMap('cache', 'scorecards', scorecardSchema),
    accountStorage.openMap('cache', 'scorecardSync', z.int()),
  ]);
  const refreshState = createStore<RefreshState>(() => ({
    isRefreshing: false,
    hasTried: false,
    failure: null,
  }));
  // An answer that was already on its way must not bring a deleted card back.
  const deletedIds = new Set<string>();
  const revision = () => progress.store.getState().revision ?? 0;

  async function keep(received: Scorecard[]): Promise<boolean> {
    const held = cards.store.getState();
    const current = received.filter(
      card => !deletedIds.has(card.id) && card.updatedAt >= (held[card.id]?.updatedAt ?? 0),
    );
    return current.length === 0 || cards.put(keyBy(current, 'id'));
  }

  async function forget(ids: string[]): Promise<boolean> {
    ids.forEach(id => deletedIds.add(id));
    return ids.length === 0 || cards.remove(ids);
  }

  let isBehind = false;
  async function catchUp(): Promise<Failure | null> {
    let failure: Failure | null = null;
    while (isBehind && session.store.getState().token) {
      isBehind = false;
      const since = revision();
      const result = await api.changes(since);
      failure = result.ok ? null : result.failure;
      // If the revision moved, a sign-out has emptied the copy that these changes build on.
      if (!result.ok || since !== revision()) continue;

      const changes = result.value;
      const account = session.store.getState().token;
      const stored = await Promise.all([keep(changes.scorecards), forget(changes.deletedIds)]);
      if (stored.includes(false)) return { code: 'storage' };
      if (changes.revision !== since && account === session.store.getState().token) {
        await progress.put({ revision: changes.revision });
      }
      isBehind ||= changes.hasMore;
    }
    return failure;
  }

  let running: Promise<void> | undefined;
  /** Fetches what has changed. A call made during a fetch adds one more fetch after it. */
  function refresh(): Promise<void> {
    isBehind = true;
    if (!running && session.store.getState().token) {
      refreshState.setState({ isRefreshing: true });
      running = catchUp().then(failure => {
        running = undefined;
        refreshState.setState({ isRefreshing: false, hasTried: true, failure });
      });
    }
    return running ?? Promise.resolve();
  }

  session.onAccountChange(() => refreshState.setState({ hasTried: false, failure: null }));

  return {
    store: cards.store,
    refreshState,
    isDeleted: (id: string) => deletedIds.has(id),
    keep,
    forget,
    refresh,
  };
}

export type Confirmed = Awaited<ReturnType<typeof openConfirmed>>;
