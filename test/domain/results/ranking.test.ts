import { expect, test } from 'vitest';
import { listJurors } from '../../../domain/results/jurors';
import {
  computeFinalRanking,
  computeJurorTopTen,
  listDisqualifiedRows,
} from '../../../domain/results/ranking';
import { createBallots, createEntries } from './fixtures';

const rankScores = (entries, scoreRows) =>
  computeFinalRanking(entries, createBallots(entries, scoreRows));

test('a row has the mean, the voter count and the seats that scored 12', () => {
  const [row] = rankScores(createEntries(['SE']), [[12], [null], [7], [12]]);
  // 31 / 3 = 10.33
  expect(row).toMatchObject({ place: 1, mean: 10.3, voters: 3, twelves: 2, twelveSeats: [1, 4] });
});

test('rows with different means have no tie-break', () => {
  const rows = rankScores(createEntries(['NO', 'SE']), [[8, 9]]);
  expect(rows.map(row => row.tieBreak)).toEqual([null, null]);
});

test('equal means are separated by the number of twelves first', () => {
  const [first] = rankScores(createEntries(['NO', 'SE']), [
    [9, 12],
    [9, 6],
  ]);
  expect(first.tieBreak).toMatchObject({ nextEntry: { key: 'NO' }, reason: 'twelves' });
});

test('equal means and twelves are separated by running order', () => {
  const [first] = rankScores(createEntries(['SE', 'NO']), [[9, 9]]);
  expect(first.tieBreak).toMatchObject({ nextEntry: { key: 'NO' }, reason: 'runningOrder' });
});

test('without a running order, a tie is separated by nation code', () => {
  const entries = createEntries(['SE', 'NO']).map(entry => ({ ...entry, runningOrder: null }));
  const [first] = rankScores(entries, [[9, 9]]);
  expect(first.tieBreak).toMatchObject({ nextEntry: { key: 'SE' }, reason: 'nationCode' });
});

test('a disqualified entry is not ranked', () => {
  const entries = createEntries(['NL', 'HR'], { NL: { status: 'disqualified' } });
  expect(rankScores(entries, [[12, 3]]).map(row => row.entry.key)).toEqual(['HR']);
});

test('disqualified entries are listed with their mean, or null if unscored', () => {
  const status = 'disqualified';
  const entries = createEntries(['NL', 'HR', 'BY'], { NL: { status }, BY: { status } });
  const rows = listDisqualifiedRows(
    entries,
    createBallots(entries, [
      [12, 3],
      [9, 3],
    ]),
  );
  expect(rows).toMatchObject([
    { entry: { key: 'NL' }, mean: 10.5 },
    { entry: { key: 'BY' }, mean: null },
  ]);
});

test('a member who scored only a disqualified entry is not a juror', () => {
  const entries = createEntries(['NL', 'HR'], { NL: { status: 'disqualified' } });
  const jurors = listJurors(entries, createBallots(entries, [[12], [12, 3]]));
  expect(jurors).toEqual([{ seat: 2, scores: new Map([['HR', 3]]) }]);
});

test("a juror's top ten is sorted by score, then by running order", () => {
  const entries = createEntries([...'ABCDEFGHIJKL']);
  const ballots = createBallots(entries, [[1, 12, 3, 12, 5, 6, 7, 8, 9, 10, 2, 4]]);
  const [juror] = listJurors(entries, ballots);
  expect(computeJurorTopTen(entries, juror).map(row => row.entry.key)).toEqual([...'BDJIHGFELC']);
});
