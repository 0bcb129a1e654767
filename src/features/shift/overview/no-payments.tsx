import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet } from 'react-native';
import type { Shift } from '@/domain/shift/shift';
import { useTranslate } from '@/i18n/translate-context';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { spacing } from '@/ui/tokens';
import { TopicRow } from '@/ui/topic-row';
import { useHeightClass } from '@/ui/use-height-class';

/** Replaces the list of payments. In a short window, only a row fits below the totals. */
export function NoPayments({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const isShortWindow = useHeightClass() === 'short';
  if (shift.closure) return <EmptyState icon={ReceiptText} title={t('shift.empty.endedTitle')} />;

  const title = t('shift.empty.title');
  const message = t(shift.openingFloatCents > 0 ? 'shift.empty.message' : 'shift.empty.floatHint');
  return isShortWindow ? (
    <Card style={styles.card}>
      <TopicRow icon={ReceiptText} title={title} text={message} />
    </Card>
  ) : (
    <EmptyState icon={ReceiptText} title={title} message={message} />
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm } });
