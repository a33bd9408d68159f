import type { Group, Member } from '../../../../domain/groups/schemas';
import type { Room } from '../../../context/room/room';
import type { LabelledEntry } from '../../../types/entry';

/** What the parts of the room are handed. None of it changes when somebody scores or reacts. */
export interface RoomProps {
  room: Room;
  group: Group;
  entries: LabelledEntry[];
}

export interface MemberDialogProps extends RoomProps {
  member: Member;
  onClose: () => void;
}
