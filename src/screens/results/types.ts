import type { Group } from '../../../domain/groups/schemas';
import type { GroupResult } from '../../context/results/hooks';
import type { Room } from '../../context/room/room';

export interface GroupProps {
  room: Room;
  group: Group;
}

export interface ResultProps extends GroupProps {
  result: GroupResult;
}
