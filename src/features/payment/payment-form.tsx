import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import { MethodButtons } from '@/components/payment/method-buttons';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import {
  calculateRemainingCents,
  calculateTipCents,
  type PaymentMethod,
} from '@/domain/payment/payment';
import {
  calculateAvailableCents,
  listCountedParts,
  type PaymentDraft,
} from '@/domain/payment/payment-draft';
import { getPaymentStatus } from '@/domain/payment/payment-status';
import type { Receipt } from '@/domain/order/receipt';
import { selectFinishBlocker } from '@/state/selectors/status-selectors';
import { layout } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import { AmountDue } from './amount-due';
import { FinishBar } from './finish-bar';
import { NavigationGuard } from './navigation-guard';
import { MethodGrid } from './parts/method-grid';
import { PartKeys } from './parts/part-keys';
import { PartList } from './parts/part-list';
import { PayBanners } from './pay-banners';
import { PaymentHint } from './parts/payment-hint';
import { PaymentOptions } from './parts/payment-options';
import { PaymentSummary } from './parts/payment-summary';
import { usePartEditor } from './parts/use-part-editor';

type PaymentFormProps = {
  receipt: Receipt;
  draft: PaymentDraft;
  /** The method that was tapped on Table. */
  initialMethod: PaymentMethod | undefined;
  isWaiting: boolean;
};

export function PaymentForm({ receipt, draft, initialMethod, isWaiting }: PaymentFormProps) {
  const { id: receiptId, totalCents } = receipt;
  const { addPaymentPart, finishPayment } = useActions();
  const { playHaptic } = useServices();
  const { openReceipt } = useAppNavigation();
  const blocker = useAppState((state) =>
    isWaiting ? null : selectFinishBlocker(state, receiptId),
  );
  const editor = usePartEditor(draft, totalCents);
  const overview = useRef<ComponentRef<typeof ScrollView>>(null);
  const parts = listCountedParts(draft);
  const remainingCents = calculateRemainingCents(totalCents, parts);
  const isCoveredByOtherMethod =
    remainingCents <= 0 && parts.some((part) => part.method !== initialMethod);
  // The draft to which no part could be added. Any edit replaces it, which clears the hint.
  const [coveredDraft, setCoveredDraft] = useState(
    initialMethod && isCoveredByOtherMethod ? draft : null,
  );
  const tipCents = calculateTipCents(parts);

  function handleMethod(method: PaymentMethod) {
    editor.changeSelection({});
    if (calculateAvailableCents(draft, totalCents) === 0) {
      playHaptic('error');
      setCoveredDraft(draft);
    } else if (method === 'voucher') {
      openReceipt({ receiptId }, 'voucher');
    } else {
      playHaptic('light');
      addPaymentPart(receiptId, method);
    }
  }

  /** On a short screen the overview shrinks. Above the keypad, its banners scroll out first. */
  function alignOverview() {
    if (editor.field) overview.current?.scrollToEnd({ animated: false });
    else overview.current?.scrollTo({ y: 0, animated: false });
  }

  const nextSteps = !editor.hasError && (
    <>
      <PaymentHint
        draft={draft}
        totalCents={totalCents}
        blocker={blocker}
        isMethodRejected={coveredDraft === draft}
      />
      {!editor.field && <PaymentOptions draft={draft} totalCents={totalCents} />}
    </>
  );

  return (
    <View style={[layout.fill, isWaiting && styles.frozen]}>
      <View style={layout.readableColumn}>
        <ScrollView
          ref={overview}
          alwaysBounceVertical={false}
          style={editor.part && styles.compactOverview}
          contentContainerStyle={styles.overviewContent}
          onLayout={alignOverview}
        >
          <PayBanners receipt={receipt} baseVersion={draft.baseVersion} />
          {editor.part ? (
            <View style={styles.summary}>
              <PaymentSummary
                totalCents={totalCents}
                tipCents={tipCents}
                status={getPaymentStatus(totalCents, parts, editor.part)}
              />
              <MethodButtons tone="surface" isDisabled={isWaiting} onSelect={handleMethod} />
            </View>
          ) : (
            <View style={styles.start}>
              <AmountDue totalCents={totalCents}>{nextSteps}</AmountDue>
              {totalCents > 0 && <MethodGrid onSelect={handleMethod} />}
            </View>
          )}
        </ScrollView>
        {editor.part && (
          <PartList draft={draft} editor={editor}>
            {nextSteps}
          </PartList>
        )}
      </View>
      <ScreenFooter>
        {editor.part && <PartKeys part={editor.part} editor={editor} />}
        <FinishBar
          remainingCents={remainingCents}
          chargeCents={totalCents + tipCents}
          isDisabled={blocker !== null || editor.hasError}
          isWaiting={isWaiting}
          onFinish={() => void finishPayment(receiptId)}
        />
      </ScreenFooter>
      {!isWaiting && <NavigationGuard draft={draft} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frozen: { pointerEvents: 'none' },
  compactOverview: { flexGrow: 0, marginBottom: 10 },
  overviewContent: { flexGrow: 1 },
  summary: { gap: 10, paddingHorizontal: spacing.lg },
  start: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
