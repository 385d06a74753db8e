import { Tabs } from 'expo-router';

import { BeneathLaunchSession } from '@/components/shell/BeneathLaunchSession';
import { TabBar, TABS } from '@/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <BeneathLaunchSession>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </BeneathLaunchSession>
  );
}
