import { useLineText } from '@/components/lines/use-line-text';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { formatTableTitle } from '@/components/tables/table-title';
import { listCorrectionTexts } from '@/components/tasks/correction-text';
import { hasChanges } from '@/domain/order/draft/draft';
import { listChangeLines } from '@/domain/order/order';
import { sumChargeCents } from '@/domain/payment/payment';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';

/** Returns one text for each record in `localChanges` that the register does not have. */
export function useUnsentDataDescriptions(): string[] {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { formatLines } = useLineText();
  const { drafts, operations, paymentDrafts, notices } = useAppState((state) => state.localChanges);
  const { tablesById } = useAppState(selectCatalogIndex);

  /** After a revocation the catalog is deleted, and `text` stands alone. */
  function addTableTitle({ tableId }: { tableId: string }, text: string) {
    const table = tablesById.get(tableId);
    return table ? `${formatTableTitle(t, table)}: ${text}` : text;
  }

  const unprintedReceipts = notices
    .map(({ notice }) => notice)
    .filter((notice) => notice.type === 'receipt_not_printed');
  const count = notices.length - unprintedReceipts.length;

  return [
    ...Object.values(drafts)
      .filter(hasChanges)
      .map((draft) => {
        const items = [
          ...listChangeLines(draft).map((line) => formatLines([line])),
          ...listCorrectionTexts(t, draft),
        ];
        return addTableTitle(draft, t('settings.unsentData.items', { items: items.join(', ') }));
      }),
    ...operations.map((operation) => addTableTitle(operation, t('settings.unsentData.unknown'))),
    ...Object.values(paymentDrafts)
      .filter(({ parts }) => parts.length > 0)
      .map((draft) => {
        const amount = formatMoney(sumChargeCents(draft.parts));
        return addTableTitle(draft, t('settings.unsentData.parts', { amount }));
      }),
    ...unprintedReceipts.map((notice) =>
      addTableTitle(
        notice,
        t('settings.unsentData.unprintedReceipt', { number: notice.registerReceiptNo }),
      ),
    ),
    ...(count > 0 ? [t('settings.unsentData.notices', { count })] : []),
  ];
}
