import { editSentLine } from './corrections';
import { createDraft, createDraftWithLines, createSentLine } from '@/domain/order/order.fixtures';

describe('editSentLine', () => {
  const sentLine = createSentLine({ qty: 3, note: 'no foam' });

  test('adds an unsent line with the same note for a higher qty', () => {
    expect(editSentLine(createDraft(), sentLine, { qty: 5 }, () => 'new')).toMatchObject({
      additions: [{ id: 'new', qty: 2, note: 'no foam' }],
      reductions: [],
    });
  });

  test.each([
    [4, [{ qty: 1 }]],
    [3, []],
    [2, []],
  ])('replaces an earlier raise from 3 to 4 with the qty %d', (qty, expectedAdditions) => {
    const raised = editSentLine(createDraft(), sentLine, { qty: 4 }, () => 'first');
    expect(editSentLine(raised, sentLine, { qty }, () => 'new').additions).toMatchObject(
      expectedAdditions,
    );
  });

  test('keeps equal units that were added from the menu', () => {
    const draft = createDraftWithLines({ note: 'no foam' });
    expect(editSentLine(draft, sentLine, { qty: 3 }, () => 'new').additions).toMatchObject([
      { qty: 1 },
    ]);
  });

  test('records a reduction for a lower qty', () => {
    expect(editSentLine(createDraft(), sentLine, { qty: 1 }, () => 'new')).toMatchObject({
      additions: [],
      reductions: [{ lineId: 's-1', removedQty: 2, keptQty: 1 }],
    });
  });

  test('cancels the reduction at the sent qty', () => {
    const reduced = editSentLine(createDraft(), sentLine, { qty: 1 }, () => 'new');
    expect(editSentLine(reduced, sentLine, { qty: 3 }, () => 'new')).toMatchObject({
      additions: [],
      reductions: [],
    });
  });
});
