import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors, useIsNarrow } from '@/ui/theme';
import { radii } from '@/ui/tokens';

const MARKERS = {
  ready: { icon: BellRing, background: 'onOccupied', foreground: 'occupied' },
  bill: { icon: ReceiptText, background: 'occupiedRaised', foreground: 'onOccupied' },
  held: { icon: Pause, background: 'occupiedRaised', foreground: 'onOccupied' },
} as const;

export function TileMarker({ marker }: { marker: keyof typeof MARKERS }) {
  const t = useTranslate();
  const colors = useColors();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrow();
  const { icon, background, foreground } = MARKERS[marker];
  return (
    <Row style={[styles.marker, { backgroundColor: colors[background] }]}>
      {!isNarrow && <Icon icon={icon} size={12 * fontScale} color={foreground} />}
      <Text variant="smallStrong" color={foreground}>
        {t(`rooms.tile.markers.${marker}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    gap: 3,
    marginRight: -6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
