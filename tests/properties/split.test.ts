import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { moveUnits, summarizeSplit } from '@/domain/order/split';
import { createBasicRegister } from '@tests/support/basic-register';
import { connectStore } from '@tests/support/store-services';

const RUN_OPTIONS = { seed: 20270110, numRuns: 200 };

const itemsArbitrary = fc.array(
  fc.record({
    productId: fc.constantFrom('lager', 'schnitzel', 'espresso', 'tap-water', 'deposit-return'),
    qty: fc.integer({ min: 1, max: 5 }),
  }),
  { minLength: 1, maxLength: 6 },
);

const movesArbitrary = fc.array(
  fc.record({ lineIndex: fc.nat(), unitCount: fc.constantFrom(-1, 1, 5) }),
);

async function splitOnRegister(items, moves) {
  const register = createBasicRegister();
  const original = register.operator.createReceipt('t-1', items);
  const selection = moves.reduce(
    (current, { lineIndex, unitCount }) =>
      moveUnits(current, original.lines[lineIndex % original.lines.length], unitCount),
    {},
  );
  const summary = summarizeSplit(original.lines, selection);
  const { actions } = await connectStore(register);
  const { outcome } = await actions.splitReceipt(original, summary.movedLines);
  actions.setForeground(false);
  return { original, summary, outcome, receipts: register.operator.listReceipts() };
}

function assertSplitProperty(checkSplit) {
  return fc.assert(
    fc.asyncProperty(itemsArbitrary, movesArbitrary, async (items, moves) =>
      checkSplit(await splitOnRegister(items, moves)),
    ),
    RUN_OPTIONS,
  );
}

test('a split conserves cents', () =>
  assertSplitProperty(({ original, receipts }) => {
    expect(sumBy(receipts, (receipt) => receipt.totalCents)).toBe(original.totalCents);
  }));

test('a split conserves units', () =>
  assertSplitProperty(({ original, receipts }) => {
    const listUnits = ({ lines }) => lines.flatMap((line) => Array(line.qty).fill(line.productId));
    expect(receipts.flatMap(listUnits).sort()).toEqual(listUnits(original).sort());
  }));

test('Confirm is enabled exactly when the register accepts the split', () =>
  assertSplitProperty(({ summary, outcome }) => {
    expect(outcome).toBe(summary.error === null ? 'confirmed' : 'refused');
  }));

test('the register books the totals that Split shows', () =>
  assertSplitProperty(({ summary, receipts }) => {
    fc.pre(summary.error === null);
    expect(receipts.map((receipt) => receipt.totalCents)).toEqual([
      summary.keptCents,
      summary.movedCents,
    ]);
  }));
