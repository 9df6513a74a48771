import {Tabs} from 'expo-router/js-tabs';
import type {ReactElement} from 'react';

import TabBar from '@/components/app/TabBar';

export default function BottomTabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="firstRoute"
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}
    >
      {/* Journal is the first route, so Android's back button returns to it. TabBar sets the visual order. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
