import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getBatchingDelays } from '../../../server/groups/live/delays';
import { createFrameScheduler } from '../../../server/groups/live/frames';

const FIRST_ROW = [1, 'SE', 12, 1];
const SECOND_ROW = [2, 'SE', 7, 2];
const REACTION = [3, 0];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTestBuffer(socketCount) {
  const sendFrame = vi.fn();
  const scheduler = createFrameScheduler(() => getBatchingDelays(socketCount));
  return { buffer: scheduler.createBuffer(sendFrame), sentFrames: sendFrame.mock.calls };
}

test.each([
  { socketCount: 12, deadlineMs: 10 },
  { socketCount: 10_000, deadlineMs: 180 },
])(
  'with $socketCount sockets a score is sent within $deadlineMs ms',
  ({ socketCount, deadlineMs }) => {
    const { buffer, sentFrames } = createTestBuffer(socketCount);
    buffer.addRows([FIRST_ROW], 0);
    vi.advanceTimersByTime(deadlineMs);
    expect(sentFrames).toEqual([[[FIRST_ROW], []]]);
  },
);

test.each([
  { socketCount: 12, deadlineMs: 120 },
  { socketCount: 10_000, deadlineMs: 550 },
])(
  'with $socketCount sockets a reaction is sent within $deadlineMs ms',
  ({ socketCount, deadlineMs }) => {
    const { buffer, sentFrames } = createTestBuffer(socketCount);
    buffer.addReaction(REACTION);
    vi.advanceTimersByTime(deadlineMs);
    expect(sentFrames).toEqual([[[], [REACTION]]]);
  },
);

test("later scores and reactions join the first score's frame without delaying it", () => {
  const { buffer, sentFrames } = createTestBuffer(10_000);
  buffer.addRows([FIRST_ROW], 0);
  vi.advanceTimersByTime(100);
  buffer.addRows([SECOND_ROW], 0);
  buffer.addReaction(REACTION);
  vi.advanceTimersByTime(80);
  expect(sentFrames).toEqual([[[FIRST_ROW, SECOND_ROW], [REACTION]]]);
});

test("the time until a score's commit counts towards its delay", () => {
  const { buffer, sentFrames } = createTestBuffer(10_000);
  buffer.addRows([FIRST_ROW], 100);
  vi.advanceTimersByTime(80);
  expect(sentFrames).toHaveLength(1);
});

test('the timer stops when every buffer is empty', () => {
  const { buffer } = createTestBuffer(12);
  buffer.addReaction(REACTION);
  vi.advanceTimersByTime(1000);
  expect(vi.getTimerCount()).toBe(0);
});

test('with 10,000 sockets a silent room sends an empty frame before each client pulse is due', () => {
  const { buffer, sentFrames } = createTestBuffer(10_000);
  buffer.scheduleHeartbeat();
  vi.advanceTimersByTime(3900);
  expect(sentFrames).toEqual([
    [[], []],
    [[], []],
  ]);
});

test('closing a buffer stops its heartbeat', () => {
  const { buffer, sentFrames } = createTestBuffer(10_000);
  buffer.scheduleHeartbeat();
  buffer.close();
  vi.advanceTimersByTime(3900);
  expect(sentFrames).toEqual([]);
});
