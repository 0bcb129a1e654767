import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { PRODUCT_IDS } from './register-actions';

// The register sends a receipt in a malformed form while it has a line with one of these notes.
const NOTE_PREFIX = 'malformed ';
const ALTERATIONS_BY_NOTE = {
  [`${NOTE_PREFIX}qty`]: ({ lines }) => ({ lines: lines.map((line) => ({ ...line, qty: 0.4 })) }),
  [`${NOTE_PREFIX}total`]: ({ totalCents }) => ({ totalCents: totalCents + 0.5 }),
  [`${NOTE_PREFIX}id`]: () => ({ id: null }),
  [`${NOTE_PREFIX}tableId`]: () => ({ tableId: null }),
  [`${NOTE_PREFIX}sequenceNumber`]: () => ({ sequenceNumber: null }),
};

const SAMPLE_PRODUCTS = createSampleCatalog('en').products;

export function findMalformedLine(receipt) {
  return receipt.lines.find(({ note }) => note.startsWith(NOTE_PREFIX));
}

function alterReceipt(_, value) {
  const line = value?.createdBy && findMalformedLine(value);
  return line ? { ...value, ...ALTERATIONS_BY_NOTE[line.note](value) } : value;
}

/** Returns a result or an event of the register as it is sent. */
export function alterMalformedReceipts(message) {
  const text = JSON.stringify(message);
  return text.includes(NOTE_PREFIX) ? JSON.parse(text, alterReceipt) : message;
}

/** The line is removed after `durationMs`, unless the register disallows reductions then. */
export function addMalformedLine({ simulation: { clock, random, register }, durationMs }) {
  const { operator } = register;
  const receiptId = random.drawItem(operator.listReceipts())?.id;
  if (!receiptId) return;
  const note = random.drawItem(Object.keys(ALTERATIONS_BY_NOTE));
  operator.addItems(receiptId, [{ productId: 'tea', qty: 1, note }]);
  clock.startTimer(durationMs, () => {
    const receipt = operator.listReceipts().find(({ id }) => id === receiptId);
    const line = receipt && findMalformedLine(receipt);
    if (line && operator.getSwitches().allowsReductions) operator.reduceLine(receiptId, line.id, 1);
  });
}

export function removeTaxRate({ simulation: { clock, random, register }, durationMs }) {
  const productId = random.drawItem(PRODUCT_IDS);
  const { taxRatePct } = SAMPLE_PRODUCTS.find(({ id }) => id === productId);
  register.operator.updateProduct(productId, { taxRatePct: null });
  clock.startTimer(durationMs, () => register.operator.updateProduct(productId, { taxRatePct }));
}
