import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/render-app';
import { openTab, pressControl } from '@tests/support/user';

function orderLager(operator) {
  operator.createReceipt('t-2', [{ productId: 'lager', qty: 1 }]);
}

/** Opens Settings and selects the radio button `name`. */
async function renderWithChoice(name, options) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressControl(name, 'radio');
  return app;
}

test('draws dark colors as soon as Dark is chosen', async () => {
  await renderWithChoice('Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#F2F3F0' });
});

test('passes the chosen appearance to the native views', async () => {
  const { services } = await renderWithChoice('Dark');

  expect(services.setAppearance).toHaveBeenLastCalledWith('dark');
  expect(services.setBackgroundColor).toHaveBeenLastCalledWith('#0F1110');
});

test('applies the chosen appearance again after a restart', async () => {
  const { services, restartApp } = await renderWithChoice('Dark');
  services.setAppearance.mockClear();

  await restartApp();

  expect(services.setAppearance.mock.calls).toEqual([['dark']]);
});

test('translates texts and amounts as soon as Deutsch is chosen', async () => {
  await renderWithChoice('Deutsch', { prepareRegister: orderLager });

  await openTab('Tische');

  expect(await screen.findByLabelText('Tisch 2, 4,50 €, 1 Pos., jetzt')).toBeOnTheScreen();
});

test('shows Connect in the chosen language after Disconnect and a restart', async () => {
  const { restartApp } = await renderWithChoice('Deutsch');
  await pressControl('Trennen');
  await pressControl('Jetzt trennen');

  await restartApp();

  expect(await screen.findByText('Mit der Kasse koppeln')).toBeOnTheScreen();
});

test('starts the demo in the chosen language', async () => {
  await renderWithChoice('Deutsch');
  await pressControl('Trennen');
  await pressControl('Jetzt trennen');

  await pressControl('Demo testen');

  expect(await screen.findByText('Biergarten')).toBeOnTheScreen();
});
