import { range } from 'es-toolkit/math/range';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import { useGridColumnCount } from '@/components/tables/table-grid';
import { TILE_MIN_HEIGHT } from '@/components/tables/table-tile';
import { useTranslate } from '@/i18n/translate-context';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

const TAB_WIDTHS = [128, 96, 72];
const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

/** Replaces the grid until the first catalog has loaded. */
export function RoomsPlaceholder() {
  const t = useTranslate();
  const { surfaceMuted: backgroundColor } = useColors();
  const columnCount = useGridColumnCount();
  const hasFailed = useAppState((state) => selectIsOffline(state) || state.catalogError !== null);

  if (hasFailed) {
    return (
      <ScreenContent>
        <EmptyState
          icon={LayoutGrid}
          title={t('rooms.notLoaded.title')}
          message={t('rooms.notLoaded.message')}
        />
      </ScreenContent>
    );
  }

  return (
    <View accessible role="progressbar" aria-label={t('rooms.loading')} style={styles.skeleton}>
      <Row style={styles.tabs}>
        {TAB_WIDTHS.map((width) => (
          <View key={width} style={[styles.tab, { width, backgroundColor }]} />
        ))}
      </Row>
      {ROW_OPACITIES.map((opacity) => (
        <Row key={opacity} style={{ opacity }}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={[styles.tile, { backgroundColor }]} />
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.sm, overflow: 'hidden', paddingHorizontal: spacing.lg },
  tabs: { marginBottom: spacing.xs },
  tab: { height: 44, borderRadius: radii.pill },
  tile: { flex: 1, height: TILE_MIN_HEIGHT, borderRadius: radii.card },
});
