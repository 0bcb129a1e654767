import type { Receipt } from '@/domain/order/receipt';
import type { MalformedReceipt, Snapshot, StockCounts } from '@/domain/snapshot';
import type { UiRelease } from '@/domain/ui-release';

export type RegisterEvent =
  | { type: 'snapshot'; snapshot: Snapshot }
  | { type: 'receipt.updated'; receipt: Receipt }
  /** The client's reading of a `receipt.updated` whose receipt violates the protocol. */
  | { type: 'receipt.malformed'; receipt: MalformedReceipt }
  | { type: 'catalog.updated'; catalogVersion: number }
  | { type: 'stock.updated'; stockCounts: StockCounts; sequenceNumber: number }
  | { type: 'ui.updated'; uiRelease: UiRelease | null }
  | { type: 'heartbeat'; serverTime: string };
