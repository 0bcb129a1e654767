import {
  selectOmittedRecordCounts,
  selectProduct,
  selectTable,
} from '@/state/selectors/catalog-selectors';
import { selectOtherTables } from '@/state/selectors/table-selectors';
import { createPairedFixture } from '../store-fixture';

const NO_RECORDS = { rooms: 0, tables: 0, categories: 0, products: 0 };

const listOtherTableNames = (phone) => selectOtherTables(phone.getState()).map(({ name }) => name);

/** Announces a new catalog, in which the record `id` has `fields`. */
async function alterCatalogRecord({ phone, clock, operator }, id, fields) {
  phone.jsonReplacer = (_, value) => (value?.id === id ? { ...value, ...fields } : value);
  operator.replaceCatalog({});
  await clock.advanceTime(100);
}

async function deleteTable({ clock, operator }, tableId) {
  const tables = operator.getCatalog().tables.filter(({ id }) => id !== tableId);
  operator.replaceCatalog({ tables });
  await clock.advanceTime(100);
}

describe('a malformed record', () => {
  test('is omitted, and the other products stay', async () => {
    const fixture = await createPairedFixture();
    await alterCatalogRecord(fixture, 'lager', { taxRatePct: null });
    const state = fixture.phone.getState();

    expect([selectProduct(state, 'lager'), selectProduct(state, 'tea').priceCents]).toEqual([
      undefined,
      300,
    ]);
  });

  test.each([
    ['lager', { taxRatePct: null }, { products: 1 }],
    ['t-1', { name: 1 }, { tables: 1 }],
    ['t-1', { roomId: 'cellar' }, { tables: 1 }],
    ['bar', { sort: null }, { rooms: 1, tables: 4 }],
  ])('%s with %j is counted as %j', async (id, fields, counts) => {
    const fixture = await createPairedFixture();
    await alterCatalogRecord(fixture, id, fields);

    expect(selectOmittedRecordCounts(fixture.phone.getState())).toEqual({
      ...NO_RECORDS,
      ...counts,
    });
  });

  test('is no longer counted once it is repaired', async () => {
    const fixture = await createPairedFixture();
    await alterCatalogRecord(fixture, 'lager', { taxRatePct: null });
    await alterCatalogRecord(fixture, 'lager', { taxRatePct: 20 });

    expect(selectOmittedRecordCounts(fixture.phone.getState())).toBeNull();
  });

  test('causes no second download', async () => {
    const fixture = await createPairedFixture();
    fixture.phone.requests.length = 0;
    await alterCatalogRecord(fixture, 'lager', { taxRatePct: null });
    await fixture.clock.advanceTime(60_000);

    expect(fixture.phone.listRequests('getCatalog')).toHaveLength(1);
  });
});

describe('an unreadable catalog', () => {
  async function createFailingFixture() {
    const fixture = await createPairedFixture();
    fixture.phone.jsonReplacer = (key, value) => (key === 'currency' ? null : value);
    fixture.phone.requests.length = 0;
    fixture.operator.replaceCatalog({});
    await fixture.clock.advanceTime(60_000);
    return fixture;
  }

  test('is requested again at the first heartbeat after 1, 2, 4, 8 and 15 s', async () => {
    const { phone } = await createFailingFixture();
    const timesMs = phone.listRequests('getCatalog').map(({ timeMs }) => timeMs);

    expect(timesMs.map((timeMs) => Math.round((timeMs - timesMs[0]) / 1000))).toEqual([
      0, 2, 5, 10, 19, 35, 51,
    ]);
  });

  test('is replaced at once by a new version', async () => {
    const { phone, clock, operator } = await createFailingFixture();
    phone.jsonReplacer = undefined;
    operator.replaceCatalog({ currency: 'CHF' });
    await clock.advanceTime(100);

    expect(phone.getState()).toMatchObject({ catalogError: null, catalog: { currency: 'CHF' } });
  });

  test('is requested at once on Try now', async () => {
    const { phone, clock } = await createFailingFixture();
    phone.jsonReplacer = undefined;
    phone.actions.resetBackoff();
    await clock.advanceTime(100);

    expect(phone.getState().catalogError).toBeNull();
  });
});

describe('Other', () => {
  async function createDeletedTableFixture() {
    const fixture = await createPairedFixture();
    const receiptId = await fixture.createReceipt({ schnitzel: 2 });
    await deleteTable(fixture, 't-1');
    return { ...fixture, receiptId };
  }

  test('lists the deleted table of an open receipt, with its name and total', async () => {
    const { phone } = await createDeletedTableFixture();

    expect([listOtherTableNames(phone), phone.getTable('t-1').openTotalCents]).toEqual([
      ['1'],
      3780,
    ]);
  });

  test('keeps the name across a restart', async () => {
    const { phone, waitUntilSynced, clock } = await createDeletedTableFixture();
    phone.restartApp();
    await waitUntilSynced(phone);
    await clock.advanceTime(100);

    expect(listOtherTableNames(phone)).toEqual(['1']);
  });

  test('lists the table without a name on a device that paired after the deletion', async () => {
    const { pairPhone } = await createDeletedTableFixture();

    expect(listOtherTableNames(await pairPhone())).toEqual(['']);
  });

  test('is empty once the receipt has moved', async () => {
    const { phone, receiptId, waitForResult } = await createDeletedTableFixture();

    await waitForResult(phone.actions.transferReceipt(phone.getOrder(receiptId).receipt, 't-2'));

    expect([listOtherTableNames(phone), phone.getTable('t-2').openTotalCents]).toEqual([[], 3780]);
  });

  test('lists the table of a deleted room', async () => {
    const { phone, clock, operator, createReceipt } = await createPairedFixture();
    await createReceipt({ lager: 1 });
    operator.replaceCatalog({ rooms: [] });
    await clock.advanceTime(100);

    expect(listOtherTableNames(phone)).toEqual(['1']);
  });

  test('lists a malformed table that has a receipt', async () => {
    const fixture = await createPairedFixture();
    await fixture.createReceipt({ lager: 1 });
    await alterCatalogRecord(fixture, 't-1', { name: null });

    expect(listOtherTableNames(fixture.phone)).toEqual(['1']);
  });

  test('lists the deleted table of a draft', async () => {
    const fixture = await createPairedFixture();
    fixture.phone.startDraft('t-3', 'lager');
    await deleteTable(fixture, 't-3');

    expect(listOtherTableNames(fixture.phone)).toEqual(['3']);
  });

  test('has drafts that can be sent', async () => {
    const fixture = await createPairedFixture();
    const receiptId = fixture.phone.startDraft('t-3', 'lager');
    await deleteTable(fixture, 't-3');

    await fixture.waitForResult(fixture.phone.actions.sendDraft(receiptId));

    expect(fixture.operator.listReceipts()).toMatchObject([{ tableId: 't-3', totalCents: 450 }]);
  });
});

test('drops a deleted table that was free', async () => {
  const fixture = await createPairedFixture();
  await deleteTable(fixture, 't-1');

  expect(selectTable(fixture.phone.getState(), 't-1')).toBeUndefined();
});
