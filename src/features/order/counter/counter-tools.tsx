import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { NameSheet } from '@/components/receipt-menu/name-sheet';
import { useTranslate } from '@/i18n/translate-context';
import { selectOrder } from '@/state/selectors/order-selectors';
import { useIsTablet } from '@/ui/theme';
import { ToolButton } from '@/ui/tool-button';

type CounterToolsProps = { receiptId: string; buttonStyle?: StyleProp<ViewStyle> };

/** Name and To go, beside the search field. The header shows the name. */
export function CounterTools({ receiptId, buttonStyle }: CounterToolsProps) {
  const t = useTranslate();
  const { setTakeaway } = useActions();
  const name = useAppState((state) => selectOrder(state, receiptId)?.name ?? '');
  const isTakeaway = useAppState((state) => selectOrder(state, receiptId)?.isTakeaway ?? false);
  const [isNaming, setIsNaming] = useState(false);
  // Null while the sheet is closed, so that a product tap does not render these buttons.
  const namedOrder = useAppState((state) => (isNaming ? selectOrder(state, receiptId) : null));
  const nameLabel = t('order.counter.name');
  return (
    <>
      <ToolButton
        icon={User}
        label={[nameLabel, name].filter(Boolean).join(', ')}
        text={useIsTablet() ? nameLabel : undefined}
        isOn={name !== ''}
        style={buttonStyle}
        onPress={() => setIsNaming(true)}
      />
      <ToolButton
        role="switch"
        icon={ShoppingBag}
        label={t('order.counter.takeaway')}
        text={t('order.counter.takeaway')}
        isOn={isTakeaway}
        style={buttonStyle}
        onPress={() => setTakeaway(receiptId, !isTakeaway)}
      />
      {namedOrder && <NameSheet order={namedOrder} onClose={() => setIsNaming(false)} />}
    </>
  );
}
