import { useRouter } from 'expo-router';
import { LineSummary } from '@/components/lines/line-summary';
import { getReceiptHref, useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useActions, useAppState } from '@/components/providers/app-context';
import type { ReceiptLine } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { Sheet } from '@/ui/sheet';

type VoidSheetProps = {
  receiptId: string;
  lines: ReceiptLine[];
  canVoid: boolean;
  onClose(): void;
};

/** Voids the held `lines`. If the catalog lists void reasons, each is a button. */
export function VoidSheet({ receiptId, lines, canVoid, onClose }: VoidSheetProps) {
  const t = useTranslate();
  const router = useRouter();
  const { isFocused } = useAppNavigation();
  const { editSentLine, flushDraft } = useActions();
  const reasons = useAppState((state) => state.catalog?.voidReasons) ?? [];
  const choices = reasons.length > 0 ? reasons : [{ id: undefined, name: t('service.held.void') }];

  /** If the register has not booked the void, Receipt shows why, and Pay must not go on. */
  async function voidLines(reasonId: string | undefined) {
    onClose();
    for (const line of lines) editSentLine(receiptId, line, { qty: 0, reasonId });
    const isBooked = (await flushDraft(receiptId)) === 'confirmed';
    if (!isBooked && isFocused()) router.dismissTo(getReceiptHref({ receiptId }));
  }

  return (
    <Sheet
      title={t('service.held.voidTitle')}
      subtitle={t(reasons.length > 0 ? 'service.held.chooseReason' : 'service.held.voidMessage')}
      footer={choices.map(({ id, name }) => (
        <Button
          key={name}
          isCompact
          tone="error"
          label={name}
          isDisabled={!canVoid}
          onPress={() => void voidLines(id)}
        />
      ))}
      onClose={onClose}
    >
      <ListCard>
        {lines.map((line) => (
          <LineSummary key={line.id} line={line} />
        ))}
      </ListCard>
    </Sheet>
  );
}
