import HandCoins from 'lucide-react-native/icons/hand-coins';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useActions, useFormatters } from '@/components/providers/app-context';
import type { UnbookedWarning } from '@/domain/payment/unbooked-warning';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent, ScreenFooter } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { formatWarning } from './payment-labels';

type WarningQuestionProps = { receiptId: string; warning: UnbookedWarning };

/** Replaces the content of Pay, Split or Move while the guest may have paid on another device. */
export function WarningQuestion({ receiptId, warning }: WarningQuestionProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { acceptWarning } = useActions();
  const { goBack } = useAppNavigation();
  const label = warning.deviceLabel;
  const title = formatWarning(t, formatMoney, warning);
  useAnnouncement(title);
  return (
    <>
      <ScreenContent>
        <EmptyState
          tone="warning"
          icon={HandCoins}
          title={title}
          message={t('payment.warning.question', { label })}
        >
          {/* Not in the footer, where a tap that was meant for a method could reach it. */}
          <Button
            tone="warning"
            label={t('payment.warning.goOn', { label })}
            style={styles.goOn}
            onPress={() => acceptWarning(receiptId, warning)}
          />
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('payment.warning.finishThere', { label })} onPress={goBack} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ goOn: { marginTop: spacing.lg } });
