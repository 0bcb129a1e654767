import { range, sum } from 'es-toolkit';
import * as fc from 'fast-check';
import { addMethodPart, createPaymentDraft, shareEvenly } from '@/domain/payment/payment-draft';
import { MAX_GUEST_COUNT } from '@/domain/payment/shares';

const RUN_OPTIONS = { seed: 2340, numRuns: 1000 };

/** Adds one part per guest, and returns each guest's amount in cents. */
function listShares(totalCents, guestCount) {
  const emptyDraft = createPaymentDraft({ id: 'r-1', tableId: 't-1', version: 1 });
  let draft = shareEvenly(emptyDraft, totalCents, guestCount);
  for (const index of range(guestCount)) {
    draft = addMethodPart(draft, totalCents, { id: `p-${index}`, method: 'cash' });
  }
  return range(guestCount).map((index) => draft.parts[index]?.amountCents ?? 0);
}

function assertShareProperty(checkShares) {
  const property = fc.property(
    fc.integer({ min: 1, max: 1_000_000 }),
    fc.integer({ min: 2, max: MAX_GUEST_COUNT }),
    (totalCents, guestCount) => checkShares(listShares(totalCents, guestCount), totalCents),
  );
  fc.assert(property, RUN_OPTIONS);
}

test('even shares sum to the total', () => {
  assertShareProperty((shares, totalCents) => expect(sum(shares)).toBe(totalCents));
});

test('even shares differ by at most one cent', () => {
  assertShareProperty((shares) =>
    expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1),
  );
});
