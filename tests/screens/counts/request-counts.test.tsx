import { screen } from '@testing-library/react-native';
import { addLager, renderAddItems } from '@tests/support/order-driver';
import { renderTable } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import { createTimerlessClock } from '@tests/support/timerless-clock';
import { openTable, pressControl } from '@tests/support/user';

const services = { clock: createTimerlessClock() };

test('opens a table without a request', async () => {
  const { network } = await renderApp({
    services,
    prepareRegister: (operator) => operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]),
  });
  network.requests.length = 0;

  await openTable('2');
  await screen.findByText('Lager 0.5 L');

  expect(network.requests).toEqual([]);
});

test('sends an order for a free table with one request', async () => {
  const { network } = await renderAddItems({ services });
  network.requests.length = 0;

  await addLager();
  await pressControl('Send 1 item');
  await screen.findByRole('button', { name: /^Table 2, €4.50, 1 line/ });

  expect(network.requests).toEqual([expect.stringMatching(/^POST .*\/lines$/)]);
});

test('pays with one request beside the lock and the unbooked sum, which are deferred', async () => {
  const { network } = await renderTable('€23.40', { services });
  const releaseRequests = network.deferRequests(/locks|unbooked/);
  network.requests.length = 0;

  await pressControl('Debit');
  await pressControl('Finish · €23.40');
  await screen.findByText('Table 2 is paid');
  releaseRequests();

  expect(network.requests.filter((request) => !/locks|unbooked/.test(request))).toEqual([
    expect.stringMatching(/^POST .*\/payment$/),
  ]);
});
