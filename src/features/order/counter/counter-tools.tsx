import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '@/components/providers/app-context';
import { selectOrder } from '@/state/selectors/order-selectors';
import { useIsTablet } from '@/ui/theme';
import { ToolButton } from '@/ui/tool-button';
import { NameSheet } from './name-sheet';

/** Name and To go, beside the search field. The header shows the name. */
export function CounterTools({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const { setReceiptName, setTakeaway } = useActions();
  const name = useAppState((state) => selectOrder(state, receiptId)?.name ?? '');
  const isTakeaway = useAppState((state) => selectOrder(state, receiptId)?.isTakeaway ?? false);
  const [isNaming, setIsNaming] = useState(false);
  const nameLabel = t('order.counter.name');
  return (
    <>
      <ToolButton
        icon={User}
        label={[nameLabel, name].filter(Boolean).join(', ')}
        text={useIsTablet() ? nameLabel : undefined}
        isOn={name !== ''}
        onPress={() => setIsNaming(true)}
      />
      <ToolButton
        role="switch"
        icon={ShoppingBag}
        label={t('order.counter.takeaway')}
        text={t('order.counter.takeaway')}
        isOn={isTakeaway}
        onPress={() => setTakeaway(receiptId, !isTakeaway)}
      />
      {isNaming && (
        <NameSheet
          name={name}
          onSave={(text) => setReceiptName(receiptId, text)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
