import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, type BannerContent } from '@/ui/banner';
import { FontScaleLimit } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors, useIsNarrow, useIsTablet } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

/** The width of the connection status and two buttons. On a tablet, a button has a label. */
const HEADER_CONTROLS_WIDTH = { narrow: 188, phone: 208, tablet: 340 };
/** The width of Back and a title such as "Table 12" in large text. */
const HEADER_TITLE_WIDTH = 164;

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
  const phoneSize = useIsNarrow() ? 'narrow' : 'phone';
  const minWidth = HEADER_CONTROLS_WIDTH[useIsTablet() ? 'tablet' : phoneSize];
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
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
  },
  pillText: { flexShrink: 1 },
});
