import { mapValues } from 'es-toolkit/object/mapValues';
import { useFormik } from 'formik';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, type TextInput } from 'react-native';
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
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { FailureBanner, isCodeFailure } from './failure-banner';
import { SwitchRegisterSheet } from './switch-register-sheet';
import { usePairing } from './use-pairing';

const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX-XXXX';

/** Latin letters and digits without word suggestions, which on Android repeat a reformatted text. */
const CODE_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function ManualConnectScreen() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { cameraPermission, isHostAllowed } = useServices();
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

  function getFieldProps(name: keyof ManualInput) {
    return {
      label: t(`connect.${name}`),
      value: form.values[name],
      error: form.submitCount > 0 ? form.errors[name] : undefined,
      onChangeText: form.handleChange(name),
    };
  }

  const submitLabel = t(failure ? 'common.tryAgain' : 'connect.submit');

  return (
    <Screen>
      <ScreenHeader title={t('connect.manualTitle')} onBack={goBack} />
      <ScreenContent>
        {isCameraDenied && <CameraDeniedNotice />}
        <Row style={styles.address}>
          <TextField
            {...getFieldProps('host')}
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="next"
            submitBehavior="submit"
            style={styles.host}
            onSubmitEditing={() => codeInput.current?.focus()}
          />
          <TextField {...getFieldProps('port')} inputMode="numeric" style={styles.port} />
        </Row>
        <TextField
          {...getFieldProps('code')}
          ref={codeInput}
          placeholder={CODE_PLACEHOLDER}
          keyboardType={CODE_KEYBOARD_TYPE}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          onChangeText={(text) =>
            void form.setFieldValue('code', formatCodeEdit(form.values.code, text))
          }
          isInvalid={isCodeFailure(failure)}
          onSubmitEditing={() => form.handleSubmit()}
        />
        <FailureBanner failure={failure} />
        <Text variant="label" color="textSecondary" style={styles.hint}>
          {t('connect.demoHint')}
        </Text>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={isPairing ? t('connect.pairing') : submitLabel}
          isBusy={isPairing}
          onPress={() => form.handleSubmit()}
        />
      </ScreenFooter>
      <SwitchRegisterSheet pairing={pairing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { alignItems: 'flex-start' },
  host: { flex: 7 },
  port: { flex: 3 },
  hint: { padding: spacing.xs },
});
