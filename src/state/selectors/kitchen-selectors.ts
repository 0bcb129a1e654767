import type { PrintPayload } from '@/domain/write';
import type { AppState } from '@/state/app-state';

/** The status of the pending write that sets the kitchen status of one of `lineIds`, if any. */
export function selectKitchenWriteStatus(state: AppState, receiptId: string, lineIds: string[]) {
  return state.localChanges.operations.find(
    (operation) =>
      operation.kind === 'kitchen_status' &&
      operation.receiptId === receiptId &&
      operation.payload.lineIds.some((lineId) => lineIds.includes(lineId)),
  )?.status;
}

/** True if the register may have printed one of `lineIds` before it lost its data. */
export function selectHasRestoredLine({ localChanges }: AppState, lineIds: string[]): boolean {
  return localChanges.restoredHeldLineIds?.some((lineId) => lineIds.includes(lineId)) ?? false;
}

/** The status of the pending print request of `kind`, if any. */
export function selectPrintWriteStatus(
  state: AppState,
  receiptId: string,
  kind: PrintPayload['kind'],
) {
  return state.localChanges.operations.find(
    (operation) =>
      operation.kind === 'print' &&
      operation.receiptId === receiptId &&
      operation.payload.kind === kind,
  )?.status;
}
