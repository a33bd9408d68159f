import { expect, test } from 'vitest';
import {
  advanceReveal,
  getRevealMode,
  INITIAL_REVEAL_STATE,
  listRevealSlots,
  REPLAY_REVEAL_STATE,
  syncWithHost,
} from '../../../domain/results/reveal';

const MEMBER_CONTEXT = { stepCount: 10, hostStep: 3, isHost: false, isHostPresent: true };
const ATTACHED_STATE = { step: 3, sync: 'attached' };

test.each([
  ['follower', {}],
  ['leader', { isHost: true }],
  ['local', { isHostPresent: false }],
  ['local', { hostStep: 10 }],
])('the mode is %s in context %j', (expectedMode, overrides) => {
  expect(getRevealMode(ATTACHED_STATE, { ...MEMBER_CONTEXT, ...overrides })).toBe(expectedMode);
});

test("a client that opens a reveal in progress starts at the host's step", () => {
  expect(syncWithHost(INITIAL_REVEAL_STATE, MEMBER_CONTEXT)).toEqual(ATTACHED_STATE);
});

test('a client that opens a finished reveal starts at step 0', () => {
  expect(syncWithHost(INITIAL_REVEAL_STATE, { ...MEMBER_CONTEXT, hostStep: 10 }).step).toBe(0);
});

test('an attached client follows the host to the last step', () => {
  expect(syncWithHost(ATTACHED_STATE, { ...MEMBER_CONTEXT, hostStep: 10 }).step).toBe(10);
});

test('a stale host step does not move a client backwards', () => {
  expect(syncWithHost(ATTACHED_STATE, { ...MEMBER_CONTEXT, hostStep: 1 })).toBe(ATTACHED_STATE);
});

test('a replay ignores the host', () => {
  expect(syncWithHost(REPLAY_REVEAL_STATE, MEMBER_CONTEXT).step).toBe(0);
});

test('a follower detaches by advancing', () => {
  expect(advanceReveal(ATTACHED_STATE, MEMBER_CONTEXT)).toEqual({ step: 4, sync: 'detached' });
});

test('slots fill from tenth place upwards', () => {
  const rows = listRevealSlots([...'ABCDEFGHIJKL'], 2).map(slot => slot.row);
  expect(rows).toEqual([...Array(8).fill(null), 'I', 'J']);
});

test('a ranking shorter than 10 starts at its last place', () => {
  expect(listRevealSlots([...'ABC'], 1).map(slot => slot.row)).toEqual([null, null, 'C']);
});
