import { openRestaurant } from './test-restaurant';

test('starts one receipt when New receipt is tapped twice', async () => {
  const { phone } = await openRestaurant();
  phone.actions.startReceipt('t-1');
  phone.actions.startReceipt('t-1');

  expect(Object.keys(phone.getState().work.drafts)).toHaveLength(1);
});

test('refuses a note for a line that has been sent meanwhile', async () => {
  const { phone, waitForResult } = await openRestaurant();
  const receiptId = phone.startDraft('t-1', 'burger');
  const [{ id: lineId }] = phone.getOrder(receiptId).unsentLines;
  await waitForResult(phone.actions.sendDraft(receiptId));

  const edit = { qty: 1, note: 'Nut allergy', noteScope: 'all' };
  expect(phone.actions.editUnsentLine(receiptId, lineId, edit)).toBe(false);
});

test('does not send a draft on leaving after it was moved to a new receipt', async () => {
  const { phone, clock, operator, createReceipt, waitForResult } = await openRestaurant();
  const receiptId = await createReceipt({ pretzel: 1 });
  phone.addUnits(receiptId, 'lager');
  operator.payReceipt(receiptId);
  await clock.advanceTime(100);

  await waitForResult(phone.actions.leaveReceipt(phone.actions.moveDraftToNewReceipt(receiptId)));

  expect(phone.listRequests('sendWrite')).toEqual([]);
});

test('holds a draft that Undo restores during an outage', async () => {
  const { phone, startOutage } = await openRestaurant();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.actions.discardDraft(receiptId);
  await startOutage(phone);

  phone.actions.undoDiscard(phone.getState().sessionNotices[0].id);

  expect(phone.getOrder(receiptId).isHeld).toBe(true);
});
