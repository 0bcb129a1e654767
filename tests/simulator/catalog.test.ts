import ky from 'ky';
import { startSimulator } from '@dev/simulator/simulator';
import { createRegisterFixture } from './register-fixture';

describe('PUT /operator/catalog', () => {
  let simulator;

  beforeEach(async () => {
    simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
  });

  afterEach(() => simulator.close());

  const putCatalog = (json) =>
    ky.put(`http://127.0.0.1:${simulator.port}/operator/catalog`, { json, throwHttpErrors: false });

  test('replaces the given fields and keeps the others', async () => {
    const catalog = await putCatalog({ currency: 'CHF', products: [] }).json();

    expect(catalog).toMatchObject({
      currency: 'CHF',
      products: [],
      rooms: [{ id: 'dining-room' }, { id: 'garden' }, { id: 'bar' }],
    });
  });

  test('increments catalogVersion, and ignores its value in the body', async () => {
    expect(await putCatalog({ catalogVersion: 99 }).json()).toMatchObject({ catalogVersion: 2 });
  });

  test('responds with 400 to a malformed record', async () => {
    expect((await putCatalog({ tables: [{ id: 't-1' }] })).status).toBe(400);
  });

  test('applies no field of a body with a malformed record', async () => {
    await putCatalog({ currency: 'CHF', tables: [{ id: 't-1' }] });

    expect(simulator.register.operator.getCatalog().currency).toBe('EUR');
  });
});

describe('a replaced catalog', () => {
  const TEA = { categoryId: 'c', name: 'Tea', priceCents: 320, taxRatePct: 10, active: true };

  test('emits catalog.updated', async () => {
    const { operator, clock, events } = await createRegisterFixture();

    operator.replaceCatalog({ currency: 'CHF' });
    await clock.advanceTime(0);

    expect(events.at(-1)).toEqual({ type: 'catalog.updated', catalogVersion: 2 });
  });

  test('accepts an order of a new product for a new table', async () => {
    const { operator } = await createRegisterFixture();

    operator.replaceCatalog({
      tables: [{ id: 't-new', roomId: 'bar', name: '40' }],
      products: [{ ...TEA, id: 'new-tea' }],
    });

    expect(operator.createReceipt('t-new', [{ productId: 'new-tea', qty: 2 }])).toMatchObject({
      totalCents: 640,
    });
  });

  test('refuses a deleted product', async () => {
    const { operator, sendWrite } = await createRegisterFixture();
    operator.replaceCatalog({ products: [] });

    const additions = [{ id: 'l-2', productId: 'lager', qty: 1, note: '' }];
    const result = await sendWrite('lines', { tableId: 't-12', additions, reductions: [] });

    expect(result).toMatchObject({ error: { code: 'product_unavailable' } });
  });
});

describe('after table t-12 is deleted', () => {
  async function createDeletedTableFixture() {
    const fixture = await createRegisterFixture();
    const { tables } = fixture.operator.getCatalog();
    fixture.operator.replaceCatalog({ tables: tables.filter(({ id }) => id !== 't-12') });
    return fixture;
  }

  test('its receipt can be paid', async () => {
    const { sendWrite } = await createDeletedTableFixture();

    const result = await sendWrite('pay', { parts: [{ method: 'debit', amountCents: 900 }] });

    expect(result).toMatchObject({ value: { receipts: [{ state: 'closed' }] } });
  });

  test('its receipt can move to another table', async () => {
    const { sendWrite } = await createDeletedTableFixture();

    const result = await sendWrite('transfer', { tableId: 't-2' });

    expect(result).toMatchObject({ value: { receipts: [{ tableId: 't-2' }] } });
  });

  test('an order that was taken there can start a receipt', async () => {
    const { operator } = await createDeletedTableFixture();

    const receipt = operator.createReceipt('t-12', [{ productId: 'lager', qty: 1 }]);

    expect(receipt).toMatchObject({ tableId: 't-12', totalCents: 450 });
  });

  test('no receipt can move there', async () => {
    const { sendWrite } = await createDeletedTableFixture();

    const result = await sendWrite('transfer', { tableId: 't-12' });

    expect(result).toMatchObject({ error: { code: 'not_found' } });
  });
});
