import { useFormatters } from '@/components/providers/app-context';
import type { Question } from '@/features/payment/parts/use-part-editor';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

type ConfirmationSheetProps = { question: Question; onAnswer(isConfirmed: boolean): void };

export function ConfirmationSheet({ question, onAnswer }: ConfirmationSheetProps) {
  const { confirmation, part } = question;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const key = `payment.confirmations.${confirmation.type}` as const;
  const values = {
    amount: formatMoney(confirmation.cents),
    partAmount: formatMoney(part.amountCents),
    method: t(`common.methods.${part.method}`),
  };
  return (
    <Sheet
      title={t(`${key}.title`, values)}
      subtitle={t(`${key}.message`, values)}
      footer={
        <>
          <Button
            tone={confirmation.type === 'large_tip' ? 'warning' : 'error'}
            label={t(`${key}.confirm`, values)}
            onPress={() => onAnswer(true)}
          />
          <Button tone="neutral" label={t('common.cancel')} onPress={() => onAnswer(false)} />
        </>
      }
      onClose={() => onAnswer(false)}
    />
  );
}
