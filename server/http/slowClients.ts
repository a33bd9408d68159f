import type { Socket } from 'node:net';
import { Refusal } from '../../domain/refusals';
import type { App } from './app';

/** Above 1 because a keep-alive client's next request can arrive before a response has closed. */
const MAX_OPEN_REQUESTS_PER_CONNECTION = 4;

const MAX_UNSENT_BYTES = 64 * 1024 * 1024;
/** A smaller body fits in the kernel's send buffer. */
const MIN_TRACKED_BODY_BYTES = 16 * 1024;

interface UnsentBody {
  socket: Socket;
  byteCount: number;
}

/** Closes a connection that pipelines requests, since Node would buffer every response. */
export function limitPipelining(app: App): void {
  const countersBySocket = new WeakMap<Socket, { openRequestCount: number }>();

  app.addHook('onRequest', ({ socket }, reply, done) => {
    const counter = countersBySocket.get(socket) ?? { openRequestCount: 0 };
    countersBySocket.set(socket, counter);
    counter.openRequestCount += 1;
    reply.raw.once('close', () => (counter.openRequestCount -= 1));
    if (counter.openRequestCount <= MAX_OPEN_REQUESTS_PER_CONNECTION) return done();

    socket.destroy();
    done(new Refusal('rate_limited'));
  });
}

/**
 * Closes the connections with the oldest unsent bodies once these total over `MAX_UNSENT_BYTES`.
 * Only serialized bodies count: files are streamed, and all catalogue responses share one buffer.
 */
export function limitUnsentBodies(app: App): void {
  const unsentBodies = new Set<UnsentBody>();
  let unsentByteCount = 0;

  function untrackBody(body: UnsentBody) {
    if (unsentBodies.delete(body)) unsentByteCount -= body.byteCount;
  }

  function trackBody(body: UnsentBody) {
    unsentBodies.add(body);
    unsentByteCount += body.byteCount;
    for (const oldestBody of unsentBodies) {
      if (unsentByteCount <= MAX_UNSENT_BYTES) break;
      oldestBody.socket.destroy();
      untrackBody(oldestBody);
    }
  }

  app.addHook('onSend', ({ socket }, reply, payload, done) => {
    const byteCount = typeof payload === 'string' ? Buffer.byteLength(payload) : 0;
    if (byteCount >= MIN_TRACKED_BODY_BYTES && !socket.destroyed) {
      const body = { socket, byteCount };
      trackBody(body);
      reply.raw.once('close', () => untrackBody(body));
    }
    done();
  });
}
