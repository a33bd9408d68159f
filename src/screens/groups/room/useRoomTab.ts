import { useEffect, useState } from 'react';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';

/** In a closed group, `board` is its scorecard. */
export type RoomTab = 'scores' | 'board' | 'people';

/**
 * A group that is found closed opens on its scorecard, even if the stored copy was still open.
 * One that closes later leaves the member where they are.
 */
export function useRoomTab(room: Room) {
  const [chosen, choose] = useState<RoomTab | null>(null);
  const isClosed = useRoomState(room, state => state.group?.state === 'closed');

  useEffect(() => {
    if (chosen) return;
    function settle() {
      const { group, connection } = room.store.getState();
      if (group?.state === 'open' && connection !== 'connecting') choose(tab => tab ?? 'scores');
    }
    settle();
    return room.store.subscribe(settle);
  }, [room, chosen]);

  return [chosen ?? (isClosed ? 'board' : 'scores'), choose] as const;
}
