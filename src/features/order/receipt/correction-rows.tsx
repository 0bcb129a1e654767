import { compact } from 'es-toolkit/array/compact';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { LineSummary } from '@/components/lines/line-summary';
import { useActions } from '@/components/providers/app-context';
import type { ReceiptLabel } from '@/domain/order/draft/draft';
import type { PricedDiscount } from '@/domain/order/draft/resolution';
import type { SentLine } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { PendingMark, rowStyles } from './line-rows';

type DiscountRowProps = {
  change: PricedDiscount;
  sentLines: SentLine[];
  /** Present while the change is unsent, and can be undone. */
  receiptId?: string;
};

/** Its amount is what `change` adds to the total. */
export function DiscountRow({ change, sentLines, receiptId }: DiscountRowProps) {
  const { id, lineId, name, qty, discount, differenceCents } = change;
  const t = useTranslate();
  const { removeChange } = useActions();
  const { productId, options, seatNumber } = sentLines.find((line) => line.id === lineId) ?? {};
  const unitCents = differenceCents / qty;
  const line = { id, productId, name, options, seatNumber, qty, unitCents, note: '' };
  return (
    <View style={rowStyles.row}>
      <LineSummary line={line} tone="info" style={rowStyles.summary}>
        <Text variant="captionStrong" color="primary">
          {discount?.name ?? t('table.discount.removed')}
        </Text>
      </LineSummary>
      {receiptId === undefined ? (
        <PendingMark tone="info" />
      ) : (
        <IconButton
          icon={Undo2}
          label={t('table.discount.undo', { name })}
          color="textSecondary"
          onPress={() => removeChange(receiptId, id)}
        />
      )}
    </View>
  );
}

/** A change of the receipt's name or `isTakeaway`. It renders nothing if `label` has neither. */
export function LabelRow({ label: { name, isTakeaway } }: { label: ReceiptLabel }) {
  const t = useTranslate();
  const texts = compact([
    name !== undefined && (name || t('order.conflict.unnamed')),
    isTakeaway !== undefined && t(isTakeaway ? 'table.takeaway' : 'table.dineIn'),
  ]);
  if (texts.length === 0) return null;
  return (
    <Row style={styles.label}>
      <Icon icon={Tag} size={20} color="info" />
      <Text variant="item" style={layout.fill}>
        {texts.join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { gap: 18, minHeight: sizes.touchTarget, paddingLeft: 20, paddingRight: spacing.md },
});
