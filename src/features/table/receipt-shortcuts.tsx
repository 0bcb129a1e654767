import Plus from 'lucide-react-native/icons/plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import { MethodButtons } from '@/components/payment/method-buttons';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { Order } from '@/domain/order/order';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { RepeatSheet } from './repeat-sheet';

export function ReceiptShortcuts({ order }: { order: Order }) {
  const { receiptId } = order;
  const { t } = useTranslation();
  const [isRepeating, setIsRepeating] = useState(false);
  const { openReceipt, openAfterSending } = useAppNavigation();
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, receiptId));

  return (
    <>
      <Row style={styles.actions}>
        <Button
          isCompact
          style={layout.grow}
          icon={Plus}
          label={t('table.add')}
          onPress={() => openReceipt({ receiptId, origin: 'shortcut' }, 'add')}
        />
        <Button
          isCompact
          style={layout.grow}
          tone="neutral"
          icon={Repeat2}
          label={t('table.repeat')}
          // The last round is undefined while changes are unsent.
          isDisabled={order.unsentUnitCount > 0 || order.operation !== undefined}
          onPress={() => setIsRepeating(true)}
        />
        <Button
          isCompact
          style={layout.grow}
          tone="neutral"
          icon={Split}
          label={t('table.split')}
          isDisabled={!canCheckOut}
          onPress={() => void openAfterSending({ receiptId }, 'split')}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('table.payWith')}
      </Text>
      <MethodButtons
        isDisabled={!canCheckOut}
        onSelect={(method) => void openAfterSending({ receiptId, method }, 'pay')}
      />
      {isRepeating && <RepeatSheet order={order} onClose={() => setIsRepeating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' } });
