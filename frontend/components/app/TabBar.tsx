import type {BottomTabBarProps} from 'expo-router/js-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Touchable from '@/components/common/Touchable';
import {useNewDream} from '@/hooks/journal/useNewDream';
import {playImpactHaptic} from '@/utils/haptics';

import TabBarItem, {type TabDefinition} from './TabBarItem';

const LEADING_TABS: TabDefinition[] = [
  {
    routeName: 'feed',
    label: 'Feed',
    icon: 'albums-outline',
    selectedIcon: 'albums',
  },
  {
    routeName: 'map',
    label: 'Map',
    icon: 'earth-outline',
    selectedIcon: 'earth',
  },
];

const TRAILING_TABS: TabDefinition[] = [
  {
    routeName: 'index',
    label: 'Journal',
    icon: 'book-outline',
    selectedIcon: 'book',
  },
  {
    routeName: 'profile',
    label: 'Profile',
    icon: 'person-outline',
    selectedIcon: 'person',
  },
];

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {openNewDream, recordNewDream} = useNewDream();

  function renderTab(tab: TabDefinition): ReactElement {
    return (
      <TabBarItem
        key={tab.routeName}
        tab={tab}
        isSelected={state.routes[state.index]?.name === tab.routeName}
        onPress={() => navigation.navigate(tab.routeName)}
      />
    );
  }

  function handleLongPress(): void {
    playImpactHaptic();
    recordNewDream();
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-outlineVariant bg-background px-1"
      style={{paddingBottom: insets.bottom}}
    >
      {LEADING_TABS.map(renderTab)}
      <View className="flex-1 items-center">
        <Touchable
          aria-label="New Dream"
          accessibilityHint="Press and hold to start recording at once"
          className="-mt-2.5 h-14 w-14 items-center justify-center rounded-full bg-inverseSurface"
          onPress={openNewDream}
          onLongPress={handleLongPress}
        >
          <Icon name="mic" size={26} color="inverseOnSurface" />
        </Touchable>
      </View>
      {TRAILING_TABS.map(renderTab)}
    </View>
  );
}
