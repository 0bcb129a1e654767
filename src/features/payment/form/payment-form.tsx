import { StyleSheet, View } from 'react-native';
import { LockBanner } from '@/components/notices/lock-banner';
import { AmountKeypad } from '@/components/payment/amount-keypad';
import { findCurrentGuestIndex } from '@/domain/payment/shares';
import { HeldLines } from '@/features/payment/held/held-lines';
import { FieldBar } from '@/features/payment/parts/field-bar';
import { PartKeys } from '@/features/payment/parts/part-keys';
import { PartList } from '@/features/payment/parts/part-list';
import { PreviewContext } from '@/features/payment/parts/preview-context';
import { usePartEditor, type PartEditor } from '@/features/payment/parts/use-part-editor';
import { ConfirmationSheet } from '@/features/payment/sheets/confirmation-sheet';
import { NavigationGuard } from '@/features/payment/sheets/navigation-guard';
import { listLinesToFire, type PayFormState } from '@/state/selectors/payment-selectors';
import { FontScaleLimit } from '@/ui/font-scale';
import { layout } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { LineList } from './line-list';
import { PayBanners } from './pay-banners';
import { PayFigures } from './pay-figures';
import { PayHeader } from './pay-header';
import { PaymentControls } from './payment-controls';
import { PaymentHint } from './payment-hint';
import { PaymentOptions } from './payment-options';
import { ShareProgress } from './share-progress';
import { TabletLayout } from './tablet-layout';
import { useHeightClass } from '@/ui/use-height-class';

function PaymentLayout({ payState, editor }: { payState: PayFormState; editor: PartEditor }) {
  const { payment } = payState;
  const { receipt, draft, terms } = payment;
  const isTablet = useIsTablet();
  const isShortWindow = useHeightClass() === 'short';
  const { part, field, question, commands } = editor;
  const blocker = payState.status === 'editing' ? payState.blocker : null;
  const isLocked = blocker === 'locked';

  const overview = (
    <>
      {/* Under another device's lock, no figure or key may invite the waiter to charge. */}
      {isLocked ? (
        <View style={styles.lock}>
          <LockBanner receiptId={receipt.id} />
        </View>
      ) : (
        <PayFigures payment={payment} />
      )}
      {draft.guestCount > 1 && !isShortWindow && (
        <ShareProgress
          guestCount={draft.guestCount}
          paidGuestIndexes={draft.paidGuestIndexes}
          currentIndex={findCurrentGuestIndex(draft, terms)}
        />
      )}
      <PartList draft={draft} editor={editor}>
        {!field && payState.status === 'editing' && (
          <PaymentHint payment={payment} hasPendingWrite={blocker === 'pending'} />
        )}
        {!field && !isTablet && <PaymentOptions payment={payment} isDisabled={isLocked} />}
      </PartList>
    </>
  );
  const keys = field ? (
    <FieldBar field={field} editor={editor} />
  ) : (
    !isLocked && part && <PartKeys part={part} terms={terms} commands={commands} />
  );
  const keypad = (
    <AmountKeypad isDisabled={!part || (isLocked && !field)} onKey={commands.typeKey} />
  );
  const controls = <PaymentControls payState={payState} commands={commands} />;
  const heldLines = listLinesToFire(payment);
  const lines =
    heldLines.length > 0 ? (
      <HeldLines
        receiptId={receipt.id}
        lines={heldLines}
        canVoid={payState.status === 'editing' && !blocker}
      />
    ) : (
      <LineList lines={receipt.lines} />
    );
  const banners = <PayBanners payment={payment} />;

  const receiptPane = (
    <>
      <View style={styles.tabletOptions}>
        <PaymentOptions payment={payment} isDisabled={isLocked || field !== undefined} />
      </View>
      {lines}
    </>
  );

  return (
    <View style={[layout.fill, payState.status === 'sending' && styles.disabled]}>
      <PayHeader payment={payment} />
      {isTablet ? (
        <TabletLayout receiptPane={receiptPane} keys={keys} controls={controls} keypad={keypad}>
          <View style={layout.fill}>{overview}</View>
          {banners}
        </TabletLayout>
      ) : (
        <>
          <View style={layout.readableColumn}>
            <View style={layout.fill}>
              {overview}
              {!field && lines}
            </View>
            {/* A small phone has no room for a banner beside the keypad. */}
            {!field && banners}
          </View>
          <ScreenFooter>
            {keys}
            {field && keypad}
            {controls}
          </ScreenFooter>
        </>
      )}
      {question && <ConfirmationSheet question={question} onAnswer={commands.answerQuestion} />}
      <NavigationGuard receiptId={receipt.id} closeField={field && commands.closeField} />
    </View>
  );
}

export function PaymentForm({ payState }: { payState: PayFormState }) {
  const { editor, preview } = usePartEditor(payState.payment);
  return (
    <PreviewContext value={preview}>
      {/* The figure, the edited part and the keys must be in view together. */}
      <FontScaleLimit kind="bar">
        <PaymentLayout payState={payState} editor={editor} />
      </FontScaleLimit>
    </PreviewContext>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
  // Gives the banner the margins of the figure that it replaces.
  lock: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
  tabletOptions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
