import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '@tests/support/render-app';
import { loadRouteContext } from '@tests/support/route-context';
import { pressControl } from '@tests/support/user';

function openLink(path) {
  return act(() => router.navigate(path));
}

test('opens Pay without a part for a link with an unknown method', async () => {
  const { operator } = await renderApp();
  const { id } = operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]);
  await screen.findByRole('button', { name: /^Table 2, €4.50/ });

  await openLink(`/receipt/${id}/pay?method=paypal`);

  expect(await screen.findByLabelText('Remaining €4.50')).toBeOnTheScreen();
  expect(screen.queryByText('This entry was not accepted')).not.toBeOnTheScreen();
});

test.each(['constructor', '__proto__', 'a%20b'])(
  'shows no receipt for a link with the receipt id %s',
  async (receiptId) => {
    await renderApp();

    await openLink(`/receipt/${receiptId}/split`);

    expect(
      await screen.findByText('This receipt was paid, cancelled or merged.'),
    ).toBeOnTheScreen();
  },
);

test('the header of an unknown receipt names no table', async () => {
  await renderApp();

  await openLink('/receipt/unknown');

  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
});

test('shows no table for a link with the table id constructor', async () => {
  await renderApp();

  await openLink('/table/constructor');

  expect(await screen.findByText('This table is gone')).toBeOnTheScreen();
});

test('opens no route of a paired device before pairing', async () => {
  const paths = loadRouteContext()
    .keys()
    .filter((routePath) => !/_layout|not-found|connect|storage/.test(routePath))
    .map((routePath) => routePath.replace(/^\.|\/\(tabs\)|(index)?\.tsx$|[[\]]/g, ''));
  // The router warns of each blocked link.
  console.warn.mockImplementation(() => {});
  await renderApp({ isPaired: false });
  await screen.findByRole('button', { name: 'Try the demo' });

  for (const path of paths) {
    await openLink(path);
    expect(screen.getByRole('button', { name: 'Try the demo' })).toBeOnTheScreen();
  }
  expect(paths).toContain('/receipt/receiptId/pay');
});

test('returns to Rooms from a screen that a link has opened at launch', async () => {
  const { restartApp } = await renderApp();
  await restartApp('/table/t-2');

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Tables' })).toBeOnTheScreen();
});
