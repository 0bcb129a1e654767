import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Dot, TAB_ROLE } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { maxFontScales, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MAX_BADGE_COUNT = 99;

/** Without `count`, the badge is a dot. `label` replaces it for screen readers. */
export type TabBadge = { label: string; count?: number };

function Badge({ count }: TabBadge) {
  const { primary } = useColors();
  if (count === undefined) {
    return (
      <View style={styles.dot}>
        <Dot color={primary} />
      </View>
    );
  }
  return (
    <View style={[styles.count, { backgroundColor: primary }]}>
      <Text variant="captionStrong" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

type TabButtonProps = {
  icon: LucideIcon;
  title: string;
  badge: TabBadge | undefined;
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  onPress(): void;
};

export function TabButton({ icon, title, badge, isSelected, style, onPress }: TabButtonProps) {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primaryContainer : colors.transparent;
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={badge ? `${title}, ${badge.label}` : title}
      aria-selected={isSelected}
      style={[styles.button, style]}
      onPress={onPress}
    >
      <Text
        variant={isSelected ? 'smallStrong' : 'small'}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.tab}
      >
        {title}
      </Text>
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon icon={icon} color={isSelected ? 'onPrimaryContainer' : 'textSecondary'} />
        {badge && <Badge {...badge} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The title precedes the count, as in the label, so that voice control finds the tab by its text.
  button: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 3,
    minHeight: sizes.touchTarget,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radii.pill,
  },
  dot: { position: 'absolute', top: 1, left: 37 },
  count: {
    position: 'absolute',
    top: -2,
    left: 32,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
