import { createPairedFixture } from '../store-fixture';

test('receives the register’s messages in a language that is chosen after pairing', async () => {
  const { phone, operator, clock, waitForResult } = await createPairedFixture();
  const { id } = operator.createReceipt('t-1', [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(100);
  phone.actions.savePreferences({ language: 'de' });

  const result = await waitForResult(phone.actions.checkVoucher(id, 'UNKNOWN'));

  expect(result.value.message).toBe('Die Kasse kennt diesen Gutschein nicht.');
});
