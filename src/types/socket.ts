import type { Socket } from 'socket.io-client';
import type { ClientEvents, ServerEvents } from '../../domain/groups/events';

interface IncomingEvents extends ServerEvents {
  connect: () => void;
  /** `data` holds the refusal when the server turned the token down. */
  connect_error: (error: Error & { data?: unknown }) => void;
  disconnect: (reason: Socket.DisconnectReason) => void;
}

/** One attempt at a connection. It never reconnects by itself: its owner opens another. */
export interface RoomSocket {
  on<Event extends keyof IncomingEvents>(event: Event, listener: IncomingEvents[Event]): void;
  emit<Event extends keyof ClientEvents>(
    event: Event,
    ...args: Parameters<ClientEvents[Event]>
  ): void;
  close(): void;
}

export type OpenSocket = (token: string) => RoomSocket;
