import { ScrollView } from 'react-native';
import { EntryRow } from '../../components/EntryRow';
import { useLineUp } from '../../context/catalogue/hooks';
import { useRanking } from '../../context/groups/hooks';
import { useRoomState } from '../../context/room/hooks';
import type { Room } from '../../context/room/room';

export function GroupScorecard({ room }: { room: Room }) {
  const entries = useLineUp(useRoomState(room, state => state.group?.showId ?? ''));
  return (
    <ScrollView>
      {useRanking(room, entries).map(row => (
        <EntryRow key={row.entry.id} entry={row.entry} position={row.place} />
      ))}
    </ScrollView>
  );
}
