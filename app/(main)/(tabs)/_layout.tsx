import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { containTabFaults } from '@/components/frame/FaultBoundary';
import { TabBar } from '@/components/frame/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={containTabFaults}
      tabBar={(bar) => <TabBar {...bar} />}
    />
  );
}
