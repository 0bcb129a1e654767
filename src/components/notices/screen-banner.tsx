import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/ui/banner';
import { spacing } from '@/ui/tokens';

/** A banner between the header and the content of a screen. */
export function ScreenBanner(props: ComponentProps<typeof Banner>) {
  return <Banner style={styles.banner} {...props} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
