import { createPairedFixture } from './store-fixture';

const CHANGES_KEY = 'work.register-1';

function listQuarantinedValues({ services }) {
  const entries = [...services.storage.values].filter(([key]) => key.includes('.quarantine.'));
  return entries.map(([, value]) => value);
}

test('keeps an edit in memory and reports it when the storage is full', async () => {
  const { phone } = await createPairedFixture();
  phone.services.storage.isFull = true;
  const receiptId = phone.startDraft('t-1', 'lager', 'lager');

  expect(phone.listUnsentLines(receiptId)).toEqual(['2 Lager 0.5 L']);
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

test.each([
  ['truncated JSON', '{"formatVersion":1,"data":{"dra'],
  ['a wrong shape', '{"formatVersion":1,"data":{"drafts":7}}'],
  ['a newer format', '{"formatVersion":999,"data":{}}'],
])('quarantines and reports stored local changes with %s', async (_description, text) => {
  const { phone } = await createPairedFixture();
  phone.services.storage.setItem(CHANGES_KEY, text);
  phone.restartApp();

  expect(phone.listNoticeTypes()).toEqual(['storage_read_failed']);
  expect(listQuarantinedValues(phone)).toEqual([text]);
});

test('does not overwrite corrupt local changes that cannot be quarantined', async () => {
  const { phone } = await createPairedFixture();
  const { storage } = phone.services;
  storage.setItem(CHANGES_KEY, 'corrupt');
  storage.isFull = true;
  phone.restartApp();
  expect(storage.getItem(CHANGES_KEY)).toBe('corrupt');

  storage.isFull = false;
  phone.startDraft('t-1', 'lager');
  expect(listQuarantinedValues(phone)).toEqual(['corrupt']);
});

test('reports unreadable storage', async () => {
  const { phone } = await createPairedFixture();
  phone.services.storage.isUnreadable = true;
  phone.restartApp();

  expect(phone.listNoticeTypes()).toEqual(['storage_read_failed']);
});

test('loads the local changes at the next start after the storage was unreadable', async () => {
  const { phone } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.services.storage.isUnreadable = true;
  phone.restartApp();
  phone.services.storage.isUnreadable = false;
  phone.restartApp();

  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('recovers the local changes by pairing again after the stored connection is corrupted', async () => {
  const { phone, pairPhone } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.services.storage.setItem('device', 'corrupt');
  phone.restartApp();
  expect(phone.getState().connection).toBeNull();

  await pairPhone(phone);
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test.each(['storage', 'secureStorage'])('is unpaired when %s is empty', async (storageName) => {
  const { phone } = await createPairedFixture();
  phone.services[storageName].values.clear();
  phone.restartApp();

  expect(phone.getState().connection).toBeNull();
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
