import { Session } from 'node:inspector/promises';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { addLager, renderAddItems } from '@tests/support/order-driver';
import { enterAmount, renderPay } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import { createTimerlessClock } from '@tests/support/timerless-clock';
import { openTab, openTable, pressControl } from '@tests/support/user';

const DRINKS = ['lager', 'wheat-beer', 'espresso'].map((productId) => ({ productId, qty: 2 }));

const clock = createTimerlessClock();

/** Each event restarts the stream's idle timer, and an idle register sends only heartbeats. */
async function waitForHeartbeat() {
  clock.startTimer.mockClear();
  await waitFor(() => expect(clock.startTimer).toHaveBeenCalled());
}

/** Returns V8's call count for each component of src/ that renders during `performAction`. */
async function countRenders(performAction) {
  // A list mounts its rows over several frames.
  await waitForHeartbeat();
  const session = new Session();
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.startPreciseCoverage', { callCount: true });
  await performAction();
  const { result: scripts } = await session.post('Profiler.takePreciseCoverage');
  session.disconnect();
  return Object.fromEntries(
    scripts
      .filter(({ url }) => url.includes(path.resolve('src')))
      .flatMap(({ functions }) => functions)
      .map(({ functionName, ranges }) => [functionName, ranges[0].count])
      .filter(([functionName, callCount]) => /^[A-Z]/.test(functionName) && callCount > 0),
  );
}

test('renders one tile for a receipt event', async () => {
  const { operator } = await renderApp({ services: { clock } });

  const renderCounts = await countRenders(async () => {
    operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]);
    await screen.findByText('€4.50');
  });

  expect(renderCounts.TableTile).toBe(1);
});

test('renders one tile for a product tap', async () => {
  await renderAddItems({ services: { clock } });

  const renderCounts = await countRenders(addLager);

  expect(renderCounts.SingleTile).toBe(1);
});

test('renders one variant for a tap on a size', async () => {
  await renderAddItems({ catalog: createSampleCatalog('en'), services: { clock } });

  const { VariantButton, VariantTile, SingleTile, CategoryTab } = await countRenders(addLager);

  expect({ VariantButton, VariantTile, SingleTile, CategoryTab }).toEqual({ VariantButton: 1 });
});

test('renders one tile, and no seat key, for a dish on a seat', async () => {
  await renderAddItems({ catalog: createSampleCatalog('en'), services: { clock } });
  await pressControl('Seats', 'switch');
  await openTab('Mains');

  const { SingleTile, SeatKey, MenuPane } = await countRenders(() => pressControl(/^Käsespätzle,/));

  expect({ SingleTile, SeatKey, MenuPane }).toEqual({ SingleTile: 1 });
});

test('renders one row in each column for a split move', async () => {
  await renderApp({
    services: { clock },
    prepareRegister: (operator) => operator.createReceipt('t-2', DRINKS),
  });
  await openTable('2');
  await pressControl('Split');
  await screen.findByText(/^Pay all/);

  const renderCounts = await countRenders(() => pressControl(/^Espresso/));

  expect(renderCounts.SplitRow).toBe(2);
});

test('renders no key of the keypad for a key press', async () => {
  await renderPay('€23.40', 'Cash', { services: { clock } });
  await enterAmount('Given €23.40', '5');

  const renderCounts = await countRenders(() => pressControl('0'));

  expect(renderCounts).toHaveProperty('FigureCard');
  expect(renderCounts).not.toHaveProperty('Key');
});

test('renders each line of Pay once, although the lock changes the receipt', async () => {
  await renderApp({
    services: { clock },
    prepareRegister: (operator) => operator.createReceipt('t-2', DRINKS),
  });
  await openTable('2');

  const renderCounts = await countRenders(async () => {
    await pressControl('Cash');
    await waitForHeartbeat();
  });

  expect(renderCounts.LineSummary).toBe(3);
});

test('renders only the paid table on the return from Finish', async () => {
  await renderPay('€23.40', 'Cash', { services: { clock } });

  const renderCounts = await countRenders(async () => {
    await pressControl(/^Finish/);
    await screen.findByText(/^Table 2 is paid/);
  });

  expect(renderCounts.TableTile).toBe(1);
});

test('renders no component for a heartbeat', async () => {
  await renderApp({
    services: { clock },
    prepareRegister: (operator) => operator.createReceipt('t-2', DRINKS),
  });
  // Rooms and Table stay mounted below Add items.
  await openTable('2');
  await pressControl('Add');
  await addLager();

  expect(await countRenders(waitForHeartbeat)).toEqual({});
});
