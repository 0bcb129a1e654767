import { METHOD_ICONS } from '@/components/payment/method-icons';
import { PaidReceiptButtons } from '@/components/payment/paid-receipt-buttons';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { calculatePartChangeCents, type PaymentPart } from '@/domain/payment/payment';
import type { JournalEntry } from '@/domain/shift/journal-entry';
import { useEntryText } from '@/features/shift/overview/entry-row';
import { MoneyRow } from '@/features/shift/overview/money-row';
import { useTranslate } from '@/i18n/translate-context';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { ListCard } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function PartRow({ part }: { part: PaymentPart }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { method, amountCents, tipCents = 0, tenderedCents = 0 } = part;
  const changeCents = calculatePartChangeCents(part);
  const amounts = { tendered: formatMoney(tenderedCents), change: formatMoney(changeCents) };
  return (
    <MoneyRow
      icon={METHOD_ICONS[method]}
      title={t(`common.methods.${method}`)}
      detail={changeCents > 0 ? t('shift.entry.change', amounts) : undefined}
      amountCents={amountCents}
      tipCents={tipCents}
    />
  );
}

export function EntrySheet({ entry, onClose }: { entry: JournalEntry; onClose(): void }) {
  const t = useTranslate();
  const { title, detail } = useEntryText(entry);
  const isPrintBlocked = useAppState(
    (state) => selectHasCapability(state, 'prints') && !selectCanWrite(state),
  );
  return (
    <Sheet
      title={title}
      subtitle={detail}
      footer={
        // An open sheet would cover the notice of the outcome.
        <PaidReceiptButtons
          receiptId={entry.receiptId}
          tableId={entry.tableId}
          tone="neutral"
          onOutcome={onClose}
        />
      }
      onClose={onClose}
    >
      {entry.parts.length > 0 && (
        <ListCard>
          {entry.parts.map((part, index) => (
            <PartRow key={index} part={part} />
          ))}
        </ListCard>
      )}
      <Text variant="caption" color="textSecondary">
        {t(isPrintBlocked ? 'shift.entry.offline' : 'shift.entry.cancellation')}
      </Text>
    </Sheet>
  );
}
