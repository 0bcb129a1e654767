import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useServices } from '@/components/providers/app-context';

export function CameraDeniedNotice() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Card>
      <Row style={styles.row}>
        <Icon icon={CameraOff} color="textSecondary" />
        <Text variant="label" style={layout.fill}>
          {t('scanner.cameraDenied')}
        </Text>
        <Touchable style={styles.action} onPress={openSystemSettings}>
          <Text variant="labelStrong" color="primary" style={styles.actionLabel}>
            {t('common.openSettings')}
          </Text>
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', maxWidth: '38%', minHeight: sizes.touchTarget },
  actionLabel: { textAlign: 'right' },
});
