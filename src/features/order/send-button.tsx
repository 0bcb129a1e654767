import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';

function getVariant({ operation, unsentLines, soldOutLines, hasConflict }: Order) {
  if (operation?.status === 'sending') return 'busy';
  if (unsentLines.length === 0) return 'empty';
  if (soldOutLines.length > 0) {
    return soldOutLines.length < unsentLines.length ? 'rest' : 'removeSoldOut';
  }
  if (unsentLines.some((line) => line.qty < 0)) return 'changes';
  return hasConflict ? 'conflict' : 'items';
}

type SendButtonProps = { order: Order; style?: StyleProp<ViewStyle>; onPress(): void };

export function SendButton({ order, style, onPress }: SendButtonProps) {
  const { t } = useTranslation();
  const isWritable = useAppState((state) => selectCanCheckOut(state, order.receiptId));
  const { removeChange } = useActions();
  const variant = getVariant(order);
  const conflictVersion = order.hasConflict ? order.receipt?.version : null;

  /** Removes only the lines that the banner has named. */
  function handlePress() {
    for (const { id } of order.soldOutLines) removeChange(order.receiptId, id);
    if (variant !== 'removeSoldOut') onPress();
  }

  return (
    <Button
      // A press that began before a conflict or a sold-out line was shown must not accept it.
      key={`${conflictVersion} ${order.soldOutLines.length}`}
      tone="unsent"
      icon={Send}
      label={t(`order.send.${variant}`, { count: order.unsentUnitCount })}
      isBusy={variant === 'busy'}
      isDisabled={variant === 'empty' || !isWritable}
      style={style}
      onPress={handlePress}
    />
  );
}
