import { selectCanWrite } from '@/state/selectors/status-selectors';
import { killBeforeWrite } from '../storage-faults';
import { createPairedFixture } from '../store-fixture';

test.each([
  ['the operation is stored', 0, { bookedCount: 0, unsentUnitCount: 1 }],
  ['the response is stored', 1, { bookedCount: 1, unsentUnitCount: 0 }],
  ['the order history is stored', 2, { bookedCount: 1, unsentUnitCount: 0 }],
])(
  'has an order either booked or unsent after a kill before %s',
  async (_step, writeIndex, expected) => {
    const { phone, operator, waitUntil, waitUntilSynced } = await createPairedFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    killBeforeWrite(phone, writeIndex);
    void phone.actions.sendDraft(receiptId);
    await waitUntil(() => !phone.isActive());
    phone.restartApp();
    await waitUntilSynced(phone);

    expect(operator.listPrintJobs()).toHaveLength(expected.bookedCount);
    expect(phone.getTable('t-1')).toMatchObject({
      openTotalCents: 450,
      unsentUnitCount: expected.unsentUnitCount,
    });
  },
);

test.each([
  ['the part is stored as collected', 0, { paymentCount: 0, partCount: 1 }],
  ['the operation is stored', 1, { paymentCount: 0, partCount: 1 }],
  ['the response is stored', 2, { paymentCount: 1, partCount: 0 }],
])(
  'has a payment either shown as paid or restored after a kill before %s',
  async (_step, writeIndex, expected) => {
    const { phone, operator, createReceipt, waitUntil, waitUntilSynced } =
      await createPairedFixture();
    const receiptId = await createReceipt({ lager: 1 });
    phone.actions.addPaymentPart(receiptId, 'credit');
    killBeforeWrite(phone, writeIndex);
    void phone.actions.finishPayment(receiptId);
    await waitUntil(() => !phone.isActive());
    phone.restartApp();
    await waitUntilSynced(phone);

    expect(operator.listPayments()).toHaveLength(expected.paymentCount);
    expect(phone.getState().localChanges.paymentResults).toHaveLength(expected.paymentCount);
    expect(phone.listParts(receiptId)).toHaveLength(expected.partCount);
  },
);

test('applies a refusal once after a kill before it is stored', async () => {
  const { phone, operator, waitUntil, waitUntilSynced } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager', 'schnitzel');
  operator.updateProduct('schnitzel', { active: false });
  killBeforeWrite(phone, 1);
  void phone.actions.sendDraft(receiptId);
  await waitUntil(() => !phone.isActive());
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
  expect(phone.listNoticeTypes()).toEqual(['line_refused']);
});

test('restores a draft on its own receipt only', async () => {
  const { phone, createReceipt, waitUntilSynced } = await createPairedFixture();
  const receiptId = await createReceipt({ tea: 1 });
  const otherReceiptId = await createReceipt({ cola: 1 });
  phone.addUnits(receiptId, 'lager');
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
  expect(phone.listUnsentLines(otherReceiptId)).toEqual([]);
});

test('disables auto-send for a restored draft', async () => {
  const { phone, waitForResult, waitUntilSynced } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(await waitForResult(phone.actions.flushDraft(receiptId))).toBe('not_sent');
});

describe('on a cold start without Wi-Fi', () => {
  async function restartOffline() {
    const { phone, clock, createReceipt } = await createPairedFixture();
    await createReceipt({ lager: 2 });
    await clock.advanceTime(5000);
    phone.isLinkUp = false;
    phone.restartApp();
    return phone;
  }

  test('shows the cached catalog and receipts', async () => {
    const phone = await restartOffline();

    expect(phone.getState().catalog.rooms).toHaveLength(3);
    expect(phone.getTable('t-1').openTotalCents).toBe(900);
  });

  test('disables writes', async () => {
    expect(selectCanWrite((await restartOffline()).getState())).toBe(false);
  });
});

test('caches the latest receipts at the move to the background', async () => {
  const { phone, createReceipt } = await createPairedFixture();
  await createReceipt({ lager: 2 });
  phone.suspendApp();
  phone.isLinkUp = false;
  phone.restartApp();

  expect(phone.getTable('t-1').openTotalCents).toBe(900);
});

test('drops a cached receipt that was paid while the app was closed', async () => {
  const { phone, operator, createReceipt, waitUntilSynced } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 2 });
  phone.suspendApp();
  operator.payReceipt(receiptId);
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.getTable('t-1').status).toBe('free');
});

test('restores a draft that repeats a register line with a note of 101 characters', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const { id } = operator.createReceipt('t-1', [
    { productId: 'cola', qty: 1, note: 'n'.repeat(101) },
  ]);
  await clock.advanceTime(100);
  phone.actions.addLines(id, phone.getOrder(id).sentLines);
  phone.restartApp();

  expect(phone.listNoticeTypes()).toEqual([]);
  expect(phone.getTable('t-1').unsentUnitCount).toBe(1);
});
