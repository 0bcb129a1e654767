// The writes without a baseVersion. Several phones send them for one receipt at the same time.

async function setKitchenStatus(waiter, currentStatuses, status) {
  const { app, random } = waiter;
  const hasStatus = ({ kitchenStatus }) => currentStatuses.includes(kitchenStatus);
  const receipts = Object.values(app.getState().receipts);
  const receipt = random.drawItem(receipts.filter(({ lines }) => lines.some(hasStatus)));
  if (!receipt) return;
  const lineIds = receipt.lines.filter(hasStatus).map(({ id }) => id);
  // The receipt can change between the render and the tap.
  await waiter.waitForNextTap();
  await waiter.pressButton(() => waiter.callAction('setKitchenStatus', receipt, lineIds, status), {
    awaitsResult: random.drawBoolean(0.5),
  });
}

export const fireLines = (waiter) => setKitchenStatus(waiter, ['held'], 'fired');

export const serveLines = (waiter) => setKitchenStatus(waiter, ['fired', 'ready'], 'served');

export async function takeOverReceipt(waiter) {
  const receipt = waiter.drawReceipt();
  if (receipt) await waiter.pressButton(() => waiter.callAction('takeOverReceipt', receipt));
}

/** Each message has its own text, by which the kitchen oracle recognizes a second print. */
export async function requestPrint(waiter) {
  const receipt = waiter.drawReceipt();
  if (!receipt) return;
  const payload = waiter.random.drawBoolean(0.5)
    ? { kind: 'interim_bill' }
    : { kind: 'kitchen_message', text: waiter.simulation.createId() };
  await waiter.callAction('requestPrint', receipt, payload);
}
