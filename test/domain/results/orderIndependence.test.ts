import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMOJI } from '../../../domain/groups/reactions';
import { computeAwards } from '../../../domain/results/awards';
import { compareWithOfficialResult } from '../../../domain/results/officialComparison';
import { computeFinalRanking } from '../../../domain/results/ranking';
import { createEntries } from './fixtures';

const MEMBER_NAMES = ['Anna', 'Ben', 'Cleo', 'Dan', 'Eva'];
const ENTRY_KEYS = ['SE', 'NL', 'EE', 'FI', 'NO', 'AT'];
const ENTRIES = createEntries(ENTRY_KEYS, {
  SE: { place: 3 },
  NL: { status: 'disqualified' },
  EE: { place: 1 },
  FI: { place: 1 },
  NO: { place: 4, runningOrder: null },
  AT: { runningOrder: null },
});

const createPermutation = items => fc.shuffledSubarray(items, { minLength: items.length });

// Few distinct values, so that ties are frequent.
const scoresArbitrary = fc.uniqueArray(
  fc.record({
    name: fc.constantFrom(...MEMBER_NAMES),
    entryKey: fc.constantFrom(...ENTRY_KEYS),
    value: fc.constantFrom(2, 7, 12),
  }),
  { selector: score => score.name + score.entryKey, minLength: 10, maxLength: 30, size: 'max' },
);
const reactionsArbitrary = fc.array(
  fc.record({
    entryKey: fc.constantFrom(...ENTRY_KEYS),
    emoji: fc.constantFrom(...EMOJI),
    count: fc.integer({ min: 1, max: 3 }),
  }),
);
const inputPairArbitrary = fc
  .tuple(scoresArbitrary, reactionsArbitrary)
  .chain(([scores, reactions]) =>
    fc.record({
      original: fc.constant({ names: MEMBER_NAMES, entries: ENTRIES, scores, reactions }),
      shuffled: fc.record({
        names: createPermutation(MEMBER_NAMES),
        entries: createPermutation(ENTRIES),
        scores: createPermutation(scores),
        reactions: createPermutation(reactions),
      }),
    }),
  );

/** Assigns seats in the order of `names`, and replaces seats with names in the output. */
function computeResult({ names, entries, scores, reactions }) {
  const ballots = {};
  for (const { name, entryKey, value } of scores) {
    const seat = names.indexOf(name) + 1;
    ballots[seat] = { ...ballots[seat], [entryKey]: value };
  }
  const getNames = seats => seats.map(seat => names[seat - 1]).sort();
  const comparison = compareWithOfficialResult(entries, ballots);

  return {
    ranking: computeFinalRanking(entries, ballots).map(row => ({
      ...row,
      twelveSeats: getNames(row.twelveSeats),
    })),
    awards: computeAwards(entries, ballots, reactions).map(award => ({
      ...award,
      winners: award.winners?.map(getNames).sort(),
    })),
    comparisonRows: comparison?.rows,
    agreementPercent: comparison?.closestJurors?.agreementPercent,
    closestNames: getNames(comparison?.closestJurors?.seats ?? []),
  };
}

test('the result is independent of the order of members, entries, scores and reactions', () => {
  fc.assert(
    fc.property(inputPairArbitrary, ({ original, shuffled }) => {
      expect(computeResult(shuffled)).toEqual(computeResult(original));
    }),
    { seed: 1956, numRuns: 300 },
  );
});
