import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions, useFormatters } from '@/components/providers/app-context';
import { calculateRemainingCents } from '@/domain/payment/payment';
import { listFixedParts, type PaymentDraft } from '@/domain/payment/payment-draft';
import { calculateShareCents, countShares, MAX_GUEST_COUNT } from '@/domain/payment/shares';
import { Sheet } from '@/ui/sheet';
import { KEY_GAP, KeyRow, SuggestionKey } from '@/features/payment/keypad/suggestion-key';

const GUEST_COUNT_ROWS = chunk(range(1, MAX_GUEST_COUNT + 1), 4);

type ShareSheetProps = { draft: PaymentDraft; totalCents: number; onClose(): void };

/** One key per number of guests, each with the next share that it results in. */
export function ShareSheet({ draft, totalCents, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { setGuestCount } = useActions();
  const parts = listFixedParts(draft, totalCents);
  const shareCount = countShares(parts);
  const availableCents = calculateRemainingCents(totalCents, parts);
  const unsharedParts = parts.filter((part) => !part.isShare);
  const amount = formatMoney(calculateRemainingCents(totalCents, unsharedParts));

  function handleSelect(guestCount: number) {
    setGuestCount(draft.receiptId, guestCount > 1 ? guestCount : null);
    onClose();
  }

  return (
    <Sheet
      title={t('payment.shares.title')}
      subtitle={t('payment.shares.question', { amount })}
      onClose={onClose}
    >
      <View style={styles.grid}>
        {GUEST_COUNT_ROWS.map((row) => (
          <KeyRow key={row[0]}>
            {row.map((count) => (
              <SuggestionKey
                key={count}
                label={t('payment.shares.guests', { count })}
                detail={formatMoney(calculateShareCents(availableCents, count - shareCount))}
                isSelected={count === (draft.guestCount ?? 1)}
                onPress={() => handleSelect(count)}
              />
            ))}
          </KeyRow>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: KEY_GAP },
});
