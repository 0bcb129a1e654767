import Plus from 'lucide-react-native/icons/plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { MethodButtons } from '@/components/payment/method-buttons';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { Order } from '@/domain/order/order';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';

export function ReceiptShortcuts({ order }: { order: Order }) {
  const { receiptId } = order;
  const { t } = useTranslation();
  const { repeatLastRound } = useActions();
  const { openReceipt, openAfterSending } = useAppNavigation();
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, receiptId));

  function handleRepeat() {
    repeatLastRound(receiptId);
    openReceipt({ receiptId, origin: 'shortcut' });
  }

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
          // The last round is undefined while changes are unsent. This also stops a double tap.
          isDisabled={order.unsentUnitCount > 0 || order.operation !== undefined}

          onPress={handleRepeat}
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
        tone="success"
        isDisabled={!canCheckOut}
        onSelect={(method) => void openAfterSending({ receiptId, method }, 'pay')}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' } });
