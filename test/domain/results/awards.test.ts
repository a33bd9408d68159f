import { describe, expect, test } from 'vitest';
import { computeAwards } from '../../../domain/results/awards';
import { createBallots, createEntries } from './fixtures';

const ENTRIES = createEntries(['NO', 'EE', 'SE', 'FI']);

// The example in docs/scoring.md. Group means: NO 8.0, EE 8.0, SE 6.0, FI 5.3.
const SCORES = [
  [12, 10, 8, 6],
  [10, 10, 7, 5],
  [2, 4, 3, 5],
];

function findAward(kind, scoreRows, { entries = ENTRIES, reactionCounts = [] } = {}) {
  const awards = computeAwards(entries, createBallots(entries, scoreRows), reactionCounts);
  return awards.find(award => award.kind === kind);
}

describe('juror awards', () => {
  test('kindest has the highest mean score', () => {
    // 36/4, 32/4, 14/4
    expect(findAward('kindest', SCORES)).toMatchObject({ winners: [[1]], mean: 9 });
  });

  test('toughest has the lowest mean score', () => {
    expect(findAward('toughest', SCORES)).toMatchObject({ winners: [[3]], mean: 3.5 });
  });

  test('closestPair has the lowest mean absolute difference', () => {
    // Seats 1 and 2: (2+0+1+1)/4. Seats 1 and 3: 22/4. Seats 2 and 3: 18/4.
    expect(findAward('closestPair', SCORES)).toMatchObject({ winners: [[1, 2]], mean: 1 });
  });

  test('furthest has the highest mean distance from the group means', () => {
    // Seat 3: (6+4+3+0.3)/4 = 3.325. Seat 1: 8.7/4. Seat 2: 5.3/4.
    expect(findAward('furthest', SCORES)).toMatchObject({ winners: [[3]], mean: 3.3 });
  });

  test('equal means over different song counts share the award', () => {
    const scoreRows = [
      [8, 8, 8, 8],
      [7, 8, 9],
      [1, 1, 1, 1],
    ];
    expect(findAward('kindest', scoreRows).winners).toEqual([[1], [2]]);
  });

  test('means are compared before rounding', () => {
    // 33/4 = 8.25 and 25/3 = 8.33 both round to 8.3.
    expect(
      findAward('kindest', [
        [8, 8, 8, 9],
        [8, 8, 9],
      ]).winners,
    ).toEqual([[2]]);
  });

  test('a juror with fewer than 3 scores is ineligible', () => {
    expect(findAward('kindest', [...SCORES, [12, 12]]).winners).toEqual([[1]]);
  });

  test('a juror who scored less than half of the ranked entries is ineligible', () => {
    const entries = createEntries([...'ABCDEFG']);
    const scoreRows = [
      [12, 12, 12],
      [9, 9, 9, 9],
      [1, 1, 1, 1, 1, 1, 1],
    ];
    expect(findAward('kindest', scoreRows, { entries }).winners).toEqual([[2]]);
  });

  test.each(['closestPair', 'furthest'])('%s is omitted with 2 jurors', kind => {
    expect(findAward(kind, SCORES.slice(1))).toBeUndefined();
  });

  test('scores for a disqualified entry are ignored', () => {
    const entries = createEntries(['NL', 'EE', 'SE', 'FI'], { NL: { status: 'disqualified' } });
    const scoreRows = [
      [12, 5, 5, 5],
      [1, 6, 6, 6],
    ];
    expect(findAward('kindest', scoreRows, { entries })).toMatchObject({ winners: [[2]], mean: 6 });
  });
});

describe('divisive', () => {
  test('goes to the entry with the highest variance', () => {
    // NO 56/3, EE 24/3, SE 14/3, FI 2/9
    expect(findAward('divisive', SCORES)).toMatchObject({
      entries: [{ key: 'NO' }],
      minScore: 2,
      maxScore: 12,
    });
  });

  test('uses the variance and not the range', () => {
    // NO: range 11, variance 15.25. EE: range 9, variance 20.25.
    const scoreRows = [
      [1, 2],
      [6, 2],
      [7, 11],
      [12, 11],
    ];
    expect(findAward('divisive', scoreRows).entries).toMatchObject([{ key: 'EE' }]);
  });

  test('is shared by entries with equal variance', () => {
    const { entries } = findAward('divisive', [
      [1, 12, 5],
      [7, 6, 5],
    ]);
    expect(entries).toMatchObject([{ key: 'NO' }, { key: 'EE' }]);
  });

  test('ignores an entry scored by less than half of the jurors', () => {
    const scoreRows = [
      [4, 5, 1],
      [6, 5, 12],
      [5, 5],
      [5, 5],
      [5, 5],
    ];
    expect(findAward('divisive', scoreRows).entries).toMatchObject([{ key: 'NO' }]);
  });
});

describe('reactions', () => {
  test('sums every emoji of an entry and reports the most frequent', () => {
    const reactionCounts = [
      { entryKey: 'NO', emoji: '😍', count: 6 },
      { entryKey: 'FI', emoji: '😍', count: 2 },
      { entryKey: 'FI', emoji: '🔥', count: 5 },
    ];
    expect(findAward('reactions', SCORES, { reactionCounts })).toMatchObject({
      entries: [{ key: 'FI' }],
      reactionCount: 7,
      topEmoji: '🔥',
    });
  });

  test('is omitted below 3 reactions', () => {
    const reactionCounts = [{ entryKey: 'NO', emoji: '😍', count: 2 }];
    expect(findAward('reactions', SCORES, { reactionCounts })).toBeUndefined();
  });
});

test.each([
  ['no ballots', []],
  ['one juror', [SCORES[0]]],
  ['identical ballots', [SCORES[0], SCORES[0], SCORES[0]]],
])('there are no awards with %s', (_description, scoreRows) => {
  expect(computeAwards(ENTRIES, createBallots(ENTRIES, scoreRows), [])).toEqual([]);
});
