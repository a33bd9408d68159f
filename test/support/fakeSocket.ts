import { EventEmitter } from 'node:events';
import { API_PREFIX } from '../../domain/api';
import type { RoomSocket } from '../../src/types/socket';

/**
 * A fake Socket.IO client with the same `emit` and `on`. It forwards `join` and `score` to the HTTP
 * routes at `serverUrl`; a test injects server events with `emitFromServer`.
 */
export function createFakeSocket(serverUrl) {
  const emitted = [];
  let activeEmitter = null;
  let isReachable = true;

  function open(token): RoomSocket {
    const emitter = new EventEmitter();

    async function sendRequest(method, path, body?) {
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const request = { method, headers, body: JSON.stringify(body) };
      const response = await fetch(serverUrl + API_PREFIX + path, request);
      return response.json();
    }

    const handlersByEvent = {
      join: ({ groupId }) => sendRequest('GET', `/groups/${groupId}`),
      score: ({ groupId, entryId, ...edit }) =>
        sendRequest('PUT', `/groups/${groupId}/scores/${entryId}`, edit),
      reaction: async () => null,
      pulse: async () => {},
    };

    const handshakeTimer = setTimeout(() => {
      if (!isReachable) return emitter.emit('connect_error', new Error('websocket error'));
      activeEmitter = emitter;
      emitter.emit('connect');
    });

    return {
      on: (event, listener) => void emitter.on(event, listener),
      emit(event, ...args) {
        const acknowledge = args.find(arg => typeof arg === 'function');
        emitted.push({ event, payload: args[0] });
        // As on a real socket, an event that fails in transit is never acknowledged.
        handlersByEvent[event](args[0]).then(acknowledge, () => {});
      },
      close() {
        clearTimeout(handshakeTimer);
        emitter.removeAllListeners();
      },
    };
  }

  return {
    open,
    /** Returns the payloads that the app has emitted for `eventName`, oldest first. */
    getEmitted: eventName =>
      emitted.filter(({ event }) => event === eventName).map(({ payload }) => payload),
    emitFromServer(event, ...args) {
      activeEmitter.emit(event, ...args);
    },
    /** Disconnects the socket and rejects new connections until `allowConnections` is called. */
    disconnect() {
      isReachable = false;
      activeEmitter.emit('disconnect', 'transport close');
    },
    allowConnections() {
      isReachable = true;
    },
  };
}
