import { createContext, use, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { maxFontScales } from './tokens';

const MaxFontScaleContext = createContext<number>(maxFontScales.text);

/** Limits the scale of the text in `children` to `maxFontScales[kind]`. */
export function FontScaleLimit({ kind, children }: PropsWithChildren<{ kind: 'text' | 'bar' }>) {
  return <MaxFontScaleContext value={maxFontScales[kind]}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}

/** The factor by which text is scaled at this position in the tree. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale());
}
