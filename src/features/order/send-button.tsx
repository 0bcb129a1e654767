import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';

function getVariant({ operation, unsentLines, hasConflict }: Order) {
  if (operation?.status === 'sending') return 'busy';
  if (unsentLines.length === 0) return 'empty';
  if (unsentLines.some((line) => line.qty < 0)) return 'changes';
  return hasConflict ? 'conflict' : 'items';
}

type SendButtonProps = { order: Order; style?: StyleProp<ViewStyle>; onPress(): void };

export function SendButton({ order, style, onPress }: SendButtonProps) {
  const { t } = useTranslation();
  const isWritable = useAppState((state) => selectCanCheckOut(state, order.receiptId));
  const variant = getVariant(order);
  return (
    <Button
      // A press that began before a conflict was shown must not accept it.
      key={order.hasConflict ? `accept-${order.receipt?.version}` : 'send'}
      tone="unsent"
      icon={Send}
      label={t(`order.send.${variant}`, { count: order.unsentUnitCount })}
      isBusy={variant === 'busy'}
      isDisabled={variant === 'empty' || !isWritable}
      style={style}
      onPress={onPress}
    />
  );
}
