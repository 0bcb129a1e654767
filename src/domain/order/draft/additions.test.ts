import { addLines, editUnsentLine } from './additions';
import { createDraftLine, createDraftWithLines } from '@/domain/order/order.fixtures';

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
