import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '@tests/support/render-app';

function openLink(path) {
  return act(() => router.navigate(path));
}

test('opens Pay without a part for a link with an unknown method', async () => {
  const { operator } = await renderApp();
  const { id } = operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]);
  await screen.findByRole('button', { name: /^Table 2, €4.50/ });

  await openLink(`/receipt/${id}/pay?method=paypal`);

  expect(await screen.findByLabelText('Remaining €4.50')).toBeOnTheScreen();
  expect(screen.queryByText('This entry was not accepted')).not.toBeOnTheScreen();
});

test.each(['constructor', '__proto__', 'a%20b'])(
  'shows no receipt for a link with the receipt id %s',
  async (receiptId) => {
    await renderApp();

    await openLink(`/receipt/${receiptId}/split`);

    expect(await screen.findByText('This receipt is no longer open.')).toBeOnTheScreen();
  },
);

test('shows no table for a link with the table id constructor', async () => {
  await renderApp();

  await openLink('/table/constructor');

  expect(await screen.findByText('This table is gone')).toBeOnTheScreen();
});
