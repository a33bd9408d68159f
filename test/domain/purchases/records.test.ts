import fc from 'fast-check';
import { expect, test } from 'vitest';
import { supersedes } from '../../../domain/purchases/records';

function record(transactionId, { bought, revoked, stated }, store = 'apple') {
  return {
    store,
    transactionId,
    purchasedAt: new Date(bought),
    revokedAt: revoked ? new Date(revoked) : null,
    statedAt: new Date(stated),
  };
}

const charge = record('first', { bought: 1, stated: 1 });
const refund = record('first', { bought: 1, revoked: 2, stated: 2 });
const reversal = record('first', { bought: 1, stated: 3 });
const sameMoment = record('first', { bought: 1, stated: 2 });
const restoredCopy = record('copy', { bought: 1, stated: 1 });
const refundSignedLate = record('first', { bought: 1, revoked: 2, stated: 9 });
const secondCharge = record('second', { bought: 4, stated: 4 });
const secondRefund = record('second', { bought: 4, revoked: 5, stated: 5 });
const onPlay = each => ({ ...each, store: 'google' });

test.each([
  ['a refund', [charge, refund], false],
  ['a refund signed at the same moment as a proof', [sameMoment, refund], false],
  ['a refund, and a copy made by a restore', [charge, restoredCopy, refund], false],
  ['a reversed refund', [charge, refund, reversal], true],
  ['a second purchase', [charge, refund, refundSignedLate, secondCharge], true],
  ['a second refund', [charge, refund, refundSignedLate, secondCharge, secondRefund], false],
  ['a voided Play token that reads as bought again', [charge, refund, reversal].map(onPlay), false],
])('%s ends the same in any order, with repeats', (_name, records, isActive) => {
  const twice = [...records, ...records];
  const orders = fc.shuffledSubarray(twice, { minLength: twice.length });
  const property = fc.property(orders, arrivals => {
    const last = arrivals.reduce((known, incoming) =>
      supersedes(incoming, known) ? incoming : known,
    );
    expect(last.revokedAt === null).toBe(isActive);
  });
  fc.assert(property, { seed: 12, numRuns: 300 });
});
