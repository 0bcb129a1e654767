import { useFormik } from 'formik';
import TicketX from 'lucide-react-native/icons/ticket-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { BannerSlot } from '@/components/notices/banner-slot';
import { LockBanner } from '@/components/notices/lock-banner';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { useAppState } from '@/components/providers/app-context';
import { normalizeCode } from '@/domain/code';
import { MAX_VOUCHER_CODE_LENGTH } from '@/domain/payment/voucher';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { layout } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { SampleVouchers } from './sample-vouchers';
import type { UnacceptedCheck } from './use-voucher-check';
import { VoucherScanner } from './voucher-scanner';

function FailureBanner({ check }: { check: UnacceptedCheck }) {
  const t = useTranslate();
  if (check.status === 'refused') {
    const title = t('payment.voucher.refused');
    return <ScreenBanner tone="error" icon={TicketX} title={title} message={check.message} />;
  }
  if (check.status !== 'unanswered') return null;
  return (
    <ScreenBanner
      tone="warning"
      icon={WifiOff}
      title={t('payment.voucher.noAnswer')}
      message={t('payment.voucher.noAnswerMessage')}
    />
  );
}

type VoucherCodeFormProps = {
  receiptId: string;
  initialCode: string;
  check: UnacceptedCheck;
  /** Receives a submitted code in canonical form, or null when the text changes. */
  onCode(code: string | null): void;
};

/** The first step of Voucher: the camera, the text field and, in demo mode, the samples. */
export function VoucherCodeForm({ receiptId, initialCode, check, onCode }: VoucherCodeFormProps) {
  const t = useTranslate();
  const canWrite = useAppState(selectCanWrite);
  const isChecking = check.status === 'checking';

  function handleSubmit({ code }: { code: string }) {
    Keyboard.dismiss();
    onCode(normalizeCode(code));
  }

  const { values, errors, resetForm, submitForm, validateForm } = useFormik({
    initialValues: { code: initialCode },
    validate({ code }) {
      const { length } = normalizeCode(code);
      if (length === 0) return { code: t('payment.voucher.codeMissing') };
      if (length <= MAX_VOUCHER_CODE_LENGTH) return {};
      return { code: t('payment.voucher.codeTooLong', { max: MAX_VOUCHER_CODE_LENGTH }) };
    },
    onSubmit: handleSubmit,
  });

  function changeCode(code: string) {
    resetForm({ values: { code } });
    onCode(null);
  }

  async function submitCode(code: string) {
    changeCode(code);
    // submitForm would validate the values of the previous render.
    const codeErrors = await validateForm({ code });
    if (!codeErrors.code) handleSubmit({ code });
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={layout.readableColumn}
        contentContainerStyle={styles.content}
      >
        <VoucherScanner onScan={(code) => void submitCode(code)} />
        <SampleVouchers selectedCode={values.code} onSelect={(code) => void submitCode(code)} />
      </ScrollView>
      <BannerSlot scope={{ receiptId }}>
        <LockBanner receiptId={receiptId} />
        <FailureBanner check={check} />
      </BannerSlot>
      <ScreenFooter>
        <TextField
          label={t('payment.voucher.code')}
          value={values.code}
          error={errors.code}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={changeCode}
          onSubmitEditing={() => void submitForm()}
        />
        <Button
          label={t(isChecking ? 'payment.voucher.checking' : 'payment.voucher.check')}
          isDisabled={!canWrite}
          isBusy={isChecking}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
