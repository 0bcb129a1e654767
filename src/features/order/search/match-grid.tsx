import { Fragment, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '@/components/providers/app-context';
import { useMenuWidth } from '@/features/order/menu/use-menu-width';
import { renderTile } from '@/features/order/tiles/render-tile';
import { GRID_PADDING, TILE_MARGIN, useColumnCount } from '@/features/order/tiles/tile-layout';
import type { TileSettings } from '@/features/order/tiles/use-tile-settings';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { spacing } from '@/ui/tokens';
import { selectMatches, type SearchStore } from './search-store';

/** A scrolled grid mounts the tiles of this many screens below the visible one. */
const LOOKAHEAD_SCREEN_COUNT = 2;
const SCROLL_THROTTLE_MS = 100;

type MatchTilesProps = {
  searchStore: SearchStore;
  maxCount: number;
  /** The space for the matches beyond maxCount, so that a fling does not stop before they mount. */
  spacerHeight: number;
  settings: TileSettings;
};

function MatchTiles({ searchStore, maxCount, spacerHeight, settings }: MatchTilesProps) {
  const menu = useAppState(selectCatalogIndex);
  const products = useStore(
    searchStore,
    useShallow((state) => selectMatches(state, menu).slice(0, maxCount)),
  );
  const hasMoreMatches = useStore(
    searchStore,
    (state) => selectMatches(state, menu).length > maxCount,
  );
  return (
    <>
      {products.map((product) => (
        <Fragment key={product.id}>{renderTile(product, settings)}</Fragment>
      ))}
      {hasMoreMatches && <View style={{ width: '100%', height: spacerHeight }} />}
    </>
  );
}

type MatchGridProps = {
  searchStore: SearchStore;
  width: number;
  height: number;
  tileSettings: TileSettings;
};

/**
 * Mounts the matches that fill `height`, and further ones as the waiter scrolls.
 * A FlashList would measure its rows and commit two to four times for each keystroke.
 */
export function MatchGrid({ searchStore, width, height, tileSettings }: MatchGridProps) {
  const { bottom } = useSafeAreaInsets();
  const columnCount = useColumnCount(useMenuWidth());
  const scrollRef = useRef<ScrollViewInstance>(null);
  // It only grows until the next keystroke, so the keyboard unmounts no tile of a scrolled grid.
  const [scrolledRowCount, setScrolledRowCount] = useState(0);
  const isScrolled = scrolledRowCount > 0;
  const lookaheadHeight = LOOKAHEAD_SCREEN_COUNT * height;
  const countRows = (extent: number) => Math.ceil(extent / tileSettings.minRowHeight);
  const rowCount = Math.max(countRows(height), scrolledRowCount);
  // 1 dp stays free, so that no rounding error wraps the last tile of a row.
  const tileWidth = (width - 2 * GRID_PADDING - 1) / columnCount - 2 * TILE_MARGIN;
  const sizeStyle = [tileSettings.sizeStyle, { width: tileWidth, flexGrow: 0 }];

  useEffect(() => {
    if (!isScrolled) return;
    return searchStore.subscribe(() => {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      setScrolledRowCount(0);
    });
  }, [isScrolled, searchStore]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { y } = nativeEvent.contentOffset;
    if (y > 0) setScrolledRowCount(Math.max(rowCount, countRows(y + height + lookaheadHeight)));
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      contentContainerStyle={[styles.tiles, { paddingBottom: bottom + spacing.sm }]}
      onScroll={handleScroll}
      onScrollBeginDrag={Keyboard.dismiss}
    >
      <MatchTiles
        searchStore={searchStore}
        maxCount={rowCount * columnCount}
        spacerHeight={lookaheadHeight}
        settings={{ ...tileSettings, sizeStyle }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GRID_PADDING },
});
