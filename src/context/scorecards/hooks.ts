import orderBy from 'lodash/orderBy';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Score, Scorecard } from '../../../domain/scorecards/schemas';
import { showToScore } from '../../../domain/scorecards/showToScore';
import { isPassing } from '../../api/backend';
import type { Failure } from '../../types/failure';
import { useCatalogue } from '../catalogue/hooks';
import { useServices, useSession } from '../hooks';

function useScorecards<T>(select: (cards: Record<string, Scorecard>) => T): T {
  return useStore(useServices().scorecards.store, select);
}

export function useScorecard(id: string): Scorecard | undefined {
  return useScorecards(cards => cards[id]);
}

/** For what should not draw again with every score. */
export function useScorecardField<Field extends 'showId' | 'title'>(id: string, field: Field) {
  return useScorecards(cards => cards[id]?.[field]);
}

export function useScore(id: string, entryId: string): Score | undefined {
  return useScorecards(useShallow(cards => cards[id]?.scores[entryId]));
}

/** Last edited first. */
export function useScorecardList(): Scorecard[] {
  return useScorecards(useShallow(cards => orderBy(Object.values(cards), 'updatedAt', 'desc')));
}

export function useScorecardsRefresh() {
  return useStore(useServices().scorecards.refreshState);
}

export type SaveState = 'draft' | 'localOnly' | 'sending' | 'waiting' | 'refused' | 'synced';

/** Where a card's latest edit has got to, and why if the server refused it. */
export function useSaveState(id: string): { state: SaveState; refusal?: Failure } {
  const { unsent, sendFailures } = useServices().scorecards;
  const hasAccount = useSession(session => session.profile !== null);
  const hasToken = useSession(session => session.token !== null);
  const isStored = useScorecards(cards => id in cards);
  const isUnsent = useStore(unsent, writes => id in writes);
  const failure = useStore(sendFailures, failures => failures[id]);

  if (!isStored) return { state: 'draft' };
  if (!hasAccount) return { state: 'localOnly' };
  if (!isUnsent) return { state: 'synced' };
  if (failure && !isPassing(failure)) return { state: 'refused', refusal: failure };
  return { state: failure || !hasToken ? 'waiting' : 'sending' };
}

/** The show to offer first, of this year or of the current edition. */
export function useShowToScore(year?: number) {
  return showToScore(useCatalogue(), useServices().clock.now(), year);
}
