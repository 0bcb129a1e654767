import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/row';
import { RowText } from '@/ui/row-text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export type MenuItemProps = {
  icon: LucideIcon;
  label: string;
  detail?: string;
  isDisabled?: boolean;
  onPress(): void;
};

export function MenuItem({ icon, label, detail, isDisabled = false, onPress }: MenuItemProps) {
  return (
    <Touchable
      disabled={isDisabled}
      isRepeatable={false}
      style={[styles.item, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      <Icon icon={icon} />
      <RowText title={label} detail={detail} style={layout.fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  disabled: { opacity: 0.4 },
});
