import type { Server, Socket } from 'socket.io';
import type { ClientEvents, ServerEvents } from '../../../domain/groups/events';
import type { Session } from '../../auth/sessions';
import type { News } from './news';
import type { PresenceReport } from './presence';

/** What processes send each other through the Redis adapter. */
interface PeerEvents {
  news: (news: News[]) => void;
  presence: (report: PresenceReport) => void;
}

export type SocketServer = Server<ClientEvents, ServerEvents, PeerEvents, Session>;
export type MemberSocket = Socket<ClientEvents, ServerEvents, PeerEvents, Session>;
