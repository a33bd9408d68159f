import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import type { Juror } from '../../../../domain/results/jurors';
import { useSeatName } from '../../../context/groups/hooks';
import type { GroupResult } from '../../../context/results/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';

export interface NamedJuror extends Juror {
  name: string;
  isCurrentUser: boolean;
}

/** Returns the jurors with their display names: the current user first, then by seat. */
export function useNamedJurors(room: Room, { jurors }: GroupResult): NamedJuror[] {
  const getSeatName = useSeatName(room);
  const ownSeat = useRoomState(room, state => state.seat);

  return useMemo(() => {
    const namedJurors = jurors.map(juror => ({
      ...juror,
      name: getSeatName(juror.seat),
      isCurrentUser: juror.seat === ownSeat,
    }));
    return sortBy(namedJurors, juror => !juror.isCurrentUser);
  }, [jurors, getSeatName, ownSeat]);
}
