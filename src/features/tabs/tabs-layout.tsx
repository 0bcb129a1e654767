import { Tabs } from 'expo-router/js-tabs';
import { renderScreenLayout } from '@/components/providers/subscriptions';
import { useIsTablet } from '@/ui/theme';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout() {
  const isRail = useIsTablet();
  return (
    <Tabs
      backBehavior="firstRoute"
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={({ state }) => (
        <TabBar isRail={isRail} selectedName={state.routes[state.index]?.name} />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
