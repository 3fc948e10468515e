import { Tabs } from 'expo-router/js-tabs';

import { renderDeferredContent } from '@/ui/components/DeferredContent';
import { TabBar, TABS } from '@/ui/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenLayout={renderDeferredContent}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
