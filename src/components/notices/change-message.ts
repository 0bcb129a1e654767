import type { TFunction } from 'i18next';
import { formatFullName } from '@/domain/order/line';
import { match, P } from 'ts-pattern';
import { useAppState } from '@/components/providers/app-context';
import { formatTableTitle } from '@/components/tables/table-title';
import { qualifyName } from '@/domain/catalog/menu';
import type { BaseReceipt } from '@/domain/order/draft/draft';
import type { Line } from '@/domain/order/line';
import type { ReceiptChange } from '@/domain/order/receipt-changes';
import { useTranslate } from '@/i18n/translate-context';
import type { AppState } from '@/state/app-state';
import { selectTable, selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectClosure, selectRemoteChanges } from '@/state/selectors/conflict-selectors';
import { selectHasSnapshot } from '@/state/selectors/status-selectors';
import { selectLocalClosureCause } from '@/state/selectors/write-selectors';

const MAX_NAMED_LINE_COUNT = 3;

function formatLines(t: TFunction, state: AppState, lines: Line[]): string {
  const { productsById } = selectCatalogIndex(state);
  const namedLines = lines
    .slice(0, MAX_NAMED_LINE_COUNT)
    .map(
      (line) =>
        `${line.qty}×\u00a0${qualifyName(formatFullName(line), productsById.get(line.productId))}`,
    )
    .join(', ');
  const count = lines.length - MAX_NAMED_LINE_COUNT;
  return count > 0 ? t('order.conflict.moreLines', { lines: namedLines, count }) : namedLines;
}

function formatChange(t: TFunction, state: AppState, change: ReceiptChange): string {
  return match(change)
    .with({ lines: P.array() }, ({ type, lines }) =>
      t(`order.conflict.${type}`, { lines: formatLines(t, state, lines) }),
    )
    .with({ tableId: P.string }, ({ type, tableId }) =>
      t(`order.conflict.${type}`, { table: formatTableTitle(t, selectTable(state, tableId)) }),
    )
    .with({ type: 'named' }, ({ name }) => t('order.conflict.named', { name }))
    .with({ type: P.union('unnamed', 'takeaway', 'dineIn') }, ({ type }) =>
      t(`order.conflict.${type}`),
    )
    .otherwise(({ type }) => t(`common.receiptClosed.${type}`));
}

/** Returns one row of text for each of selectRemoteChanges, or '' if there is none. */
export function formatRemoteChanges(
  t: TFunction,
  state: AppState,
  receiptId: string,
  base?: BaseReceipt,
): string {
  return selectRemoteChanges(state, receiptId, base)
    .map((change) => formatChange(t, state, change))
    .join('\n');
}

export function useChangeMessage(receiptId: string, base?: BaseReceipt): string {
  const t = useTranslate();
  return useAppState((state) => formatRemoteChanges(t, state, receiptId, base));
}

/** For the toast of a conflict. It names the table of the draft's base, or else `tableId`. */
export function formatConflictNotice(
  t: TFunction,
  state: AppState,
  { receiptId, tableId }: { receiptId: string; tableId: string },
): string {
  const baseTableId = state.localChanges.drafts[receiptId]?.baseReceipt?.tableId ?? tableId;
  const table = formatTableTitle(t, selectTable(state, baseTableId));
  const changes = formatRemoteChanges(t, state, receiptId);
  return changes === '' ? t('notices.conflictMessage', { table }) : `${table}: ${changes}`;
}

/** Says why `receiptId` is inactive. */
export function formatClosure(t: TFunction, state: AppState, receiptId: string): string {
  const localCause = selectLocalClosureCause(state, receiptId);
  if (localCause) return t(`common.receiptClosed.${localCause}`);
  const closure = selectClosure(state, receiptId);
  if (closure.type === 'missing' && !selectHasSnapshot(state)) return t('common.receiptNotLoaded');
  return formatChange(t, state, closure);
}

export function useClosureMessage(receiptId: string): string {
  const t = useTranslate();
  return useAppState((state) => formatClosure(t, state, receiptId));
}
