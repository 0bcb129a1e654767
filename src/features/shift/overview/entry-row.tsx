import { uniq } from 'es-toolkit/array/uniq';
import Layers from 'lucide-react-native/icons/layers';
import { METHOD_ICONS } from '@/components/payment/method-icons';
import { useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { sumAmountCents, sumTipCents } from '@/domain/payment/payment';
import type { JournalEntry } from '@/domain/shift/journal-entry';
import { useTranslate } from '@/i18n/translate-context';
import { MoneyRow } from './money-row';

/** Returns the title "Counter · Maier" and the detail "R-0477 · 19:12". */
export function useEntryText({ tableId, receiptName, registerReceiptNo, paidAt }: JournalEntry) {
  const { formatTime } = useFormatters();
  const table = useTableTitle(tableId);
  return {
    title: receiptName ? `${table} · ${receiptName}` : table,
    detail: `${registerReceiptNo} · ${formatTime(Date.parse(paidAt))}`,
  };
}

export function EntryRow({ entry, onPress }: { entry: JournalEntry; onPress?(): void }) {
  const t = useTranslate();
  const text = useEntryText(entry);
  const methods = uniq(entry.parts.map(({ method }) => method));
  const singleMethod = methods.length === 1 ? methods[0] : undefined;
  return (
    <MoneyRow
      {...text}
      icon={singleMethod ? METHOD_ICONS[singleMethod] : Layers}
      iconLabel={methods.map((method) => t(`common.methods.${method}`)).join(', ')}
      amountCents={sumAmountCents(entry.parts)}
      tipCents={sumTipCents(entry.parts)}
      onPress={onPress}
    />
  );
}
