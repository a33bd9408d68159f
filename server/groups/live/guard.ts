import type { Socket as TcpSocket } from 'node:net';
import { SECOND_MS } from '../../../domain/time';
import type { MemberSocket, SocketServer } from './sockets';

type Connection = MemberSocket['conn'];

/** The largest real event is under 200 bytes. A larger frame closes the socket with code 1009. */
export const MAX_FRAME_BYTES = 8 * 1024;

const FLOOD_WINDOW_MS = 10 * SECOND_MS;
/** Past this many frames in a window, events are refused. */
const MAX_FRAMES = 500;
/** Past this many, even refusing them is too much work. */
const MAX_REFUSED_FRAMES = 5000;

/** What may wait here for a client, beyond what the operating system already holds for it. */
const MAX_UNSENT_BYTES = 1024 * 1024;
const BYTES_PER_WAITING_PACKET = 100;

const CLOSING_GRACE_MS = SECOND_MS / 2;

/** Cuts a connection that floods or has stopped reading. Returns how long it must hold back. */
function watch(connection: Connection, tcp: TcpSocket): () => number {
  let frames = 0;
  let windowEndsAt = 0;
  let unsentBytes = 0;

  connection.on('packet', () => {
    const now = performance.now();
    if (now >= windowEndsAt) {
      frames = 0;
      windowEndsAt = now + FLOOD_WINDOW_MS;
    }
    frames += 1;
    if (frames > MAX_REFUSED_FRAMES) tcp.destroy();
  });
  connection.on('packetCreate', ({ data }: { data?: string }) => {
    unsentBytes += BYTES_PER_WAITING_PACKET + (data?.length ?? 0);
    if (unsentBytes > MAX_UNSENT_BYTES) tcp.destroy();
  });
  connection.on('drain', () => (unsentBytes = 0));

  return () => (frames > MAX_FRAMES ? windowEndsAt - performance.now() : 0);
}

/** Bounds what each connection can cost, from before it has signed in. */
export function createGuard() {
  const watched = new Map<Connection, { tcp: TcpSocket; floodWaitMs: () => number }>();

  return {
    protect(engine: SocketServer['engine']) {
      engine.on('connection', (connection: Connection) => {
        const tcp = connection.request.socket;
        watched.set(connection, { tcp, floodWaitMs: watch(connection, tcp) });
        tcp.once('close', () => watched.delete(connection));
      });
    },

    /** Zero, unless the socket has sent too much. */
    floodWaitMs: (socket: MemberSocket) => watched.get(socket.conn)?.floodWaitMs() ?? 0,

    /** Says goodbye to every client. One that does not answer would hold up the shutdown. */
    closeAll() {
      for (const connection of watched.keys()) connection.close();
      setTimeout(() => watched.forEach(({ tcp }) => tcp.destroy()), CLOSING_GRACE_MS).unref();
    },
  };
}
