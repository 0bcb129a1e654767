import { screen, waitFor } from '@testing-library/react-native';
import {
  findUnsentHeading,
  addLager,
  listRegisterLines,
  performSystemBack,
  renderAddItems,
  renderReceipt,
} from '@tests/support/order-driver';
import { pressControl } from '@tests/support/user';

const ONE_COLA = [{ productId: 'cola', qty: 1 }];
const LINES_REQUEST = expect.stringMatching(/lines$/);
const TABLET_WINDOW = { width: 1180, height: 820 };

function findTableTile() {
  return screen.findByRole('button', { name: /^Table 2,/ });
}

describe.each([
  ['the header button', () => pressControl('Back')],
  ['the system back action', performSystemBack],
])('%s', (_name, goBack) => {
  test('shows Receipt from Add items with a draft, and sends nothing', async () => {
    const { network } = await renderAddItems();
    await addLager();

    await goBack();

    expect(await findUnsentHeading()).toHaveTextContent(/€4.50/);
    expect(network.requests).not.toContainEqual(LINES_REQUEST);
  });

  test('sends the draft when it leaves Receipt', async () => {
    const { operator } = await renderReceipt(ONE_COLA);
    await pressControl('One more Cola');

    await goBack();

    await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ totalCents: 800 }]));
  });
});

test('Back from Add items without a draft creates no receipt', async () => {
  const { network } = await renderAddItems();

  await pressControl('Back');

  expect(await findTableTile()).toHaveAccessibleName('Table 2, Free');
  expect(network.requests).not.toContainEqual(LINES_REQUEST);
});

test('leaving does not send a draft with auto-send disabled', async () => {
  const { operator, network, receiptId } = await renderReceipt(ONE_COLA);
  await pressControl('One more Cola');
  operator.addItems(receiptId, ONE_COLA);
  await screen.findByText('Changed on another device');

  await pressControl('Back');

  expect(await screen.findByText('1 item not sent')).toBeOnTheScreen();
  expect(network.requests).not.toContainEqual(LINES_REQUEST);
});

test('switching between Add items and Receipt leaves one screen on the stack', async () => {
  await renderAddItems();
  await addLager();
  await pressControl('Show receipt €4.50');
  await pressControl('Add items');
  await pressControl('Send 1 item');
  await screen.findByText('Sent');

  await pressControl('Back');

  expect(await findTableTile()).toHaveAccessibleName(/€4.50/);
});

test('a refused Send after a shortcut shows Receipt with the other lines unsent', async () => {
  const { operator } = await renderAddItems();
  await addLager();
  await pressControl(/^Pils 0.3 L,/);
  operator.updateProduct('lager', { active: false });

  await pressControl('Send 2 items');

  expect(await findUnsentHeading()).toHaveTextContent(/€3.80/);
});

test('a product tapped during a Send keeps Add items open and goes with the next Send', async () => {
  const { operator, network } = await renderAddItems();
  const releaseRequests = network.deferRequests(/lines$/);
  await addLager();
  await pressControl('Send 1 item');
  await pressControl(/^Pils 0.3 L,/);
  releaseRequests();

  await pressControl('Send 1 item');

  await findTableTile();
  expect(listRegisterLines(operator)).toMatchObject([
    { productId: 'lager' },
    { productId: 'pils' },
  ]);
});

test('a revoked device leaves Add items although it has a draft', async () => {
  const { operator } = await renderAddItems();
  await addLager();

  operator.revokeDevice(operator.listDevices()[0].deviceId);

  expect(await screen.findByRole('button', { name: 'Manual' })).toBeOnTheScreen();
});

test('a tablet shows the receipt beside the menu, so Back leaves and sends', async () => {
  const { operator } = await renderAddItems({ window: TABLET_WINDOW });
  await addLager();
  await findUnsentHeading();

  await pressControl('Back');

  await findTableTile();
  await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ totalCents: 450 }]));
});
