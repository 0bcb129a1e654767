export const lightColors = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EAE8E2',
  border: '#DEDBD3',
  text: '#161815',
  textSecondary: '#5A5E58',
  primary: '#0B5D45',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEFE5',
  onPrimaryContainer: '#07402F',
  occupied: '#0B5D45',
  onOccupied: '#FFFFFF',
  onOccupiedSecondary: '#BFE3D4',
  occupiedRaised: '#2A735D',
  occupiedOffline: '#666A64',
  colleague: '#C9E6D7',
  onColleague: '#07402F',
  warningContainer: '#FCE8BD',
  onWarningContainer: '#633E00',
  info: '#1C4FC0',
  onInfo: '#FFFFFF',
  infoContainer: '#E6EDFD',
  error: '#AB221B',
  errorContainer: '#FBE5E2',
  inverse: '#1D201E',
  inverseRaised: '#383B39',
  onInverse: '#F2F3F0',
  onInverseSecondary: '#B9BEB8',
  note: '#8A3D00',
  categoryAmber: '#FBE7B6',
  onCategoryAmber: '#543C00',
  categoryRose: '#F8D8E3',
  onCategoryRose: '#711B3C',
  categorySky: '#D0E9F5',
  onCategorySky: '#0C465C',
  categoryLeaf: '#DBEDC8',
  onCategoryLeaf: '#2B4E13',
  categoryClay: '#FBDCCA',
  onCategoryClay: '#722A0D',
  categoryViolet: '#E3DBF7',
  onCategoryViolet: '#402B80',
  categoryCoffee: '#E8DACB',
  onCategoryCoffee: '#4E351F',
  categorySlate: '#DDE3E8',
  onCategorySlate: '#2B3D4A',
  tileInset: 'rgba(255, 255, 255, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F1110',
  surface: '#1A1D1B',
  surfaceMuted: '#272B28',
  border: '#313632',
  text: '#F2F3F0',
  textSecondary: '#A7ADA6',
  primary: '#62D6A8',
  onPrimary: '#04281C',
  primaryContainer: '#143629',
  onPrimaryContainer: '#A9EED1',
  occupied: '#17563F',
  onOccupied: '#FFFFFF',
  onOccupiedSecondary: '#B4DFCC',
  occupiedRaised: '#2F6A55',
  occupiedOffline: '#3A3F3B',
  colleague: '#12281F',
  onColleague: '#A9EED1',
  warningContainer: '#43300B',
  onWarningContainer: '#FFD98C',
  info: '#9DBAFF',
  onInfo: '#0B1F4D',
  infoContainer: '#19253F',
  error: '#FFA59C',
  errorContainer: '#431A16',
  inverse: '#F2F3F0',
  inverseRaised: '#D9DBD7',
  onInverse: '#161815',
  onInverseSecondary: '#5A5E58',
  note: '#FFC48C',
  categoryAmber: '#3A2E10',
  onCategoryAmber: '#F5D68A',
  categoryRose: '#3D1C2A',
  onCategoryRose: '#F5B3CB',
  categorySky: '#15303C',
  onCategorySky: '#A5DAEF',
  categoryLeaf: '#22321A',
  onCategoryLeaf: '#BFE09F',
  categoryClay: '#40241A',
  onCategoryClay: '#F7BC9F',
  categoryViolet: '#2A2342',
  onCategoryViolet: '#CDBFF5',
  categoryCoffee: '#33291F',
  onCategoryCoffee: '#DFC5AC',
  categorySlate: '#252D33',
  onCategorySlate: '#C0CDD8',
  tileInset: 'rgba(15, 17, 16, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
};

/** Background and foreground pairs. Each has a contrast of at least 4.5:1 in both themes. */
export const tones = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  unsent: { background: 'info', foreground: 'onInfo' },
  info: { background: 'infoContainer', foreground: 'info' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'error' },
  alert: { background: 'error', foreground: 'surface' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'textSecondary' },
  surface: { background: 'surface', foreground: 'text' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  inverseRaised: { background: 'inverseRaised', foreground: 'onInverse' },
  occupiedRaised: { background: 'occupiedRaised', foreground: 'onOccupied' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;

const CATEGORY_HUES = [
  'Amber',
  'Rose',
  'Sky',
  'Leaf',
  'Clay',
  'Violet',
  'Coffee',
  'Slate',
] as const;

/** `categoryIndex` is the sort index. The colours repeat after eight categories. */
export function getCategoryTone(categoryIndex: number) {
  const hue = CATEGORY_HUES[categoryIndex % CATEGORY_HUES.length] ?? 'Slate';
  return { background: `category${hue}`, foreground: `onCategory${hue}` } as const;
}

export const textStyles = {
  jumbo: { fontFamily: 'Inter_700Bold', fontSize: 96, lineHeight: 104, letterSpacing: -2 },
  hero: { fontFamily: 'Inter_700Bold', fontSize: 64, lineHeight: 68, letterSpacing: -1.2 },
  display: { fontFamily: 'Inter_700Bold', fontSize: 40, lineHeight: 44, letterSpacing: -1.2 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  item: { fontFamily: 'Inter_500Medium', fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 24, letterSpacing: -0.25 },
  labelStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.15,
  },
  label: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  captionStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0,
  },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  smallStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: -0.2,
  },
  small: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16, letterSpacing: -0.2 },
} as const;

export type TextVariant = keyof typeof textStyles;

/**
 * Text follows the system font size up to these factors. Headings are large already. Bars do not
 * scroll, so at the full factor they would leave no room for the content. A tab must fit
 * its one word into a quarter of 360 dp.
 */
export const maxFontScales = { text: 2, heading: 1.4, bar: 1.3, tab: 1.1 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { quantity: 8, field: 12, tile: 14, card: 16, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  header: 60,
  rail: 96,
  regularPhoneWidth: 380,
  readableWidth: 560,
  tabletWidth: 768,
  tablePane: 400,
  minTablePaneWindow: 1000,
} as const;

export const durationsMs = { fast: 120, regular: 200, slow: 250 } as const;
