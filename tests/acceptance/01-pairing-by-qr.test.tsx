import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';
import { renderApp } from '@tests/support/render-app';

test('check 1: scanning the register’s QR code opens Rooms with a live status', async () => {
  const { simulator, scanCode } = await renderApp({ isPaired: false });
  const response = await globalThis.nodeFetch(
    `http://127.0.0.1:${simulator.port}/operator/pairing-codes`,
    { method: 'POST' },
  );
  const { qrText } = await response.json();
  await screen.findByLabelText('Camera viewfinder');

  await scanCode(qrText);

  expect(await screen.findByRole(TAB_ROLE, { name: 'Dining room, 0 occupied' })).toBeOnTheScreen();
  expect(screen.getByRole(TAB_ROLE, { name: 'Garden, 0 occupied' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Connection: Live')).toBeOnTheScreen();
});
