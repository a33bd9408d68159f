import { EventEmitter } from 'node:events';
import type { Queryable } from '../db/pool';
import type { Log } from '../log';
import { listenToChannel } from './listener';

/** What processes tell each other. A feature adds its own events by declaration merging. */
export interface ServerEvents {
  /** One session was signed out or, with no `sessionId`, the account was banned or deleted. */
  sessionsEnded: { userId: string; sessionId?: string };
  catalogueChanged: null;
  /** This process may have missed events, so whatever they keep fresh must be read again. */
  eventsMissed: null;
}

type EventName = keyof ServerEvents;

export interface EventBus {
  on<Name extends EventName>(name: Name, handler: (payload: ServerEvents[Name]) => unknown): void;
}

const CHANNEL = 'server_events';

/**
 * Tells every server process, this one included. Events travel through PostgreSQL, so one sent in
 * a transaction arrives only if that commits, and the operator's commands can send them too.
 * The payload's JSON must stay under 8,000 bytes.
 */
export async function publish<Name extends EventName>(
  db: Queryable,
  name: Name,
  payload: ServerEvents[Name],
): Promise<void> {
  await db.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify({ name, payload })]);
}

export async function openEventBus(databaseUrl: string, log: Log) {
  const emitter = new EventEmitter();

  function deliver(message: string) {
    try {
      const { name, payload } = JSON.parse(message) as { name: EventName; payload: unknown };
      emitter.emit(name, payload);
    } catch {
      log.warn('ignored an unreadable event');
    }
  }

  const close = await listenToChannel({
    databaseUrl,
    channel: CHANNEL,
    log,
    onMessage: deliver,
    onReconnect: () => emitter.emit('eventsMissed', null),
  });

  const on: EventBus['on'] = (name, handler) => {
    emitter.on(name, (payload: ServerEvents[typeof name]) => {
      Promise.resolve(payload)
        .then(handler)
        .catch((error: unknown) => log.error({ err: error, event: name }, 'event handler failed'));
    });
  };

  return { on, close };
}
