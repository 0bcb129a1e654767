import SearchX from 'lucide-react-native/icons/search-x';
import { use, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import { useAppState } from '@/components/providers/app-context';
import type { TileSettings } from '@/features/order/tiles/use-tile-settings';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { EmptyState } from '@/ui/empty-state';
import { PressGuardContext, type PressGuard } from '@/ui/press-guard';
import { layout } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import { useColorStyles } from '@/ui/theme';
import { MatchGrid } from './match-grid';
import { getMenuSearch, selectMatches, selectQuery, type SearchStore } from './search-store';

function NoMatch({ searchStore }: { searchStore: SearchStore }) {
  const t = useTranslate();
  const query = useStore(searchStore, selectQuery);
  return (
    <ScreenContent>
      <EmptyState
        icon={SearchX}
        title={t('order.menu.noMatch.title')}
        message={t('order.menu.noMatch.message', { query })}
      />
    </ScreenContent>
  );
}

type SearchOverlayProps = PropsWithChildren<{
  searchStore: SearchStore;
  tileSettings: TileSettings;
}>;

/**
 * Covers `children` with the matches while `searchStore` has a query. `children` stay mounted at
 * their size, so they keep their scroll position and ending a search renders none of them.
 */
export function SearchOverlay({ searchStore, tileSettings, children }: SearchOverlayProps) {
  const { backgrounds } = useColorStyles();
  const menu = useAppState(selectCatalogIndex);
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const isSearching = useStore(searchStore, (state) => selectQuery(state) !== '');
  const hasMatches = useStore(searchStore, (state) => selectMatches(state, menu).length > 0);

  const acceptPress = use(PressGuardContext);
  // A hardware keyboard can still focus a covered control.
  const acceptUncoveredPress: PressGuard = (press) =>
    selectQuery(searchStore.getState()) === '' && acceptPress(press);

  useHardwareBack(isSearching, () => searchStore.setState({ text: '' }));
  // Builds the search index before the first keystroke, once per catalog.
  useEffect(() => void getMenuSearch(menu), [menu]);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {/* If the view were collapsable, a change of `aria-hidden` would reparent the native views. */}
      <View aria-hidden={isSearching} collapsable={false} style={layout.fill}>
        <PressGuardContext value={acceptUncoveredPress}>{children}</PressGuardContext>
      </View>
      {isSearching && (
        <View style={[StyleSheet.absoluteFill, backgrounds.background]}>
          {hasMatches ? (
            <MatchGrid
              searchStore={searchStore}
              width={size.width}
              height={size.height}
              tileSettings={tileSettings}
            />
          ) : (
            <NoMatch searchStore={searchStore} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the keyboard of a small phone, `children` can be taller than the overlay.
  container: { flex: 1, overflow: 'hidden' },
});
