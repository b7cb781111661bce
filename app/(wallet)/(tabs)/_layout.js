import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../../src/components/navigation/tab-bar.js';
import { useTheme } from '../../../src/providers/theme.js';

export default function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="map" />
      <Tabs.Screen name="shop" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
