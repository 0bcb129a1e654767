import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/ui/banner';
import { spacing } from '@/ui/tokens';

/** A banner inside a BannerSlot. */
export function ScreenBanner(props: ComponentProps<typeof Banner>) {
  return <Banner isCompact style={styles.banner} {...props} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
});
