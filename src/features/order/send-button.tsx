import Send from 'lucide-react-native/icons/send';
import type { StyleProp, ViewStyle } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { listRepricedLines, type Order } from '@/domain/order/order';
import { countUnits } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { selectOrder } from '@/state/selectors/order-selectors';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';

type Variant = 'busy' | 'empty' | 'rest' | 'removeSoldOut' | 'changes' | 'conflict' | 'items';

function getVariant(order: Order): Variant {
  const { operation, additions, unsentUnitCount, soldOutLines, hasConflict } = order;
  if (operation?.status === 'sending') return 'busy';
  if (unsentUnitCount === 0) return 'empty';
  if (soldOutLines.length > 0) {
    return countUnits(soldOutLines) < unsentUnitCount ? 'rest' : 'removeSoldOut';
  }
  if (countUnits(additions) < unsentUnitCount) return 'changes';
  return hasConflict ? 'conflict' : 'items';
}

/** Changes with each conflict, sold-out unit and new price that a press would accept. */
function getProblemKey({ hasConflict, receipt, soldOutLines, unsentLines }: Order): string {
  const conflictVersion = hasConflict ? receipt?.version : null;
  return `${conflictVersion} ${countUnits(soldOutLines)} ${listRepricedLines(unsentLines).length}`;
}

function getSoldOutLines({ soldOutLines }: Order) {
  return soldOutLines.length > 0 ? soldOutLines : null;
}

/** Subscribes to one value of the order. It is null without an order. */
function useOrderValue<Value>(receiptId: string, getValue: (order: Order) => Value): Value | null {
  return useAppState((state) => {
    const order = selectOrder(state, receiptId);
    return order && getValue(order);
  });
}

type SendLabelProps = { receiptId: string; variant: Variant | 'payLater' };

function SendLabel({ receiptId, variant }: SendLabelProps) {
  const t = useTranslate();
  const count = useOrderValue(receiptId, (order) => order.unsentUnitCount) ?? 0;
  return t(`order.send.${variant}`, { count });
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
  const variant = useOrderValue(receiptId, getVariant);
  const problemKey = useOrderValue(receiptId, getProblemKey);
  const soldOutLines = useOrderValue(receiptId, getSoldOutLines);
  const { removeUnits } = useActions();
  if (variant === null) return null;

  const isSecondary = isPayingLater && (variant === 'items' || variant === 'empty');

  /** Removes only the units that the banner has named. */
  const handlePress = () => {
    if (soldOutLines) removeUnits(receiptId, soldOutLines);
    if (variant !== 'removeSoldOut') onPress();
  };

  return (
    <Button
      // A press that began before a problem was shown must not accept it.
      key={problemKey}
      tone={isSecondary ? 'neutral' : 'unsent'}
      icon={variant === 'removeSoldOut' ? undefined : Send}
      label={<SendLabel receiptId={receiptId} variant={isSecondary ? 'payLater' : variant} />}
      // Android would announce a busy button without its content.
      accessibleLabel={variant === 'busy' ? t('order.send.busy') : undefined}
      isBusy={variant === 'busy'}
      isDisabled={variant === 'empty' || !isWritable}
      style={style}
      onPress={handlePress}
    />
  );
}
