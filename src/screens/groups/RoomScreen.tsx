import { useListedRoom } from '../../context/groups/hooks';
import { useRoomState } from '../../context/room/hooks';
import type { ScreenProps } from '../../types/navigation';
import { NoRoom } from './NoRoom';
import { RoomView } from './room/RoomView';
import { useRoomTab } from './room/useRoomTab';

function GroupRoom({ groupId }: { groupId: string }) {
  const room = useListedRoom(groupId);
  const group = useRoomState(room, state => state.group);
  const [tab, setTab] = useRoomTab(room);

  // A cached room stays usable while the token is rejected: scores are queued until the next sign-in.
  if (group) return <RoomView room={room} group={group} tab={tab} onTab={setTab} />;
  return <NoRoom room={room} />;
}

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  return <GroupRoom key={route.params.groupId} groupId={route.params.groupId} />;
}
