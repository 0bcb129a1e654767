import { range, sumBy } from 'es-toolkit';
import { createPairedFixture } from '../store-fixture';

const SAVE_DELAY_MS = 5000;
const TEA = [{ productId: 'tea', qty: 1 }];

/** A phone whose cache has `receiptCount` receipts of one lager on t-1 in segment 0. */
async function createCacheFixture(receiptCount = 20) {
  const fixture = await createPairedFixture();
  const { phone, clock, operator } = fixture;
  const { cacheStorage } = phone.services;
  const receiptIds = range(receiptCount).map(
    () => operator.createReceipt('t-1', [{ productId: 'lager', qty: 1 }]).id,
  );
  const waitForSave = () => clock.advanceTime(SAVE_DELAY_MS + 100);
  await waitForSave();

  return {
    ...fixture,
    cacheStorage,
    receiptIds,
    waitForSave,
    listSegmentKeys: () => [...cacheStorage.values.keys()].filter((key) => key !== 'catalog'),

    /** Each receipt of one tea on t-2 gets a save of its own. */
    async saveNewReceipts(count) {
      for (let index = 0; index < count; index += 1) {
        operator.createReceipt('t-2', TEA);
        await waitForSave();
      }
    },

    /** Returns the number of receipts on t-1 and t-2 after a restart without Wi-Fi. */
    countCachedReceipts() {
      phone.isLinkUp = false;
      phone.restartApp();
      return ['t-1', 't-2'].map((tableId) => phone.getTable(tableId).openReceiptCount);
    },
  };
}

test('writes only the changed receipt to a later segment', async () => {
  const { cacheStorage, saveNewReceipts } = await createCacheFixture();

  await saveNewReceipts(1);

  const { data } = JSON.parse(cacheStorage.getItem('snapshot-1'));
  expect(data.receipts).toMatchObject([{ tableId: 't-2' }]);
});

test('restores the receipts of all segments', async () => {
  const { saveNewReceipts, countCachedReceipts } = await createCacheFixture();

  await saveNewReceipts(3);

  expect(countCachedReceipts()).toEqual([20, 3]);
});

test('restores the latest version of a receipt', async () => {
  const { phone, operator, receiptIds, waitForSave, countCachedReceipts } =
    await createCacheFixture();
  operator.addItems(receiptIds[0], TEA);
  await waitForSave();

  countCachedReceipts();

  expect(phone.getTable('t-1').openTotalCents).toBe(9300);
});

test('does not restore a receipt that a later segment removes', async () => {
  const { operator, receiptIds, waitForSave, countCachedReceipts } = await createCacheFixture();

  operator.payReceipt(receiptIds[0]);
  await waitForSave();

  expect(countCachedReceipts()).toEqual([19, 0]);
});

test('restores no receipt of an earlier epoch', async () => {
  const { operator, saveNewReceipts, waitForSave, countCachedReceipts } =
    await createCacheFixture();
  operator.resetState();

  await saveNewReceipts(1);
  await waitForSave();

  expect(countCachedReceipts()).toEqual([0, 1]);
});

test.each([
  ['missing', (cacheStorage) => cacheStorage.removeItem('snapshot-2')],
  ['corrupt', (cacheStorage) => cacheStorage.setItem('snapshot-2', '{')],
])('restores the state before a %s segment', async (_, damageSegment) => {
  const { cacheStorage, saveNewReceipts, countCachedReceipts } = await createCacheFixture();
  await saveNewReceipts(3);

  damageSegment(cacheStorage);

  expect(countCachedReceipts()).toEqual([20, 1]);
});

test('ignores the whole cache without segment 0', async () => {
  const { phone, cacheStorage, saveNewReceipts } = await createCacheFixture();
  await saveNewReceipts(1);

  cacheStorage.removeItem('snapshot');
  phone.restartApp();

  expect(phone.getState()).toMatchObject({ catalog: null, epoch: null });
});

test('ignores the whole cache if a receipt in it is invalid', async () => {
  const { phone, cacheStorage, saveNewReceipts } = await createCacheFixture();
  await saveNewReceipts(1);

  cacheStorage.setItem('snapshot-1', cacheStorage.getItem('snapshot-1').replace('"open"', '"x"'));
  phone.restartApp();

  expect(phone.getState()).toMatchObject({ catalog: null, epoch: null });
});

test('ignores the segments of the previous log after a kill before their removal', async () => {
  const fixture = await createCacheFixture();
  const { phone, operator, cacheStorage } = fixture;
  await fixture.saveNewReceipts(1);
  const previousSegment = cacheStorage.getItem('snapshot-1');
  operator.payReceipt(operator.listReceipts().at(-1).id);
  phone.restartApp();
  await fixture.waitForSave();

  cacheStorage.setItem('snapshot-1', previousSegment);

  expect(fixture.countCachedReceipts()).toEqual([20, 0]);
});

test('saves the change of a failed write with the next one', async () => {
  const { cacheStorage, saveNewReceipts, countCachedReceipts } = await createCacheFixture();
  cacheStorage.isFull = true;
  await saveNewReceipts(1);
  cacheStorage.isFull = false;

  await saveNewReceipts(1);

  expect(countCachedReceipts()).toEqual([20, 2]);
});

test('starts a new log instead of a 33rd segment', async () => {
  const { saveNewReceipts, listSegmentKeys } = await createCacheFixture(50);
  await saveNewReceipts(31);
  expect(listSegmentKeys()).toHaveLength(32);

  await saveNewReceipts(1);

  expect(listSegmentKeys()).toEqual(['snapshot']);
});

test('keeps the log within three times the length of segment 0', async () => {
  const { cacheStorage, saveNewReceipts, listSegmentKeys } = await createCacheFixture(2);
  const getLength = (key) => cacheStorage.getItem(key).length;
  const lengthFactors = [];

  for (let index = 0; index < 20; index += 1) {
    await saveNewReceipts(1);
    lengthFactors.push(sumBy(listSegmentKeys(), getLength) / getLength('snapshot'));
  }

  expect(Math.max(...lengthFactors)).toBeLessThanOrEqual(3);
});

test('deletes every segment on Disconnect', async () => {
  const { phone, saveNewReceipts, listSegmentKeys } = await createCacheFixture();
  await saveNewReceipts(3);

  phone.actions.disconnectDevice();

  expect(listSegmentKeys()).toEqual([]);
});

test('replaces a cached receipt that differs at the same sequenceNumber', async () => {
  const { phone, cacheStorage, receiptIds, waitUntilSynced } = await createCacheFixture();
  cacheStorage.setItem('snapshot', cacheStorage.getItem('snapshot').replaceAll('Lager', 'Other'));

  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.getState().receipts[receiptIds[0]].lines[0].name).toBe('Lager 0.5 L');
});
