import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, type BannerContent } from '@/ui/banner';
import { FontScaleLimit } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors, useHasTablePane, useIsNarrow, useIsTablet } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

/** The width of Back and a title such as "Table 12" in large text. */
const HEADER_TITLE_WIDTH = 164;

/** The width of the connection status and two buttons. On a tablet, a button has a label. */
function useHeaderControlsWidth(): number {
  const isNarrow = useIsNarrow();
  const isTablet = useIsTablet();
  // A wide window ends in a pane, whose header is as wide as a phone's.
  const hasPane = useHasTablePane();
  if (isTablet && !hasPane) return 340;
  return isNarrow ? 188 : 208;
}

export function ToastCard(props: ComponentProps<typeof Banner>) {
  return (
    <View style={styles.cardContainer}>
      <FontScaleLimit kind="bar">
        <Banner style={styles.shadow} {...props} />
      </FontScaleLimit>
    </View>
  );
}

/** Covers all the controls at the end of a header, and leaves its title readable. */
export function ToastPill({ icon, title }: Pick<BannerContent, 'icon' | 'title'>) {
  const colors = useColors();
  const minWidth = useHeaderControlsWidth();
  useAnnouncement(title);
  return (
    <Row style={[styles.pill, { minWidth, backgroundColor: colors.inverse }]}>
      <Icon icon={icon} size={18} color="onInverse" />
      <FontScaleLimit kind="bar">
        <Text variant="labelStrong" color="onInverse" style={styles.pillText}>
          {title}
        </Text>
      </FontScaleLimit>
    </Row>
  );
}

const styles = StyleSheet.create({
  cardContainer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: spacing.sm,
  },
  shadow: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)' },
  pill: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.header - 2 * spacing.xs,
    marginLeft: HEADER_TITLE_WIDTH,
    marginRight: spacing.sm,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.sheet,
  },
  pillText: { flexShrink: 1 },
});
