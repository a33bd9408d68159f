import proxyAddress from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '../../../domain/refusals';
import type { ServerContext } from '../../context';
import { toRefusal } from '../../http/refusals';
import { CONNECTIONS, CONNECTIONS_PER_NETWORK } from '../limits';
import type { MemberSocket, SocketServer } from './sockets';

/** On one process. The oldest gives way, as it is the likeliest to be a dead link. */
const MAX_SOCKETS_PER_ACCOUNT = 10;

/** Lets in only sockets with a session, and closes them when it ends. Returns an account's sockets. */
export function requireSignIn(io: SocketServer, context: ServerContext) {
  const { sessions, limiter, events, settings, log } = context;
  const isTrustedProxy = proxyAddress.compile(settings.trustedProxies);
  const byAccount = new Map<string, MemberSocket[]>();
  const socketsOf = (userId: string) => byAccount.get(userId) ?? [];

  // A session can end between its check and the socket's arrival in `byAccount`.
  let endings = 0;
  const endingsAtCheck = new WeakMap<MemberSocket['conn'], number>();

  async function signIn(socket: MemberSocket) {
    if (endingsAtCheck.has(socket.conn)) throw new Refusal('invalid_request');
    endingsAtCheck.set(socket.conn, endings);
    if (socket.request.socket.destroyed) throw new Refusal('unavailable');
    const network = normalizeIP(proxyAddress(socket.request, isTrustedProxy));
    await limiter.take(CONNECTIONS_PER_NETWORK, network);
    socket.data = await sessions.forToken(socket.handshake.auth.token);
    await limiter.take(CONNECTIONS, socket.data.userId);
  }

  /** If the database cannot say, the sockets are closed and their clients sign in afresh. */
  async function closeEnded(sockets: MemberSocket[]) {
    const active = await sessions
      .stillActive(sockets.map(socket => socket.data.sessionId))
      .catch(() => new Set<string>());
    for (const socket of sockets) if (!active.has(socket.data.sessionId)) socket.disconnect(true);
  }

  io.use((socket, next) => {
    signIn(socket).then(
      () => next(),
      (error: unknown) => {
        const { code, body } = toRefusal(error, log);
        next(Object.assign(new Error(code), { data: body }));
      },
    );
  });

  io.on('connection', socket => {
    const { userId } = socket.data;
    if (socketsOf(userId).length >= MAX_SOCKETS_PER_ACCOUNT) socketsOf(userId)[0]?.disconnect(true);
    byAccount.set(userId, [...socketsOf(userId), socket]);
    socket.on('disconnect', () => {
      const others = socketsOf(userId).filter(other => other !== socket);
      if (others.length > 0) byAccount.set(userId, others);
      else byAccount.delete(userId);
    });
    if (endingsAtCheck.get(socket.conn) !== endings) void closeEnded([socket]);
  });

  events.on('sessionsEnded', ({ userId, sessionId }) => {
    endings += 1;
    for (const socket of socketsOf(userId)) {
      if (!sessionId || socket.data.sessionId === sessionId) socket.disconnect(true);
    }
  });
  events.on('eventsMissed', () => {
    endings += 1;
    return closeEnded([...byAccount.values()].flat());
  });

  return socketsOf;
}
