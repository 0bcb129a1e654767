import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTranslate } from '@/i18n/translate-context';
import type { BarcodeType } from '@/platform/device-services';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { DarkTheme } from '@/ui/theme';
import { darkColors, spacing } from '@/ui/tokens';
import { useServices } from '@/components/providers/app-context';
import type { PermissionControls } from './use-permission';

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2000;

const CORNERS_PATH =
  'M3 55V31A28 28 0 0 1 31 3H55M185 3h24a28 28 0 0 1 28 28V55M237 185v24a28 28 0 0 1-28 28H185M55 237H31a28 28 0 0 1-28-28V185';

type ScannerProps = {
  /** Shown below the frame, on top of the camera image. */
  children?: ReactNode;
  permission: PermissionControls;
  barcodeTypes: BarcodeType[];
  frameSize: number;
  /** Padding moves the controls, but not the camera image. */
  style?: StyleProp<ViewStyle>;
  onScan(text: string): void;
};

/**
 * A viewfinder with a torch. The camera runs only while its screen has focus. If `permission` is
 * denied, the caller shows CameraDeniedNotice instead.
 */
export function Scanner({
  permission,
  barcodeTypes,
  frameSize,
  style,
  onScan,
  children,
}: ScannerProps) {
  const t = useTranslate();
  const { CameraPreview, clock } = useServices();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenMsByText = useRef(new Map<string, number>());
  const isGranted = permission.status === 'granted';

  function handleScan(text: string) {
    const timeMs = clock.getTimeMs();
    const lastSeenMs = lastSeenMsByText.current.get(text) ?? -Infinity;
    lastSeenMsByText.current.set(text, timeMs);
    if (timeMs - lastSeenMs > RESCAN_DELAY_MS) onScan(text);
  }

  return (
    <View style={[styles.scanner, style]}>
      <DarkTheme>
        {isGranted && isFocused && (
          <View
            accessible
            role="img"
            aria-label={t('scanner.viewfinder')}
            style={StyleSheet.absoluteFill}
          >
            <CameraPreview barcodeTypes={barcodeTypes} isTorchOn={isTorchOn} onScan={handleScan} />
            <View style={[StyleSheet.absoluteFill, styles.dimmer]} />
          </View>
        )}
        <View style={styles.overlay}>
          {isGranted && (
            <>
              <Svg width={frameSize} height={frameSize} viewBox="0 0 240 240">
                <Path
                  d={CORNERS_PATH}
                  fill="none"
                  stroke={darkColors.text}
                  strokeWidth={6}
                  strokeLinecap="round"
                />
              </Svg>
              <IconButton
                icon={Flashlight}
                label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
                color={isTorchOn ? 'onInverse' : 'text'}
                background={isTorchOn ? 'inverse' : 'surfaceMuted'}
                style={styles.torch}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            </>
          )}
          {permission.status === 'undetermined' && (
            <>
              <Icon icon={ScanQrCode} size={frameSize / 2.5} color="textSecondary" />
              <Button
                tone="inverse"
                icon={Camera}
                label={t('scanner.allowCamera')}
                onPress={permission.requestAccess}
              />
            </>
          )}
        </View>
      </DarkTheme>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { overflow: 'hidden', backgroundColor: darkColors.surface },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  // Keeps the frame and the status bar readable on a bright image.
  dimmer: { backgroundColor: darkColors.scrim, opacity: 0.4 },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
});
