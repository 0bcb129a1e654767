import { mapValues } from 'es-toolkit/object/mapValues';
import { useFormik } from 'formik';
import { useRef, type ComponentRef } from 'react';
import {
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import { PairingIllustration } from '@/components/pairing-illustration';
import { useAppState, useServices } from '@/components/providers/app-context';
import { CameraDeniedNotice } from '@/components/scanner/camera-denied-notice';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { usePermission } from '@/components/scanner/use-permission';
import { DEFAULT_PORT } from '@/domain/pairing/address';
import { formatCodeEdit } from '@/domain/pairing/pairing-code';
import {
  parseManualInput,
  validateManualInput,
  type ManualInput,
} from '@/domain/pairing/pairing-input';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
import { layout, Row } from '@/ui/row';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { FieldError, TextField } from '@/ui/text-field';
import { useColors } from '@/ui/theme';
import { maxFontScales, radii, spacing } from '@/ui/tokens';
import { FailureBanner, isCodeFailure } from './failure-banner';
import { PairingHelp } from './pairing-help';
import { SwitchRegisterSheet } from './switch-register-sheet';
import { usePairing } from './use-pairing';

const HOST_PLACEHOLDER = '192.168.x.x';
const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX-XXXX';

/** The widths of the longest values at a `fontScale` of 1. The port wraps if both do not fit. */
const HOST_MIN_WIDTH = 160;
const PORT_MIN_WIDTH = 80;

/** From this height, the fields fit between the illustration and the keyboard. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 1100;

/** Latin letters and digits without word suggestions, which on Android repeat a reformatted text. */
const CODE_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function ManualConnectScreen() {
  const t = useTranslate();
  const { goBack } = useAppNavigation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const { cameraPermission, isHostAllowed, playHaptic } = useServices();
  const isCameraDenied = usePermission(cameraPermission).status === 'denied';
  const previous = useAppState((state) => state.pairing.connection);
  const pairing = usePairing();
  const { isPairing, failure, startPairing } = pairing;
  const codeInput = useRef<ComponentRef<typeof TextInput>>(null);

  const form = useFormik<ManualInput>({
    initialValues: {
      host: previous?.host ?? '',
      port: String(previous?.port ?? DEFAULT_PORT),
      code: '',
    },
    validate: (input) =>
      mapValues(
        validateManualInput(input, isHostAllowed),
        (error) => error && t(`connect.fieldErrors.${error}`),
      ),
    onSubmit(input) {
      // The keyboard would hide the banner that explains a failure.
      Keyboard.dismiss();
      return startPairing(parseManualInput(input));
    },
  });

  const errors = form.submitCount > 0 ? form.errors : {};

  function submitForm() {
    const inputErrors = validateManualInput(form.values, isHostAllowed);
    if (Object.values(inputErrors).some(Boolean)) playHaptic('error');
    form.handleSubmit();
  }

  function getFieldProps(name: keyof ManualInput) {
    return {
      label: t(`connect.${name}`),
      value: form.values[name],
      isInvalid: errors[name] !== undefined,
      onChangeText: form.handleChange(name),
    };
  }

  const submitLabel = t(failure ? 'common.tryAgain' : 'connect.submit');

  return (
    <Screen>
      <ScreenHeader title={t('connect.manualTitle')} onBack={goBack} />
      <ScreenContent>
        {height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && (
          <View style={[styles.illustration, { backgroundColor: colors.occupied }]}>
            <PairingIllustration />
          </View>
        )}
        {isCameraDenied && <CameraDeniedNotice />}
        <View style={styles.address}>
          <Row style={layout.wrap}>
            <TextField
              {...getFieldProps('host')}
              placeholder={HOST_PLACEHOLDER}
              autoCapitalize="none"
              autoCorrect={false}
              keyboardType="numbers-and-punctuation"
              enterKeyHint="next"
              submitBehavior="submit"
              style={[styles.host, { flexBasis: HOST_MIN_WIDTH * fontScale }]}
              onSubmitEditing={() => codeInput.current?.focus()}
            />
            <TextField
              {...getFieldProps('port')}
              inputMode="numeric"
              style={[styles.port, { flexBasis: PORT_MIN_WIDTH * fontScale }]}
            />
          </Row>
          {/* Below both fields, because the port's column is too narrow for a sentence. */}
          <FieldError error={errors.host} />
          <FieldError error={errors.port} />
        </View>
        <TextField
          {...getFieldProps('code')}
          ref={codeInput}
          placeholder={CODE_PLACEHOLDER}
          // The whole code must fit, to be compared with the register's.
          maxFontSizeMultiplier={maxFontScales.bar}
          keyboardType={CODE_KEYBOARD_TYPE}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          onChangeText={(text) =>
            void form.setFieldValue('code', formatCodeEdit(form.values.code, text))
          }
          error={errors.code}
          isInvalid={isCodeFailure(failure)}
          onSubmitEditing={submitForm}
        />
        <FailureBanner failure={failure} />
        <View style={styles.help}>
          <PairingHelp />
        </View>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={isPairing ? t('connect.pairing') : submitLabel}
          isBusy={isPairing}
          onPress={submitForm}
        />
      </ScreenFooter>
      <SwitchRegisterSheet pairing={pairing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 380, padding: spacing.xl, borderRadius: radii.card },
  address: { gap: 6 },
  host: { flexGrow: 7 },
  port: { flexGrow: 3 },
  help: { marginTop: spacing.sm },
});
