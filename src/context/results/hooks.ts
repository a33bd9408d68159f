import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Group } from '../../../domain/groups/schemas';
import { computeAwards } from '../../../domain/results/awards';
import { listJurors } from '../../../domain/results/jurors';
import { computeFinalRanking } from '../../../domain/results/ranking';
import { useCatalogue, useLineUp } from '../catalogue/hooks';
import { useServices } from '../hooks';
import { useRoomState } from '../room/hooks';
import type { Room } from '../room/room';

/** Returns null until the device has the closed group's final ballots and its show. */
export function useGroupResult(room: Room, group: Group) {
  const entries = useLineUp(group.showId);
  const isShowLoaded = useCatalogue().show(group.showId) !== undefined;
  const ballots = useRoomState(room, state => (state.isFinal ? state.ballots : null));

  return useMemo(() => {
    if (!ballots || !isShowLoaded) return null;
    const ranking = computeFinalRanking(entries, ballots);
    return { entries, ballots, ranking, jurors: listJurors(entries, ballots) };
  }, [entries, ballots, isShowLoaded]);
}

export type GroupResult = NonNullable<ReturnType<typeof useGroupResult>>;

export function useAwards(room: Room, { entries, ballots }: GroupResult) {
  const reactionCounts = useRoomState(room, state => state.reactionCounts);
  return useMemo(
    () => computeAwards(entries, ballots, reactionCounts),
    [entries, ballots, reactionCounts],
  );
}

export function useHasSeenReveal(groupId: string): boolean {
  return useStore(useServices().reveals.seen, seen => groupId in seen);
}

/** With `hiddenBoard`, the result stays hidden until the member finishes or skips the reveal. */
export function useIsResultHidden(group: Group, result: GroupResult): boolean {
  const hasSeenReveal = useHasSeenReveal(group.id);
  return group.hiddenBoard && result.ranking.length > 0 && !hasSeenReveal;
}
