import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createReplica } from '../../../src/context/room/replica';

const members = [1, 2, 3].map(seat => ({ seat, displayName: `Seat ${seat}`, isHost: seat === 1 }));

function snapshotAfter(rows) {
  const ballots = { 1: {}, 2: {}, 3: {} };
  for (const [seat, key, value] of rows) {
    if (value === 0) delete ballots[seat][key];
    else ballots[seat][key] = value;
  }
  return { revision: rows.length, group: { state: 'open' }, seat: 1, members, ballots, mine: [] };
}

const change = fc.tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom('SE', 'NO'), fc.nat(12));

test('rows and snapshots give the same ballots in any order, and twice over', () => {
  const deliveries = fc.array(change, { minLength: 1, maxLength: 12 }).chain(changes => {
    const rows = changes.map((cell, index) => [...cell, index + 1]);
    const snapshots = rows.map((_, index) => snapshotAfter(rows.slice(0, index)));
    const all = [...rows, ...rows, ...snapshots];
    return fc.tuple(fc.constant(rows), fc.shuffledSubarray(all, { minLength: all.length }));
  });

  fc.assert(
    fc.property(deliveries, ([rows, shuffled]) => {
      const replica = createReplica();
      const accept = replica.expectSnapshot();
      for (const item of shuffled) {
        if (Array.isArray(item)) replica.applyRows([item]);
        else accept(item);
      }
      expect(replica.store.getState().ballots).toEqual(snapshotAfter(rows).ballots);
    }),
    { seed: 12, numRuns: 300 },
  );
});

test('a fresh snapshot stands even if a restored backup took the revision back', () => {
  const replica = createReplica();
  replica.expectSnapshot()(snapshotAfter([]));
  replica.applyRows([[1, 'SE', 12, 40]]);

  replica.expectSnapshot()(snapshotAfter([[1, 'SE', 5]]));
  expect(replica.store.getState().ballots[1]).toEqual({ SE: 5 });
});

test("a late row does not bring back a removed member's score", () => {
  const replica = createReplica();
  replica.expectSnapshot()(snapshotAfter([]));
  replica.applyMembers(2, members.slice(0, 2));
  replica.applyRows([[3, 'SE', 1, 1]]);
  expect(replica.store.getState().ballots).toEqual({ 1: {}, 2: {} });
});

test('a snapshot that says nothing new leaves every part as it was', () => {
  const replica = createReplica();
  replica.expectSnapshot()(snapshotAfter([[1, 'SE', 5]]));
  const before = replica.store.getState();
  replica.expectSnapshot()(structuredClone(snapshotAfter([[1, 'SE', 5]])));
  for (const [name, part] of Object.entries(replica.store.getState())) {
    expect(part, name).toBe(before[name]);
  }
});
