import type { Receipt } from '@/domain/order/receipt';
import type { Snapshot } from '@/domain/snapshot';
import type { UiRelease } from '@/domain/ui-release';

export type RegisterEvent =
  | { type: 'snapshot'; snapshot: Snapshot }
  | { type: 'receipt.updated'; receipt: Receipt }
  | { type: 'catalog.updated'; catalogVersion: number }
  | { type: 'ui.updated'; uiRelease: UiRelease | null }
  | { type: 'heartbeat'; serverTime: string };
