import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { getValue } from '../results';
import { testContract } from '../session';

const product = { categoryId: 'food', taxRatePct: 7, active: true };

/** Replaces the register's menu for the duration of one test. */
const SERVICE_MENU = {
  categories: [{ id: 'food', name: 'Food', sort: 0, kind: 'food' }],
  products: [
    { ...product, id: 'soup', name: 'Soup', priceCents: 595 },
    { ...product, id: 'steak', name: 'Steak', priceCents: 2890, optionGroupIds: ['side'] },
    { ...product, id: 'special', name: 'Special', priceCents: 0, hasOpenPrice: true },
    { ...product, id: 'deposit', name: 'Deposit', priceCents: -200 },
  ],
  optionGroups: [
    {
      id: 'side',
      name: 'Side',
      minCount: 1,
      maxCount: 1,
      options: [
        { id: 'fries', name: 'Fries', surchargeCents: 0, active: true, isDefault: true },
        { id: 'salad', name: 'Salad', surchargeCents: 150, active: true },
        { id: 'rice', name: 'Rice', surchargeCents: 0, active: false },
      ],
    },
  ],
  courses: [{ id: 'mains', name: 'Mains', sort: 0 }],
  discounts: [
    { id: 'ten', name: '10 %', ratePct: 10 },
    { id: 'house', name: 'On the house', ratePct: 100 },
  ],
  voidReasons: [],
};

export function createItem(productId, fields = {}) {
  return { id: randomUUID(), productId, qty: 1, note: '', ...fields };
}

function extendSession(session) {
  const sendWrite = (kind, receipt, payload) =>
    session.client.sendWrite(session.createWrite(kind, receipt, payload));
  return {
    ...session,
    sendWrite,
    /** Returns the result of a write that creates a receipt with `additions`. */
    sendItems: (...additions) => session.client.sendWrite(session.createNewReceiptWrite(additions)),
    orderItems: (...additions) => session.createReceipt(additions),
    /** Returns a new receipt with the line `soup-line` of 2 x 595 cents. */
    orderTwoSoups: () => session.createReceipt([createItem('soup', { id: 'soup-line', qty: 2 })]),
    /** Returns the receipts that a write changed. */
    applyWrite: async (kind, receipt, payload) =>
      getValue(await sendWrite(kind, receipt, payload)).receipts,
    changeLines: (receipt, changes) =>
      sendWrite('lines', receipt, {
        tableId: receipt.tableId,
        additions: [],
        reductions: [],
        ...changes,
      }),
    listTexts: async (receipt, kind = 'order') =>
      (await session.listPrintJobs(receipt.id, kind)).map(({ text }) => text),
  };
}

/** Defines a contract test on SERVICE_MENU for a register with `capabilities`. */
export function testService(capabilities, title, runTest) {
  testContract(title, async (session) => {
    const { operator, catalog } = session;
    await operator.replaceCatalog({ ...SERVICE_MENU, capabilities });
    try {
      await runTest(extendSession(session));
    } finally {
      const fields = omit(catalog, ['catalogVersion']);
      await operator.setStockCount('soup', null);
      await operator.replaceCatalog(fields);
    }
  });
}
