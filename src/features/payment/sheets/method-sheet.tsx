import { METHOD_ICONS } from '@/components/payment/method-icons';
import {
  useActions,
  useAppState,
  useFormatters,
  useServices,
} from '@/components/providers/app-context';
import { calculateChargeCents } from '@/domain/payment/payment';
import { DIRECT_METHODS, type DirectMethod } from '@/domain/payment/payment-draft';
import { useTranslate } from '@/i18n/translate-context';
import { selectUncollectedPart } from '@/state/selectors/payment-selectors';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

type MethodSheetProps = { receiptId: string; onClose(): void };

/** Changes the method of the uncollected part, as after a declined card. */
export function MethodSheet({ receiptId, onClose }: MethodSheetProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { editPayment } = useActions();
  const { playHaptic } = useServices();
  const part = useAppState((state) => selectUncollectedPart(state, receiptId));
  if (!part) return null;

  const handleSelect = (method: DirectMethod) => {
    playHaptic('light');
    editPayment(receiptId, { type: 'change_method', partId: part.id, method });
    onClose();
  };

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
