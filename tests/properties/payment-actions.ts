import * as fc from 'fast-check';

export const RUN_OPTIONS = { seed: 2340, numRuns: 1000 };

/** The fields of every payment action. createAction picks those of `type`. */
export const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...Array(4).fill('choose_method'),
    'apply_voucher',
    'set_guest_count',
    'change_method',
    'set_amount',
    'set_tip',
    'set_tendered',
    'collect_part',
    'remove_part',
  ),
  method: fc.constantFrom('cash', 'debit', 'credit'),
  code: fc.constantFrom('MULTI', 'FOOD-1', 'FOOD-2'),
  cents: fc.integer({ min: 1, max: 3000 }),
  index: fc.nat(5),
});

export function createAction({ type, method, code, cents, index }, parts, newPartId) {
  const partId = parts[index % parts.length]?.id;
  const fieldsByType = {
    choose_method: { newPartId, method },
    apply_voucher: { newPartId, voucher: { code, amountCents: cents, balanceCents: cents } },
    set_guest_count: { guestCount: index + 1 },
    change_method: { partId, method },
    set_amount: { partId, amountCents: cents },
    set_tip: { partId, tipCents: cents },
    set_tendered: { partId, tenderedCents: cents },
    collect_part: { partId },
    remove_part: { partId },
  };
  return { type, ...fieldsByType[type] };
}
