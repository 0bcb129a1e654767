import { createPairedFixture } from '../store-fixture';

test('keeps an edit in memory when the storage is full', async () => {
  const { phone } = await createPairedFixture();
  phone.services.storage.isFull = true;
  const receiptId = phone.startDraft('t-1', 'lager', 'lager');

  expect(phone.listUnsentLines(receiptId)).toEqual(['2 Lager 0.5 L']);
});

test('reports a full storage once for several edits', async () => {
  const { phone } = await createPairedFixture();
  phone.services.storage.isFull = true;
  phone.startDraft('t-1', 'lager', 'lager');

  expect(phone.listNoticeTypes()).toEqual(['storage_write_failed']);
});

test('saves the edits in memory as soon as the storage has space', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.services.storage.isFull = true;
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.services.storage.isFull = false;
  await clock.advanceTime(1000);
  phone.restartApp();

  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('does not send an order that cannot be persisted', async () => {
  const { phone, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.services.storage.isFull = true;

  expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('not_sent');
  expect(phone.listRequests('sendWrite')).toEqual([]);
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('does not send a payment that cannot be persisted', async () => {
  const { phone, createReceipt, waitForResult } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.addPaymentPart(receiptId, 'credit');
  phone.services.storage.isFull = true;

  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('not_sent');
  expect(phone.listRequests('sendWrite')).toEqual([]);
  expect(phone.listNoticeTypes()).toEqual(['storage_write_failed']);
});

test('books an order once when the storage fills before its response', async () => {
  const { phone, waitForResult, waitUntilSynced } = await createPairedFixture();
  const outcome = phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.services.storage.isFull = true;
  await waitForResult(outcome);
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.getTable('t-1')).toMatchObject({ status: 'occupied', openTotalCents: 450 });
});

test('refuses a payment part with an unknown method', async () => {
  const { phone, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.addPaymentPart(receiptId, 'paypal');

  expect(phone.listParts(receiptId)).toEqual([]);
  expect(phone.listNoticeTypes()).toEqual(['change_invalid']);
});

test('keeps the draft of another table across a refused part and a restart', async () => {
  const { phone, createReceipt } = await createPairedFixture();
  const draftId = phone.startDraft('t-2', 'cola');
  phone.actions.addPaymentPart(await createReceipt({ lager: 1 }), 'paypal');
  phone.restartApp();

  expect(phone.listUnsentLines(draftId)).toEqual(['1 Cola']);
  expect(phone.listNoticeTypes()).toEqual([]);
});

test.each([
  ['storage', 'unpaired'],
  ['secureStorage', 'credentials_missing'],
])('starts with an empty %s in the status %s', async (storageName, expectedStatus) => {
  const { phone } = await createPairedFixture();
  phone.services[storageName].values.clear();
  phone.restartApp();

  expect(phone.getState().pairing.status).toBe(expectedStatus);
});

test('syncs without a notice when the cache is corrupt and full', async () => {
  const { phone, createReceipt, waitUntilSynced } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  phone.services.cacheStorage.setItem('snapshot', 'corrupt');
  phone.services.cacheStorage.isFull = true;
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.getTable('t-1').openTotalCents).toBe(450);
  expect(phone.listNoticeTypes()).toEqual([]);
});
