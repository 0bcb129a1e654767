import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/ui/banner';
import { useColors } from '@/ui/theme';
import { spacing, tones, type Tone } from '@/ui/tokens';

/** The margins and the outline of an entry of a BannerSlot. Tiles have the same fill colors. */
export function useSlotEntryStyle(tone: Tone) {
  const { background, foreground } = tones[tone];
  const borderColor = useColors()[tone === 'inverse' ? background : foreground];
  return [styles.entry, { borderColor }];
}

/** A banner inside a BannerSlot. */
export function ScreenBanner(props: ComponentProps<typeof Banner>) {
  return <Banner isCompact style={useSlotEntryStyle(props.tone)} {...props} />;
}

const styles = StyleSheet.create({
  entry: { marginHorizontal: spacing.lg, marginVertical: spacing.xs, borderWidth: 1 },
});
