import { sumBy } from 'es-toolkit';
import { createEntries, createShiftFixture, SHIFT_KEY } from './shift-fixture';
import { killBeforeWrite } from '../storage-faults';
import { REGISTER_HOST } from '../store-fixture';

async function recordWrites(phone, runAction) {
  const { storage } = phone.services;
  const { setItem } = storage;
  const writes = [];
  storage.setItem = (key, value) => {
    writes.push({ key, value });
    setItem(key, value);
  };
  await runAction();
  storage.setItem = setItem;
  return writes;
}

test('keeps a confirmed payment across a restart', async () => {
  const { phone, takePayment } = await createShiftFixture();
  await takePayment();
  phone.restartApp();

  expect(phone.getState().shift.entries).toMatchObject([
    { tableId: 't-1', registerReceiptNo: 'R-0001', parts: [{ method: 'cash', amountCents: 450 }] },
  ]);
});

test('has one entry for a payment whose response is lost and resolved after a restart', async () => {
  const { phone, clock, enterPayment, waitUntilSynced, listReceiptNumbers } =
    await createShiftFixture();
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  void phone.actions.finishPayment(await enterPayment());
  await clock.advanceTime(1000);
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(listReceiptNumbers()).toEqual(['R-0001']);
});

test('has no entry for a payment whose request is lost', async () => {
  const { phone, takePayment, waitUntilSynced, listReceiptNumbers } = await createShiftFixture();
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  await takePayment();
  await waitUntilSynced(phone);

  expect(listReceiptNumbers()).toEqual([]);
});

test.each([
  ['the response is stored', 0],
  ['the shift is stored', 1],
  ['the outbox is emptied', 2],
])('has one entry after a kill before %s', async (_step, writeIndex) => {
  const { phone, enterPayment, waitUntil, waitUntilSynced, listReceiptNumbers } =
    await createShiftFixture();
  void phone.actions.finishPayment(await enterPayment());
  killBeforeWrite(phone, writeIndex);
  await waitUntil(() => !phone.isActive());
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(listReceiptNumbers()).toEqual(['R-0001']);
});

test('shows a payment while the storage is full', async () => {
  const { phone, enterPayment, waitForResult, listReceiptNumbers } = await createShiftFixture();
  const outcome = phone.actions.finishPayment(await enterPayment());
  phone.services.storage.isFull = true;
  await waitForResult(outcome);

  expect(listReceiptNumbers()).toEqual(['R-0001']);
});

test('empties the outbox once the storage has space', async () => {
  const { phone, clock, enterPayment, waitForResult } = await createShiftFixture();
  const outcome = phone.actions.finishPayment(await enterPayment());
  phone.services.storage.isFull = true;
  await waitForResult(outcome);
  phone.services.storage.isFull = false;
  await clock.advanceTime(2000);

  expect(phone.getState().localChanges.journalOutbox).toEqual([]);
  expect(phone.services.storage.getItem(SHIFT_KEY)).toContain('R-0001');
});

test('does not end a shift whose payment is still in the stored outbox', async () => {
  const { phone, enterPayment, waitForResult } = await createShiftFixture();
  const outcome = phone.actions.finishPayment(await enterPayment());
  const { storage } = phone.services;
  const { setItem } = storage;
  storage.setItem = (key, value) => {
    if (value.includes('"journalOutbox":[]')) throw new Error(`Cannot write ${key}`);
    setItem(key, value);
  };
  await waitForResult(outcome);

  expect(phone.actions.endShift(1)).toBe(false);
});

test('keeps the shift across a revocation and a new pairing', async () => {
  const { phone, takePayment, revokePhone, pairPhone, listReceiptNumbers } =
    await createShiftFixture();
  await takePayment();
  await revokePhone(phone);
  await pairPhone(phone);
  await takePayment();

  expect(listReceiptNumbers()).toEqual(['R-0001', 'R-0002']);
});

test('keeps the shifts of two registers apart', async () => {
  const { phone, takePayment, registersByHost, createRegister, pairPhone, listReceiptNumbers } =
    await createShiftFixture();
  await takePayment();
  registersByHost.set('192.168.1.21', createRegister('register-2'));

  await pairPhone(phone, '192.168.1.21');
  expect(listReceiptNumbers()).toEqual([]);
  await pairPhone(phone, REGISTER_HOST);
  expect(listReceiptNumbers()).toEqual(['R-0001']);
});

test('writes the same bytes for a product tap with 0 and with 1,000 payments', async () => {
  async function measureTapBytes(entryCount) {
    const { phone } = await createShiftFixture();
    const data = { entries: createEntries(entryCount) };
    phone.services.storage.setItem(SHIFT_KEY, JSON.stringify({ formatVersion: 1, data }));
    phone.restartApp();
    expect(phone.getState().shift.entries).toHaveLength(entryCount);
    const receiptId = phone.actions.startReceipt('t-1');
    const writes = await recordWrites(phone, () => phone.addUnits(receiptId, 'lager'));
    return sumBy(writes, ({ value }) => value.length);
  }

  expect(await measureTapBytes(1000)).toBe(await measureTapBytes(0));
});

test('rewrites no past shift for a payment', async () => {
  const { phone, takePayment } = await createShiftFixture();
  await takePayment();
  phone.actions.endShift(1);
  const writes = await recordWrites(phone, takePayment);

  expect(writes.map(({ key }) => key).filter((key) => key.startsWith('shift'))).toEqual([
    'shift-2.register-1',
  ]);
});

test('quarantines an invalid entry and keeps the others', async () => {
  const { phone, listReceiptNumbers } = await createShiftFixture();
  const data = { entries: [...createEntries(2), { id: 'broken' }] };
  phone.services.storage.setItem(SHIFT_KEY, JSON.stringify({ formatVersion: 1, data }));
  phone.restartApp();

  expect(listReceiptNumbers()).toEqual(['A-0', 'A-1']);
  expect(phone.listNoticeTypes()).toEqual(['records_quarantined']);
});

test('saves nothing over a shift of a newer format version', async () => {
  const { phone } = await createShiftFixture();
  const text = JSON.stringify({ formatVersion: 2, data: {} });
  phone.services.storage.setItem(SHIFT_KEY, text);
  phone.restartApp();
  phone.actions.setOpeningFloat(10_000);

  expect(phone.getState().loadError).toEqual({ type: 'newer_format' });
  expect(phone.services.storage.getItem(SHIFT_KEY)).toBe(text);
});
