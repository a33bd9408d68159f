import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openRoomLink } from '../../../src/api/roomLink';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Returns a live link whose socket acknowledges no event after `join`. */
function openUnresponsiveLink() {
  const emitter = new EventEmitter();
  const socket = {
    on: (event, listener) => emitter.on(event, listener),
    emit(event, _payload, acknowledge) {
      if (event === 'join') acknowledge({});
    },
    close: vi.fn(),
  };
  const listeners = { events: {}, joined: vi.fn(), doubted: vi.fn(), lost: vi.fn() };
  const link = openRoomLink(socket, 'group-id', listeners);
  emitter.emit('connect');
  return link;
}

test('closing the link resolves an unacknowledged score while timers are suspended', async () => {
  const link = openUnresponsiveLink();
  expect(link.isLive()).toBe(true);
  const response = link.sendScore({ value: 9 });

  link.close();

  expect(await response).toBeNull();
});
