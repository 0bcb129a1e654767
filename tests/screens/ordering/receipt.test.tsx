import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findTotal, listRegisterLines, renderReceipt } from '@tests/support/order-driver';
import { pressControl } from '@tests/support/user';

const ONE_COLA = [{ productId: 'cola', qty: 1 }];

test('"one more" copies the note into an unsent line below the sent lines', async () => {
  await renderReceipt([{ productId: 'cola', qty: 3, note: 'No ice' }]);

  await pressControl('One more Cola');
  await pressControl('One more Cola, +1 not sent');

  const [sentLine, unsentLine] = screen.getAllByRole('button', { name: /No ice/ });
  expect(sentLine).toHaveTextContent('3×ColaNo ice€12.00');
  expect(unsentLine).toHaveTextContent('2×ColaNo ice€8.00');
});

test('one more of two equal sent lines marks only the pressed one', async () => {
  await renderReceipt([
    { productId: 'cola', qty: 2 },
    { productId: 'cola', qty: 1 },
  ]);

  await fireEvent.press(screen.getAllByLabelText('One more Cola')[0], { nativeEvent: {} });

  expect(
    screen.getAllByLabelText(/^One more/).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['One more Cola, +1 not sent', 'One more Cola']);
});

test('Undo restores a discarded draft', async () => {
  await renderReceipt(ONE_COLA);
  await pressControl('One more Cola');
  await pressControl('Discard');
  expect(await findTotal()).toHaveTextContent('Total€4.00');

  await pressControl('Undo');

  expect(await findTotal()).toHaveTextContent('Total€8.00');
});

test('disables the lines of a Send whose response is lost', async () => {
  const { network } = await renderReceipt([{ productId: 'cola', qty: 2 }]);
  network.disableLinkAfter(/lines$/);
  await pressControl('One more Cola');

  await pressControl('Send 1 item');

  expect(await screen.findByText('May have arrived, don’t enter again')).toBeOnTheScreen();
  expect(screen.getByText('1×')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(1×|Discard)/ })).not.toBeOnTheScreen();
});

async function renderConflict() {
  const { operator, receiptId } = await renderReceipt(ONE_COLA);
  await pressControl('One more Cola');

  operator.addItems(receiptId, [{ productId: 'burger', qty: 2 }]);

  await screen.findByText('Changed on another device');
  return { operator };
}

test('a conflict marks the new line', async () => {
  await renderConflict();

  expect(screen.getByRole('button', { name: /New/ })).toHaveTextContent(/Burger/);
});

test('one tap sends the draft after a conflict', async () => {
  const { operator } = await renderConflict();

  await pressControl('Send my 1 item');

  await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ totalCents: 3200 }]));
});

test('a refused reduction rolls back with a notice', async () => {
  const { operator } = await renderReceipt([{ productId: 'cola', qty: 2 }]);
  operator.setSwitches({ allowsReductions: false });
  await pressControl(/^2×/);
  await pressControl('Decrease');
  await pressControl('Save · €4.00');

  await pressControl('Send 1 change');

  expect(await screen.findByText('Table 2 · 1× Cola not removed')).toBeOnTheScreen();
  expect(await findTotal()).toHaveTextContent('Total€8.00');
});

test('Keep cancels a pending reduction', async () => {
  await renderReceipt(ONE_COLA);
  await pressControl(/^1×/);
  await pressControl('Remove');
  await pressControl('Remove line');
  expect(await findTotal()).toHaveTextContent('Total€0.00');

  await pressControl('Keep Cola');

  expect(await findTotal()).toHaveTextContent('Total€4.00');
});

test('removing the last line cancels the receipt without a conflict banner', async () => {
  await renderReceipt(ONE_COLA);
  await pressControl(/^1×/);
  await pressControl('Remove');
  await pressControl('Remove line');

  await pressControl('Send 1 change');

  expect(
    await screen.findByText('You removed its last item, which closed this receipt.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Changed on another device')).not.toBeOnTheScreen();
});

test('the draft of a cancelled receipt moves to a new receipt', async () => {
  const { operator, receiptId } = await renderReceipt([{ productId: 'cola', qty: 3 }]);
  await pressControl('One more Cola');
  operator.cancelReceipt(receiptId);

  await pressControl('Move 1 item to a new receipt');
  await pressControl('Send 1 item');

  await waitFor(() =>
    expect(operator.listReceipts()).toMatchObject([{ tableId: 't-2', totalCents: 400 }]),
  );
});

test('a receipt that the register no longer has leads back to Rooms', async () => {
  const { operator } = await renderReceipt(ONE_COLA);

  operator.resetState();

  await screen.findByText('The register lost its data, and this receipt with it.');
  await pressControl('Back to tables');
  expect(await screen.findByRole('button', { name: 'Table 2, Free' })).toBeOnTheScreen();
});

describe('after an offline start without cached data', () => {
  async function renderUncachedReceipt(subpath = '') {
    const { services, network, restartApp, receiptId } = await renderReceipt(ONE_COLA);
    await pressControl('One more Cola');
    network.setLinkEnabled(false);
    services.cacheStorage.listKeys().forEach(services.cacheStorage.removeItem);
    await restartApp(`/receipt/${receiptId}${subpath}`);
  }

  test('the header names no room', async () => {
    await renderUncachedReceipt();

    const title = await screen.findByRole('heading', { name: 'Table' });
    expect(title.parent).toHaveTextContent('Table');
  });

  test('the receipt is not reported as closed', async () => {
    await renderUncachedReceipt();

    expect(await screen.findByText(/^This receipt appears as soon as/)).toBeOnTheScreen();
    expect(screen.queryByText('Changed on another device')).not.toBeOnTheScreen();
  });

  test.each(['/pay', '/split'])('%s says that the receipt has not loaded', async (subpath) => {
    await renderUncachedReceipt(subpath);

    expect(await screen.findByText('Receipt not loaded yet')).toBeOnTheScreen();
  });

  test('the draft cannot move to a new receipt', async () => {
    await renderUncachedReceipt();

    expect(await screen.findByRole('button', { name: 'Back to tables' })).toBeOnTheScreen();
    expect(screen.queryByText('Move 1 item to a new receipt')).not.toBeOnTheScreen();
  });
});

test('the lock of another device disables Split and Pay', async () => {
  const { receiptId, connectOtherDevice } = await renderReceipt(ONE_COLA);

  (await connectOtherDevice()).actions.openPayment(receiptId);

  await screen.findByText('Bar phone is taking the payment');
  expect(screen.getByRole('button', { name: 'Split' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('offline disables Split and Pay', async () => {
  const { network } = await renderReceipt(ONE_COLA);

  network.setLinkEnabled(false);

  await screen.findByText('No connection to the register');
  expect(screen.getByRole('button', { name: 'Split' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('a draft can be edited offline', async () => {
  const { network } = await renderReceipt(ONE_COLA);
  network.setLinkEnabled(false);
  await screen.findByText('No connection to the register');

  await pressControl('One more Cola');

  expect(await findTotal()).toHaveTextContent('Total€8.00');
});

test('Pay sends the draft before it locks the receipt', async () => {
  const { operator } = await renderReceipt(ONE_COLA);
  await pressControl('One more Cola');

  await pressControl('Pay');

  await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ state: 'paying' }]));
  expect(listRegisterLines(operator)).toHaveLength(2);
});

test('mounts only the visible rows of 600 lines', async () => {
  await renderReceipt(Array(600).fill({ productId: 'cola', qty: 1 }));

  expect(await findTotal()).toHaveTextContent('Total€2,400.00');
  expect(screen.getAllByText('Cola').length).toBeLessThan(40);
});

test('marks an unsent line whose product has sold out', async () => {
  const { operator } = await renderReceipt(ONE_COLA);
  await pressControl(/^One more/);

  operator.updateProduct('cola', { active: false });

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});
