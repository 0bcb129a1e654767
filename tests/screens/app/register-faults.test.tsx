import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { systemClock } from '@/platform/clock';
import { renderReceipt } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import {
  longPressControl,
  openTable,
  pressControl,
  pressMenuItem,
  typeText,
} from '@tests/support/user';

const MALFORMED_ITEMS = [{ productId: 'lager', qty: 0.4 }];

describe('a malformed receipt', () => {
  const renderMalformedTable = () =>
    renderApp({ prepareRegister: (operator) => operator.createReceipt('t-5', MALFORMED_ITEMS) });

  test('marks its tile, without a total', async () => {
    await renderMalformedTable();

    expect(screen.getByRole('button', { name: 'Table 5, Check at the register' })).toBeEnabled();
  });

  test.each([
    ['press', pressControl],
    ['long press', longPressControl],
  ])('is explained after a %s on its tile', async (_, pressTile) => {
    await renderMalformedTable();

    await pressTile(/^Table 5,/);

    expect(await screen.findByText(/cannot read a receipt on this table/)).toBeOnTheScreen();
    expect(screen.queryByText('This table is free')).not.toBeOnTheScreen();
  });

  test('keeps the unsent items on Receipt, and says that it is still open', async () => {
    const { operator } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
    await pressControl('One more Cola');

    operator.addItems(operator.listReceipts()[0].id, MALFORMED_ITEMS);

    expect(await screen.findByText(/It is still open/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /1 item.*new receipt/ })).toBeEnabled();
  });

  test('replaces Pay, and says that it is still open', async () => {
    const { operator } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
    await pressControl('Pay');
    await screen.findByRole('button', { name: /^Finish/ });

    operator.addItems(operator.listReceipts()[0].id, MALFORMED_ITEMS);

    expect(await screen.findByText(/It is still open/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Finish/ })).not.toBeOnTheScreen();
  });
});

describe('the €37.80 receipt of a deleted table', () => {
  async function renderOtherTab() {
    const app = await renderApp({
      prepareRegister: (operator) =>
        operator.createReceipt('t-12', [{ productId: 'schnitzel', qty: 2 }]),
    });
    const tables = app.operator.getCatalog().tables.filter(({ id }) => id !== 't-12');
    app.operator.replaceCatalog({ tables });
    await pressControl('Other, 1 occupied', Platform.OS === 'ios' ? 'button' : 'tab');
    return app;
  }

  test('can be paid', async () => {
    const { operator } = await renderOtherTab();

    await openTable('12');
    await pressControl('Cash');
    await pressControl(/^Finish/);

    expect(await screen.findByText('Table 12 is paid')).toBeOnTheScreen();
    expect(operator.listPayments()).toMatchObject([{ parts: [{ amountCents: 3780 }] }]);
  });

  test('can be moved', async () => {
    const { operator } = await renderOtherTab();

    await openTable('12');
    await pressMenuItem('Move');
    await openTable('2');
    await pressControl('Move here');

    expect(await screen.findByRole('heading', { name: 'Table 2' })).toBeOnTheScreen();
    expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 3780 }]);
  });

  test('is found by the table search', async () => {
    await renderOtherTab();

    await pressControl('Search tables');
    await typeText('Search tables', '12');

    expect(screen.getByRole('button', { name: /^Table 12, Other, €37.80/ })).toBeOnTheScreen();
  });

  test('leaves no free table behind when the register closes it', async () => {
    const { operator } = await renderOtherTab();
    await openTable('12');

    operator.payReceipt(operator.listReceipts()[0].id);

    expect(await screen.findByText('This table is gone')).toBeOnTheScreen();
  });
});

describe('the connection banner', () => {
  /** Shortens the timer of a prolonged outage, which starts with 15 s, to 1 s. */
  const clock = {
    ...systemClock,
    startTimer: (delayMs, onExpire) =>
      systemClock.startTimer(delayMs > 10_000 ? 1000 : delayMs, onExpire),
  };

  test('counts the unsent items, and gives no advice in a brief outage', async () => {
    const { network } = await renderReceipt([{ productId: 'cola', qty: 1 }]);
    await pressControl('One more Cola');

    network.setLinkEnabled(false);

    expect(await screen.findByText(/^As of .* · 1 item not sent$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pair again' })).not.toBeOnTheScreen();
  });

  test('gives the help of the platform in a prolonged outage', async () => {
    const { simulator } = await renderApp({ services: { clock } });

    await simulator.close();

    const help = { ios: /allow Local Network/, android: /switch mobile data off/ }[Platform.OS];
    expect(await screen.findByText(help)).toBeOnTheScreen();
  });

  test('opens the scanner on Pair again', async () => {
    const { simulator } = await renderApp({ services: { clock } });
    await simulator.close();

    await pressControl('Pair again');

    expect(await screen.findByRole('button', { name: 'Manual' })).toBeOnTheScreen();
  });

  test('offers Pair again when the register does not know the device', async () => {
    const { simulator, network } = await renderApp();

    simulator.register.keyStore.listCredentials = () => [];
    network.setLinkEnabled(true);

    expect(await screen.findByText('The register does not know this device')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pair again' })).toBeEnabled();
  });

  test('names a disabled plugin, not the connection, as the cause', async () => {
    const { operator } = await renderApp();

    operator.setSwitches({ isPluginEnabled: false });

    expect(await screen.findByText('The mobile plugin is off')).toBeOnTheScreen();
    expect(screen.getByText(/Switch it on at the register/)).toBeOnTheScreen();
  });

  test('says that the menu is out of date if its new version is unreadable', async () => {
    const { operator } = await renderApp();

    operator.replaceCatalog({ currency: null });

    expect(await screen.findByText('The menu is out of date')).toBeOnTheScreen();
  });
});
