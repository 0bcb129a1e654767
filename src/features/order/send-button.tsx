import Send from 'lucide-react-native/icons/send';
import type { StyleProp, ViewStyle } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { listRepricedLines, type Order } from '@/domain/order/order';
import { countUnits } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { selectOrder } from '@/state/selectors/order-selectors';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';

function getVariant({ operation, additions, unsentUnitCount, soldOutLines, hasConflict }: Order) {
  if (operation?.status === 'sending') return 'busy';
  if (unsentUnitCount === 0) return 'empty';
  if (soldOutLines.length > 0) {
    return countUnits(soldOutLines) < unsentUnitCount ? 'rest' : 'removeSoldOut';
  }
  if (countUnits(additions) < unsentUnitCount) return 'changes';
  return hasConflict ? 'conflict' : 'items';
}

type SendButtonProps = {
  receiptId: string;
  /** The payment methods beside this button are the main action. */
  isPayingLater?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

export function SendButton({ receiptId, isPayingLater, style, onPress }: SendButtonProps) {
  const t = useTranslate();
  const isWritable = useAppState((state) => selectCanCheckOut(state, receiptId));
  const order = useAppState((state) => selectOrder(state, receiptId));
  const { removeUnits } = useActions();
  if (!order) return null;

  const { soldOutLines, unsentLines } = order;
  const variant = getVariant(order);
  const isSecondary = isPayingLater && (variant === 'items' || variant === 'empty');
  const conflictVersion = order.hasConflict ? order.receipt?.version : null;

  /** Removes only the units that the banner has named. */
  const handlePress = () => {
    if (soldOutLines.length > 0) removeUnits(receiptId, soldOutLines);
    if (variant !== 'removeSoldOut') onPress();
  };

  return (
    <Button
      // A press that began before a conflict, a sold-out line or a new price was shown must not accept it.
      key={`${conflictVersion} ${countUnits(soldOutLines)} ${listRepricedLines(unsentLines).length}`}
      tone={isSecondary ? 'neutral' : 'unsent'}
      icon={variant === 'removeSoldOut' ? undefined : Send}
      label={t(`order.send.${isSecondary ? 'payLater' : variant}`, {
        count: order.unsentUnitCount,
      })}
      isBusy={variant === 'busy'}
      isDisabled={variant === 'empty' || !isWritable}
      style={style}
      onPress={handlePress}
    />
  );
}
