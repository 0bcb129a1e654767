import { capCorrections, reassignDraft, mergeDrafts } from './merge';
import {
  createDraft,
  createDraftWithLines,
  createDraftLine,
  createSentLine,
} from '@/domain/order/order.fixtures';

function createReceipt(qty) {
  const lines = qty > 0 ? [createSentLine({ qty })] : [];
  return { id: 'r-2', tableId: 't-8', state: 'open', version: 5, lines };
}

function createReducingDraft(removedQty, keptQty) {
  return createDraft({ reductions: [{ lineId: 's-1', removedQty, keptQty }] });
}

describe('capCorrections of a line that the waiter lowered from 4 to 1', () => {
  test.each([
    [4, [{ removedQty: 3 }]],
    [2, [{ removedQty: 1 }]],
    [1, []],
    [0, []],
    [6, [{ removedQty: 3 }]],
  ])('at a current qty of %i leaves %j', (qty, expectedReductions) => {
    const draft = capCorrections(createReducingDraft(3, 1), createReceipt(qty));
    expect(draft.reductions).toMatchObject(expectedReductions);
  });
});

describe('reassignDraft', () => {
  test('addresses the draft to the target', () => {
    expect(reassignDraft(createDraft(), createReceipt(1), undefined)).toMatchObject({
      receiptId: 'r-2',
      previousReceiptId: 'r-1',
      tableId: 't-8',
      baseVersion: 5,
    });
  });

  test('joins equal additions of both drafts', () => {
    const draft = createDraft({ additions: [createDraftLine({ qty: 2 })] });
    const targetDraft = createDraft({ additions: [createDraftLine({ id: 'a-2' })] });

    expect(reassignDraft(draft, createReceipt(1), targetDraft).additions).toMatchObject([
      { qty: 3 },
    ]);
  });

  test('adds up the reductions of the two parts of a split line', () => {
    const draft = reassignDraft(
      createReducingDraft(1, 1),
      createReceipt(5),
      createReducingDraft(2, 1),
    );

    expect(draft.reductions).toMatchObject([{ removedQty: 3, keptQty: 2 }]);
  });
});

describe('mergeDrafts', () => {
  test('merges equal lines', () => {
    const draft = mergeDrafts(
      createDraftWithLines({ qty: 2 }),
      createDraftWithLines({ id: 'b-1' }),
    );
    expect(draft.additions).toMatchObject([{ id: 'a-1', qty: 3 }]);
  });

  test('keeps lines separate if their sum exceeds 999', () => {
    const draft = mergeDrafts(
      createDraftWithLines({ qty: 999 }),
      createDraftWithLines({ id: 'b-1' }),
    );
    expect(draft.additions).toMatchObject([{ qty: 999 }, { qty: 1 }]);
  });

  test('keeps the baseVersion of the earlier draft', () => {
    expect(
      mergeDrafts(createDraft({ baseVersion: 3 }), createDraft({ baseVersion: 4 })).baseVersion,
    ).toBe(3);
  });

  test('takes the autoSendBlocker of the later draft if the earlier one has none', () => {
    expect(
      mergeDrafts(createDraft(), createDraft({ autoSendBlocker: 'outage' })).autoSendBlocker,
    ).toBe('outage');
  });
});
