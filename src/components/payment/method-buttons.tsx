import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/payment/payment';
import { useTranslate } from '@/i18n/translate-context';
import { ButtonRow } from '@/ui/row';
import { StackedButton } from '@/ui/stacked-button';
import { METHOD_ICONS } from './method-icons';

type MethodButtonsProps = {
  /** The method of the part that is being entered. */
  currentMethod?: PaymentMethod;
  isDisabled?: boolean;
  onSelect(method: PaymentMethod): void;
};

export function MethodButtons({ currentMethod, isDisabled, onSelect }: MethodButtonsProps) {
  const t = useTranslate();
  return (
    <ButtonRow isSingleLine>
      {PAYMENT_METHODS.map((method) => (
        <StackedButton
          key={method}
          icon={METHOD_ICONS[method]}
          label={t(`common.methods.${method}`)}
          tone={method === currentMethod ? 'primary' : 'success'}
          isDisabled={isDisabled}
          onPress={() => onSelect(method)}
        />
      ))}
    </ButtonRow>
  );
}
