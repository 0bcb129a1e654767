import { range } from 'es-toolkit';
import { createShiftFixture } from './shift-fixture';

const DAY_MS = 24 * 60 * 60 * 1000;

test('keeps the opening float across a restart', async () => {
  const { phone } = await createShiftFixture();
  phone.actions.setOpeningFloat(10_000);
  phone.restartApp();

  expect(phone.getState().shift.openingFloatCents).toBe(10_000);
});

test('starts the next shift with the same opening float and no payments', async () => {
  const { phone, takePayment } = await createShiftFixture();
  phone.actions.setOpeningFloat(10_000);
  await takePayment();
  phone.actions.endShift(1);
  phone.restartApp();

  expect(phone.getState().shift).toEqual({
    shiftNumber: 2,
    startedAt: null,
    openingFloatCents: 10_000,
    entries: [],
    closure: null,
  });
});

test('reads an ended shift with its payments and its waiter after a restart', async () => {
  const { phone, takePayment } = await createShiftFixture();
  await takePayment();
  phone.actions.endShift(1);
  phone.restartApp();
  phone.actions.loadPastShifts();

  expect(phone.getState().pastShifts).toMatchObject({
    1: { entries: [{ registerReceiptNo: 'R-0001' }], closure: { deviceLabel: 'Garden phone' } },
  });
});

test('keeps the last 14 of 16 ended shifts', async () => {
  const { phone } = await createShiftFixture();
  for (const shiftNumber of range(1, 17)) phone.actions.endShift(shiftNumber);
  phone.restartApp();
  phone.actions.loadPastShifts();

  expect(Object.keys(phone.getState().pastShifts).map(Number)).toEqual(range(3, 17));
  expect(phone.actions.countOtherShifts()).toBe(14);
});

test('ends one shift for a double tap', async () => {
  const { phone } = await createShiftFixture();
  phone.actions.endShift(1);
  phone.actions.endShift(1);

  expect(phone.getState().shift.shiftNumber).toBe(2);
});

test('continues a shift past midnight', async () => {
  const { phone, clock, takePayment, waitUntilSynced, listReceiptNumbers } =
    await createShiftFixture();
  await takePayment();
  phone.killApp();
  await clock.advanceTime(DAY_MS);
  phone.restartApp();
  await waitUntilSynced(phone);
  await takePayment();

  expect(listReceiptNumbers()).toEqual(['R-0001', 'R-0002']);
});

test('leaves the shift open when its end cannot be saved', async () => {
  const { phone, takePayment, listReceiptNumbers } = await createShiftFixture();
  await takePayment();
  phone.services.storage.isFull = true;

  expect(phone.actions.endShift(1)).toBe(false);
  expect(listReceiptNumbers()).toEqual(['R-0001']);
});

test('deletes the open and the past shifts on Disconnect', async () => {
  const { phone, takePayment, listReceiptNumbers } = await createShiftFixture();
  phone.actions.endShift(1);
  await takePayment();
  phone.actions.disconnectDevice();

  expect(phone.services.storage.listKeys()).toEqual(['device']);
  expect(listReceiptNumbers()).toEqual([]);
});
