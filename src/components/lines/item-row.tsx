import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Line } from '@/domain/order/line';
import { layout } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { formatWrappingName } from './name-wrapping';
import { useIsStacked } from './use-is-stacked';
import { useLineText } from './use-line-text';

type ItemRowProps = PropsWithChildren<{
  line: Line;
  /** Follows the note and the options below the name. */
  detail: string;
  /** Why the item cannot be ordered. */
  problem?: string;
  hasUnits: boolean;
  /** Truncates the name to one line, and the text below it to two. */
  isCompact?: boolean;
}>;

/** An item with its controls, `children`, at the end of the row. */
export function ItemRow({ line, detail, problem, hasUnits, isCompact, children }: ItemRowProps) {
  const { formatTitle, formatOptions } = useLineText();
  const isStacked = useIsStacked();
  const name = formatTitle(line);
  const options = formatOptions(line);
  const title = (
    <Text
      variant={isCompact ? 'label' : 'item'}
      color={hasUnits ? 'text' : 'textSecondary'}
      numberOfLines={isCompact ? 1 : undefined}
      style={isStacked && styles.fullWidth}
      // The end of a name holds its variant.
      ellipsizeMode="middle"
    >
      {formatWrappingName(name)}
    </Text>
  );

  return (
    <View style={[styles.row, isStacked && layout.wrap]}>
      {isStacked && title}
      <View style={layout.fill}>
        {!isStacked && title}
        <Text variant="caption" color="textSecondary" numberOfLines={isCompact ? 2 : undefined}>
          {line.note !== '' && (
            <Text variant="captionStrong" color="note">{`${line.note} · `}</Text>
          )}
          {[options, detail].filter(Boolean).join(' · ')}
        </Text>
        {problem !== undefined && (
          <Text variant="captionStrong" color="error">
            {problem}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
});
