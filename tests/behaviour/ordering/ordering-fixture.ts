import { createMenuFixture } from '@tests/behaviour/menu-fixture';

export const TEN_PERCENT = { id: 'ten-percent', name: '10 %', ratePct: 10 };
export const ON_THE_HOUSE = { id: 'on-the-house', name: 'On the house', ratePct: 100 };
export const ONE_FREE = { discountEdit: { qty: 1, discount: ON_THE_HOUSE } };

/** A paired fixture whose register has the sample catalog, with helpers for order entry. */
export async function createOrderingFixture() {
  const fixture = await createMenuFixture();
  const { phone, operator, waitForResult } = fixture;
  const sendDraft = (receiptId, device = phone) =>
    waitForResult(device.actions.sendDraft(receiptId));

  return {
    ...fixture,
    sendDraft,

    /** Returns the id of a new receipt on t-1 on which the register has booked `productIds`. */
    async sendOrder(...productIds) {
      const receiptId = phone.startDraft('t-1', ...productIds);
      await sendDraft(receiptId);
      return receiptId;
    },

    /** Changes the first sent line of `receiptId`, and keeps its qty unless `edit` has one. */
    editFirstLine(receiptId, edit, device = phone) {
      const [line] = device.getOrder(receiptId).sentLines;
      device.actions.editSentLine(receiptId, line, { qty: line.qty, ...edit });
    },

    listBookedPrices: (receiptId) =>
      operator.getReceipt(receiptId).lines.map(({ qty, unitCents }) => [qty, unitCents]),
  };
}

/** The receipt has 3 × €7.20. */
export async function createSpritzFixture() {
  const fixture = await createOrderingFixture();
  return {
    ...fixture,
    receiptId: await fixture.sendOrder('aperol-spritz', 'aperol-spritz', 'aperol-spritz'),
  };
}
