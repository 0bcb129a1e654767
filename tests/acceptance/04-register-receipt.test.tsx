import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/render-app';

test('check 4: a receipt created at the register turns its tile occupied without a touch', async () => {
  const { operator } = await renderApp();
  expect(screen.getByRole('button', { name: 'Table 2, Free' })).toBeOnTheScreen();

  operator.createReceipt('t-2', [{ productId: 'lager', qty: 2 }]);

  expect(
    await screen.findByRole('button', { name: 'Table 2, €9.00, 1 line, now' }),
  ).toBeOnTheScreen();
});
