import { updateOption } from '@tests/support/sample-menus';
import { createMenuFixture } from '../menu-fixture';

const STEAK = { productId: 'steak', optionIds: ['side-salad', 'rare'] };

async function changeSaladUnderDraft(changes) {
  const fixture = await createMenuFixture();
  const receiptId = fixture.startMenuDraft(STEAK);
  updateOption(fixture.operator, 'side-salad', changes);
  return { ...fixture, receiptId };
}

const REMOVED = ['removed', null];
const SOLD_OUT = ['sold out', { active: false }];
const REPRICED = ['repriced', { surchargeCents: 300 }];

test.each([
  [...REMOVED, { type: 'options', optionNames: ['Salad'] }],
  [...SOLD_OUT, { type: 'options', optionNames: ['Salad'] }],
  [...REPRICED, { type: 'price', previousUnitCents: 3040 }],
])('reports an option that is %s under a draft', async (_title, changes, expectedProblem) => {
  const { phone, receiptId, waitForCatalog } = await changeSaladUnderDraft(changes);

  await waitForCatalog();

  expect(phone.getOrder(receiptId).unsentLines).toMatchObject([{ problem: expectedProblem }]);
});

test.each([REMOVED, SOLD_OUT, REPRICED])(
  'leaving books no line whose option is %s',
  async (_title, changes) => {
    const { phone, operator, receiptId, waitForCatalog, waitForResult } =
      await changeSaladUnderDraft(changes);
    await waitForCatalog();

    await waitForResult(phone.actions.autoSendDraft(receiptId));

    expect(operator.listReceipts()).toEqual([]);
  },
);

test.each([REMOVED, SOLD_OUT, REPRICED])(
  'keeps the line unsent if its option is %s just before Send',
  async (_title, changes) => {
    const { phone, operator, receiptId, waitForResult } = await changeSaladUnderDraft(changes);

    await waitForResult(phone.actions.sendDraft(receiptId));

    expect(operator.listReceipts()).toEqual([]);
    expect(phone.getOrder(receiptId).unsentLines).toMatchObject([{ name: 'Rump steak', qty: 1 }]);
  },
);

test('Send books a repriced option at the displayed price', async () => {
  const { phone, operator, receiptId, waitForCatalog, waitForResult } = await changeSaladUnderDraft(
    { surchargeCents: 300 },
  );
  await waitForCatalog();
  expect(phone.getOrder(receiptId).totalCents).toBe(3190);

  await waitForResult(phone.actions.sendDraft(receiptId));

  expect(operator.listReceipts()).toMatchObject([{ totalCents: 3190 }]);
});

test('reports a product that is deleted under a draft', async () => {
  const { phone, operator, startMenuDraft, waitForCatalog } = await createMenuFixture();
  const receiptId = startMenuDraft({ productId: 'espresso', qty: 2 });
  const { products } = operator.getCatalog();

  operator.replaceCatalog({ products: products.filter(({ id }) => id !== 'espresso') });
  await waitForCatalog();

  expect(phone.getOrder(receiptId).soldOutLines).toMatchObject([{ name: 'Espresso', qty: 2 }]);
});

test('one more of a line with an older price reports no price change', async () => {
  const { phone, operator, createReceipt, waitForCatalog } = await createMenuFixture();
  const receiptId = await createReceipt({ espresso: 1 });
  operator.updateProduct('espresso', { priceCents: 350 });
  await waitForCatalog();

  phone.actions.reorderOneUnit(receiptId, phone.getOrder(receiptId).sentLines[0]);

  expect(phone.getOrder(receiptId).unsentLines).toMatchObject([
    { unitCents: 350, problem: undefined },
  ]);
});

test('reports the units beyond the stock on the later line', async () => {
  const { phone, operator, clock, startMenuDraft } = await createMenuFixture();
  const receiptId = startMenuDraft(STEAK, { ...STEAK, qty: 3, note: 'No salt' });

  operator.setStockCount('steak', 2);
  await clock.advanceTime(100);

  expect(phone.getOrder(receiptId).unsentLines.map(({ problem }) => problem)).toEqual([
    undefined,
    { type: 'sold_out', soldOutQty: 2 },
  ]);
});
