import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReceiptLine } from '@/domain/order/receipt';
import { LineList } from '@/features/payment/form/line-list';
import { useTranslate } from '@/i18n/translate-context';
import { Banner } from '@/ui/banner';
import { layout } from '@/ui/row';
import { spacing } from '@/ui/tokens';
import { VoidSheet } from './void-sheet';

type HeldLinesProps = { receiptId: string; lines: ReceiptLine[]; canVoid: boolean };

/** Lists the held `lines`, which the payment will fire, and offers to void them instead. */
export function HeldLines({ receiptId, lines, canVoid }: HeldLinesProps) {
  const t = useTranslate();
  const [isVoiding, setIsVoiding] = useState(false);
  const voidAction = { label: t('service.held.void'), onPress: () => setIsVoiding(true) };
  return (
    <View style={layout.fill}>
      <Banner
        isCompact
        tone="warning"
        icon={Flame}
        title={t('service.held.title')}
        action={canVoid ? voidAction : undefined}
        style={styles.banner}
      />
      <LineList lines={lines} />
      {isVoiding && (
        <VoidSheet
          receiptId={receiptId}
          lines={lines}
          canVoid={canVoid}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
