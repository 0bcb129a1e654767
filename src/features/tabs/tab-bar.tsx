import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOfferedVersion } from '@/components/notices/use-offered-version';
import { useTimedState } from '@/components/tables/use-timed-state';
import { useTranslate } from '@/i18n/translate-context';
import { selectTaskCount } from '@/state/selectors/service-selectors';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { TabButton, type TabBadge } from './tab-button';
import { TABS, type Tab } from './tabs';

function useTabBadges(): Partial<Record<Tab['name'], TabBadge>> {
  const t = useTranslate();
  const hasUpdate = useOfferedVersion() !== null;
  const count = useTimedState(({ state, timeMs }) => selectTaskCount(state, 'mine', timeMs));
  return {
    tasks: count > 0 ? { label: t('tasks.count', { count }), count } : undefined,
    settings: hasUpdate ? { label: t('settings.update.notice') } : undefined,
  };
}

type TabBarProps = { isRail: boolean; selectedName: string | undefined };

/** Memoized, because the navigator renders its bar on every navigation, even while it is covered. */
export const TabBar = memo(function TabBar({ isRail, selectedName }: TabBarProps) {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const t = useTranslate();
  const colors = useColors();
  const badges = useTabBadges();
  const railStyle = [
    styles.rail,
    {
      width: sizes.rail + insets.left,
      marginTop: insets.top,
      paddingLeft: insets.left,
      backgroundColor: colors.background,
    },
  ];
  const barStyle = [
    styles.bar,
    { paddingBottom: Math.max(insets.bottom, spacing.xs), backgroundColor: colors.surface },
  ];

  return (
    <View role="tablist" style={[isRail ? railStyle : barStyle, { borderColor: colors.border }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          icon={tab.icon}
          title={t(tab.titleKey)}
          badge={badges[tab.name]}
          isSelected={tab.name === selectedName}
          style={isRail ? styles.railButton : styles.barButton}
          onPress={() => router.navigate(tab.href)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  barButton: { flex: 1, paddingTop: 6 },
  rail: { paddingTop: spacing.xs, borderRightWidth: 1 },
  railButton: { paddingVertical: 10 },
});
