import { act, screen } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { renderApp } from './render-app';

export const LAGER = { productId: 'lager', qty: 2 };
export const SCHNITZEL = { productId: 'schnitzel', qty: 2 };

/** Table 3 has one receipt with `items`. */
export async function renderRooms(items, options = {}) {
  const app = await renderApp({
    catalog: createSampleCatalog('en'),
    prepareRegister: (operator) => operator.createReceipt('t-3', items),
    ...options,
  });
  const [receipt] = app.operator.listReceipts();
  const lineIds = receipt.lines.map(({ id }) => id);
  return {
    ...app,
    receipt,
    markReady: () => act(() => app.operator.markLinesReady(receipt.id, lineIds)),
    getKitchenStatus: () => app.operator.getReceipt(receipt.id).lines[0].kitchenStatus,
  };
}

export async function assignToColleague({ connectOtherDevice, receipt }) {
  const { actions } = await connectOtherDevice();
  await act(() => actions.takeOverReceipt(receipt));
  await screen.findByRole('button', { name: /^Table 3, Bar phone,/ });
}
