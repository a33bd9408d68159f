import { ScorePad } from '../../../components/ScorePad';
import { useServices } from '../../../context/hooks';
import { useOwnScore } from '../../../context/room/hooks';
import type { LabelledEntry } from '../../../types/entry';
import type { RoomProps } from './types';

interface Props extends RoomProps {
  entry: LabelledEntry;
  onSelect: (entry: LabelledEntry) => void;
}

export function RoomPad({ room, group, entries, entry, onSelect }: Props) {
  const { rooms, toasts, device } = useServices();
  const { value } = useOwnScore(room, entry.id);
  const index = entries.indexOf(entry);
  const [previous, next] = [entries[index - 1], entries[index + 1]];

  return (
    <ScorePad
      entry={entry}
      value={value}
      onScore={score => void rooms.score(room.id, entry.id, score)}
      onHaptic={() => device.hapticTap()}
      onPrevious={previous && (() => onSelect(previous))}
      onNext={next && (() => onSelect(next))}
      disabled={group.state === 'closed'}
      onDisabledPress={() => toasts.showFailure({ code: 'group_closed' })}
    />
  );
}
