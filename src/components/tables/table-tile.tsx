import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import type { Table } from '@/domain/catalog/catalog';
import { useTranslate } from '@/i18n/translate-context';
import { selectTableSummary } from '@/state/selectors/order-selectors';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { FontScaleLimit, useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { getStatusLabels } from './status-labels';
import { formatTableTitle } from './table-title';
import { getNameVariant, getTileColors } from './tile-appearance';
import { TileMarker } from './tile-marker';
import { useAge } from './use-age';

/** Lets a free tile grow like an occupied one, so that a new order moves no row. */
const HEIGHT_PER_FONT_SCALE = 36;
/** Up to this factor, the line count and the age share one line. */
const MAX_CAPTION_FONT_SCALE = 1.6;
export const TILE_MIN_HEIGHT = 102;
const TABLET_TILE_MIN_HEIGHT = 122;

export type TileHandlers = { onPress(table: Table): void; onLongPress?(table: Table): void };

type TableTileProps = TileHandlers & { table: Table; roomName?: string; isSelected: boolean };

export function TableTile({ table, roomName, isSelected, onPress, onLongPress }: TableTileProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const isTablet = useIsTablet();
  const extraHeight = Math.max(useFontScale() - 1, 0) * HEIGHT_PER_FONT_SCALE;
  const summary = useAppState(useShallow((state) => selectTableSummary(state, table.id)));
  const isOffline = useAppState(selectIsOffline);
  const age = useAge(summary.updatedAt);

  const { status, openReceiptCount, openTotalCents } = summary;
  const name = table.name || '?';
  const tileColors = getTileColors(summary, isOffline);
  const { background, foreground } = tileColors;
  const captionProps = {
    variant: 'small',
    color: tileColors.secondary ?? foreground,
    maxFontSizeMultiplier: MAX_CAPTION_FONT_SCALE,
  } as const;
  const isFree = status === 'free';
  const statusLabels = getStatusLabels(t, summary);
  const colleagueLabel = statusLabels ? null : summary.colleagueLabel;
  // Offline, the kitchen status may be out of date.
  const marker = statusLabels || isOffline || colleagueLabel !== null ? null : summary.marker;
  // A malformed receipt has an unknown total. A closed one has none while its write is pending.
  const hasTotal = status !== 'malformed' && (openReceiptCount > 0 || openTotalCents > 0);
  const total = hasTotal ? formatMoney(openTotalCents) : null;
  const caption = isFree
    ? t('rooms.tile.free')
    : t('rooms.tile.lines', { count: summary.lineCount });
  const receiptCount =
    status !== 'malformed' &&
    openReceiptCount > 1 &&
    t('rooms.tile.receipts', { count: openReceiptCount });
  const subtitle = [roomName, receiptCount].filter(Boolean).join(', ');
  // The visible words keep their order, so that voice control finds the tile by them.
  const labelParts = [
    formatTableTitle(t, table),
    colleagueLabel,
    marker && t(`rooms.tile.markers.${marker}`),
    table.roomName ? receiptCount : subtitle,
    total,
    statusLabels?.accessibilityLabel ?? caption,
    age?.accessible,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(table)}
      longPress={
        onLongPress && { label: t('rooms.tile.addItems'), onLongPress: () => onLongPress(table) }
      }
      style={styles.cell}
    >
      {isSelected && <View style={[styles.selection, { borderColor: colors.text }]} />}
      <View
        style={[
          styles.tile,
          isTablet && styles.tabletTile,
          {
            minHeight: (isTablet ? TABLET_TILE_MIN_HEIGHT : TILE_MIN_HEIGHT) + extraHeight,
            backgroundColor: colors[background],
            borderColor: colors[isFree ? 'border' : background],
          },
        ]}
      >
        <Row style={styles.nameRow}>
          <Text variant={getNameVariant(name)} color={foreground} style={styles.shrink}>
            {name}
          </Text>
          {statusLabels && <Icon icon={statusLabels.icon} size={18} color={foreground} />}
          {marker && (
            <FontScaleLimit kind="bar">
              <TileMarker marker={marker} />
            </FontScaleLimit>
          )}
          {colleagueLabel !== null && (
            <Text variant="small" color={foreground} numberOfLines={1} style={styles.shrink}>
              {colleagueLabel}
            </Text>
          )}
        </Row>
        <View>
          {subtitle !== '' && <Text {...captionProps}>{subtitle}</Text>}
          {total !== null && (
            <Amount variant={total.length > 8 ? 'labelStrong' : 'strong'} color={foreground}>
              {total}
            </Amount>
          )}
          <View style={styles.captionRow}>
            <Text {...captionProps} numberOfLines={2}>
              {statusLabels?.shortText ?? caption}
            </Text>
            {!statusLabels && age && <Text {...captionProps}>{age.short}</Text>}
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: spacing.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    borderRadius: radii.card,
    borderWidth: 1,
    paddingHorizontal: 10,
    // With these, a subtitle fits into TILE_MIN_HEIGHT, so a second receipt moves no row.
    paddingTop: 5,
    paddingBottom: 7,
  },
  tabletTile: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.md },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card + spacing.xs,
    borderWidth: 2,
  },
  // The marker wraps below a long name.
  nameRow: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 0, minHeight: 34 },
  shrink: { flexShrink: 1 },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
