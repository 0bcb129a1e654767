import { sumBy } from 'es-toolkit/math/sumBy';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { HeadingBand } from '@/components/lines/heading-band';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import { calculateTotalCents } from '@/domain/order/receipt';
import type { PendingOp } from '@/domain/pending-op';
import { useTranslate } from '@/i18n/translate-context';
import { selectIsAutoSendReady } from '@/state/selectors/write-selectors';
import { Icon } from '@/ui/icon';
import { Amount, Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';

export function PendingHeading({ status }: Pick<PendingOp, 'status'>) {
  const t = useTranslate();
  const title = t(`order.sections.${status}`);
  useAnnouncement(status === 'unknown' ? title : null);
  return <HeadingBand title={title} color={status === 'unknown' ? 'onWarningContainer' : 'info'} />;
}

export function UnsentHeading({ order }: { order: Order }) {
  const { receiptId, unsentLines, unsentDiscounts } = order;
  const t = useTranslate();
  const { discardDraft } = useActions();
  const amount = useFormatters().formatMoney(
    calculateTotalCents(unsentLines) + sumBy(unsentDiscounts, (change) => change.differenceCents),
  );
  const isAutoSendReady = useAppState((state) => selectIsAutoSendReady(state, receiptId));
  const hintKey = isAutoSendReady ? 'autoSendHint' : 'manualSendHint';
  return (
    <HeadingBand
      title={t('order.sections.unsent')}
      detail={order.isActive ? t(`order.sections.${hintKey}`) : undefined}
      color="info"
    >
      <Touchable style={styles.discard} onPress={() => discardDraft(receiptId)}>
        <Icon icon={Trash} size={16} color="textSecondary" />
        <Text variant="captionStrong" color="textSecondary">
          {t('order.discard')}
        </Text>
      </Touchable>
      <Amount variant="labelStrong" color="info" style={styles.amount}>
        {amount}
      </Amount>
    </HeadingBand>
  );
}

const styles = StyleSheet.create({
  discard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  // The panel rises under a tap on "+", so this heading has no control in that column.
  amount: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs, textAlign: 'right' },
});
