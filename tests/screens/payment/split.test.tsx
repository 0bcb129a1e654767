import { screen } from '@testing-library/react-native';
import { renderTable } from '@tests/support/pay-driver';
import { renderApp } from '@tests/support/render-app';
import { openTable, pressControl, longPressControl } from '@tests/support/user';

async function renderSplitOfFourLagers() {
  const app = await renderApp();
  const receipt = app.operator.createReceipt('t-8', [{ productId: 'lager', qty: 4, note: 'Cold' }]);
  await openTable('8');
  await pressControl('Split');
  await screen.findByText('This receipt');
  return { ...app, receipt };
}

test('offers Pay all instead of Confirm while no unit has moved', async () => {
  await renderSplitOfFourLagers();

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pay all · €18.00' })).toBeEnabled();
});

test('offers Pay all instead of Confirm once every unit has moved', async () => {
  await renderSplitOfFourLagers();

  await longPressControl(/Cold.*4×/);

  expect(screen.getByRole('button', { name: /0×/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pay all · €18.00' })).toBeEnabled();
});

test('moves a tapped unit back', async () => {
  await renderSplitOfFourLagers();
  await pressControl(/4×/);

  await pressControl(/1×/);

  expect(screen.getByRole('button', { name: /4×/ })).toBeOnTheScreen();
});

test('writes nothing on Back', async () => {
  const { network } = await renderSplitOfFourLagers();
  await pressControl(/4×/);

  await pressControl('Back');

  await screen.findByRole('button', { name: 'Repeat' });
  expect(network.requests.filter((request) => request.startsWith('POST /receipts'))).toEqual([]);
});

test('keeps the selection and shows a banner when the receipt changes remotely', async () => {
  const { operator, receipt } = await renderSplitOfFourLagers();
  await pressControl(/4×/);

  operator.addItems(receipt.id, [{ productId: 'espresso', qty: 2 }]);

  expect(await screen.findByText('Changed on another device')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Lager.*1×/ })).toBeOnTheScreen();
});

test('offers to split the remaining receipt after one guest has paid', async () => {
  await renderSplitOfFourLagers();
  await pressControl(/4×/);
  await pressControl('Confirm and pay');
  await screen.findByText('Amount due');
  await pressControl('Debit');
  await pressControl(/^Finish/);

  await screen.findByText('€13.50 still open');
  await pressControl('Split next');

  expect(await screen.findByRole('button', { name: 'Pay all · €13.50' })).toBeOnTheScreen();
});

test('rejects a selection that leaves a receipt with a negative total', async () => {
  await renderTable('€7.00');
  await pressControl('Split');

  await longPressControl(/^Lager/);

  expect(screen.getByText(/^Neither receipt may be negative/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
