import { sumBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { selectRound } from '@/state/selectors/menu-selectors';
import { createMenuFixture } from '@tests/behaviour/menu-fixture';

// The expected prices are literals, and use none of the app's price functions.
const SURCHARGES_CENTS = {
  'beer-large': 90,
  'side-salad': 150,
  'fried-egg': 180,
  'pepper-sauce': 250,
};

function createItemArbitrary(productId, priceCents, ...groups) {
  return fc.tuple(...groups).map((choices) => {
    const optionIds = choices.flat();
    const unitCents = priceCents + sumBy(optionIds, (id) => SURCHARGES_CENTS[id] ?? 0);
    return { fields: { productId, optionIds }, unitCents };
  });
}

const itemArbitrary = fc.record({
  item: fc.oneof(
    createItemArbitrary('lager', 360, fc.constantFrom('beer-small', 'beer-large')),
    createItemArbitrary(
      'steak',
      2890,
      fc.constantFrom('side-fries', 'side-salad'),
      fc.subarray(['fried-egg', 'pepper-sauce', 'onions']),
      fc.constantFrom('rare', 'medium'),
    ),
    fc.constantFrom(0, 950, 1450).map((unitCents) => ({
      fields: { productId: 'dish-of-the-day', optionIds: [], unitCents },
      unitCents,
    })),
  ),
  note: fc.constantFrom('', 'No salt', 'Allergy: Nuts'),
  qty: fc.integer({ min: 1, max: 3 }),
});

function getItemKey({ productId, optionIds, options = [], unitCents, note }) {
  return [
    productId,
    ...(optionIds ?? options.map(({ id }) => id)).toSorted(),
    unitCents,
    note,
  ].join('|');
}

function addCounts(countsByKey, lines) {
  for (const line of lines) {
    countsByKey[getItemKey(line)] = (countsByKey[getItemKey(line)] ?? 0) + line.qty;
  }
  return countsByKey;
}

function getFirstOrder({ phone, operator }) {
  return phone.getOrder(operator.listReceipts()[0].id);
}

/** Each step returns the lines that it orders again. */
const STEPS = {
  /** Chooses one unit of every item that the sheet lists. */
  repeatRound(fixture) {
    const order = getFirstOrder(fixture);
    const { items } = selectRound(fixture.phone.getState(), order);
    fixture.phone.actions.addLines(
      order.receiptId,
      items.map((item) => ({ ...item, qty: 1 })),
      order,
    );
    return uniqBy(order.sentLines, getItemKey).map((line) => ({ ...line, qty: 1 }));
  },
  reorderOneUnit(fixture) {
    const { receiptId, sentLines } = getFirstOrder(fixture);
    fixture.phone.actions.reorderOneUnit(receiptId, sentLines.at(-1));
    return [{ ...sentLines.at(-1), qty: 1 }];
  },
  async splitReceipt(fixture) {
    const { receipt } = getFirstOrder(fixture);
    const lines = [{ lineId: receipt.lines[0].id, qty: 1 }];
    await fixture.waitForResult(fixture.phone.actions.splitReceipt(receipt, lines));
  },
  async mergeReceipts({ phone, operator, waitForResult }) {
    const [source, target] = operator.listReceipts();
    if (target) await waitForResult(phone.actions.mergeReceipts(source, target));
  },
  addItemAtRegister({ operator }) {
    return operator
      .addItems(operator.listReceipts()[0].id, [{ productId: 'tea', qty: 1 }])
      .lines.slice(-1);
  },
  restartApp({ phone }) {
    phone.restartApp();
  },
  sendDrafts,
};

async function sendDrafts({ phone, waitForResult }) {
  for (const receiptId of Object.keys(phone.getState().localChanges.drafts)) {
    await waitForResult(phone.actions.sendDraft(receiptId));
  }
}

test('options, prices and notes stay unchanged through Repeat, one more, Split, merge, a conflict and a restart', async () => {
  const property = fc.asyncProperty(
    fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
    fc.array(fc.constantFrom(...Object.keys(STEPS)), { minLength: 3, maxLength: 8 }),
    async (entries, stepNames) => {
      const fixture = await createMenuFixture();
      const items = entries.map(({ item, ...fields }) => ({ ...item.fields, ...fields }));
      const expectedCounts = addCounts(
        {},
        entries.map(({ item, ...fields }) => ({
          ...item.fields,
          unitCents: item.unitCents,
          ...fields,
        })),
      );
      fixture.startMenuDraft(...items);
      await sendDrafts(fixture);

      for (const stepName of stepNames) {
        addCounts(expectedCounts, (await STEPS[stepName](fixture)) ?? []);
        await fixture.clock.advanceTime(100);
        await fixture.waitUntilSynced(fixture.phone);
      }
      await sendDrafts(fixture);

      const bookedLines = fixture.operator.listReceipts().flatMap(({ lines }) => lines);
      expect(addCounts({}, bookedLines)).toEqual(expectedCounts);
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 40 });
}, 60_000);
