import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFontScale } from './font-scale';
import { Text } from './text';
import { sizes, spacing } from './tokens';

const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

export function Row({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

type ButtonRowProps = PropsWithChildren<{ weights?: number[]; isSingleLine?: boolean }>;

/**
 * Divides the width among `children` by `weights`, which default to 1. Unless `isSingleLine`, it
 * has two per line if `fontScale` exceeds MAX_SINGLE_ROW_FONT_SCALE.
 */
export function ButtonRow({ weights, isSingleLine = false, children }: ButtonRowProps) {
  const flexBasis = useFontScale() > MAX_SINGLE_ROW_FONT_SCALE && !isSingleLine ? '40%' : 0;
  return (
    <Row style={styles.buttonRow}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={{ flexBasis, flexGrow: weights?.[index] ?? 1 }}>{child}</View>,
      )}
    </Row>
  );
}

/** A row of a ListCard: `label` on the left and `children` on the right. */
export function LabeledRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row style={styles.labeledRow}>
      <Text variant="item" style={styles.label}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

export const layout = StyleSheet.create({
  /** Flex basis 0: siblings with this style get equal sizes. */
  fill: { flex: 1 },
  /** Flex basis auto: starts from the content size, then grows or shrinks. */
  grow: { flexGrow: 1, flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  readableColumn: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttonRow: { flexWrap: 'wrap' },
  labeledRow: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
});
