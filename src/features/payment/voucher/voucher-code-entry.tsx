import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppState, useServices } from '@/components/providers/app-context';
import { CameraDeniedNotice } from '@/components/scanner/camera-denied-notice';
import { Scanner } from '@/components/scanner/scanner';
import { usePermission } from '@/components/scanner/use-permission';
import { normalizeCode } from '@/domain/code';
import { MAX_VOUCHER_CODE_LENGTH } from '@/domain/payment/voucher';
import type { BarcodeType } from '@/platform/device-services';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { radii, spacing, textStyles } from '@/ui/tokens';
import { KEY_GAP } from '@/components/payment/amount-keypad';
import { KeyRow, SuggestionKey } from '@/features/payment/keypad/suggestion-key';
import type { CheckState } from './use-voucher-check';

const BARCODE_TYPES: BarcodeType[] = ['qr', 'code128', 'ean13'];

type VoucherCodeEntryProps = {
  status: CheckState['status'];
  /** Receives a submitted code in canonical form, or null when the text changes. */
  onCode(code: string | null): void;
};

/** The ways to enter a code: the camera, the text field and, in demo mode, the samples. */
export function VoucherCodeEntry({ status, onCode }: VoucherCodeEntryProps) {
  const { t } = useTranslation();
  const { cameraPermission, demoVouchers } = useServices();
  const permission = usePermission(cameraPermission);
  const isDemo = useAppState((state) => state.pairing.connection?.demo ?? false);
  const canWrite = useAppState(selectCanWrite);

  function handleSubmit({ code }: { code: string }) {
    Keyboard.dismiss();
    onCode(normalizeCode(code));
  }

  const { values, errors, resetForm, submitForm, validateForm } = useFormik({
    initialValues: { code: '' },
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

  function handleScan(text: string) {
    // Checking the accepted code again would reset the amount to apply.
    const isAccepted = status === 'accepted' && normalizeCode(text) === normalizeCode(values.code);
    if (!isAccepted) void submitCode(text);
  }

  return (
    <>
      {permission.status === 'denied' ? (
        <CameraDeniedNotice />
      ) : (
        <Scanner
          permission={permission}
          barcodeTypes={BARCODE_TYPES}
          frameSize={132}
          style={styles.scanner}
          onScan={handleScan}
        />
      )}
      <Row style={styles.codeRow}>
        <TextField
          label={t('payment.voucher.code')}
          value={values.code}
          error={errors.code}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          style={layout.fill}
          onChangeText={changeCode}
          onSubmitEditing={() => void submitForm()}
        />
        <Button
          tone="neutral"
          label={t('payment.voucher.check')}
          isDisabled={!canWrite || status === 'checking'}
          style={styles.check}
          onPress={() => void submitForm()}
        />
      </Row>
      {isDemo && (
        <View style={styles.samples}>
          <Text variant="label" color="textSecondary" style={styles.samplesTitle}>
            {t('payment.voucher.samples')}
          </Text>
          <KeyRow>
            {demoVouchers.map(({ code, kind }) => (
              <SuggestionKey
                key={code}
                label={code}
                detail={t(`payment.voucher.kinds.${kind}`)}
                isSelected={code === values.code}
                onPress={() => void submitCode(code)}
              />
            ))}
          </KeyRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scanner: { height: 184, borderRadius: radii.card },
  codeRow: { alignItems: 'flex-start' },
  // Aligns the button with the input below the label of the field.
  check: { marginTop: textStyles.label.lineHeight + 6 },
  samples: { gap: KEY_GAP },
  samplesTitle: { paddingHorizontal: spacing.xs },
});
