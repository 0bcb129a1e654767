import { createMenuFixture } from '../menu-fixture';
import { createPairedFixture } from '../store-fixture';

test('starts one receipt when New receipt is tapped twice', async () => {
  const { phone } = await createPairedFixture();
  phone.actions.startReceipt('t-1');
  phone.actions.startReceipt('t-1');

  expect(Object.keys(phone.getState().localChanges.drafts)).toHaveLength(1);
});

test('refuses a note for a line that has been sent meanwhile', async () => {
  const { phone, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'burger');
  const [{ id: lineId }] = phone.getOrder(receiptId).unsentLines;
  await waitForResult(phone.actions.sendDraft(receiptId));

  const edit = { qty: 1, note: 'Nut allergy', scope: 'all' };
  expect(phone.actions.editUnsentLine(receiptId, lineId, edit)).toBe(false);
});

test('does not send a draft on leaving after it was moved to a new receipt', async () => {
  const { phone, clock, operator, createReceipt, waitForResult } = await createPairedFixture();
  const receiptId = await createReceipt({ pretzel: 1 });
  phone.addUnits(receiptId, 'lager');
  operator.payReceipt(receiptId);
  await clock.advanceTime(100);

  await waitForResult(phone.actions.autoSendDraft(phone.actions.moveDraftToNewReceipt(receiptId)));

  expect(phone.listRequests('sendWrite')).toEqual([]);
});

test('disables auto-send for a draft that Undo restores during an outage', async () => {
  const { phone, startOutage } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.actions.discardDraft(receiptId);
  await startOutage(phone);

  phone.actions.undoDiscard(phone.getState().sessionNotices[0].id);

  expect(phone.getOrder(receiptId).isAutoSendDisabled).toBe(true);
});

test('refuses an edit of a line whose Send is in flight', async () => {
  const { phone } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'burger');
  const [{ id: lineId }] = phone.getOrder(receiptId).unsentLines;
  void phone.actions.sendDraft(receiptId);
  const edit = { qty: 2, note: '', scope: 'all' };

  expect(phone.actions.editUnsentLine(receiptId, lineId, edit)).toBe(false);
});

test('starts a second receipt on an occupied table', async () => {
  const { phone, operator, createReceipt, waitForResult } = await createPairedFixture();
  await createReceipt({ tea: 1 });
  await waitForResult(phone.actions.sendDraft(phone.startDraft('t-1', 'lager')));

  expect(operator.listReceipts()).toMatchObject([{ totalCents: 300 }, { totalCents: 450 }]);
});

test('reports no conflict for another counter sale after a new receipt has moved there', async () => {
  const { phone, clock, operator } = await createMenuFixture();
  const receiptId = phone.startDraft('t-1', 'espresso');
  phone.actions.transferNewReceipt(receiptId, 't-counter');

  operator.createReceipt('t-counter', [{ productId: 'espresso', qty: 1 }]);
  await clock.advanceTime(100);

  expect(phone.getOrder(receiptId).hasConflict).toBe(false);
});
