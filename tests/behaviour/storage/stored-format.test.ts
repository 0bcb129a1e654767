import expectedChanges from '../stored-format-1-expected.json';
import formatVersion1 from '../stored-format-1.json';
import { createStoreFixture } from '../store-fixture';
import { restoreVersion1Phone } from '../version-1-phone';

// Phones hold this data, so the fixture never changes. A new format gets a migration and a new file.

/** The device key lets the session start. protocol-upgrade.test.ts covers the phone without one. */
function restoreStoredPhone(documents = formatVersion1) {
  const phone = createStoreFixture().createPhone();
  phone.services.secureStorage.setItem('device-key', 'A'.repeat(43));
  return restoreVersion1Phone(phone, documents);
}

test('migrates the connection', () => {
  expect(restoreStoredPhone().getState().pairing).toEqual({
    status: 'paired',
    connection: {
      id: 'device-1',
      registerId: 'register-1',
      registerName: 'Gasthaus zur Linde',
      host: '192.168.1.20',
      port: 8470,
      deviceLabel: 'Terrace',
      isLabelConfirmed: true,
      pairedAt: '2027-01-08T17:30:00.000Z',
      demo: false,
    },
  });
});

test('migrates the preferences', () => {
  expect(restoreStoredPhone().getState().preferences).toEqual({
    keepScreenOn: true,
    dismissedVersion: '1.1.0',
    appearance: 'system',
    language: 'system',
  });
});

test('migrates the document of an unpaired phone', () => {
  const fixture = structuredClone(formatVersion1);
  fixture.storage.device.data.connection = null;

  expect(restoreStoredPhone(fixture).getState()).toMatchObject({
    pairing: { status: 'unpaired', connection: null },
    preferences: { keepScreenOn: true },
  });
});

test('migrates the local changes', () => {
  expect(restoreStoredPhone().getState().localChanges).toEqual(expectedChanges);
});

test('quarantines nothing', () => {
  expect(restoreStoredPhone().services.storage.listKeys()).toEqual([
    'device',
    'work.register-1',
    'history.register-1',
  ]);
});

test('loads the migrated operations again after a save and a restart', () => {
  const phone = restoreStoredPhone();
  phone.actions.startReceipt('t-2');
  phone.restartApp();

  expect(phone.getState().localChanges.operations).toEqual(expectedChanges.operations);
});

test('deletes the key of version 1 at the first save', () => {
  const phone = restoreStoredPhone();
  phone.actions.startReceipt('t-2');

  expect(phone.services.storage.getItem('work.register-1')).toBeNull();
});

test('drops only the part that version 1 stored with an unknown method', () => {
  const fixture = structuredClone(formatVersion1);
  const { parts } = fixture.storage['work.register-1'].data.paymentDrafts['r-1'];
  parts.push({ id: 'p-3', method: 'paypal', amountCents: 300, isUntouched: false });

  expect(restoreStoredPhone(fixture).getState().localChanges).toEqual(expectedChanges);
});

test('loads the order history', () => {
  expect(restoreStoredPhone().getState().history).toEqual({
    burger: { unitCount: 12, recentNotes: ['no onion'] },
  });
});

test('loads the cached catalog and receipts', () => {
  const { catalog, snapshot } = formatVersion1.cacheStorage;

  expect(restoreStoredPhone().getState()).toMatchObject({
    catalog: catalog.data.catalog,
    receipts: { 'r-1': snapshot.data.receipts[0] },
  });
});
