import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';
import { findTile, renderSampleMenu } from '@tests/support/menu-driver';
import { longPressControl, pressControl } from '@tests/support/user';

const TABLET = { window: { width: 1180, height: 820 } };

test('a small category continues with the next one', async () => {
  await renderSampleMenu('Beer', TABLET);

  expect(await screen.findByRole('heading', { name: 'Wine' })).toBeOnTheScreen();
  expect(await findTile(/^Riesling 1\/8,/)).toBeEnabled();
});

test('a phone shows only the selected category', async () => {
  await renderSampleMenu('Beer');

  await findTile(/^Lager 0.5 L,/);
  expect(screen.queryByRole('heading', { name: 'Wine' })).not.toBeOnTheScreen();
});

test('Frequent continues with no category', async () => {
  await renderSampleMenu('Beer', TABLET);
  await pressControl(/^Lager 0.5 L,/);
  await pressControl('Send 1 item');
  await pressControl('Back');

  await longPressControl(/^Table 2,/);

  expect(await screen.findByRole(TAB_ROLE, { name: 'Frequent' })).toBeSelected();
  expect(screen.queryByRole('heading', { name: 'Beer' })).not.toBeOnTheScreen();
});
