import Armchair from 'lucide-react-native/icons/armchair';
import { StyleSheet } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

export function SeatMark({ seatNumber }: { seatNumber: number }) {
  const t = useTranslate();
  const colors = useColors();
  const fontScale = useFontScale();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('service.seat', { number: seatNumber })}
      style={[styles.mark, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon icon={Armchair} size={13 * fontScale} color="textSecondary" />
      <Text variant="smallStrong" color="textSecondary">
        {seatNumber}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { gap: 2, paddingHorizontal: 5, paddingVertical: 1, borderRadius: 6 },
});
