import type { Catalogue } from '../../../domain/catalogue/catalogue';
import { requireMember, type GroupState } from '../state';
import type { FrameScheduler } from './frames';
import { createRoom, type Room } from './room';
import type { MemberSocket, SocketServer } from './sockets';

/** The rooms that have a socket on this process. A socket is in one room at a time. */
export function createRooms(
  io: SocketServer,
  catalogue: () => Catalogue,
  frameScheduler: FrameScheduler,
  onSeatsChanged: (groupId: string) => void,
) {
  const byGroup = new Map<string, Room>();
  const bySocket = new Map<MemberSocket, Room>();

  function leave(socket: MemberSocket) {
    const room = bySocket.get(socket);
    if (!room) return;
    bySocket.delete(socket);
    room.seats.delete(socket);
    void socket.leave(room.groupId);
    if (room.seats.size === 0) {
      room.frames.close();
      byGroup.delete(room.groupId);
    }
    onSeatsChanged(room.groupId);
  }

  /** Refuses a socket that has no seat in `state`, or in a newer one that the room has heard of. */
  function enter(socket: MemberSocket, state: GroupState) {
    leave(socket);
    const room =
      byGroup.get(state.group.id) ?? createRoom({ io, catalogue, frameScheduler, leave }, state);
    room.showState(state);
    room.seats.set(socket, requireMember(room.state(), socket.data.userId).seat);
    byGroup.set(room.groupId, room);
    bySocket.set(socket, room);
    void socket.join(room.groupId);
    room.frames.scheduleHeartbeat();
    onSeatsChanged(room.groupId);
  }

  return {
    enter,
    leave,
    get: (groupId: string) => byGroup.get(groupId),
    all: () => [...byGroup.values()],
  };
}

export type Rooms = ReturnType<typeof createRooms>;
