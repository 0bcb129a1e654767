import formatVersion1 from './stored-format-1.json';
import { createStoreFixture } from './store-fixture';

// Phones hold this data, so the fixture never changes. A new format gets a migration and a new file.

function restoreStoredPhone() {
  const phone = createStoreFixture().createPhone();
  for (const [storageName, documents] of Object.entries(formatVersion1)) {
    for (const [key, document] of Object.entries(documents)) {
      phone.services[storageName].setItem(key, JSON.stringify(document));
    }
  }
  phone.services.secureStorage.setItem('device-token', 'token-1');
  phone.restartApp();
  return phone;
}

test('loads the connection and the preferences', () => {
  expect(restoreStoredPhone().getState()).toMatchObject({
    connection: { registerId: 'register-1', host: '192.168.1.20', deviceLabel: 'Terrace' },
    preferences: { keepScreenOn: true, dismissedVersion: '1.1.0' },
  });
});

test('loads a draft', () => {
  expect(restoreStoredPhone().listUnsentLines('r-1')).toEqual([
    '2 Burger: no onion',
    '-1 Lager 0.5 L',
  ]);
});

test('loads payment parts', () => {
  expect(restoreStoredPhone().listParts('r-1')).toMatchObject([
    { method: 'voucher', amountCents: 300, voucherCode: 'GS-2041-7730' },
    { method: 'cash', amountCents: 300, tenderedCents: 500, tipCents: 50 },
  ]);
});

test('loads each kind of pending operation with its key', () => {
  expect(restoreStoredPhone().getState().localChanges.operations).toMatchObject([
    { id: 'op-1', kind: 'lines', status: 'unknown' },
    { id: 'op-2', kind: 'split', status: 'unknown' },
    { id: 'op-3', kind: 'transfer', status: 'unknown' },
    { id: 'op-4', kind: 'pay', status: 'unknown' },
  ]);
});

test('loads a payment result', () => {
  expect(restoreStoredPhone().getState().localChanges.paymentResults).toMatchObject([
    { payment: { registerReceiptNo: 'R-0007', changeCents: 550 } },
  ]);
});

test('loads each type of persistent notice', () => {
  expect(restoreStoredPhone().listNoticeTypes()).toEqual([
    'line_refused',
    'order_not_printed',
    'write_refused',
    'write_aborted',
    'outcome_unknowable',
    'payment_orphaned',
  ]);
});

test('loads the order history', () => {
  expect(restoreStoredPhone().getState().history).toEqual({
    burger: { unitCount: 12, recentNotes: ['no onion'] },
  });
});

test('loads the cached catalog and receipts', () => {
  expect(restoreStoredPhone().getState()).toMatchObject({
    catalog: { rooms: [{ name: 'Garden' }] },
    receipts: { 'r-1': { totalCents: 900 } },
  });
});
