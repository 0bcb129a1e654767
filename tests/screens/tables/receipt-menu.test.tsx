import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createBasicCatalog } from '@tests/support/basic-register';
import { renderReceipt } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { DINNER_ITEMS, listPrintKinds } from '@tests/support/service-fixtures';
import {
  countPresses,
  openTable,
  pressControl,
  pressMenuItem,
  typeText,
} from '@tests/support/user';

function renderDinner() {
  return renderApp({
    catalog: createSampleCatalog('en'),
    prepareRegister: (operator) => operator.createReceipt('t-2', DINNER_ITEMS),
  });
}

async function renderTable() {
  const app = await renderDinner();
  await openTable('2');
  return app;
}

function getModal() {
  return screen.container.queryAll(({ type }) => type === 'Modal')[0];
}

test('prints an interim bill from Rooms in 2 presses', async () => {
  const { operator } = await renderDinner();

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Print bill');
    await screen.findByText('Bill printed');
  });

  expect(listPrintKinds(operator)).toEqual(['order', 'interim_bill']);
  expect(pressCount).toBe(2);
});

test('sends the draft before it prints the bill from Receipt', async () => {
  const { operator } = await renderTable();
  await pressControl(/^Receipt 1/);
  await pressControl(/^One more Lager/);

  await pressMenuItem('Print bill');

  await waitFor(() => expect(listPrintKinds(operator)).toEqual(['order', 'order', 'interim_bill']));
});

test('moves a receipt from Receipt', async () => {
  const { operator } = await renderTable();
  await pressControl(/^Receipt 1/);

  await pressMenuItem('Move');
  await openTable('5');
  await pressControl('Move here');

  await screen.findByRole('button', { name: 'Repeat' });
  expect(screen.getByRole('heading', { name: 'Table 5' })).toBeOnTheScreen();
  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-5' }]);
});

test('names a receipt and makes it a take-away', async () => {
  const { operator } = await renderTable();

  await pressMenuItem('Name, eat in or to go');
  await typeText('Name', '  Huber ');
  await pressControl('To go', 'radio');
  await pressControl('Save');

  await waitFor(() =>
    expect(operator.listReceipts()).toMatchObject([{ name: 'Huber', isTakeaway: true }]),
  );
});

test('a rotation to the tablet layout keeps the typed name', async () => {
  await renderReceipt(DINNER_ITEMS, {
    catalog: createSampleCatalog('en'),
    window: { width: 744, height: 1133 },
  });
  await pressMenuItem('Name, eat in or to go');
  await typeText('Name', 'Huber');

  await act(() => Dimensions.set({ window: { scale: 2, fontScale: 1, width: 1133, height: 744 } }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Huber');
});

test('To go keeps the name that another device has set meanwhile', async () => {
  const { operator, connectOtherDevice } = await renderTable();
  const { id } = operator.listReceipts()[0];
  const { actions } = await connectOtherDevice();
  await pressMenuItem('Name, eat in or to go');
  actions.setReceiptName(id, 'Huber');
  await actions.sendDraft(id);
  await screen.findByText('Huber', { includeHiddenElements: true });

  await pressControl('To go', 'radio');
  await pressControl('Save');

  await waitFor(() =>
    expect(operator.listReceipts()).toMatchObject([{ name: 'Huber', isTakeaway: true }]),
  );
});

test('books the discount that the sheet has shown', async () => {
  const { operator } = await renderTable();

  await pressMenuItem('Discount');
  await pressControl('10 %', 'radio');
  await pressControl('Apply · −€4.35');

  await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ totalCents: 3915 }]));
});

test('takes over a receipt', async () => {
  const { operator } = await renderTable();

  await pressMenuItem('Take over');

  await screen.findByText('Taken over');
  expect(operator.listReceipts()).toMatchObject([{ assignedDevice: operator.listDevices()[0] }]);
});

test('prints a message in the kitchen', async () => {
  const { operator } = await renderTable();

  await pressMenuItem('Message to the kitchen');
  await typeText('Message', 'Children first');
  await pressControl('Print in the kitchen');

  await screen.findByText('Message printed');
  expect(JSON.stringify(operator.listPrintJobs().at(-1))).toContain('Children first');
});

test('asks before it discards a typed message', async () => {
  await renderTable();
  await pressMenuItem('Message to the kitchen');
  await typeText('Message', 'Children first');

  await pressControl('Close');

  expect(await screen.findByText('Discard the message?')).toBeOnTheScreen();
});

test('the next sheet of the menu appears in the same Modal', async () => {
  await renderTable();
  await pressControl('More actions');
  const menuModal = getModal();

  await pressControl('Message to the kitchen');

  await screen.findByLabelText('Message');
  expect(getModal() === menuModal).toBe(true);
});

test('the back button of Android reaches the sheet that has replaced the menu', async () => {
  await renderTable();
  await pressMenuItem('Message to the kitchen');
  await typeText('Message', 'Children first');

  await fireEvent(getModal(), 'requestClose');

  expect(await screen.findByText('Discard the message?')).toBeOnTheScreen();
});

test('the late result of a message does not close a later sheet', async () => {
  const { network } = await renderTable();
  const releaseRequests = network.deferRequests(/print/);
  await pressMenuItem('Message to the kitchen');
  await typeText('Message', 'Children first');
  await pressControl('Print in the kitchen');
  await pressControl('Close');
  await pressMenuItem('Name, eat in or to go');

  releaseRequests();

  await screen.findByText('Message printed');
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('offers no service action for a register without capabilities', async () => {
  await renderApp({
    catalog: { ...createBasicCatalog(), capabilities: [] },
    prepareRegister: (operator) => operator.createReceipt('t-2', [{ productId: 'cola', qty: 1 }]),
  });
  await openTable('2');

  await pressControl('More actions');

  await screen.findByRole('button', { name: 'New receipt' });
  expect(screen.queryByText(/Print bill|Name|Discount|Take over|kitchen/)).toBeNull();
});
