import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet } from 'react-native';
import { useServices } from '@/components/providers/app-context';
import { CameraDeniedNotice } from '@/components/scanner/camera-denied-notice';
import { Scanner } from '@/components/scanner/scanner';
import { usePermission } from '@/components/scanner/use-permission';
import { useTranslate } from '@/i18n/translate-context';
import { useHeightClass } from '@/ui/use-height-class';
import type { BarcodeType } from '@/platform/device-services';
import { EmptyState } from '@/ui/empty-state';
import { FontScaleLimit } from '@/ui/font-scale';
import { Text } from '@/ui/text';
import { DarkTheme } from '@/ui/theme';
import { darkColors, radii, spacing } from '@/ui/tokens';

const BARCODE_TYPES: BarcodeType[] = ['qr', 'code128', 'ean13'];

/** A viewfinder that fills the free height. Without the camera, it points to the text field. */
export function VoucherScanner({ onScan }: { onScan(text: string): void }) {
  const t = useTranslate();
  const permission = usePermission(useServices().cameraPermission);
  const frameSize = useHeightClass() === 'short' ? 132 : 208;
  if (permission.status === 'denied') {
    return (
      <FontScaleLimit kind="bar">
        <EmptyState icon={Ticket} title={t('payment.voucher.typeHint')} />
        <CameraDeniedNotice />
      </FontScaleLimit>
    );
  }
  return (
    <FontScaleLimit kind="bar">
      <Scanner
        permission={permission}
        barcodeTypes={BARCODE_TYPES}
        frameSize={frameSize}
        style={[styles.scanner, { minHeight: frameSize + 2 * spacing.xxl }]}
        onScan={onScan}
      >
        <DarkTheme>
          <Text variant="label" style={styles.hint}>
            {t('payment.voucher.scanHint')}
          </Text>
        </DarkTheme>
      </Scanner>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, borderRadius: radii.card, borderWidth: 1, borderColor: darkColors.border },
  // The scrim keeps the text readable in front of white paper.
  hint: { padding: spacing.md, backgroundColor: darkColors.scrim, textAlign: 'center' },
});
