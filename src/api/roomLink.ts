import type {
  ClientEvents,
  JoinResponse,
  ScoreEvent,
  ServerEvents,
} from '../../domain/groups/events';
import type { OwnScore } from '../../domain/groups/schemas';
import { refusalSchema, type RefusalBody } from '../../domain/refusals';
import { SECOND_MS } from '../../domain/time';
import type { RoomSocket } from '../types/socket';

// Socket.IO takes up to 45 s to notice a dead link, so silence is timed here. A slow link is only
// doubted at first: dropping it would cost a new handshake on Wi-Fi that can least afford one.
const PULSE_AFTER_MS = 2 * SECOND_MS;
const DOUBT_AFTER_MS = 3.25 * SECOND_MS;
const LOST_AFTER_MS = 8 * SECOND_MS;
const SCORE_ACK_MS = 1.25 * SECOND_MS;

type ScoreResponse = Omit<OwnScore, 'entryId'> | RefusalBody;

export interface LinkListeners {
  events: ServerEvents;
  joined(response: JoinResponse): void;
  /** A pulse has gone unanswered. The link may yet recover. */
  doubted(): void;
  /** Called once, and last. */
  lost(refusal?: RefusalBody): void;
}

/** One socket's stay in a room, from joining until it is lost or closed. */
export function openRoomLink(socket: RoomSocket, groupId: string, listeners: LinkListeners) {
  let state: 'joining' | 'live' | 'doubted' | 'closed' = 'joining';
  let silenceTimers: ReturnType<typeof setTimeout>[] = [];
  const pendingScoreResolvers = new Set<(response: ScoreResponse | null) => void>();

  function close() {
    state = 'closed';
    silenceTimers.forEach(timer => clearTimeout(timer));
    socket.close();
    // Timers are suspended on a locked phone, so the HTTP fallback cannot wait for SCORE_ACK_MS.
    pendingScoreResolvers.forEach(resolveScore => resolveScore(null));
  }

  function lose(refusal?: RefusalBody) {
    if (state === 'closed') return;
    close();
    listeners.lost(refusal);
  }

  function doubt() {
    state = 'doubted';
    listeners.doubted();
  }

  function heard() {
    if (state === 'closed') return;
    if (state === 'doubted') state = 'live';
    silenceTimers.forEach(timer => clearTimeout(timer));
    silenceTimers = [setTimeout(() => lose(), LOST_AFTER_MS)];
    if (state === 'joining') return;
    silenceTimers.push(
      setTimeout(() => socket.emit('pulse', heard), PULSE_AFTER_MS),
      setTimeout(doubt, DOUBT_AFTER_MS),
    );
  }

  for (const event of Object.keys(listeners.events) as (keyof ServerEvents)[]) {
    const listener = listeners.events[event] as (...args: unknown[]) => void;
    socket.on(event, (...args: unknown[]) => {
      heard();
      if (state !== 'closed') listener(...args);
    });
  }
  socket.on('connect_error', error => lose(refusalSchema.safeParse(error.data).data));
  socket.on('disconnect', () => lose());
  socket.on('connect', () => {
    heard();
    socket.emit('join', { groupId }, answer => {
      if (state === 'closed') return;
      if ('code' in answer) return lose(answer);
      state = 'live';
      heard();
      listeners.joined(answer);
    });
  });
  heard();

  return {
    close,
    isLive: () => state === 'live',

    /** Resolves null if the acknowledgement times out or the link closes, so that HTTP is tried. */
    sendScore(score: ScoreEvent): Promise<ScoreResponse | null> {
      if (state !== 'live') return Promise.resolve(null);
      return new Promise(resolve => {
        const timer = setTimeout(() => resolveScore(null), SCORE_ACK_MS);
        function resolveScore(response: ScoreResponse | null) {
          clearTimeout(timer);
          pendingScoreResolvers.delete(resolveScore);
          resolve(response);
        }
        pendingScoreResolvers.add(resolveScore);
        socket.emit('score', score, response => {
          heard();
          resolveScore(response);
        });
      });
    },

    /** Returns whether it was sent. A late reaction would land on the wrong song, so none waits. */
    sendReaction(reaction: Parameters<ClientEvents['reaction']>[0]): boolean {
      if (state === 'live') socket.emit('reaction', reaction);
      return state === 'live';
    },
  };
}

export type RoomLink = ReturnType<typeof openRoomLink>;
