import { useTranslation } from 'react-i18next';
import { METHOD_ICONS } from '@/components/payment/method-icons';
import { useActions, useFormatters } from '@/components/providers/app-context';
import { calculateChargeCents } from '@/domain/payment/payment';
import { DIRECT_METHODS, type DirectMethod, type DraftPart } from '@/domain/payment/payment-draft';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

type MethodSheetProps = { receiptId: string; part: DraftPart; onClose(): void };

/** Changes the method of the uncollected part, as after a declined card. */
export function MethodSheet({ receiptId, part, onClose }: MethodSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { editPayment } = useActions();

  function handleSelect(method: DirectMethod) {
    editPayment(receiptId, { type: 'change_method', partId: part.id, method });
    onClose();
  }

  return (
    <Sheet
      title={t('payment.part.changeMethod')}
      subtitle={t('payment.part.methodQuestion', {
        amount: formatMoney(calculateChargeCents(part)),
      })}
      footer={DIRECT_METHODS.map((method) => (
        <Button
          key={method}
          tone={method === part.method ? 'primary' : 'success'}
          icon={METHOD_ICONS[method]}
          label={t('payment.part.payWith', { method: t(`common.methods.${method}`) })}
          onPress={() => handleSelect(method)}
        />
      ))}
      onClose={onClose}
    />
  );
}
