import { createNewReceiptDraft } from './draft/draft';

export function createDraftLine(overrides = {}) {
  return {
    id: 'a-1',
    productId: 'lager',
    name: 'Lager',
    unitCents: 450,
    qty: 1,
    note: '',
    ...overrides,
  };
}

export function createSentLine(overrides = {}) {
  return {
    ...createDraftLine({ id: 's-1' }),
    sent: true,
    orderedAt: '2027-01-10T19:00:00.000Z',
    ...overrides,
  };
}

/** The lines get the ids a-1, a-2 and so on. */
export function createDraftWithLines(...lines) {
  return createDraft({
    additions: lines.map((line, index) => createDraftLine({ id: `a-${index + 1}`, ...line })),
  });
}

export function createDraft(overrides = {}) {
  return { ...createNewReceiptDraft('r-1', 't-2'), ...overrides };
}
