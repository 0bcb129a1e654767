import { screen, waitFor } from '@testing-library/react-native';
import { findUnsentHeading, renderReceipt } from '@tests/support/order-driver';
import { openTable, pressControl } from '@tests/support/user';

/** A restart disables auto-send for the draft, and ends on Rooms. */
async function renderBlockedDraft() {
  const app = await renderReceipt([{ productId: 'cola', qty: 1 }]);
  await pressControl('One more Cola');
  await app.restartApp();
  await screen.findByText('Live');
  return app;
}

test('the bar on Rooms opens To do', async () => {
  await renderBlockedDraft();

  await pressControl(/^Table 2 · not sent/);

  expect(await screen.findByRole('button', { name: 'Send: Table 2 · not sent' })).toBeOnTheScreen();
});

test('the banner on Table sends the draft', async () => {
  const { operator } = await renderBlockedDraft();
  await openTable('2');

  await pressControl('Send');

  await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ totalCents: 800 }]));
});

test('a refusal on Table is a banner without a toast', async () => {
  const app = await renderReceipt([{ productId: 'cola', qty: 2 }]);
  app.operator.setSwitches({ allowsReductions: false });
  await pressControl(/^2×/);
  await pressControl('Decrease');
  await pressControl('Save · €4.00');
  await app.restartApp();
  await openTable('2');

  await pressControl('Send');

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.getAllByText('Table 2 · 1× Cola not removed')).toHaveLength(1);
});

test.each(['Cash', 'Split'])(
  '%s on Table opens Receipt while auto-send is disabled',
  async (label) => {
    await renderBlockedDraft();
    await openTable('2');

    await pressControl(label);

    expect(await findUnsentHeading()).toHaveTextContent(/€4.00/);
  },
);

test('a conflict shows a toast on Rooms', async () => {
  const { operator, receiptId } = await renderBlockedDraft();

  operator.addItems(receiptId, [{ productId: 'tea', qty: 1 }]);

  expect(await screen.findByText(/^Table 2: New: 1×\sTea/)).toBeOnTheScreen();
});
