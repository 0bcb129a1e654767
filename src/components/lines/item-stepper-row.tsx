import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/components/providers/app-context';
import type { Line } from '@/domain/order/line';
import { useTranslate } from '@/i18n/translate-context';
import { layout } from '@/ui/row';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { formatWrappingName } from './name-wrapping';
import { useIsStacked } from './use-is-stacked';
import { useLineText } from './use-line-text';

type ItemStepperRowProps = PropsWithChildren<{
  line: Line;
  /** Follows the note and the options below the name. */
  detail: string;
  /** Why the item cannot be ordered. */
  problem?: string;
  qty: number;
  maxQty: number;
  /** Truncates the name to one line, and the text below it to two. */
  isCompact?: boolean;
  onChange(qty: number): void;
}>;

/** An item and a stepper for its unsent units. `children` appear before the stepper. */
export function ItemStepperRow({
  line,
  detail,
  problem,
  qty,
  maxQty,
  isCompact,
  onChange,
  children,
}: ItemStepperRowProps) {
  const t = useTranslate();
  const { formatTitle, formatOptions } = useLineText();
  const { playHaptic } = useServices();
  const isStacked = useIsStacked();
  const name = formatTitle(line);
  const options = formatOptions(line);
  const fullName = [name, options].filter(Boolean).join(', ');
  const title = (
    <Text
      variant={isCompact ? 'label' : 'item'}
      color={qty > 0 ? 'text' : 'textSecondary'}
      numberOfLines={isCompact ? 1 : undefined}
      style={isStacked && styles.fullWidth}
      // The end of a name holds its variant.
      ellipsizeMode="middle"
    >
      {formatWrappingName(name)}
    </Text>
  );

  function handleChange(nextQty: number) {
    playHaptic('light');
    onChange(nextQty);
  }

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
      <Stepper
        value={qty}
        min={0}
        max={maxQty}
        tone={qty > 0 ? 'info' : 'neutral'}
        labels={{
          decrease: t('order.menu.removeOne', { name: fullName }),
          increase: t('order.line.oneMore', { name: fullName }),
        }}
        onChange={handleChange}
      />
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
