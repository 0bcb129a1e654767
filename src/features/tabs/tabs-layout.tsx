import { Tabs } from 'expo-router/js-tabs';
import { useIsTablet } from '@/ui/theme';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout() {
  const isRail = useIsTablet();
  return (
    <Tabs
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar isRail={isRail} {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
