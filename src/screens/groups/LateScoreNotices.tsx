import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { LateNotice } from '../../components/groups/LateNotice';
import { useServices } from '../../context/hooks';
import { useLateScores } from '../../context/room/hooks';
import type { Room } from '../../context/room/room';

function RoomNotice({ room }: { room: Room }) {
  const navigation = useNavigation();
  const count = useLateScores(room).length;
  // Only the final ballots tell which of the refused scores are really missing.
  useEffect(() => {
    if (!room.store.getState().isFinal) void room.refresh();
  }, [room]);

  if (count === 0) return null;
  return (
    <LateNotice count={count} onReview={() => navigation.navigate('Room', { groupId: room.id })} />
  );
}

/** Tells someone who is not in the room that their waiting scores came too late. */
export function LateScoreNotices() {
  const { rooms } = useServices();
  const refused = Object.values(useStore(rooms.tooLate));
  return uniq(refused.map(score => score.groupId)).map(groupId => (
    <RoomNotice key={groupId} room={rooms.get(groupId)} />
  ));
}
