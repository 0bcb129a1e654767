import { createPairedFixture } from '../store-fixture';

const REGISTER_CALLS = {
  splitReceipt: (actions, receipt) =>
    actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }]),
  transferReceipt: (actions, receipt) => actions.transferReceipt(receipt, 't-2'),
  mergeReceipts: (actions, receipt, otherReceipt) => actions.mergeReceipts(receipt, otherReceipt),
  checkVoucher: (actions, receipt) => actions.checkVoucher(receipt.id, 'GS-1'),
  finishPayment: (actions, receipt) => actions.finishPayment(receipt.id),
};

describe.each([
  ['splitReceipt', 'sendWrite'],
  ['transferReceipt', 'sendWrite'],
  ['mergeReceipts', 'sendWrite'],
  ['checkVoucher', 'checkVoucher'],
  ['finishPayment', 'sendWrite'],
])('%s', (actionName, clientMethod) => {
  async function createActionFixture() {
    const fixture = await createPairedFixture();
    const { phone, operator, createReceipt } = fixture;
    const receipt = operator.getReceipt(await createReceipt({ lager: 2 }));
    const otherReceipt = operator.getReceipt(await createReceipt({ tea: 1 }));
    phone.actions.addPaymentPart(receipt.id, 'cash');
    const callAction = () => void REGISTER_CALLS[actionName](phone.actions, receipt, otherReceipt);
    return { ...fixture, callAction };
  }

  test('sends one request online', async () => {
    const { phone, clock, callAction } = await createActionFixture();
    callAction();
    await clock.advanceTime(0);

    expect(phone.listRequests(clientMethod)).toHaveLength(1);
  });

  test('neither sends nor queues a request offline', async () => {
    const { phone, callAction, startOutage, endOutage } = await createActionFixture();
    await startOutage(phone);
    callAction();
    await endOutage(phone);

    expect(phone.listRequests(clientMethod)).toEqual([]);
  });
});
