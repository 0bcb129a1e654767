import { screen } from '@testing-library/react-native';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { renderApp } from '@tests/support/render-app';
import { pressControl, typeText } from '@tests/support/user';

test('check 2: with the camera denied, Connect offers manual entry and pairs by host and code', async () => {
  const services = { cameraPermission: createFakePermission('denied') };
  const { simulator, operator } = await renderApp({ isPaired: false, services });

  await typeText('Host', '127.0.0.1');
  await typeText('Port', String(simulator.port));
  await typeText('Pairing code', operator.createPairingCode());
  await pressControl('Connect');

  expect(await screen.findByRole('button', { name: 'Table 1, Free' })).toBeOnTheScreen();
});
