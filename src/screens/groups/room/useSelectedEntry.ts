import { useState } from 'react';
import { useServices } from '../../../context/hooks';
import type { LabelledEntry } from '../../../types/entry';
import type { RoomProps } from './types';

/**
 * The entry that the pad points at. It starts at the song on stage, or else the first without a
 * score, and from then on only the user moves it.
 */
export function useSelectedEntry({ room, group, entries }: RoomProps) {
  const { rooms } = useServices();
  const [chosen, choose] = useState<LabelledEntry | undefined>(
    () =>
      entries.find(entry => entry.id === group.onStageEntryId) ??
      entries.find(entry => rooms.ownScore(room.id, entry.id).value === null),
  );
  // Looked up again, because an import may have corrected or withdrawn it.
  return [entries.find(entry => entry.id === chosen?.id) ?? entries[0], choose] as const;
}
