import { expect, test } from 'vitest';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { showId } from '../../../domain/catalogue/ids';
import { compareWithOfficialResult } from '../../../domain/results/officialComparison';
import { readShippedTables } from '../../support/catalogue';
import { createBallots, createEntries } from './fixtures';

function compareScores(scoreRows, officialPlaces = [1, 2, 3, 4]) {
  const entries = createEntries(['AT', 'IL', 'EE', 'SE']).map((entry, index) => ({
    ...entry,
    place: officialPlaces[index],
  }));
  return compareWithOfficialResult(entries, createBallots(entries, scoreRows));
}

test('rows pair the group place with the official place', () => {
  expect(compareScores([[8, 1, 10, 12]]).rows).toMatchObject([
    { entry: { key: 'SE' }, groupPlace: 1, officialPlace: 4 },
    { entry: { key: 'EE' }, groupPlace: 2, officialPlace: 3 },
    { entry: { key: 'AT' }, groupPlace: 3, officialPlace: 1 },
    { entry: { key: 'IL' }, groupPlace: 4, officialPlace: 2 },
  ]);
});

test('the closest juror has the most pairs in the official order', () => {
  // Of 6 pairs, seat 1 has 1 in order and seat 2 has 5.
  const { closestJurors } = compareScores([
    [8, 1, 10, 12],
    [12, 8, 10, 1],
  ]);
  expect(closestJurors).toEqual({ seats: [2], agreementPercent: 83 });
});

test('a pair with equal scores counts half', () => {
  expect(compareScores([[7, 7, 7, 7]]).closestJurors.agreementPercent).toBe(50);
});

test('a pair with the same official place is not counted', () => {
  expect(compareScores([[10, 12, 5, 1]], [1, 1, 3, 4]).closestJurors.agreementPercent).toBe(100);
});

test('jurors with equal agreement are all closest', () => {
  expect(
    compareScores([
      [12, 10, 8, 7],
      [4, 3, 2, 1],
    ]).closestJurors.seats,
  ).toEqual([1, 2]);
});

test('a juror with fewer than 3 scores cannot be closest', () => {
  expect(
    compareScores([
      [12, 10],
      [1, 2, 3, 4],
    ]).closestJurors.seats,
  ).toEqual([2]);
});

test.each([
  [true, [1, 2, 3, 4]],
  [false, [1, 2, 3]],
])('isComplete is %s when the group scored %j of 4 entries', (expected, scores) => {
  expect(compareScores([scores]).isComplete).toBe(expected);
});

test.each([
  [1956, 14],
  [2020, 41],
])('%i has no comparison with all %i entries scored', async (year, entryCount) => {
  const entries = indexCatalogue(await readShippedTables()).lineUp(showId(year, 'final'));
  const ballots = createBallots(entries, [Array(entryCount).fill(8)]);
  expect(compareWithOfficialResult(entries, ballots)).toBeNull();
});
