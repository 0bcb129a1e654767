import { selectRemoteChanges } from '@/state/selectors/conflict-selectors';
import { createPairedFixture } from '../store-fixture';
import { formatLines } from '../test-phone';

/** Two phones, and a receipt of `qtyByProductId` on table t-1. */
export async function createTwoPhoneFixture(qtyByProductId) {
  const fixture = await createPairedFixture();
  const { phone, clock, operator, waitForResult } = fixture;
  const otherPhone = await fixture.pairPhone();
  const receiptId = qtyByProductId && (await fixture.createReceipt(qtyByProductId));

  /** Waits for `outcome`, and for its events to reach both phones. */
  async function waitForWrite(outcome) {
    await waitForResult(outcome);
    await clock.advanceTime(100);
  }

  return {
    ...fixture,
    otherPhone,
    receiptId,
    waitForWrite,
    listChanges: (id = receiptId) => selectRemoteChanges(phone.getState(), id),
    listRegisterLines: (id = receiptId) => formatLines(operator.getReceipt(id).lines),
    setFirstLineQty: (device, qty) =>
      device.actions.editSentLine(receiptId, device.getOrder(receiptId).sentLines[0], { qty }),

    /** Opens a receipt of one tea on `tableId`, and returns its id. */
    async createTarget(tableId) {
      const { id } = operator.createReceipt(tableId, [{ productId: 'tea', qty: 1 }]);
      await clock.advanceTime(100);
      return id;
    },

    mergeReceipts: (device, sourceId, targetId) =>
      waitForWrite(
        device.actions.mergeReceipts(operator.getReceipt(sourceId), operator.getReceipt(targetId)),
      ),
  };
}
