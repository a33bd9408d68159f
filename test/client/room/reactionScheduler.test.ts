import times from 'lodash/times';
import { expect, test } from 'vitest';
import { createReactionScheduler } from '../../../src/screens/groups/room/reactionScheduler';

const SPACING_MS = 1000;
const REQUEST = { now: 0, laneCount: 3, isOwn: false };

test('simultaneous reactions get different lanes', () => {
  const assignLane = createReactionScheduler(SPACING_MS);
  const lanes = times(3, () => assignLane(REQUEST).lane);
  expect(new Set(lanes)).toEqual(new Set([0, 0.5, 1]));
});

test('a burst is delayed by the lane spacing, and dropped beyond the maximum delay', () => {
  const assignLane = createReactionScheduler(SPACING_MS);
  expect(times(6, () => assignLane(REQUEST).delayMs)).toEqual([0, 0, 0, 1000, 1000, 1000]);
  expect(assignLane(REQUEST)).toBeNull();
});

test('a lane is free again after the spacing', () => {
  const assignLane = createReactionScheduler(SPACING_MS);
  times(3, () => assignLane(REQUEST));
  expect(assignLane({ ...REQUEST, now: SPACING_MS }).delayMs).toBe(0);
});

test("the user's own reaction has no delay when all lanes are occupied", () => {
  const assignLane = createReactionScheduler(SPACING_MS);
  times(6, () => assignLane(REQUEST));
  expect(assignLane({ ...REQUEST, isOwn: true }).delayMs).toBe(0);
});
