import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { keepConnected } from '../../../src/context/room/connection';
import { createReplica } from '../../../src/context/room/replica';
import { createTestDevice } from '../../support/device';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Starts a connection whose socket never connects and whose polls all return `failure`. */
function startFailingConnection(failure) {
  const openSocket = vi.fn(() => ({ on: vi.fn(), emit: vi.fn(), close: vi.fn() }));
  const refetch = vi.fn(async () => ({ ok: false, failure }));
  const base = {
    device: createTestDevice('http://127.0.0.1', { openSocket }),
    session: { store: createStore(() => ({ token: 'token' })) },
  };
  const options = { groupId: 'group-id', replica: createReplica(), events: {}, refetch };
  onTestFinished(keepConnected(base, options).stop);
  return { openSocket, refetch };
}

test('the room is polled every 2 s while the socket is not connected', async () => {
  const { refetch } = startFailingConnection({ code: 'offline' });
  await vi.advanceTimersByTimeAsync(6000);
  expect(refetch).toHaveBeenCalledTimes(3);
});

test('polling is suspended for retryAfterSeconds', async () => {
  const { refetch } = startFailingConnection({ code: 'unavailable', retryAfterSeconds: 10 });
  await vi.advanceTimersByTimeAsync(11_000);
  expect(refetch).toHaveBeenCalledTimes(1);

  await vi.advanceTimersByTimeAsync(1000);
  expect(refetch).toHaveBeenCalledTimes(2);
});

test('the socket reconnects while polling is suspended', async () => {
  const { openSocket } = startFailingConnection({ code: 'unavailable', retryAfterSeconds: 10 });
  await vi.advanceTimersByTimeAsync(11_000);
  expect(openSocket).toHaveBeenCalledTimes(2);
});
