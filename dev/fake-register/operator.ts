import { clone } from 'es-toolkit/object/clone';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { Catalog, Product } from '@/domain/catalog/catalog';
import type { Payment, PaymentPart } from '@/domain/payment/payment';
import type { Receipt } from '@/domain/order/receipt';
import type { UiRelease } from '@/domain/ui-release';
import { closeStreams, publishEvent } from './events';
import { changeLines } from './receipts/lines';
import { expireLocks } from './payment/locks';
import { MESSAGES } from './messages';
import { createPairingCode, isPairingCodeValid, revokeDevice } from './pairing/pairing';
import { payReceipt } from './payment/payments';
import { cancelReceipt, createEmptyReceipt, getActiveReceipt } from './receipts/receipts';
import { createEpochState, type RegisterState, type Switches } from './register-state';
import { createRefusal } from './rejection';
import { getDefaultChoices, type Addition } from './service/additions';
import { setKitchenStatus } from './service/kitchen';
import { setStockCount } from './service/stock';
import { issueVoucher, type VoucherOptions } from './payment/vouchers';

type OrderItem = Partial<Addition> & Pick<Addition, 'productId' | 'qty'>;
type ProductChanges = Partial<Pick<Product, 'priceCents' | 'active'>>;
type CatalogChanges = Partial<Omit<Catalog, 'catalogVersion'>>;

function addItems(state: RegisterState, receipt: Receipt, items: readonly OrderItem[]): Receipt {
  const additions = items.map((item) => ({
    id: state.createId(),
    note: '',
    ...getDefaultChoices(state, item.productId),
    ...item,
  }));
  return changeLines(state, receipt, { additions, reductions: [] }).receipt;
}

function setCatalog(state: RegisterState, catalog: Catalog): void {
  state.catalog = catalog;
  state.productsById = new Map(catalog.products.map((product) => [product.id, product]));
  for (const table of catalog.tables) state.tablesById.set(table.id, table);
}

function replaceCatalog(state: RegisterState, changes: CatalogChanges): Catalog {
  const catalogVersion = state.catalog.catalogVersion + 1;
  setCatalog(state, { ...state.catalog, ...changes, catalogVersion });
  publishEvent(state, { type: 'catalog.updated', catalogVersion });
  return state.catalog;
}

function updateProduct(state: RegisterState, productId: string, changes: ProductChanges): Product {
  const currentProduct = state.productsById.get(productId);
  if (!currentProduct) throw createRefusal('not_found', MESSAGES.productNotFound);
  const product = { ...currentProduct, ...changes };
  const products = state.catalog.products.map((item) => (item.id === productId ? product : item));
  replaceCatalog(state, { products });
  return product;
}

/** Copies the catalog and what a reset discards. The values in its maps are immutable. */
function createBackup(state: RegisterState) {
  const epochState = mapValues(createEpochState(''), (_, key) => clone(state[key]));
  return { epochState, catalog: state.catalog };
}

function restoreBackup(state: RegisterState, backup: ReturnType<typeof createBackup>): void {
  closeStreams(state);
  Object.assign(state, mapValues(backup.epochState, clone), { epoch: state.createId() });
  setCatalog(state, backup.catalog);
}

/** The actions of a person at the register. They ignore locks, and throw if the register refuses. */
export function createOperator(state: RegisterState) {
  return {
    createPairingCode: () => createPairingCode(state),
    isPairingCodeValid: (code: string) => isPairingCodeValid(state, code),
    listDevices: () => [...state.devicesByToken.values()].map((device) => ({ ...device })),
    revokeDevice: (deviceId: string) => revokeDevice(state, deviceId),

    listReceipts(): Receipt[] {
      expireLocks(state);
      return [...state.activeReceiptsById.values()];
    },
    getReceipt(receiptId: string): Receipt | undefined {
      expireLocks(state);
      return state.receiptsById.get(receiptId);
    },
    createReceipt(tableId: string, items: readonly OrderItem[]): Receipt {
      const id = state.createId();
      const receipt = createEmptyReceipt(state, { id, tableId, createdBy: 'register' });
      return addItems(state, receipt, items);
    },
    addItems: (receiptId: string, items: readonly OrderItem[]) =>
      addItems(state, getActiveReceipt(state, receiptId), items),
    reduceLine(receiptId: string, lineId: string, removedQty: number): Receipt {
      const reasonId = state.catalog.voidReasons[0]?.id;
      const changes = { additions: [], reductions: [{ lineId, removedQty, reasonId }] };
      return changeLines(state, getActiveReceipt(state, receiptId), changes).receipt;
    },
    markLinesReady: (receiptId: string, lineIds: string[]) =>
      setKitchenStatus(state, getActiveReceipt(state, receiptId), lineIds, 'ready').receipt,
    cancelReceipt: (receiptId: string) => cancelReceipt(state, getActiveReceipt(state, receiptId)),
    /** Pays the total in cash. */
    payReceipt(receiptId: string): Payment {
      const receipt = getActiveReceipt(state, receiptId);
      const part: PaymentPart = { method: 'cash', amountCents: receipt.totalCents };
      return payReceipt(state, receipt, receipt.totalCents === 0 ? [] : [part]).payment;
    },
    listPayments: () => [...state.payments],
    listPrintJobs: () => [...state.printJobs],

    issueVoucher: (options: VoucherOptions) => issueVoucher(state, options),
    listVouchers: () => [...state.vouchersByKey.values()].map((voucher) => ({ ...voucher })),

    getCatalog: () => state.catalog,
    /** Replaces each field in `changes`. Open receipts keep their lines and their tableId. */
    replaceCatalog: (changes: CatalogChanges) => replaceCatalog(state, changes),
    updateProduct: (productId: string, changes: ProductChanges) =>
      updateProduct(state, productId, changes),
    getStockCounts: () => state.stockCounts,
    setStockCount: (productId: string, count: number | null) =>
      setStockCount(state, productId, count),

    getSwitches: () => state.switches,
    setSwitches(changes: Partial<Switches>): void {
      state.switches = { ...state.switches, ...changes };
      if (!state.switches.isPluginEnabled) closeStreams(state);
    },
    getUiRelease: () => state.uiRelease,
    offerUiRelease(uiRelease: UiRelease | null): void {
      state.uiRelease = uiRelease;
      publishEvent(state, { type: 'ui.updated', uiRelease });
    },
    getEpoch: () => state.epoch,
    createBackup: () => createBackup(state),
    /** Starts a new epoch with the receipts, idempotency keys and catalog of `backup`. */
    restoreBackup: (backup: ReturnType<typeof createBackup>) => restoreBackup(state, backup),
    /** Starts a new epoch without receipts or idempotency keys. Pairings and vouchers remain. */
    resetState(): void {
      Object.assign(state, createEpochState(state.createId()));
      closeStreams(state);
    },
  };
}

export type Operator = ReturnType<typeof createOperator>;
