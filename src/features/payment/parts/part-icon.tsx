import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { METHOD_ICONS } from '@/components/payment/method-icons';
import type { PaymentMethod } from '@/domain/payment/payment';
import { MethodSheet } from '@/features/payment/sheets/method-sheet';
import { useTranslate } from '@/i18n/translate-context';
import { Icon } from '@/ui/icon';
import { useColors } from '@/ui/theme';
import { radii, sizes, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { PartCommands } from './use-part-editor';

type PartIconProps = {
  receiptId: string;
  method: PaymentMethod;
  isCollected: boolean;
  commands: PartCommands;
};

/** A check mark for a collected part. The icon of the uncollected part changes its method. */
export function PartIcon({ receiptId, method, isCollected, commands }: PartIconProps) {
  const t = useTranslate();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { background, foreground } = tones[isCollected ? 'primary' : 'neutral'];
  const icon = (
    <View style={[styles.icon, { backgroundColor: colors[background] }]}>
      <Icon icon={isCollected ? Check : METHOD_ICONS[method]} size={18} color={foreground} />
    </View>
  );
  if (isCollected) return <View style={styles.cell}>{icon}</View>;
  return (
    <>
      <Touchable
        aria-label={t('payment.part.changeMethod')}
        style={styles.cell}
        onPress={() => setIsSheetOpen(commands.closeField())}
      >
        {icon}
      </Touchable>
      {isSheetOpen && <MethodSheet receiptId={receiptId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  icon: { padding: 7, borderRadius: radii.pill },
});
