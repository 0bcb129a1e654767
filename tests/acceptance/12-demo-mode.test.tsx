import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/render-app';
import { longPressControl, openTable, pressControl, typeText } from '@tests/support/user';

test('check 12: the host DEMO opens demo rooms, and paying there sends no request', async () => {
  const globalFetch = jest.spyOn(globalThis, 'fetch');
  const { network } = await renderApp({ isPaired: false });
  await pressControl('Manual');
  await typeText('Host', 'DEMO');
  await pressControl('Connect');

  await longPressControl('Table 1, Free');
  await pressControl(/^Lager 0.5 L/);
  await pressControl('Send 1 item');
  await openTable('1');
  await pressControl('Cash');
  await pressControl(/^Finish/);

  expect(await screen.findByText('Receipt DEMO-0001 printed')).toBeOnTheScreen();
  expect(network.requests).toEqual([]);
  expect(globalFetch).not.toHaveBeenCalled();
});
