import { createDraft, createDraftLine, createSentLine } from './order.fixtures';
import { addLines, editUnsentLine, mergeDrafts } from './draft';
import { editSentLine } from './draft-corrections';

/** The lines get the ids a-1, a-2 and so on. */
function createDraftWithLines(...lines) {
  return createDraft({
    additions: lines.map((line, index) => createDraftLine({ id: `a-${index + 1}`, ...line })),
  });
}

describe('addLines', () => {
  test('merges lines with equal product and note', () => {
    const draft = addLines(createDraftWithLines({ qty: 2 }), [createDraftLine({ id: 'new' })]);
    expect(draft.additions).toMatchObject([{ id: 'a-1', qty: 3 }]);
  });

  test.each([{ note: 'no foam' }, { productId: 'cola' }])(
    'appends a line that differs in %o',
    (difference) => {
      const draft = addLines(createDraftWithLines({}), [
        createDraftLine({ id: 'new', ...difference }),
      ]);
      expect(draft.additions).toMatchObject([
        { id: 'a-1', qty: 1 },
        { id: 'new', qty: 1 },
      ]);
    },
  );

  test('does not merge the lines of another product', () => {
    const draft = addLines(createDraftWithLines({ qty: 999 }, { qty: 5 }), [
      createDraftLine({ productId: 'cola' }),
    ]);
    expect(draft.additions).toMatchObject([{ qty: 999 }, { qty: 5 }, { qty: 1 }]);
  });
});

describe('editUnsentLine', () => {
  const threeUnits = createDraftWithLines({ qty: 3 });
  const editFirstLine = (draft, edit) => editUnsentLine(draft, 'a-1', edit, 'new').additions;

  test('gives a note to one of three units', () => {
    expect(editFirstLine(threeUnits, { qty: 3, note: 'no foam', scope: 'one' })).toMatchObject([
      { id: 'a-1', qty: 2, note: '' },
      { id: 'new', qty: 1, note: 'no foam' },
    ]);
  });

  test('gives a note to all units', () => {
    expect(editFirstLine(threeUnits, { qty: 3, note: 'no foam', scope: 'all' })).toMatchObject([
      { qty: 3, note: 'no foam' },
    ]);
  });

  test('separates no unit for a note of only whitespace', () => {
    expect(editFirstLine(threeUnits, { qty: 4, note: ' \n', scope: 'one' })).toMatchObject([
      { id: 'a-1', qty: 4, note: '' },
    ]);
  });

  test('removes the line at qty 0', () => {
    expect(editFirstLine(threeUnits, { qty: 0, note: 'no foam', scope: 'one' })).toEqual([]);
  });

  test('keeps the index of the line', () => {
    const draft = createDraftWithLines({}, { productId: 'cola' });
    expect(editFirstLine(draft, { qty: 2, note: 'warm', scope: 'all' })).toMatchObject([
      { productId: 'lager' },
      { productId: 'cola' },
    ]);
  });

  test('merges the line into one that has its new note', () => {
    const draft = createDraftWithLines({}, { note: 'no foam' });
    expect(editFirstLine(draft, { qty: 1, note: ' no  foam ', scope: 'all' })).toMatchObject([
      { qty: 2, note: 'no foam' },
    ]);
  });
});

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
