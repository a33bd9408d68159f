import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { OwnScore } from '../../../domain/groups/schemas';
import { useServices, useSession } from '../hooks';
import type { RoomState } from './replica';
import type { Room } from './room';

/** A room, kept live while the calling screen is mounted. It subscribes to nothing busy. */
export function useRoom(groupId: string): Room {
  const { rooms } = useServices();
  // Each account has rooms of its own, so another account means another object.
  useSession(session => session.profile?.userId);
  const room = rooms.get(groupId);
  useEffect(() => room.enter(), [room]);
  return room;
}

export function useRoomState<T>(room: Room, select: (state: RoomState) => T): T {
  return useStore(room.store, select);
}

/** Re-renders only when the primitive that `read` derives from one's own scores changes. */
function useOwn<T extends number | boolean | null>(room: Room, read: () => T): T {
  const { waiting } = useServices().rooms;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [room.store.subscribe(onChange), waiting.subscribe(onChange)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [room, waiting],
  );
  return useSyncExternalStore(subscribe, read);
}

export function useOwnScore(room: Room, entryId: string) {
  const { rooms } = useServices();
  return {
    value: useOwn(room, () => rooms.ownScore(room.id, entryId).value),
    isWaiting: useOwn(room, () => rooms.ownScore(room.id, entryId).isWaiting),
  };
}

export function useOwnScoreCount(room: Room, entries: readonly { id: string }[]): number {
  const { rooms } = useServices();
  return useOwn(
    room,
    () => entries.filter(entry => rooms.ownScore(room.id, entry.id).value !== null).length,
  );
}

/** Scores that came too late. One whose first copy counted, and only its reply was lost, did not. */
export function useLateScores(room: Room): OwnScore[] {
  const refused = useStore(useServices().rooms.tooLate);
  const counted = useRoomState(room, state => (state.isFinal ? state.mine : null));
  return useMemo(
    () =>
      Object.values(refused).filter(
        ({ groupId, entryId, value }) =>
          groupId === room.id && counted && value !== (counted[entryId]?.value ?? null),
      ),
    [refused, counted, room],
  );
}
