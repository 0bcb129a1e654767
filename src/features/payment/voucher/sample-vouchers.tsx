import { StyleSheet, View } from 'react-native';
import { KEY_GAP } from '@/components/payment/amount-keypad';
import { useAppState, useServices } from '@/components/providers/app-context';
import { SuggestionKeys } from '@/features/payment/keypad/suggestion-keys';
import { useTranslate } from '@/i18n/translate-context';
import { FontScaleLimit } from '@/ui/font-scale';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

type SampleVouchersProps = { selectedCode: string; onSelect(code: string): void };

/** One key for each voucher of the demo register. Renders nothing with any other register. */
export function SampleVouchers({ selectedCode, onSelect }: SampleVouchersProps) {
  const t = useTranslate();
  const { demoVouchers } = useServices();
  const isDemo = useAppState((state) => state.pairing.connection?.demo ?? false);
  if (!isDemo) return null;
  const suggestions = demoVouchers.map(({ code, kind }) => ({
    label: code,
    detail: t(`payment.voucher.kinds.${kind}`),
    isSelected: code === selectedCode,
    onPress: () => onSelect(code),
  }));
  return (
    <FontScaleLimit kind="bar">
      <View style={styles.samples}>
        <Text variant="label" color="textSecondary" style={styles.title}>
          {t('payment.voucher.samples')}
        </Text>
        <SuggestionKeys suggestions={suggestions} />
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  samples: { gap: KEY_GAP },
  title: { paddingHorizontal: spacing.xs },
});
