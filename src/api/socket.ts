import { io } from 'socket.io-client';
import type { OpenSocket, RoomSocket } from '../types/socket';

export function socketOpener(serverUrl: string): OpenSocket {
  return token =>
    io(serverUrl, {
      auth: { token },
      // Long-polling would need sticky sessions. Where WebSockets fail, the room falls back to HTTP.
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    }) as RoomSocket;
}
