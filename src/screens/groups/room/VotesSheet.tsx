import orderBy from 'lodash/orderBy';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { ScoreTile } from '../../../components/ScoreTile';
import { Sheet } from '../../../components/Sheet';
import { useSeatName } from '../../../context/groups/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';
import type { LabelledEntry } from '../../../types/entry';

interface Props {
  room: Room;
  entry: LabelledEntry;
  onClose: () => void;
}

/** Who gave one entry what, highest first. */
export function VotesSheet({ room, entry, onClose }: Props) {
  const ballots = useRoomState(room, state => state.ballots);
  const members = useRoomState(room, state => state.members);
  const ownSeat = useRoomState(room, state => state.seat);
  const nameOf = useSeatName(room);
  const votes = members.map(({ seat }) => ({ seat, value: ballots[seat]?.[entry.key] }));

  return (
    <Sheet
      visible
      title={entry.nationName}
      subtitle={`${entry.song} · ${entry.artistName}`}
      padded={false}
      onClose={onClose}
    >
      {orderBy(votes, vote => vote.value ?? 0, 'desc').map(({ seat, value }) => (
        <ListRow
          key={seat}
          testID="vote"
          title={nameOf(seat)}
          singleLine
          leading={
            <Avatar name={nameOf(seat)} size={36} color={seat === ownSeat ? 'mine' : undefined} />
          }
          trailing={<ScoreTile value={value} size={36} />}
        />
      ))}
    </Sheet>
  );
}
