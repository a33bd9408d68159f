import type { ServerEvents } from '../../../domain/groups/events';
import { SECOND_MS } from '../../../domain/time';
import { needsSignIn } from '../../api/backend';
import { openRoomLink, type RoomLink } from '../../api/roomLink';
import type { Failure, Result } from '../../types/failure';
import type { Base } from '../base';
import type { Replica } from './replica';

const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 5 * SECOND_MS;
const POLL_EVERY_MS = 2 * SECOND_MS;

interface Options {
  groupId: string;
  replica: Replica;
  events: ServerEvents;
  /** Fetches the room over HTTP. */
  refetch(): Promise<Result<unknown>>;
  refused(failure: Failure): void;
}

/**
 * Decides when a room is connected: while the app is in front and signed in. Whenever the socket
 * cannot be trusted, the room is polled over HTTP instead.
 */
export function keepConnected({ device, session, outbox }: Base, options: Options) {
  const { groupId, replica, events } = options;
  let link: RoomLink | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let resyncCount = 0;
  let earliestPollTime = 0;
  let lastCatalogueVersion: number | undefined;

  async function poll() {
    if (device.now() < earliestPollTime) return;
    const resyncCountAtRequest = resyncCount;
    const result = await options.refetch();
    if (result.ok) {
      if (resyncCountAtRequest === resyncCount && link?.isLive()) stopPolling();
    } else if (result.failure.retryAfterSeconds) {
      // Polls would keep an overloaded server from accepting the reconnecting sockets.
      earliestPollTime = device.now() + result.failure.retryAfterSeconds * SECOND_MS;
    }
  }

  function startPolling() {
    pollTimer ??= setInterval(() => void poll(), POLL_EVERY_MS);
  }

  function stopPolling() {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  /** Fetches the room now, and again until that has worked and the socket is sound. */
  function resync() {
    resyncCount += 1;
    startPolling();
    void poll();
  }

  function disconnect() {
    clearTimeout(retryTimer);
    stopPolling();
    link?.close();
    link = undefined;
  }

  function connect(token: string) {
    const accept = replica.expectSnapshot();
    const askedAt = resyncCount;
    startPolling();
    link = openRoomLink(device.openSocket(token), groupId, {
      events,
      joined({ catalogueVersion, ...snapshot }) {
        retryMs = FIRST_RETRY_MS;
        if (askedAt === resyncCount) stopPolling();
        accept(snapshot);
        replica.store.setState({ connection: 'live' });
        outbox.drain();
        // A `catalogue` event may have been missed while the socket was disconnected.
        if (catalogueVersion !== lastCatalogueVersion) events.catalogue();
        lastCatalogueVersion = catalogueVersion;
      },
      doubted: resync,
      lost(refusal) {
        link = undefined;
        replica.store.setState({ connection: 'reconnecting' });
        startPolling();
        // Jitter spreads out a whole audience that lost the same server.
        retryTimer = setTimeout(() => connect(token), retryMs * (0.25 + Math.random() * 0.75));
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        if (refusal) options.refused(refusal);
        if (refusal && needsSignIn(refusal)) session.refused(refusal);
      },
    });
  }

  /** A socket rarely survives a locked phone or a change of network, though it may look alive. */
  function restart() {
    disconnect();
    retryMs = FIRST_RETRY_MS;
    const { token } = session.store.getState();
    const isHopeful = token !== null && device.online.get();
    replica.store.setState({ connection: isHopeful ? 'connecting' : 'reconnecting' });
    if (token && device.foreground.get()) connect(token);
  }

  const subscriptions = [
    device.foreground.subscribe(restart),
    device.online.subscribe(restart),
    session.store.subscribe((now, before) => {
      if (now.token !== before.token) restart();
    }),
  ];
  restart();

  return {
    link: () => link,
    resync,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      disconnect();
    },
  };
}
