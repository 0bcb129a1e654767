import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderApp } from './render-app';
import { longPressControl, openTable, pressControl } from './user';

/** Renders the Receipt screen of a receipt with `items` on table 2. */
export async function renderReceipt(items, options = {}) {
  let receiptId;
  const app = await renderApp({
    ...options,
    prepareRegister(operator) {
      options.prepareRegister?.(operator);
      receiptId = operator.createReceipt('t-2', items).id;
    },
  });
  await openTable('2');
  await pressControl(/^Receipt 1/);
  await screen.findAllByText(/^(Sent|Drinks)/i);
  return { ...app, receiptId };
}

/** Renders Add items for the free table 2, through the long press on its tile. */
export async function renderAddItems(options = {}) {
  const app = await renderApp(options);
  await longPressControl(/^Table 2,/);
  return app;
}

export function addLager() {
  return pressControl(/^Lager 0.5 L,/);
}

/** Presses the Android back button, or emits the native event that ends the iOS back swipe. */
export async function performSystemBack() {
  if (Platform.OS === 'android') {
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const topScreen = screen.container.queryAll(({ props }) => 'onDismissed' in props).at(-1)!;
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

export async function findTotal() {
  return (await screen.findByText('Total')).parent;
}

/** The band above the unsent lines on Receipt, with their amount. */
export async function findUnsentHeading() {
  return (await screen.findByRole('heading', { name: 'Not sent yet' })).parent.parent;
}

export function listRegisterLines(operator) {
  return operator.listReceipts().flatMap((receipt) => receipt.lines);
}
