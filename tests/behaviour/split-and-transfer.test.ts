import { createPairedFixture } from './store-fixture';

/** A receipt of 4 x 450 cents, and a function that splits off one unit of that version. */
async function createSplitFixture() {
  const fixture = await createPairedFixture();
  const { phone, operator, createReceipt } = fixture;
  const receipt = operator.getReceipt(await createReceipt({ lager: 4 }));
  return {
    ...fixture,
    receipt,
    splitOneUnit: () =>
      phone.actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }]),
    listTotals: () => operator.listReceipts().map(({ totalCents }) => totalCents),
  };
}

test('splits off one unit', async () => {
  const { phone, waitForResult, receipt, splitOneUnit } = await createSplitFixture();
  const { newReceiptId } = await waitForResult(splitOneUnit());

  expect(phone.getOrder(receipt.id).totalCents).toBe(1350);
  expect(phone.getOrder(newReceiptId).totalCents).toBe(450);
});

test('prints nothing for a split', async () => {
  const { operator, waitForResult, splitOneUnit } = await createSplitFixture();
  await waitForResult(splitOneUnit());

  expect(operator.listPrintJobs().map(({ kind }) => kind)).toEqual(['order']);
});

test('splits once when Confirm is tapped twice', async () => {
  const { phone, waitForResult, splitOneUnit, listTotals } = await createSplitFixture();
  await waitForResult(Promise.all([splitOneUnit(), splitOneUnit()]));

  expect(listTotals()).toEqual([1350, 450]);
  expect(phone.listNoticeTypes()).toEqual([]);
});

test('splits once when the response is lost and the app is killed', async () => {
  const { phone, clock, waitUntilSynced, splitOneUnit, listTotals } = await createSplitFixture();
  phone.requestPlans.sendWrite = { fault: 'connection_reset' };
  void splitOneUnit();
  await clock.advanceTime(1000);
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(listTotals()).toEqual([1350, 450]);
  expect(phone.listNoticeTypes()).toEqual([]);
});

test('does not split a receipt that changed after the waiter saw it', async () => {
  const { clock, operator, waitForResult, receipt, splitOneUnit, listTotals } =
    await createSplitFixture();
  operator.addItems(receipt.id, [{ productId: 'pretzel', qty: 1 }]);
  await clock.advanceTime(100);

  expect(await waitForResult(splitOneUnit())).toMatchObject({ outcome: 'conflict' });
  expect(listTotals()).toEqual([2000]);
});

test('keeps the remaining receipt on the table of the payment result', async () => {
  const { phone, waitForResult, splitOneUnit } = await createSplitFixture();
  const { newReceiptId } = await waitForResult(splitOneUnit());
  phone.actions.addPaymentPart(newReceiptId, 'cash');
  await waitForResult(phone.actions.finishPayment(newReceiptId));

  expect(phone.getState().localChanges.paymentResult).toMatchObject({ tableId: 't-1' });
  expect(phone.getTable('t-1')).toMatchObject({ openReceiptCount: 1, openTotalCents: 1350 });
});

test('reports no conflict for the draft of a receipt that this phone transfers', async () => {
  const { phone, waitForResult, receipt } = await createSplitFixture();
  phone.addUnits(receipt.id, 'cola');
  await waitForResult(phone.actions.transferReceipt(receipt, 't-2'));

  expect(phone.listNoticeTypes()).toEqual([]);
});

test('does not merge into a receipt with a pending write', async () => {
  const { phone, operator, createReceipt, waitForResult, receipt, splitOneUnit } =
    await createSplitFixture();
  const source = operator.getReceipt(await createReceipt({ tea: 1 }));
  void splitOneUnit();

  expect(await waitForResult(phone.actions.mergeReceipts(source, receipt))).toBe('not_sent');
});

test('sends the draft of a merge target after the merge', async () => {
  const { phone, operator, createReceipt, waitForResult, receipt, listTotals } =
    await createSplitFixture();
  const source = operator.getReceipt(await createReceipt({ tea: 1 }));
  phone.addUnits(receipt.id, 'cola');
  void phone.actions.mergeReceipts(source, receipt);
  await waitForResult(phone.actions.sendDraft(receipt.id));

  expect(listTotals()).toEqual([2500]);
});
