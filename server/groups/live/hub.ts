import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import type { GroupState } from '../state';
import { startAudit } from './audit';
import { getBatchingDelays } from './delays';
import { createFrameScheduler } from './frames';
import { createGuard, MAX_FRAME_BYTES } from './guard';
import type { News } from './news';
import { connectPeers } from './peers';
import { createPresence } from './presence';
import { createRooms } from './rooms';
import { requireSignIn } from './signIn';
import type { SocketServer } from './sockets';

/** The Socket.IO server: it carries news to the rooms of this process and of every other. */
export function createHub(context: ServerContext, onClosed: (groupId: string) => void) {
  let isClosing = false;
  const io: SocketServer = new Server({
    // Long-polling would need sticky sessions. Where WebSockets fail, the app uses the HTTP routes.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: 10 * SECOND_MS,
    pingTimeout: 10 * SECOND_MS,
    allowRequest: (_request, decide) => decide(null, !isClosing),
  });
  const guard = createGuard();
  const socketsOf = requireSignIn(io, context);
  const peers = context.redis && connectPeers(io, context.redis);
  const getDelays = () => getBatchingDelays(io.sockets.sockets.size);
  const frameScheduler = createFrameScheduler(getDelays);
  const rooms = createRooms(io, context.catalogue.current, frameScheduler, groupId =>
    presence.seatsChanged(groupId),
  );
  const presence = createPresence(rooms, peers);
  const stopAudit = startAudit(context, rooms, notifyIfClosed);

  function notifyIfClosed({ group }: GroupState) {
    if (group.state === 'closed') onClosed(group.id);
  }

  function hear(news: News) {
    rooms.get(news.groupId)?.hear(news);
    if (news.kind === 'state') notifyIfClosed(news.state);
  }

  io.on('news', batch => batch.forEach(hear));
  io.on('presence', presence.hear);

  return {
    io,
    rooms,
    socketsOf,
    floodWaitMs: guard.floodWaitMs,
    getDelays,
    presentIn: presence.seatsIn,

    announce(news: News) {
      peers?.tell(news);
      hear(news);
    },

    attach(server: HttpServer) {
      io.attach(server);
      guard.protect(io.engine);
    },

    /** Not `io.close()`, which would also close the HTTP server that Fastify is draining. */
    async close() {
      isClosing = true;
      for (const room of rooms.all()) room.frames.flushPending();
      guard.closeAll();
      presence.close();
      peers?.close();
      await stopAudit();
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
