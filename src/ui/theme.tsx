import { mapValues } from 'es-toolkit/object/mapValues';
import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { weakMapMemoize } from 'reselect';
import type { Appearance } from '@/domain/appearance';
import { darkColors, lightColors, sizes, type Colors } from './tokens';

const ColorsContext = createContext(lightColors);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const colors = scheme === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

/** Provides `darkColors` to `children` in both color schemes, for overlays on the camera preview. */
export function DarkTheme({ children }: PropsWithChildren) {
  return <ColorsContext value={darkColors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

const getColorStyles = weakMapMemoize((colors: Colors) => ({
  textColors: StyleSheet.create(mapValues(colors, (color) => ({ color }))),
  backgrounds: StyleSheet.create(mapValues(colors, (color) => ({ backgroundColor: color }))),
  borders: StyleSheet.create(mapValues(colors, (color) => ({ borderColor: color }))),
  /** A border that is 1 dp thicker, without a change of the layout. */
  outlines: StyleSheet.create(
    mapValues(colors, (color) => ({ borderColor: color, boxShadow: `inset 0 0 0 1px ${color}` })),
  ),
}));

/**
 * The colors as constant styles, which the renderer need not convert or compare. For components
 * that a tap or a keystroke renders.
 */
export function useColorStyles() {
  return getColorStyles(useColors());
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletWidth;
}

/** True on a phone whose rows have no room for an icon beside a label. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.regularPhoneWidth;
}

/** True if Rooms shows the selected table beside its grid. */
export function useHasTablePane(): boolean {
  return useWindowDimensions().width >= sizes.minTablePaneWindow;
}
