import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LockBanner } from '@/components/notices/lock-banner';
import { TableHeader } from '@/components/tables/table-header';
import { useFormatters } from '@/components/providers/app-context';
import { AmountKeypad } from '@/components/payment/amount-keypad';
import { findCurrentGuestIndex } from '@/domain/payment/shares';
import { HeldLines } from '@/features/payment/held/held-lines';
import { FieldBar } from '@/features/payment/parts/field-bar';
import { PartKeys } from '@/features/payment/parts/part-keys';
import { PartList } from '@/features/payment/parts/part-list';
import { usePartEditor } from '@/features/payment/parts/use-part-editor';
import { ConfirmationSheet } from '@/features/payment/sheets/confirmation-sheet';
import { NavigationGuard } from '@/features/payment/sheets/navigation-guard';
import {
  listLinesToFire,
  type OpenPayment,
  type PayFormState,
} from '@/state/selectors/payment-selectors';
import { layout } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { FigureCards } from './figure-cards';
import { LineList } from './line-list';
import { PayBanners } from './pay-banners';
import { PaymentControls } from './payment-controls';
import { PaymentHint } from './payment-hint';
import { PaymentOptions } from './payment-options';
import { ShareProgress } from './share-progress';
import { TabletLayout } from './tablet-layout';
import { useIsShortWindow } from './use-is-short-window';

/** Takes over the amount due once the figure shows something else. */
function PayHeader({ payment: { receipt, draft } }: { payment: OpenPayment }) {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(receipt.totalCents);
  const isFigureTotal = draft.parts.length === 0 && draft.guestCount === 1;
  const subtitle = isFigureTotal ? t('payment.title') : t('payment.subtitle', { amount });
  return <TableHeader tableId={receipt.tableId} subtitle={subtitle} />;
}

export function PaymentForm({ payState }: { payState: PayFormState }) {
  const { payment } = payState;
  const { receipt, draft, terms } = payment;
  const isTablet = useIsTablet();
  const isShortWindow = useIsShortWindow();
  const editor = usePartEditor(payment);
  const { part, field, question, commands } = editor;
  const preview = { ...payment, draft: editor.previewDraft };
  const blocker = payState.status === 'editing' ? payState.blocker : null;

  const overview = (
    <>
      {/* Under another device's lock, no figure may invite the waiter to charge. */}
      {blocker === 'locked' ? (
        <LockBanner receiptId={receipt.id} />
      ) : (
        <FigureCards payment={preview} />
      )}
      {draft.guestCount > 1 && !isShortWindow && (
        <ShareProgress
          guestCount={draft.guestCount}
          paidGuestIndexes={draft.paidGuestIndexes}
          currentIndex={findCurrentGuestIndex(draft, terms)}
        />
      )}
      <PartList editor={editor}>
        {!field && payState.status === 'editing' && (
          <PaymentHint payment={payment} hasPendingWrite={blocker === 'pending'} />
        )}
        {!field && !isTablet && <PaymentOptions payment={payment} />}
      </PartList>
    </>
  );
  const keys = field ? (
    <FieldBar field={field} editor={editor} />
  ) : (
    part && <PartKeys part={part} terms={terms} commands={commands} />
  );
  const keypad = <AmountKeypad isDisabled={!part} onKey={commands.typeKey} />;
  const controls = <PaymentControls payState={payState} editor={editor} />;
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
      <PayHeader payment={payment} />
      <View style={styles.tabletOptions}>
        <PaymentOptions payment={payment} isDisabled={field !== undefined} />
      </View>
      {lines}
    </>
  );

  return (
    <View style={[layout.fill, payState.status === 'sending' && styles.disabled]}>
      {isTablet ? (
        <TabletLayout receiptPane={receiptPane} keys={keys} controls={controls} keypad={keypad}>
          <View style={layout.fill}>{overview}</View>
          {banners}
        </TabletLayout>
      ) : (
        <>
          <PayHeader payment={payment} />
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

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
  tabletOptions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
