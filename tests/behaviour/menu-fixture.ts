import { createLine } from '@/domain/order/line';
import { selectProduct } from '@/state/selectors/catalog-selectors';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createPairedFixture } from './store-fixture';

/** A paired fixture whose register has the full sample menu. */
export async function createMenuFixture() {
  const fixture = await createPairedFixture();
  const { phone, operator, waitUntil } = fixture;
  const waitForCatalog = () =>
    waitUntil(
      () => phone.getState().catalog.catalogVersion === operator.getCatalog().catalogVersion,
    );
  operator.replaceCatalog(createSampleCatalog('en'));
  await waitForCatalog();
  return {
    ...fixture,
    waitForCatalog,

    /** Returns the id of a new receipt whose draft has one line per item. */
    startMenuDraft(...items) {
      const receiptId = phone.actions.startReceipt('t-1');
      const lines = items.map(({ productId, optionIds, ...fields }) => ({
        ...createLine('new', selectProduct(phone.getState(), productId), optionIds),
        ...fields,
      }));
      phone.actions.addLines(receiptId, lines);
      return receiptId;
    },
  };
}
