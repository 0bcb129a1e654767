import { screen, waitFor } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { renderApp } from '@tests/support/render-app';
import { DINNER_ITEMS } from '@tests/support/service-fixtures';
import { countPresses, openTable, pressControl } from '@tests/support/user';

async function renderDinner(catalogChanges = {}) {
  const app = await renderApp({
    catalog: { ...createSampleCatalog('en'), ...catalogChanges },
    prepareRegister: (operator) => operator.createReceipt('t-2', DINNER_ITEMS),
  });
  const [receipt] = app.operator.listReceipts();
  const listStatuses = () =>
    app.operator.getReceipt(receipt.id).lines.map(({ kitchenStatus }) => kitchenStatus);
  return { ...app, receipt, listStatuses };
}

test('fires a held course from Rooms in 2 presses', async () => {
  const { listStatuses } = await renderDinner();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Fire Mains');
  });

  await waitFor(() => expect(listStatuses()).toEqual([undefined, 'fired', 'fired']));
  expect(pressCount).toBe(2);
});

test('marks a ready course served from Rooms in 2 presses', async () => {
  const { operator, receipt, listStatuses } = await renderDinner();
  operator.markLinesReady(receipt.id, [receipt.lines[1].id]);

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await screen.findByText('ready just now');
    await pressControl('Served: Starters');
  });

  await waitFor(() => expect(listStatuses()).toEqual([undefined, 'served', 'held']));
  expect(pressCount).toBe(2);
});

test('a second press at the position of Fire does not mark the course served', async () => {
  await renderDinner();
  await openTable('2');

  await pressControl('Fire Mains');

  expect(await screen.findByRole('button', { name: 'Served: Mains' })).toBeDisabled();
});

test('keeps a draft free of conflict when another device fires a course', async () => {
  const { receipt, connectOtherDevice } = await renderDinner();
  await openTable('2');
  await pressControl(/^Receipt 1/);
  await pressControl(/^One more Lager/);

  const { actions } = await connectOtherDevice();
  await actions.setKitchenStatus(receipt, [receipt.lines[2].id], 'fired');

  await screen.findByRole('button', { name: 'Served: Mains' });
  expect(screen.queryByText('Changed on another device')).toBeNull();
});

test('disables Fire while offline', async () => {
  const { network } = await renderDinner();
  await openTable('2');

  network.setLinkEnabled(false);

  await screen.findByText('No connection to the register');
  expect(screen.getByRole('button', { name: 'Fire Mains' })).toBeDisabled();
});

test('says that it checks a Fire whose response is lost', async () => {
  const { network } = await renderDinner();
  await openTable('2');
  network.disableLinkAfter(/kitchen-status$/);

  await pressControl('Fire Mains');

  expect(await screen.findByText('Table 2 · checking the course')).toBeOnTheScreen();
});

test('asks before it fires a course that a backup has restored', async () => {
  const { operator, listStatuses } = await renderDinner();
  await openTable('2');
  operator.restoreBackup(operator.createBackup());
  await screen.findByText('The register lost its data');

  await pressControl('Fire Mains');

  expect(await screen.findByText('Does the kitchen already have these?')).toBeOnTheScreen();
  expect(listStatuses()).toEqual([undefined, 'fired', 'held']);
});

test('one press on Receipt sends a course that would be held', async () => {
  const { listStatuses } = await renderDinner();
  await openTable('2');
  await pressControl(/^Receipt 1/);
  await pressControl('One more Spinach dumplings');
  await screen.findByText('Mains · will be held');

  await pressControl('Hold Mains', 'checkbox');
  await pressControl('Send 1 item');

  await waitFor(() => expect(listStatuses()).toEqual([undefined, 'fired', 'held', 'fired']));
});

describe('Pay with held lines', () => {
  async function openPay(catalogChanges) {
    const app = await renderDinner(catalogChanges);
    await openTable('2');
    await pressControl('Debit');
    await screen.findByText('Still held. Paying sends these to the kitchen.');
    return app;
  }

  test('fires them with the payment', async () => {
    const { listStatuses } = await openPay();

    await pressControl('Debit');
    await pressControl(/^Finish/);

    await waitFor(() => expect(listStatuses()).toEqual([undefined, 'fired', 'fired']));
  });

  test('voids them with a reason', async () => {
    const voidReasons = [{ id: 'not-wanted', name: 'Not wanted' }];
    const { operator } = await openPay({ voidReasons });

    await pressControl('Void them');
    await pressControl('Not wanted');

    await screen.findByLabelText('Remaining €16.30');
    expect(operator.listReceipts()).toMatchObject([{ totalCents: 1630 }]);
  });

  test('returns to Receipt if the register refuses the void', async () => {
    const { operator } = await openPay({ voidReasons: [{ id: 'wrong', name: 'Wrong item' }] });
    operator.setSwitches({ allowsReductions: false });

    await pressControl('Void them');
    await pressControl('Wrong item');

    expect(await screen.findByRole('button', { name: 'Add items' })).toBeOnTheScreen();
  });
});
