import { createDraft, createDraftLine, createSentLine } from './order.fixtures';
import { buildOrder, listChangeLines } from './order';

const RECEIPT = {
  id: 'r-1',
  tableId: 't-2',
  state: 'open',
  version: 1,
  lines: [createSentLine({ qty: 3 })],
};
const BASE = { baseVersion: 1, baseReceipt: RECEIPT };
const ADDING_DRAFT = createDraft({ ...BASE, additions: [createDraftLine({ qty: 2 })] });
const REDUCING_DRAFT = createDraft({
  ...BASE,
  reductions: [{ lineId: 's-1', removedQty: 1, name: 'Lager', unitCents: 450 }],
});

function createOrder(sources) {
  const productsById = new Map();
  productsById.set('lager', {
    priceCents: sources.priceCents ?? 450,
    active: true,
    optionGroups: [],
    category: {},
  });
  const catalog = { productsById, courses: [], discounts: [], tablesById: new Map() };
  return buildOrder(catalog, sources.receipt, sources.draft, sources.operation);
}

function createOperation(payload) {
  return { kind: 'lines', status: 'sending', baseVersion: 1, payload };
}

test('returns null without a receipt, a draft and an operation', () => {
  expect(createOrder({})).toBeNull();
});

test('is active before the first Send', () => {
  expect(createOrder({ draft: createDraft() })).toMatchObject({ status: 'new', isActive: true });
});

test('keeps the unsent lines of a receipt that has left the register', () => {
  expect(createOrder({ draft: ADDING_DRAFT })?.unsentUnitCount).toBe(2);
});

test('is inactive once its receipt has left the register', () => {
  expect(createOrder({ draft: ADDING_DRAFT })).toMatchObject({
    status: 'missing',
    isActive: false,
  });
});

test('prices a draft of two at 1000 cents after the price rises from 450 to 500', () => {
  expect(createOrder({ draft: ADDING_DRAFT, priceCents: 500 })).toMatchObject({ totalCents: 1000 });
});

test('subtracts a reduction at the price of the sent line', () => {
  expect(createOrder({ receipt: RECEIPT, draft: REDUCING_DRAFT, priceCents: 500 })).toMatchObject({
    totalCents: 900,
  });
});

test('counts raised units toward only one of two equal sent lines', () => {
  const receipt = { ...RECEIPT, lines: [createSentLine(), createSentLine({ id: 's-2' })] };
  const draft = createDraft({ ...BASE, additions: [createDraftLine({ sourceLineId: 's-1' })] });
  expect(createOrder({ receipt, draft })?.sentLines).toMatchObject([
    { addedQty: 1 },
    { addedQty: 0 },
  ]);
});

test('lists a reduction with the note of its sent line', () => {
  const receipt = { ...RECEIPT, lines: [createSentLine({ qty: 3, note: 'warm' })] };
  expect(createOrder({ receipt, draft: REDUCING_DRAFT })?.unsentLines).toMatchObject([
    { qty: -1, note: 'warm' },
  ]);
});

test('lists a reduction with the options of its base line if sentLines is omitted', () => {
  const options = [{ id: 'beer-large', name: '0.5 L', surchargeCents: 90 }];
  const baseReceipt = { ...RECEIPT, lines: [createSentLine({ qty: 3, options })] };
  expect(listChangeLines({ ...REDUCING_DRAFT, baseReceipt })).toMatchObject([
    { qty: -1, productId: 'lager', options: [{ name: '0.5 L' }] },
  ]);
});

test('sets hasPendingCorrection on a sent line while its reduction is pending', () => {
  const order = createOrder({ receipt: RECEIPT, operation: createOperation(REDUCING_DRAFT) });
  expect(order?.sentLines).toMatchObject([{ hasPendingCorrection: true }]);
});

test('counts an addition once if its event precedes its response', () => {
  const receipt = {
    ...RECEIPT,
    version: 2,
    lines: [...RECEIPT.lines, createSentLine({ id: 'a-1', qty: 2 })],
  };
  expect(createOrder({ receipt, operation: createOperation(ADDING_DRAFT) })).toMatchObject({
    totalCents: 2250,
  });
});

test('counts a reduction once if its event precedes its response', () => {
  const receipt = { ...RECEIPT, version: 2, lines: [createSentLine({ qty: 2 })] };
  expect(createOrder({ receipt, operation: createOperation(REDUCING_DRAFT) })).toMatchObject({
    totalCents: 900,
  });
});

describe('after a conflict', () => {
  const receipt = {
    ...RECEIPT,
    version: 2,
    lines: [...RECEIPT.lines, createSentLine({ id: 's-2' })],
  };

  test('marks the lines of the other device as new', () => {
    const order = createOrder({ receipt, draft: { ...ADDING_DRAFT, autoSendBlocker: 'conflict' } });
    expect(order?.sentLines).toMatchObject([{ isNew: false }, { isNew: true }]);
  });

  test('does not block Pay once the draft has nothing to send', () => {
    const draft = createDraft({ ...BASE, autoSendBlocker: 'conflict' });
    expect(createOrder({ receipt, draft })?.isAutoSendDisabled).toBe(false);
  });
});
