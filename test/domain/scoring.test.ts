import { describe, expect, test } from 'vitest';
import { combinedRanking, HIDDEN_SCORE, voterCount } from '../../domain/board';
import { personalRanking, roundedMean, scoreValueSchema } from '../../domain/scoring';

const entry = (key, runningOrder, status = 'competing') => ({ key, runningOrder, status });
const keys = rows => rows.map(row => row.entry.key);

test.each([0, 13, 7.5, '7', null, NaN])('%j is not a score', value => {
  expect(scoreValueSchema.safeParse(value).success).toBe(false);
});

describe('a personal ranking', () => {
  const rank = (entries, scores) => personalRanking(entries, ({ key }) => scores[key]);

  test('sorts by score, then running order, and leaves out the unscored', () => {
    const entries = [entry('EE', 3), entry('LU', 2), entry('NO', 1), entry('IL', 4)];
    expect(rank(entries, { NO: 12, LU: 8, EE: 12 })).toMatchObject([
      { entry: { key: 'NO' }, place: 1, value: 12 },
      { entry: { key: 'EE' }, place: 2, value: 12 },
      { entry: { key: 'LU' }, place: 3, value: 8 },
    ]);
  });

  test('leaves out disqualified and withdrawn entries', () => {
    const entries = [entry('NL', 1, 'disqualified'), entry('MD', 2, 'withdrawn'), entry('SE', 3)];
    expect(keys(rank(entries, { NL: 12, MD: 12, SE: 1 }))).toEqual(['SE']);
  });

  test('breaks ties by nation code where there is no running order', () => {
    const entries = [entry('SE', null), entry('AL', null), entry('UA', 9), entry('DE', null)];
    expect(keys(rank(entries, { SE: 5, AL: 5, DE: 5, UA: 5 }))).toEqual(['UA', 'AL', 'DE', 'SE']);
  });
});

test.each([
  [17, 2, 8.5],
  [167, 20, 8.4],
  [169, 20, 8.5],
  [25, 3, 8.3],
  [26, 3, 8.7],
  [600, 50, 12],
])('the mean of %i over %i is %d', (sum, count, mean) => {
  expect(roundedMean(sum, count)).toBe(mean);
});

describe('a combined ranking', () => {
  const entries = [entry('X', 3), entry('Y', 9), entry('Z', 12)];

  test('ignores members who did not score an entry', () => {
    expect(combinedRanking(entries, { 1: { X: 10 }, 2: { X: 7 }, 3: {} })).toEqual([
      { entry: entries[0], place: 1, mean: 8.5, voters: 2, twelves: 0 },
    ]);
  });

  test('breaks a tie by twelves, then by running order', () => {
    const ballots = { 1: { X: 9, Y: 12, Z: 9 }, 2: { X: 9, Y: 6, Z: 9 } };
    expect(keys(combinedRanking(entries, ballots))).toEqual(['Y', 'X', 'Z']);
  });

  test('judges ties on the rounded mean', () => {
    // 8.25 and 8.33 both show as 8.3.
    const ballots = { 1: { X: 9, Y: 9 }, 2: { X: 8, Y: 8 }, 3: { X: 8, Y: 8 }, 4: { X: 8 } };
    expect(keys(combinedRanking(entries, ballots))).toEqual(['X', 'Y']);
  });

  test('leaves out a disqualified entry', () => {
    expect(combinedRanking([entry('NL', 5, 'disqualified')], { 1: { NL: 12 } })).toEqual([]);
  });

  test('counts a hidden score as given, but in no mean', () => {
    const ballots = { 1: { X: HIDDEN_SCORE }, 2: {} };
    expect(voterCount(ballots, 'X')).toBe(1);
    expect(combinedRanking(entries, ballots)).toEqual([]);
  });
});
