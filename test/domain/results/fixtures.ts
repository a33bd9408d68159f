/** Returns competing entries with `entryKeys` as the running order. `overrides` is by entry key. */
export function createEntries(entryKeys, overrides = {}) {
  return entryKeys.map((key, index) => ({
    key,
    runningOrder: index + 1,
    status: 'competing',
    place: null,
    ...overrides[key],
  }));
}

/** Returns ballots for seats 1, 2, … from rows of scores in the order of `entries`. Null is unscored. */
export function createBallots(entries, scoreRows) {
  const createBallot = scores =>
    Object.fromEntries(
      scores.map((score, index) => [entries[index].key, score]).filter(([, score]) => score),
    );
  return Object.fromEntries(scoreRows.map((scores, index) => [index + 1, createBallot(scores)]));
}
