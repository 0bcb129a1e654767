import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { spacing, type ColorName } from '@/ui/tokens';

type HeadingBandProps = PropsWithChildren<{
  title: string;
  detail?: string;
  color?: ColorName;
  detailColor?: ColorName;
}>;

/** The heading of a group of lines inside a card. `children` appear at its end. */
export function HeadingBand({
  title,
  detail,
  color = 'text',
  detailColor = 'textSecondary',
  children,
}: HeadingBandProps) {
  return (
    <Row style={styles.band}>
      <View style={styles.texts}>
        <Text role="heading" variant="captionStrong" color={color} style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { flex: 1, minHeight: 30, paddingLeft: 14, paddingRight: 6 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.4 },
});
